export * from './problem.ts';
export * from './schema-messages.ts';
