export * from './names.ts';
export * from './table.ts';
