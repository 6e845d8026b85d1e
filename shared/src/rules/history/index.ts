export * from './adverts.ts';
export * from './asking-spans.ts';
export * from './checks.ts';
export { describeHistory, type ListingHistory } from './describe.ts';
export { priceLinesOf, REPOST_OVERLAP_DAYS, sellerOf, type PriceLines } from './price-lines.ts';
export * from './sellers.ts';
export { summarisePrices, type PriceSummary } from './summary.ts';
