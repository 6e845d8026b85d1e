import { z } from 'zod';
import { because } from '../problems/schema-messages.ts';
import { instantSchema } from './history.ts';
import { listingSummarySchema } from './listing.ts';
import { catalogueQuerySchema } from './search-query.ts';
import { typedText } from './typed-text.ts';

export const favouriteSchema = z.object({
  listingId: z.string(),
  priceAtSave: z.int(),
  savedAt: instantSchema,
  listing: listingSummarySchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

export const searchToSaveSchema = z.object({
  name: typedText(100).min(1, because('noSearchName')),
  query: catalogueQuerySchema,
});
export type SearchToSave = z.infer<typeof searchToSaveSchema>;

export const savedSearchSchema = searchToSaveSchema.extend({
  id: z.string(),
  lastRunAt: instantSchema,
  newCount: z.int(),
});
export type StoredSearch = z.infer<typeof savedSearchSchema>;
