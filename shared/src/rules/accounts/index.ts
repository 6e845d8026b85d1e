export * from './limits.ts';
export * from './listing-state.ts';
export * from './own-listing.ts';
export * from './phone.ts';
export * from './refusals.ts';
export * from './visibility.ts';
