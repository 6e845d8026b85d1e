// What the estimates' worker threads do. It is an entry of the bundle.
import { serveTasks } from '../../core/threads.ts';
import type { StoreLocation } from '../../db/store.ts';
import { closeThreadStore, threadStore } from '../../db/thread-store.ts';
import { takeStep, type StepInput, type StepName } from './estimating.ts';

const TASKS = {
  estimate: async (task: { location: StoreLocation; name: StepName; input: StepInput<StepName> }) =>
    takeStep(await threadStore(task.location), task.name, task.input),
  close: closeThreadStore,
};

export type EstimateTasks = typeof TASKS;

export default serveTasks(TASKS);
