import { z } from 'zod';
import { dealKindSchema, propertyKindSchema } from '../domain/enums.ts';
import { because } from '../problems/schema-messages.ts';
import { catalogueQuerySchema } from '../rules/search/query.ts';
import { instantSchema } from '../schemas/history.ts';
import { listingSummarySchema } from '../schemas/listing.ts';
import { typedText } from '../schemas/typed-text.ts';

export const favouriteSchema = z.object({
  listingId: z.string(),
  priceAtSave: z.int(),
  savedAt: instantSchema,
  listing: listingSummarySchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

/** When, and at what price, a favourite was first saved. Undoing its removal sends this back. */
export const savingSchema = z.object({ priceAtSave: z.int().min(1), savedAt: z.iso.datetime() });
export type Saving = z.infer<typeof savingSchema>;

/** All that is told of a favourite whose listing was deleted or hidden. */
export const goneFavouriteSchema = favouriteSchema
  .omit({ listing: true })
  .extend({ dealType: dealKindSchema, propertyType: propertyKindSchema });
export type GoneFavourite = z.infer<typeof goneFavouriteSchema>;

export const favouriteListSchema = z.object({
  items: z.array(favouriteSchema),
  gone: z.array(goneFavouriteSchema),
});
export type FavouriteList = z.infer<typeof favouriteListSchema>;

export const searchToSaveSchema = z.object({
  name: typedText(100).min(1, because('noSearchName')),
  query: catalogueQuerySchema,
  unique: z.boolean().optional().describe('Renames a search with the same query, if there is one'),
});
export type SearchToSave = z.infer<typeof searchToSaveSchema>;

export const savedSearchSchema = searchToSaveSchema.omit({ unique: true }).extend({
  id: z.string(),
  lastRunAt: instantSchema,
  newCount: z.int(),
  cheaperCount: z.int().describe('Other matches whose seller has cut the price since `lastRunAt`'),
});
export type StoredSearch = z.infer<typeof savedSearchSchema>;

export const MOST_NEW_IDS = 500;

export const openedSearchSchema = savedSearchSchema.extend({
  /** The listings that `newCount` had counted, or the first of them in the search's order. */
  newIds: z.array(z.string()),
});
export type OpenedSearch = z.infer<typeof openedSearchSchema>;
