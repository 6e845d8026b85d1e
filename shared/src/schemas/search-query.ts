import { z } from 'zod';
import {
  dealKindSchema,
  propertyKindSchema,
  resultOrderSchema,
  sellerKindSchema,
} from './enums.ts';
import { geoBoundsSchema, geoPointSchema } from './geo.ts';

const amount = z.number().min(0).max(1e13);
const floor = z.int().min(-10).max(500);
const days = z.int().min(0).max(36_500);

export const searchFiltersSchema = z
  .strictObject({
    priceMin: amount,
    priceMax: amount,
    areaMin: amount,
    areaMax: amount,
    landMin: amount,
    landMax: amount,
    floorMin: floor,
    floorMax: floor,
    rooms: z.array(z.int().min(0).max(4)).max(5),
    seller: z.array(sellerKindSchema).max(3),
    notFirstOrLast: z.boolean(),
    newbuildOnly: z.boolean(),
    withPhotos: z.boolean(),
    priceCut: z.boolean(),
    cheaperElsewhere: z.boolean(),
    publishedWithin: days,
    minDaysOnMarket: days,
    place: z.string().max(500),
    url: z.string().max(2000),
    radiusKm: z.number().positive().max(20_000),
  })
  .partial();
export type ListingFilters = z.infer<typeof searchFiltersSchema>;
export type FilterName = keyof ListingFilters;

/** A search as the app holds it and a saved search stores it. No types means all of them. */
export const catalogueQuerySchema = z.strictObject({
  dealType: dealKindSchema.default('sale'),
  types: z.array(propertyKindSchema).max(9).default([]),
  filters: searchFiltersSchema.default({}),
  sort: resultOrderSchema.default('newest'),
  bounds: geoBoundsSchema.nullable().default(null),
  near: geoPointSchema
    .extend({ label: z.string().max(300).optional() })
    .nullable()
    .default(null),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

export const DEFAULT_QUERY: CatalogueQuery = catalogueQuerySchema.parse({});
