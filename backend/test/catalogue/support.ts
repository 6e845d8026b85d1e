import { DAY_MS } from '@kvartal/shared';
import { runSource } from '../../app/collector/run/index.ts';
import { hideListing } from '../../app/catalogue/corrections.ts';
import { loadListingDetail } from '../../app/catalogue/read.ts';
import { summariserFor } from '../../app/catalogue/summary.ts';
import { emptyStore } from '../support/store.ts';

export const day = (number) => Date.UTC(2026, 2, 1, 3) + number * DAY_MS;
export const iso = (number) => new Date(day(number)).toISOString();

export const flat = (id, change = {}) => ({
  id: String(id),
  dealType: 'sale',
  propertyType: 'flat',
  price: 9_000_000,
  areaM2: 54,
  rooms: 2,
  floor: 5,
  address: 'Москва, Лесная улица, 7к2',
  ...change,
});

/** Flats in as many houses, with ids from `firstId`. */
export const flats = (count, firstId = 0, change = {}) =>
  Array.from({ length: count }, (_, index) =>
    flat(firstId + index, { address: `Москва, Полевая улица, ${index + 1}`, ...change }),
  );

/** Imports offers in our own format, or any feed's text. */
export function importFeed(store, source, dayNumber, feed, options = {}) {
  const text =
    typeof feed === 'string' ? feed : feed.map((offer) => JSON.stringify(offer)).join('\n') || '[]';
  const input = {
    name: 'feed',
    async *open() {
      yield Buffer.from(text);
    },
  };
  return runSource(store, { source, at: day(dayNumber), inputs: [input], reading: {}, ...options });
}

/** Each listing's page, with its card as that is stored for search. */
export async function allListings({ reader }) {
  const rows = await reader.selectFrom('listings').selectAll().orderBy('id').execute();
  const summarise = await summariserFor(reader, null, rows);
  return Promise.all(
    rows.map(async (row) => ({ ...(await loadListingDetail(reader, row.id)), ...summarise(row) })),
  );
}

export async function emptyCatalogue() {
  const store = await emptyStore();
  return {
    store,
    run: (...run) => importFeed(store, ...run),
    /** A run whose removals are never held. */
    force: (...run) => importFeed(store, ...run, { acceptRemovals: true }),
    listings: () => allListings(store),
    /** Each listing as its offers' ids, an ended one in brackets. */
    groups: async () =>
      (await allListings(store)).map(({ sources }) =>
        sources
          .map(({ externalId, active }) => (active ? externalId : `(${externalId})`))
          .sort()
          .join(' '),
      ),
  };
}

export const timeline = ({ publicationEvents }) =>
  publicationEvents.map(({ kind, sourceSite }) => `${kind} ${sourceSite}`).join(', ');

export const hide = (store, { id }) =>
  store.write((transaction) => hideListing(transaction, { id: Number(id), ownerUserId: null }));

/** The chart, in millions. */
export const chart = ({ priceSeries }) => priceSeries.map(({ price }) => price && price / 1e6);
