// Moves SQLite's log into the database while the main thread writes. It is an entry of the bundle.
import { serveTasks } from '../core/threads.ts';
import type { StoreLocation } from './store.ts';
import { closeThreadStore, threadStore } from './thread-store.ts';

const TASKS = {
  move: async (location: StoreLocation) =>
    (await threadStore(location)).checkpoint({ whole: false }),
  close: closeThreadStore,
};

export type LogTasks = typeof TASKS;

export default serveTasks(TASKS);
