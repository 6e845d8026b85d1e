export * from './collected.ts';
export * from './own.ts';
