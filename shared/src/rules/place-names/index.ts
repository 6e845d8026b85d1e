export * from './dictionary.ts';
export * from './keys.ts';
export * from './latin.ts';
export * from './okrugs.ts';
export * from './place-text.ts';
