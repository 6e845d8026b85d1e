// What a run's worker threads do. It is an entry of the bundle.
import { serveTasks } from '../../core/threads.ts';
import type { StoreLocation } from '../../db/store.ts';
import { closeThreadStore, threadStore } from '../../db/thread-store.ts';
import { openGazetteer, type Gazetteer } from '../../places/index.ts';
import { readExcerpt, type Excerpt } from '../formats/index.ts';
import { locateTexts } from './locate.ts';
import { Spool, type Spooled } from './spool.ts';
import { prepareToSpool } from './spooled-offer.ts';

let gazetteer: Promise<Gazetteer> | undefined;
let spool: Spool | undefined;

const TASKS = {
  read: ({ source, excerpt }: { source: string; excerpt: Excerpt }) =>
    readExcerpt(excerpt).map((reading) => reading && prepareToSpool(source, reading)),
  async locate(task: { location: StoreLocation; spoolFile: number; batch: Spooled[] }) {
    gazetteer ??= threadStore(task.location).then(openGazetteer);
    spool ??= new Spool(task.spoolFile);
    return locateTexts(await gazetteer, spool.read(task.batch));
  },
  close: closeThreadStore,
};

export type RunTasks = typeof TASKS;

export default serveTasks(TASKS);
