export * from './limits.ts';
export * from './listing-state.ts';
export * from './own-listing.ts';
export * from './phone.ts';
export * from './photo.ts';
export * from './refusals.ts';
export * from './seller-badge.ts';
export * from './visibility.ts';
