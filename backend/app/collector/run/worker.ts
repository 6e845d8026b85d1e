// What a run's threads do. It is an entry of the bundle: see threads.ts.
import { openStore, type Store, type StoreLocation } from '../../db/store.ts';
import { openGazetteer, type Gazetteer } from '../../places/index.ts';
import { readExcerpt, type Excerpt } from '../formats/index.ts';
import { digest } from './digest.ts';
import { Lane, type LaneBatch, type LaneRun } from './lane.ts';
import { Spool } from './spool.ts';
import type { Circumstances } from './surroundings.ts';

interface LaneSetUp extends Pick<LaneRun, 'source' | 'at'> {
  location: StoreLocation;
  spoolFile: number;
  circumstances: Circumstances;
}

let opened: Promise<Store> | undefined;
let gazetteer: Gazetteer | undefined;
let lane: Lane;

/** The run's last commit is the main thread's, and makes those of this one durable. */
function storeAt(location: StoreLocation): Promise<Store> {
  return (opened ??= openStore(location).then((store) => {
    store.deferSyncing();
    return store;
  }));
}

async function openLane({ location, spoolFile, circumstances, ...run }: LaneSetUp): Promise<void> {
  const store = await storeAt(location);
  gazetteer ??= await openGazetteer(store);
  lane = new Lane({ ...run, store, gazetteer, spool: new Spool(spoolFile) }, circumstances);
}

const TASKS = {
  read: ({ source, excerpt }: { source: string; excerpt: Excerpt }) =>
    readExcerpt(excerpt).map((reading) => reading && digest(source, reading)),
  openLane,
  match: (batch: LaneBatch) => lane.match(batch),
  save: () => lane.save(),
  checkpoint: async ({ location, whole }: { location: StoreLocation; whole: boolean }) =>
    (await storeAt(location)).checkpoint({ whole }),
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
