import { z } from 'zod';

/** What similar homes ask, carried over to this one. These are asking prices, not deals. */
export const priceEstimateSchema = z.object({
  price: z.int(),
  low: z.int(),
  high: z.int().describe('Four in five of the catalogue’s prices lie between `low` and `high`'),
});
export type PriceEstimate = z.infer<typeof priceEstimateSchema>;

/** Where a price stands against its estimate's range. `tooGood` is too far below to be believed. */
export const priceVerdictSchema = z.enum(['tooGood', 'below', 'within', 'above']);
export type PriceVerdict = z.infer<typeof priceVerdictSchema>;

/** `layout` is rooms, kitchen and ceiling; `building` its height, age and walls; `terms` a let's. */
export const priceFactorSchema = z.enum([
  'area',
  'layout',
  'floor',
  'building',
  'repair',
  'amenities',
  'land',
  'terms',
]);
export type PriceFactor = z.infer<typeof priceFactorSchema>;

export const adjustmentSchema = z.object({
  price: z.int().describe('What the comparable would ask if it were like this home'),
  pct: z.number().describe('That against its own price'),
  parts: z
    .array(z.object({ factor: priceFactorSchema, pct: z.number() }))
    .describe('The differences that make it up, the largest first. They multiply'),
  weightPct: z.number().describe('Its share in the estimate'),
});
export type Adjustment = z.infer<typeof adjustmentSchema>;

export const marketLineSchema = z.object({
  radiusKm: z.number().describe('How far the farthest of the homes is'),
  homeCount: z.int().describe('Similar homes nearby, removed ones included'),
  cutCount: z.int().describe('Those of them whose seller cut the price'),
  months: z
    .array(
      z.object({
        month: z.string().describe('Such as 2026-05, by Moscow time'),
        pricePerM2: z.int().describe('The median of what they asked'),
        price: z.int().describe('That, for this home’s area'),
        homeCount: z.int(),
        cutCount: z.int(),
      }),
    )
    .describe('Oldest first. A month in which too few were seen is left out'),
});
export type MarketLine = z.infer<typeof marketLineSchema>;
export type MarketMonth = MarketLine['months'][number];
