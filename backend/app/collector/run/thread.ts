// What a run's worker threads do. It is an entry of the bundle.
import { serveTasks } from '../../core/threads.ts';
import type { StoreLocation } from '../../db/store.ts';
import { closeThreadStore, threadStore } from '../../db/thread-store.ts';
import { openGazetteer, type Gazetteer } from '../../places/index.ts';
import { readExcerpt, type Excerpt } from '../formats/index.ts';
import type { OfferReading } from '../offer.ts';
import { MAX_EXAMPLES } from '../tally.ts';
import { locateTexts } from './locate.ts';
import { Spool, type Spooled } from './spool.ts';
import { prepareToSpool } from './spooled-offer.ts';

/** What a thread keeps between the tasks of one run. */
interface RunState {
  token: string;
  faultsMet: Map<string, number>;
  gazetteer?: Promise<Gazetteer>;
  spool?: Spool;
}

let latest: RunState | undefined;

function stateOf(token: string): RunState {
  if (latest?.token !== token) latest = { token, faultsMet: new Map() };
  return latest;
}

/** The first faults of each kind are quoted with their lines, which only the main thread knows. */
function mayBeQuoted({ faultsMet }: RunState, reading: OfferReading): boolean {
  const kinds =
    'rejection' in reading ? [reading.rejection.reason] : reading.dropped.map(({ field }) => field);
  for (const kind of kinds) faultsMet.set(kind, (faultsMet.get(kind) ?? 0) + 1);
  return kinds.some((kind) => faultsMet.get(kind)! <= MAX_EXAMPLES);
}

const TASKS = {
  read: ({ token, source, excerpt }: { token: string; source: string; excerpt: Excerpt }) =>
    readExcerpt(excerpt).map((reading) =>
      reading && !mayBeQuoted(stateOf(token), reading) ? prepareToSpool(source, reading) : null,
    ),
  async locate(task: {
    token: string;
    location: StoreLocation;
    spoolFile: number;
    batch: Spooled[];
  }) {
    const run = stateOf(task.token);
    run.gazetteer ??= threadStore(task.location).then(openGazetteer);
    run.spool ??= new Spool(task.spoolFile);
    return locateTexts(await run.gazetteer, run.spool.read(task.batch));
  },
  close: closeThreadStore,
};

export type RunTasks = typeof TASKS;

export default serveTasks(TASKS);
