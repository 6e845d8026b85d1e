export type * from './offers.ts';
export * from './organisations.ts';
export * from './presentation.ts';
export * from './same-seller.ts';
