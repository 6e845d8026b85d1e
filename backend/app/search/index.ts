import {
  clusterPlainly,
  conditionsOfNews,
  countPlainly,
  countWithUnstated,
  isNews,
  NO_METRO,
  searchPlainly,
  toSearchable,
  type CatalogueQuery,
  type ClusterPage,
  type FilterFacets,
  type Metro,
  type News,
  type PageRequest,
  type PlainListing,
  type ResultCounts,
  type SearchCounts,
  type SearchScope,
} from '@kvartal/shared';
import type { Logger } from 'pino';
import type { Store } from '../db/store.ts';
import { listingIdsByLink } from '../repositories/offer-links.ts';
import { findPlainListings } from '../repositories/search-cards.ts';
import { IndexKeeper } from './index-keeper.ts';
import { findPage } from './pages.ts';

/** Search over the catalogue. Calls made during the first load wait for it. */
export interface LiveIndex {
  /** Gives a `ResultPage` as JSON, ready to send. */
  search(query: CatalogueQuery, page: PageRequest): Promise<Buffer>;
  count(query: CatalogueQuery, only?: News): Promise<ResultCounts>;
  /** The first of the matches that `count` takes as new, in the query's order. */
  newIds(query: CatalogueQuery, newAfter: number, limit: number): Promise<string[]>;
  countWithUnstated(query: CatalogueQuery): Promise<SearchCounts>;
  facets(scope: SearchScope): Promise<FilterFacets>;
  clusters(query: CatalogueQuery, zoom: number): Promise<ClusterPage>;
  /** Resolves once all that was committed before this call can be searched. */
  catchUp(): Promise<void>;
  isReady(): boolean;
  close(): Promise<void>;
}

/** A link also finds removed listings, which the index lacks. It finds few, so they go plainly. */
async function linkedListings(
  store: Store,
  { filters }: CatalogueQuery,
): Promise<PlainListing[] | null> {
  const link = filters.url?.trim();
  if (!link) return null;
  const listings = await findPlainListings(
    store.reader,
    await listingIdsByLink(store.reader, link),
  );
  return listings.map((listing) => ({ ...listing, links: [link] }));
}

const newsAmong = (listings: PlainListing[], news?: News) =>
  listings.filter((listing) => !news || isNews(toSearchable(listing), news));

export function openLiveIndex(
  store: Store,
  log: Logger,
  metroNow: () => Metro = () => NO_METRO,
): LiveIndex {
  const keeper = new IndexKeeper(store, log);
  return {
    async search(query, page) {
      const linked = await linkedListings(store, query);
      if (linked)
        return Buffer.from(
          JSON.stringify(searchPlainly(linked, query, page, Date.now(), metroNow())),
        );
      return findPage(store, keeper, query, page, metroNow());
    },
    async count(query, news) {
      const linked = await linkedListings(store, query);
      if (linked) return countPlainly(newsAmong(linked, news), query, Date.now(), metroNow());
      const further = news && conditionsOfNews(news);
      return (await keeper.current()).index.count(query, Date.now(), metroNow(), further);
    },
    async newIds(query, newAfter, limit) {
      const linked = await linkedListings(store, query);
      const { index } = await keeper.current();
      const [now, metro] = [Date.now(), metroNow()];
      const found = linked
        ? searchPlainly(newsAmong(linked, { newAfter }), query, { limit }, now, metro).items
        : index.rank(query, now, null, limit, metro, conditionsOfNews({ newAfter })).ranks;
      return found.map(({ id }) => String(id));
    },
    async countWithUnstated(query) {
      const linked = await linkedListings(store, query);
      const { index } = await keeper.current();
      const [now, metro] = [Date.now(), metroNow()];
      return countWithUnstated(query, (asked) =>
        linked ? countPlainly(linked, asked, now, metro) : index.count(asked, now, metro),
      );
    },
    facets: async (scope) => (await keeper.current()).index.facets(scope, Date.now()),
    async clusters(query, zoom) {
      const linked = await linkedListings(store, query);
      if (linked) return clusterPlainly(linked, query, zoom, Date.now(), metroNow());
      return (await keeper.current()).index.cluster(query, Date.now(), zoom, metroNow());
    },
    catchUp: async () => void (await keeper.catchUp()),
    isReady: () => keeper.isReady(),
    close: () => keeper.close(),
  };
}
