// A portal on loopback with CIAN's pages, and a catalogue that collects from it.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@kvartal/shared';
import { onTestFinished } from 'vitest';
import { loadSourcesFile } from '../../app/collector/sources/sources-file.ts';
import { openStore } from '../../app/db/store.ts';
import { collectSource } from '../../app/tasks/collect.ts';
import { mockPortal } from '../support/mock-portal.ts';
import { emptyConfig } from '../support/store.ts';
import { cianCard, cianOffer, cianSearch } from './pages.ts';

const FIRST_DAY = Date.now() - 20 * DAY_MS;
export const dayAt = (day) => FIRST_DAY + day * DAY_MS;

/** A home of its own for each id, so that nothing merges. */
export const homeOf = (id, price = 5_000_000 + id * 10_000) => ({ id, price, history: [] });

function offerOf({ id, price }, origin) {
  const address = [
    { type: 'location', fullName: 'Москва' },
    { type: 'street', fullName: `${1 + Math.floor(id / 200)}-я Лесная улица` },
    { type: 'house', fullName: String(1 + (id % 200)) },
  ];
  const bargainTerms = { price, currency: 'rur' };
  return cianOffer({
    cianId: id,
    bargainTerms,
    geo: { address },
    fullUrl: `${origin}/sale/flat/${id}/?session=${Math.random()}`,
  });
}

/**
 * `site.homes` is its stock, in the order of its search. `site.intercept(url, response)` sees each
 * request first, and gives true if it has answered. `site.log` has each request's path and time.
 */
export async function cianSite(homes, { pageSize = 5, maxPages = 4, robots = '' } = {}) {
  const site = { homes, robots, log: [], intercept: () => false, url: '', start: '', portal: null };

  function search(url) {
    const parameter = (name, otherwise) => Number(url.searchParams.get(name) ?? otherwise);
    const [min, max] = [parameter('minprice', 0), parameter('maxprice', Infinity)];
    const found = site.homes.filter(({ price }) => price >= min && price <= max);
    // Past its last page, CIAN shows the first again.
    const page = parameter('p', 1) > maxPages ? 1 : parameter('p', 1);
    const next = new URL(url);
    next.searchParams.set('p', page + 1);
    const shown = found.slice((page - 1) * pageSize, page * pageSize);
    const offers = shown.map((home) => offerOf(home, site.url));
    return cianSearch(offers, found.length, page * pageSize < found.length ? [next.href] : []);
  }

  site.portal = await mockPortal((request, response) => {
    const url = new URL(request.url, site.url);
    site.log.push({ path: request.url, at: performance.now() });
    if (site.intercept(url, response)) return;
    if (url.pathname === '/robots.txt') return response.end(site.robots);
    if (url.pathname === '/cat.php') return response.end(search(url));
    const id = Number(url.pathname.split('/')[3]);
    const home = site.homes.find((it) => it.id === id);
    if (home) response.end(cianCard(offerOf(home, site.url), home.history));
    else response.writeHead(404).end();
  });
  site.url = site.portal.url;
  site.start = `${site.url}/cat.php?deal_type=sale`;
  return site;
}

export const answer = (response, status, body = '', headers = {}) =>
  Boolean(response.writeHead(status, headers).end(body));

/** A catalogue with one source, which `entry` describes. `collect` runs it on the next day. */
export async function catalogueOf(entry) {
  const config = await emptyConfig();
  const store = await openStore(config);
  onTestFinished(() => store.close());
  const sourcesFile = join(config.dataDir, 'sources.json');
  const pages = entry.pages && { secondsBetweenRequests: 0, ...entry.pages };
  const source = { name: 'Portal', attempts: 2, backOffSeconds: 0.001, ...entry, pages };
  writeFileSync(sourcesFile, JSON.stringify({ sources: [source] }));
  let day = 0;
  return {
    config,
    store,
    sourcesFile,
    async collect(options = {}) {
      const { sources } = await loadSourcesFile(sourcesFile);
      return collectSource(store, sources[0], { at: dayAt(day++), ...options });
    },
    /** The live offers' prices, by id. */
    async prices() {
      const offers = store.reader.selectFrom('offers').select(['externalId', 'price']);
      const rows = await offers.where('active', '=', 1).execute();
      return Object.fromEntries(rows.map(({ externalId, price }) => [externalId, price]));
    },
  };
}

export const pricesOf = (homes) => Object.fromEntries(homes.map(({ id, price }) => [id, price]));
