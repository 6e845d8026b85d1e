export * from './adverts.ts';
export { describeHistory, type ListingHistory } from './describe.ts';
export * from './entries.ts';
export { NEW_SPELL_DAYS } from './market-time.ts';
export { priceLinesOf, REPOST_OVERLAP_DAYS, type PriceLines } from './price-lines.ts';
export * from './sellers.ts';
export { summarisePrices, type PriceSummary } from './summary.ts';
export { isLikelyTypo } from './typos.ts';
