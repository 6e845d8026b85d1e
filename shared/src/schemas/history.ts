import { z } from 'zod';
import { sellerKindSchema } from './enums.ts';

export const instantSchema = z.iso.datetime();

export const sourceOfferSchema = z.object({
  id: z.string(),
  listingId: z.string(),
  sourceSite: z.string(),
  externalId: z.string(),
  externalUrl: z.string().nullable(),
  price: z.int(),
  firstSeenAt: instantSchema,
  lastSeenAt: instantSchema,
  active: z.boolean(),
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
  likelyTypo: z.boolean(),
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
    'removed',
    'republished',
  ]),
  sourceSite: z.string().nullable(),
  likelyTypo: z.boolean(),
});
export type PriceStep = z.infer<typeof priceStepSchema>;

/** The headline's last move, when a seller made it. A cut has a negative amount and percentage. */
export const priceMoveSchema = z.object({ amount: z.int(), pct: z.number(), at: instantSchema });
export type PriceMove = z.infer<typeof priceMoveSchema>;
