import { createReadStream } from 'node:fs';
import { DAY_MS } from '@kvartal/shared';
import { SaxesParser } from 'saxes';
import { checkNesting, FileFault } from '../../file-faults.ts';
import { openContent } from '../../formats/content.ts';
import { decoding, textOf } from '../../formats/decoding.ts';
import { linkTo } from '../../portals/page.ts';
import { nameOf } from './client.ts';
import { isWanted, noteGap, type Walk } from './walk.ts';

/** The protocol's own limits, on one file and on one index. */
const MAX_SITEMAP_MB = 50;
const MAX_SITEMAPS = 50_000;

interface Entry {
  isSitemap: boolean;
  loc: string;
  lastmod: string;
}

async function* entriesOf(path: string): AsyncGenerator<Entry[]> {
  const parser = new SaxesParser();
  const tags: string[] = [];
  let entries: Entry[] = [];
  let entry = { loc: '', lastmod: '' };
  function onText(text: string): void {
    // Deeper ones are pictures' and translations'.
    const [, , field, deeper] = tags;
    if (!deeper && (field === 'loc' || field === 'lastmod')) entry[field] += text.trim();
  }
  parser.on('opentag', ({ name }) => {
    checkNesting(tags.push(name));
    if (tags[0] !== 'urlset' && tags[0] !== 'sitemapindex') throw new FileFault('is not a sitemap');
    if (tags.length === 2) entry = { loc: '', lastmod: '' };
  });
  parser.on('text', onText);
  parser.on('cdata', onText);
  parser.on('closetag', ({ name }) => {
    if (tags.length === 2) entries.push({ ...entry, isSitemap: name === 'sitemap' });
    tags.pop();
  });
  parser.on('error', () => {
    throw new FileFault('is malformed or cut off');
  });

  const content = await openContent(createReadStream(path));
  let size = 0;
  try {
    for await (const text of textOf(content.chunks, decoding('utf-8'))) {
      // Many sites send a blank line before the XML declaration.
      parser.write(size === 0 ? text.trimStart() : text);
      size += text.length;
      if (size > MAX_SITEMAP_MB * 2 ** 20) throw new FileFault(`is over ${MAX_SITEMAP_MB} MB`);
      yield entries;
      entries = [];
    }
    parser.close();
  } finally {
    await content.close();
  }
}

/** A page dated today with no time may change again under that date, so it is read once more later. */
function summaryOf(lastmod: string): string {
  const isOpenDay = lastmod.length === 10 && Date.now() < Date.parse(lastmod) + DAY_MS;
  return isOpenDay ? `${lastmod} so far` : lastmod;
}

export function addSitemap({ db }: Walk, url: string): void {
  db.run('insert or ignore into sitemaps values (?, 1)', url);
}

async function readSitemap(walk: Walk, url: URL): Promise<string | undefined> {
  const { client, db, links } = walk;
  const fetched = await client.fetch(url, {}, MAX_SITEMAP_MB);
  if (fetched.outcome !== 'saved') return 'problem' in fetched ? fetched.problem : undefined;
  try {
    for await (const entries of entriesOf(client.path)) {
      db.atomically(() => {
        for (const { isSitemap, loc, lastmod } of entries) {
          const link = linkTo(loc, fetched.url);
          if (!link) continue;
          if (isSitemap) addSitemap(walk, link.href);
          else if (isWanted(walk, link))
            links.mention({ url: link.href, summary: summaryOf(lastmod) });
        }
      });
    }
    return undefined;
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
    await client.stopIfBlockPage(fetched.url, fetched.charset);
    return `${nameOf(url)} ${error.message}`;
  }
}

export async function walkSitemaps(walk: Walk): Promise<void> {
  const { db } = walk;
  for (;;) {
    const next = db.one<{ row: number; url: string }>(
      'select rowid as row, url from sitemaps where isOpen = 1 order by rowid limit 1',
    );
    if (!next) return;
    if (next.row > MAX_SITEMAPS) return noteGap(walk, `There are over ${MAX_SITEMAPS} sitemaps`);
    walk.onProgress('Reading sitemaps', next.row - 1, db.lastRow('sitemaps'));
    const problem = await readSitemap(walk, new URL(next.url));
    if (problem) noteGap(walk, problem);
    db.run('update sitemaps set isOpen = 0 where rowid = ?', next.row);
  }
}
