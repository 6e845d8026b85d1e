export * from './cells.ts';
export * from './graph.ts';
export * from './journey.ts';
export * from './metro.ts';
export * from './nearest-station.ts';
export * from './walking.ts';
