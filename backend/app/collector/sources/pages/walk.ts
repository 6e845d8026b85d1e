// What the steps of one walk share.
import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from '../../../core/operator-error.ts';
import { FileFault } from '../../file-faults.ts';
import { BlockPage, readPage, type PageReading } from '../../portals/index.ts';
import type { Page } from '../../portals/page.ts';
import { FetchRefused, type FetchContext } from '../snapshot.ts';
import { blockAt, type Fetched, type PoliteClient } from './client.ts';
import type { WalkDatabase } from './database.ts';
import type { Links } from './links.ts';
import type { PagesSettings } from './settings.ts';

const MAX_FAILURES_IN_A_ROW = 10;

export interface Walk extends FetchContext {
  settings: PagesSettings;
  client: PoliteClient;
  db: WalkDatabase;
  links: Links;
  failuresInARow: number;
  /** When the time for offers' own pages runs out. */
  offerPagesUntil?: number;
}

/** The site's pages no longer read as they did. */
export class LayoutChanged extends OperatorError {}

export type Visit =
  | Exclude<Fetched, { outcome: 'saved' }>
  | { outcome: 'read'; url: URL; reading: PageReading; conditions: object }
  | { outcome: 'empty'; url: URL; fault: FileFault; page?: Page };

/** Fetches and reads one page. It throws only if the whole walk must stop. */
export async function visit(walk: Walk, link: URL, conditions = {}): Promise<Visit> {
  const fetched = await walk.client.fetch(link, conditions);
  if (fetched.outcome !== 'failed') walk.failuresInARow = 0;
  else if (++walk.failuresInARow >= MAX_FAILURES_IN_A_ROW) {
    const count = `${MAX_FAILURES_IN_A_ROW} pages in a row failed`;
    throw new FetchRefused(`${count}, so the walk stopped. ${fetched.problem}`, {});
  }
  if (fetched.outcome !== 'saved') return fetched;

  const { url, charset } = fetched;
  let page;
  try {
    page = await walk.client.page(url, charset);
    return { outcome: 'read', url, reading: readPage(page), conditions: fetched.conditions };
  } catch (fault) {
    if (fault instanceof BlockPage) throw blockAt(url, fault.message);
    if (fault instanceof FileFault) return { outcome: 'empty', url, fault, page };
    throw fault;
  }
}

/** Keeps the page that was fetched last for the operator, and gives the error that names it. */
export async function layoutChanged(walk: Walk, problem: string): Promise<LayoutChanged> {
  const sample = join(walk.folder, 'sample-page.html');
  await copyFile(walk.client.path, sample);
  return new LayoutChanged(
    `The site's layout may have changed: ${problem}. The page is kept as ${sample}`,
  );
}

/** Notes why the walk cannot be shown to have met every offer. The first reason is kept. */
export function noteGap({ db, links }: Walk, reason: string): void {
  if (!gapOf({ db, links })) db.setNote('gap', { walk: links.walk, reason });
}

export function gapOf({ db, links }: Pick<Walk, 'db' | 'links'>): string | undefined {
  const gap = db.note<{ walk: number; reason: string }>('gap');
  return gap?.walk === links.walk ? gap.reason : undefined;
}

/** Whether a link that is not known to be an offer's is worth asking for. */
export function isWanted({ settings }: Walk, url: URL): boolean {
  return url.href.includes(settings.linksContain ?? '');
}
