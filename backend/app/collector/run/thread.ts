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

let gazetteer: Promise<Gazetteer> | undefined;
let spool: Spool | undefined;

const faultsMet = new Map<string, number>();

/** The first faults of each kind are quoted with their lines, which only the main thread knows. */
function mayBeQuoted(reading: OfferReading): boolean {
  const kinds =
    'rejection' in reading ? [reading.rejection.reason] : reading.dropped.map(({ field }) => field);
  for (const kind of kinds) faultsMet.set(kind, (faultsMet.get(kind) ?? 0) + 1);
  return kinds.some((kind) => faultsMet.get(kind)! <= MAX_EXAMPLES);
}

const TASKS = {
  read: ({ source, excerpt }: { source: string; excerpt: Excerpt }) =>
    readExcerpt(excerpt).map((reading) =>
      reading && !mayBeQuoted(reading) ? prepareToSpool(source, reading) : null,
    ),
  async locate(task: { location: StoreLocation; spoolFile: number; batch: Spooled[] }) {
    gazetteer ??= threadStore(task.location).then(openGazetteer);
    spool ??= new Spool(task.spoolFile);
    return locateTexts(await gazetteer, spool.read(task.batch));
  },
  close: closeThreadStore,
};

export type RunTasks = typeof TASKS;

export default serveTasks(TASKS);
