import { z } from 'zod';
import { geoBoundsSchema, geoPointSchema } from './geo.ts';
import { listingSummarySchema } from './listing.ts';

const resultCountsSchema = z.object({ total: z.int(), withoutPosition: z.int() });
export type ResultCounts = z.infer<typeof resultCountsSchema>;

export const searchCountsSchema = resultCountsSchema.extend({
  unstated: z
    .record(z.string(), z.int())
    .optional()
    .describe('For each fact filtered on, how many more listings `orUnknown` would add'),
});
export type SearchCounts = z.infer<typeof searchCountsSchema>;

export const filterFacetsSchema = z.object({
  switches: z
    .array(z.string())
    .describe('The filters such as `withPhotos` that some listing meets'),
  facts: z
    .record(z.string(), z.array(z.union([z.string(), z.number(), z.boolean()])))
    .describe('The values of each fact that some listing states: of a number, the least and most'),
});
export type FilterFacets = z.infer<typeof filterFacetsSchema>;

export const resultPageSchema = resultCountsSchema.extend({
  items: z.array(listingSummarySchema),
  nextCursor: z.string().nullable(),
});
export type ResultPage = z.infer<typeof resultPageSchema>;

const clusterSchema = geoPointSchema.extend({
  count: z.int(),
  minPrice: z.int(),
  rough: z.boolean().describe('None of its listings has an exact point'),
  listingId: z.string().nullable().describe('Set when the cluster is one listing'),
  bounds: geoBoundsSchema.describe('The tight box around its listings: one point if they share it'),
});
export type MapCluster = z.infer<typeof clusterSchema>;

export const clusterPageSchema = resultCountsSchema.extend({ clusters: z.array(clusterSchema) });
export type ClusterPage = z.infer<typeof clusterPageSchema>;

export interface PageRequest {
  cursor?: string;
  limit?: number;
}
