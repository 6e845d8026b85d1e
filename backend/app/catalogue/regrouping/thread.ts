// What the catalogue's worker threads do. It is an entry of the bundle.
import { serveTasks } from '../../core/threads.ts';
import type { StoreLocation } from '../../db/store.ts';
import { closeThreadStore, threadStore } from '../../db/thread-store.ts';
import { findOutdatedOffers } from '../offer-columns.ts';
import { makePlan, type PlanRequest } from './plan.ts';

const TASKS = {
  plan: async ({ location, request }: { location: StoreLocation; request: PlanRequest }) =>
    (await threadStore(location)).snapshot((db) => makePlan(db, request)),
  findOutdated: async ({ location, ids }: { location: StoreLocation; ids: number[] }) =>
    findOutdatedOffers((await threadStore(location)).reader, ids),
  close: closeThreadStore,
};

export type CatalogueTasks = typeof TASKS;

export default serveTasks(TASKS);
