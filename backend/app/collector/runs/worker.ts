// What a run's threads do. It is an entry of the bundle: see threads.ts.
import { openStore, type Store, type StoreLocation } from '../../db/store.ts';
import { readExcerpt, type Excerpt } from '../reading/index.ts';
import { digest } from './digest.ts';
import { saveArrivals, type ArrivalBatch } from './save-arrivals.ts';

let opened: Promise<Store> | undefined;

/** The run's last commit is the main thread's, and makes those of this one durable. */
function storeAt(location: StoreLocation): Promise<Store> {
  return (opened ??= openStore(location).then((store) => {
    store.deferSyncing();
    return store;
  }));
}

const TASKS = {
  read: ({ source, excerpt }: { source: string; excerpt: Excerpt }) =>
    readExcerpt(excerpt).map((reading) => reading && digest(source, reading)),
  save: async ({ location, batch }: { location: StoreLocation; batch: ArrivalBatch }) =>
    saveArrivals(await storeAt(location), batch),
  checkpoint: async (location: StoreLocation) => (await storeAt(location)).checkpoint(),
  closeStore: async () => (await opened)?.close(),
};

export type Tasks = typeof TASKS;

export default async function perform({ name, input }: { name: keyof Tasks; input: never }) {
  try {
    return await TASKS[name](input);
  } catch (error) {
    // Between threads, SQLite's errors lose their message, and all others their code.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(message, { cause: { code } });
  }
}
