export * from './dates.ts';
export * from './measures.ts';
export * from './money.ts';
export * from './phone.ts';
export * from './titles.ts';
export * from './typed-numbers.ts';
