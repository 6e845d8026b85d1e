export * from './describe.ts';
export * from './entries.ts';
export * from './standing.ts';
export * from './sellers.ts';
