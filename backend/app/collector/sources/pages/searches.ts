// Walks each search to its last page. One that the portal cuts short is split by price, and one
// whose offers moved between pages meanwhile is walked again until they have all been met.
import { nameOf } from './client.ts';
import { fetchList, type Listed, type NoList } from './list-page.ts';
import { halvesOf, ignoresBand } from './price-bands.ts';
import { addSearch, newPass, saveSearch, searchesWhere, type Search } from './search-queue.ts';
import { layoutChanged, noteGap, type Walk } from './walk.ts';

const MAX_PASSES = 3;
const MAX_PAGES = 100_000;
/** Banners may take a few of a full page's places. */
const NEARLY_FULL = 0.8;
/** Splitting stops at this many parts, plus one for each so many offers. */
const [SPARE_PARTS, OFFERS_PER_PART] = [100, 20];

const MEET_AGAIN =
  'update mentions set pass = :pass where search = :id and link = :link and pass < :pass';

/** A cap is believed once two searches have been cut at it: one may only have met a bad page. */
interface Cap {
  places: number;
  isSure: boolean;
}

const capName = ({ links }: Walk, { root }: Search) => `cap ${links.walk} ${root}`;

const rootTotal = (walk: Walk, { root }: Search) =>
  searchesWhere(walk, 'id = ?', root)[0]?.total ?? 0;

function split(walk: Walk, search: Search): boolean {
  const { splitting, root } = search;
  const parts = walk.db.count('searches where root = ?', root);
  if (!splitting || parts > SPARE_PARTS + rootTotal(walk, search) / OFFERS_PER_PART) return false;
  const halves = halvesOf(new URL(splitting.url), splitting.parameters);
  for (const half of halves) addSearch(walk, half.href, root);
  return halves.length > 0;
}

/** Gives false if the page held nothing new to this pass, as a page past the portal's last does. */
function takePage({ db, links, settings }: Walk, search: Search, page: Listed): boolean {
  const { id, pass } = search;
  let fresh = 0;
  for (const mention of page.mentions) {
    const values = { id, link: links.mention(mention), pass: pass.number };
    const isFirst = db.run('insert or ignore into mentions values (:id, :link, :pass)', values);
    search.met += isFirst;
    pass.found += isFirst;
    fresh += isFirst || db.run(MEET_AGAIN, values);
  }
  if (search.pageSize === 0) {
    const parameters = settings.priceParameters ?? page.priceParameters;
    const url = page.first ?? new URL(search.url);
    search.splitting = parameters && { url: url.href, parameters };
    search.pageSize = page.mentions.length;
    search.total = page.total;
  }
  if (fresh === 0) return false;
  pass.hasMoved ||= fresh < page.mentions.length || page.total !== search.total;
  pass.lastPageSize = page.mentions.length;
  pass.pages += 1;
  pass.places += page.mentions.length;
  if (page.total !== undefined) search.total = Math.max(page.total, search.total ?? 0);
  return true;
}

/** A pass has ended. Gives whether the search needs another. */
function endPass(walk: Walk, search: Search, failure?: NoList): boolean {
  const problem = failure?.problem;
  const { total, met, pass, pageSize } = search;
  const name = nameOf(new URL(search.url));
  if (total !== undefined && met >= total) return false;
  if (total === undefined) {
    noteGap(walk, problem ?? `${name} does not say how many offers it has`);
    return false;
  }
  // What is missing may be no more than moved, unless it is a page or more.
  const isFull = pass.lastPageSize >= pageSize;
  const isCut =
    total - pass.places >= pageSize
      ? pass.lastPageSize >= pageSize * NEARLY_FULL
      : isFull && !pass.hasMoved;
  if (isCut) {
    const earlier = walk.db.note<Cap>(capName(walk, search));
    const cap: Cap = { places: pass.places, isSure: earlier?.places === pass.places };
    if (!earlier?.isSure && !failure?.mayPass) walk.db.setNote(capName(walk, search), cap);
  } else if (pass.hasMoved && pass.found > 0 && pass.number < MAX_PASSES) {
    Object.assign(search, { next: search.url, pass: newPass(pass.number + 1) });
    return true;
  }
  if (!(isCut || isFull) || !split(walk, search)) {
    noteGap(walk, problem ?? `A search of ${name} gave ${met} of its ${total} offers`);
  }
  return false;
}

/** A site that does not know the price's parameters answers each part with the whole search. */
function isSplitInVain(walk: Walk, search: Search, { mentions }: Listed): boolean {
  const { id, root, splitting, total = 0 } = search;
  if (id === root || !splitting || total < rootTotal(walk, search) * NEARLY_FULL) return false;
  if (!ignoresBand(new URL(search.url), splitting.parameters, mentions)) return false;
  noteGap(walk, `${nameOf(new URL(search.url))} does not limit a search by price`);
  walk.db.run('update searches set isOpen = 0 where root = ?', root);
  return true;
}

/** Gives whether the search has more to ask for. */
function advance(walk: Walk, search: Search, page: Listed | NoList): boolean {
  if ('problem' in page) return endPass(walk, search, page);
  const isFirstPage = search.pageSize === 0;
  const hasNews = takePage(walk, search, page);
  if (isFirstPage && isSplitInVain(walk, search, page)) return false;
  const { total = Infinity, met, pass } = search;
  const cap = walk.db.note<Cap>(capName(walk, search));
  if (isFirstPage && cap?.isSure && total > cap.places && split(walk, search)) return false;
  // A later pass only looks for the offers that the first one missed.
  const isDone = (pass.number > 1 && met >= total) || pass.pages >= MAX_PAGES;
  if (!hasNews || !page.next || isDone) return endPass(walk, search);
  search.next = page.next.href;
  return true;
}

/** A bad page costs only itself, but without its first page a search has nothing. */
async function checkLayout(walk: Walk, { url }: Search, page: Listed | NoList): Promise<void> {
  if ('problem' in page) {
    if (page.isLayout) throw await layoutChanged(walk, page.problem);
    return;
  }
  const portal = walk.db.note<string>(`portal ${url}`);
  if (portal && !page.portal) {
    throw await layoutChanged(walk, `${nameOf(new URL(url))} is no longer a page of ${portal}`);
  }
  if (page.portal) walk.db.setNote(`portal ${url}`, page.portal);
}

/** The parts may each be whole, and yet miss an offer with no price, or one whose price changed. */
function checkTotals(walk: Walk): void {
  for (const { id, url, total = 0 } of searchesWhere(walk, 'id = root')) {
    const met = walk.db.count(
      '(select distinct link from mentions where search in (select id from searches where root = ?))',
      id,
    );
    if (met < total) noteGap(walk, `${nameOf(new URL(url))} gave ${met} of its ${total} offers`);
  }
}

export async function walkSearches(walk: Walk): Promise<void> {
  const { db } = walk;
  for (;;) {
    const [search] = searchesWhere(walk, 'isOpen order by id limit 1');
    if (!search) return checkTotals(walk);
    walk.onProgress('Walking searches', search.id - 1, db.lastRow('searches'));
    const page = await fetchList(walk, new URL(search.next));
    if (search.id === search.root && search.pageSize === 0) await checkLayout(walk, search, page);
    db.atomically(() => saveSearch(walk, search, advance(walk, search, page)));
  }
}
