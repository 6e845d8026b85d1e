import { z } from 'zod';

export const dealKindSchema = z.enum(['sale', 'rent']);
export type DealKind = z.infer<typeof dealKindSchema>;

export const propertyKindSchema = z.enum([
  'flat',
  'newbuild',
  'room',
  'share',
  'house',
  'cottage',
  'townhouse',
  'plot',
  'office',
]);
export type PropertyKind = z.infer<typeof propertyKindSchema>;

export const sellerKindSchema = z.enum(['owner', 'agency', 'unknown']);
export type SellerKind = z.infer<typeof sellerKindSchema>;

export const listingStateSchema = z.enum(['draft', 'active', 'paused', 'removed', 'hidden']);
export type ListingState = z.infer<typeof listingStateSchema>;

export const listingOriginSchema = z.enum(['aggregated', 'user']);
export type ListingOrigin = z.infer<typeof listingOriginSchema>;

export const resultOrderSchema = z.enum([
  'newest',
  'priceAsc',
  'priceDesc',
  'areaAsc',
  'areaDesc',
  'distance',
  'commute',
  'unitPriceAsc',
  'biggestCut',
  'bestValue',
]);
export type ResultOrder = z.infer<typeof resultOrderSchema>;

export type Language = 'en' | 'ru';
