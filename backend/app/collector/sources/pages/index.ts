// The kind of source that walks a site's searches and sitemaps, and then its offers' own pages.
import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { HOUR_MS } from '@kvartal/shared';
import { OperatorError } from '../../../core/operator-error.ts';
import type { FetchSettings } from '../fetch-settings.ts';
import { FetchRefused, type Fetcher, type Snapshot } from '../snapshot.ts';
import { PoliteClient } from './client.ts';
import { WalkDatabase } from './database.ts';
import { Links } from './links.ts';
import { walkOfferPages } from './offer-pages.ts';
import { addSearch } from './search-queue.ts';
import { walkSearches } from './searches.ts';
import type { PagesSettings } from './settings.ts';
import { addSitemap, walkSitemaps } from './sitemaps.ts';
import { countStates, forgetAbsent, isWhole, stockLines } from './stock.ts';
import { gapOf, LayoutChanged, type Walk } from './walk.ts';

export { pagesSchema } from './settings.ts';

/** What an older walk saw is too stale to pass for today's. */
const RESUME_WITHIN_MS = 24 * HOUR_MS;

interface Progress {
  number: number;
  startedAt: number;
  /** The lists and sitemaps that it walks. */
  plan: string;
  /** How many times it has set out to walk them. */
  looks: number;
  isClosed?: boolean;
}

function resumeOrBegin(db: WalkDatabase, { start, sitemaps }: PagesSettings): Progress {
  const last = db.note<Progress>('walk');
  const plan = JSON.stringify([start, sitemaps]);
  const isRecent = last && !last.isClosed && Date.now() - last.startedAt < RESUME_WITHIN_MS;
  if (isRecent && last.plan === plan) return last;
  return { number: (last?.number ?? 0) + 1, startedAt: Date.now(), plan, looks: 0 };
}

function beginLook(walk: Walk, progress: Progress): void {
  const { db, settings } = walk;
  db.atomically(() => {
    for (const table of ['searches', 'mentions', 'sitemaps']) db.run(`delete from ${table}`);
    db.run("delete from notes where name like 'cap %'");
    for (const url of settings.start) addSearch(walk, url);
    for (const url of settings.sitemaps) addSitemap(walk, url);
    progress.looks += 1;
    db.setNote('walk', progress);
  });
}

async function walkAll(walk: Walk, progress: Progress): Promise<void> {
  if (progress.looks === 0) beginLook(walk, progress);
  await walkSitemaps(walk);
  await walkSearches(walk);
  // With no list at all, every offer would be missing, and each would be asked after.
  if (walk.db.count('links where seenIn = ?', progress.number) === 0 && gapOf(walk)) return;
  await walkOfferPages(walk);

  // Counts can agree by chance, when one offer slips between pages as another is added. So before
  // an offer is ended by its absence alone, the lists must miss it twice.
  const states = countStates(walk);
  if (progress.looks > 1 || states.absent === 0 || !isWhole(walk, states)) return;
  beginLook(walk, progress);
  await walkAll(walk, progress);
}

/** `stop` is what ended the walk early, if anything did. */
function snapshotOf(walk: Walk, stop: FetchRefused | LayoutChanged | undefined): Snapshot {
  if (stop instanceof LayoutChanged) return { inputs: [], whole: false, held: stop.message };
  const states = countStates(walk);
  const whole = !stop && isWhole(walk, states);
  if (states.live + states.ended === 0 && (!whole || states.other > 0)) {
    throw stop ?? new OperatorError(gapOf(walk) ?? 'No page that was found gave an offer');
  }
  const gap = stop?.message ?? gapOf(walk) ?? `Pages that are yet to be read: ${states.unknown}`;
  const open = () => Readable.from(stockLines(walk, stop !== undefined));
  return {
    inputs: [{ name: 'The walk', open }],
    whole,
    gap: whole ? undefined : gap,
    blocked: stop?.refusal.blocked ? stop.message : undefined,
    retryAt: stop?.refusal.retryAt,
  };
}

export function pagesFetcher(settings: PagesSettings, fetching: FetchSettings): Fetcher {
  return async (context) => {
    await mkdir(context.folder, { recursive: true, mode: 0o700 });
    const db = new WalkDatabase(join(context.folder, 'walk.sqlite'));
    const progress = resumeOrBegin(db, settings);
    const client = new PoliteClient(settings, fetching, join(context.folder, 'last-answer'));
    const links = new Links(db, progress.number);
    const walk: Walk = { ...context, settings, client, db, links, failuresInARow: 0 };

    async function close(): Promise<void> {
      db.setNote('walk', { ...progress, isClosed: true });
      db.close();
      await rm(client.path, { force: true });
    }

    try {
      const stop = await walkAll(walk, progress).then(
        () => undefined,
        (error: unknown) => {
          if (error instanceof FetchRefused || error instanceof LayoutChanged) return error;
          throw error;
        },
      );
      const snapshot = snapshotOf(walk, stop);
      return {
        ...snapshot,
        close(applied) {
          if (applied && !stop) forgetAbsent(walk, snapshot.whole);
          return close();
        },
      };
    } catch (error) {
      await close();
      throw error;
    }
  };
}
