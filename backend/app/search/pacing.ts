import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_MS = 1;
let sliceStart = 0;

/** Awaited between the steps of a long job, so that requests are answered meanwhile. */
export async function yieldToEventLoop(): Promise<void> {
  if (performance.now() - sliceStart < SLICE_MS) return;
  await nextTurn();
  sliceStart = performance.now();
}
