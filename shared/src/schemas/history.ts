import { z } from 'zod';
import { sellerKindSchema } from '../domain/enums.ts';

export const instantSchema = z.iso.datetime();

export const sourceOfferSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  sourceSite: z.string(),
  externalId: z.string(),
  externalUrl: z.string().nullable(),
  price: z.int().describe('As the site shows it'),
  believedPrice: z.int().describe('What it is taken to ask: `price`, unless that is a likely typo'),
  likelyTypo: z.boolean(),
  areaM2: z.number().nullable(),
  rooms: z.int().nullable(),
  floor: z.int().nullable(),
  address: z.string().nullable(),
  photo: z.string().nullable(),
  firstSeenAt: instantSchema,
  lastSeenAt: instantSchema,
  active: z.boolean(),
  lapsed: z.boolean().describe('Inactive only because it has not been seen for too long'),
  sellerType: sellerKindSchema,
  sellerName: z.string().nullable(),
  phone: z.string().nullable(),
});
export type SourceOffer = z.infer<typeof sourceOfferSchema>;

const eventShape = {
  id: z.string(),
  listingId: z.string(),
  sourceSite: z.string().nullable(),
  at: instantSchema,
};

export const priceEventSchema = z.object({
  ...eventShape,
  oldPrice: z.int().nullable(),
  newPrice: z.int(),
  change: z
    .int()
    .describe('Against the seller’s last believed price; 0 for a first or suspect one'),
  suspect: z.boolean().describe('The new price is a likely typo'),
  likelyTypo: z.boolean().describe('The new price or the old one is a likely typo'),
  reported: z.boolean().describe('The site told of it from its own past'),
});
export type PriceEvent = z.infer<typeof priceEventSchema>;

export const publicationEventSchema = z.object({
  ...eventShape,
  kind: z.enum(['published', 'priceChanged', 'removed', 'republished']),
});
export type PublicationEvent = z.infer<typeof publicationEventSchema>;

/** One step of a price line. A null price starts a gap: the home was off the market. */
export const priceStepSchema = z.object({
  at: instantSchema,
  price: z.int().nullable(),
  cause: z.enum([
    'firstSeen',
    'cut',
    'raised',
    'cheaperSite',
    'cheapestEnded',
    'cheapestLapsed',
    'removed',
    'republished',
  ]),
  sourceSite: z.string().nullable(),
  likelyTypo: z.boolean().describe('Always false, since only believed prices are drawn'),
  reported: z.boolean().describe('The site told of it from its own past'),
});
export type PriceStep = z.infer<typeof priceStepSchema>;

/** A move of the headline that a seller made. A cut has a negative amount and percentage. */
export const priceMoveSchema = z.object({ amount: z.int(), pct: z.number(), at: instantSchema });
export type PriceMove = z.infer<typeof priceMoveSchema>;
