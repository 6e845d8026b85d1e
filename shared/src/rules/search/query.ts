import { z } from 'zod';
import { dealKindSchema, propertyKindSchema, resultOrderSchema } from '../../domain/enums.ts';
import { geoBoundsSchema, geoPointSchema } from '../../schemas/geo.ts';
import { FILTER_NAMES, FILTERS, type FilterName } from './filters.ts';
import { queryProblems } from './query-checks.ts';

const filterShape = Object.fromEntries(
  FILTER_NAMES.map((name) => [name, FILTERS[name].schema]),
) as { [Name in FilterName]: (typeof FILTERS)[Name]['schema'] };

const searchFiltersSchema = z.strictObject(filterShape).partial();
export type ListingFilters = z.infer<typeof searchFiltersSchema>;

export const pointLabelSchema = z.string().max(300);

/** A search as the app holds it, which may still wait for its point. No types means all of them. */
export const draftQuerySchema = z.strictObject({
  dealType: dealKindSchema.default('sale'),
  types: z.array(propertyKindSchema).max(9).default([]),
  filters: searchFiltersSchema.default({}),
  sort: resultOrderSchema.default('newest'),
  bounds: geoBoundsSchema.nullable().default(null),
  near: geoPointSchema.extend({ label: pointLabelSchema.optional() }).nullable().default(null),
});
export type CatalogueQuery = z.infer<typeof draftQuerySchema>;

/** A search that can run, as a saved search stores it. */
export const catalogueQuerySchema = draftQuerySchema.superRefine((query, context) => {
  for (const { field, message } of queryProblems(query))
    context.addIssue({
      code: 'custom',
      message,
      path: field in query ? [field] : ['filters', field],
    });
});

export const DEFAULT_QUERY: CatalogueQuery = draftQuerySchema.parse({});
