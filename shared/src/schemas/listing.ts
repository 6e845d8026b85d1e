import { z } from 'zod';
import {
  dealKindSchema,
  listingOriginSchema,
  listingStateSchema,
  propertyKindSchema,
  sellerKindSchema,
} from '../domain/enums.ts';
import {
  adjustmentSchema,
  marketLineSchema,
  priceEstimateSchema,
  priceVerdictSchema,
} from './estimate.ts';
import { factOriginsSchema, listingFactsSchema } from './facts.ts';
import {
  instantSchema,
  priceEventSchema,
  priceMoveSchema,
  priceStepSchema,
  publicationEventSchema,
  sourceOfferSchema,
} from './history.ts';
import { nearestStationSchema } from './travel.ts';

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
  locationPrecision: z
    .enum(['house', 'complex', 'street', 'settlement'])
    .nullable()
    .describe('What the point stands for; all but `house` are rough'),
  photos: z.array(z.string()).describe('Absolute URLs, or paths on this server'),
  sellerType: sellerKindSchema,
  sellerName: z.string().nullable(),
  firstSeenAt: instantSchema,
  listedAt: instantSchema.describe('The start of its current spell on the market'),
  updatedAt: instantSchema,
  lastCheckedAt: instantSchema
    .nullable()
    .describe('The latest sighting of a live offer, or else of any; null for a user’s listing'),
  lapsed: z.boolean().describe('Its last offers have not been seen for too long'),
  ownerUserId: z.string().nullable(),
  sourceCount: z.int(),
  pricePerM2: z.int().nullable(),
  distanceKm: z.number().nullable(),
  nearestStation: nearestStationSchema.nullable(),
  commuteMinutes: z
    .array(z.int())
    .nullable()
    .describe('Estimates, one for each place of `commute`'),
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
  probableAgency: z
    .boolean()
    .describe('The seller’s type is not stated, but there is a sign of an agency'),
  ownerPrice: z.int().nullable().describe('What the owner asks, when that is above `price`'),
  vsEstimatePct: z.number().nullable().describe('The price against its estimate'),
  priceVerdict: priceVerdictSchema.nullable(),
  daysOnMarket: z.int().describe('Of its current spell, without the days off the market'),
});
export type ListingSummary = z.infer<typeof listingSummarySchema>;

/** A listing among the homes around it. */
const marketContextSchema = z.object({
  estimate: priceEstimateSchema
    .extend({
      comparables: z
        .array(listingSummarySchema.extend({ adjustment: adjustmentSchema }))
        .describe('The weightiest first, each with its `distanceKm` from this home'),
    })
    .nullable(),
  market: marketLineSchema.nullable(),
  building: z
    .object({
      liveCount: z.int(),
      goneCount: z.int(),
      homes: z.array(listingSummarySchema).describe('Some of them, the live ones first'),
    })
    .nullable()
    .describe('The other homes of its building, of the same deal'),
});
export type MarketContext = z.infer<typeof marketContextSchema>;
export const NO_MARKET_CONTEXT: MarketContext = { estimate: null, market: null, building: null };

const lapsesSchema = z
  .array(z.object({ from: instantSchema, until: instantSchema.nullable() }))
  .describe('The times for which it had only lapsed offers, so that no price is known');

export const listingDetailSchema = listingSummarySchema.extend({
  ...marketContextSchema.shape,
  description: z.string(),
  contactPhone: z.string().nullable(),
  contactOfferId: z.string().nullable().describe('The one of `sources` that gives that phone'),
  phoneListingCount: z
    .int()
    .nullable()
    .describe('Set when the five-listing rule made the seller an agency'),
  factOrigins: factOriginsSchema.nullable(),
  agencySign: z
    .enum(['fee', 'name'])
    .nullable()
    .describe('Why `probableAgency` holds: a fee, or an organisation’s name on five listings'),
  sources: z.array(sourceOfferSchema),
  priceEvents: z.array(priceEventSchema),
  publicationEvents: z.array(publicationEventSchema),
  priceMoves: z.array(priceMoveSchema).describe('The headline’s moves that sellers made'),
  priceSeries: z.array(priceStepSchema),
  lapses: lapsesSchema,
  siteSeries: z.array(
    z.object({ sourceSite: z.string(), steps: z.array(priceStepSchema), lapses: lapsesSchema }),
  ),
});
export type ListingDetail = z.infer<typeof listingDetailSchema>;
