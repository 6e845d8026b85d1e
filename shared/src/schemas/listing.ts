import { z } from 'zod';
import {
  dealKindSchema,
  listingOriginSchema,
  listingStateSchema,
  propertyKindSchema,
  sellerKindSchema,
} from './enums.ts';
import { listingFactsSchema } from './facts.ts';
import {
  instantSchema,
  priceEventSchema,
  priceMoveSchema,
  priceStepSchema,
  publicationEventSchema,
  sourceOfferSchema,
} from './history.ts';

/** A listing as lists show it: no description and no phone. */
export const listingSummarySchema = z.object({
  id: z.string(),
  origin: listingOriginSchema,
  state: listingStateSchema,
  dealType: dealKindSchema,
  propertyType: propertyKindSchema,
  price: z.int(),
  areaM2: z.number().nullable(),
  landM2: z.number().nullable(),
  rooms: z.int().nullable(),
  floor: z.int().nullable(),
  floorsTotal: z.int().nullable(),
  facts: listingFactsSchema,
  address: z.string().nullable(),
  region: z.string().nullable(),
  district: z.string().nullable(),
  metro: z.array(z.string()),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  photos: z.array(z.string()).describe('Absolute URLs, or paths on this server'),
  sellerType: sellerKindSchema,
  sellerName: z.string().nullable(),
  firstSeenAt: instantSchema,
  updatedAt: instantSchema,
  ownerUserId: z.string().nullable(),
  sourceCount: z.int(),
  pricePerM2: z.int().nullable(),
  distanceKm: z.number().nullable(),
  priceDropped: z.boolean(),
  lastMove: priceMoveSchema.nullable(),
  priceChangePct: z
    .number()
    .nullable()
    .describe('The headline against its own seller’s first price'),
  saving: z
    .object({ amount: z.int(), cheapestSite: z.string(), dearestSite: z.string() })
    .nullable()
    .describe('How far the headline is below the dearest other site'),
  ownerAlsoAdvertises: z.boolean().describe('The owner has a live offer beside someone else’s'),
  daysOnMarket: z.int(),
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

export const listingDetailSchema = listingSummarySchema.extend({
  description: z.string(),
  contactPhone: z.string().nullable(),
  phoneListingCount: z
    .int()
    .nullable()
    .describe('Set when the five-listing rule made the seller an agency'),
  sources: z.array(sourceOfferSchema),
  priceEvents: z.array(priceEventSchema),
  publicationEvents: z.array(publicationEventSchema),
  priceSeries: z.array(priceStepSchema),
  siteSeries: z.array(z.object({ sourceSite: z.string(), steps: z.array(priceStepSchema) })),
});
export type ListingDetail = z.infer<typeof listingDetailSchema>;
