import { isUtf8 } from 'node:buffer';
import type { PlainListing, SummaryBasis, SummaryCopies } from '@kvartal/shared';
import { CompiledQuery } from 'kysely';
import { forEachEngine, JSON_SQL, JsonFields } from '../db/json-sql.ts';
import type { Store } from '../db/store.ts';
import { lastCheckedAt, type SourceReadTimes } from './read-times.ts';

/** A listing in two parts, since most of a card goes to the client unread. */
export interface StoredCard {
  basis: SummaryBasis & Pick<PlainListing, 'settlement' | 'street'>;
  /** Its `SummaryCopies`, as JSON in UTF-8. */
  copies: Buffer;
}

const BASIS = new JsonFields<StoredCard['basis'] & { shownBy: string[] | null }>({
  id: { sql: 'cast(id as text)' },
  price: 'column',
  estimatePrice: 'column',
  estimateLow: 'column',
  estimateHigh: 'column',
  areaM2: 'column',
  lat: 'column',
  lng: 'column',
  locationPrecision: 'column',
  metro: 'json',
  firstSeenAt: 'column',
  listedAt: 'column',
  marketStartAt: 'column',
  enteredAt: 'column',
  updatedAt: 'column',
  lastCheckedAt: { sql: '"checkedAt"' },
  shownBy: 'json',
  endedAt: 'column',
  lastMove: 'json',
  settlement: 'column',
  street: 'column',
});

const COPIES = new JsonFields<SummaryCopies>({
  origin: 'column',
  state: 'column',
  dealType: 'column',
  propertyType: 'column',
  landM2: 'column',
  rooms: 'column',
  floor: 'column',
  floorsTotal: 'column',
  facts: 'json',
  address: 'column',
  region: 'column',
  district: 'column',
  photos: 'json',
  sellerType: 'column',
  sellerName: 'column',
  ownerUserId: 'column',
  sourceCount: 'column',
  priceChangePct: 'column',
  saving: 'json',
  ownerPrice: 'column',
  lapsed: { holds: 'lapsed = 1' },
  ownerAlsoAdvertises: { holds: '"ownerAlsoAdvertises" = 1' },
  probableAgency: { holds: '"probableAgency" = 1' },
});

/** Ends each part of each card. JSON never holds this character unescaped. */
const END = '\x1e';

// One value for all the cards, since the drivers spend longer on a row than the database does.
const SELECT_CARDS = forEachEngine((dialect) => {
  const card = `concat(${BASIS.asArray(dialect)}, '${END}', ${COPIES.asObject(dialect)}, '${END}')`;
  return `select ${dialect.bytes(`coalesce(string_agg(${card}, ''), '')`)} as bytes,
    coalesce((select value from counters where name = 'changes'), 0) as version,
    (select cast(${dialect.arrayOfRows(dialect.array('name, "readAt"'))} as text) from sources) as runs
    from listings left join estimates using (id) where ${dialect.amongIds}`;
});

function splitCards(bytes: Buffer, readAt: SourceReadTimes): StoredCard[] {
  const cards: StoredCard[] = [];
  for (let start = 0; start < bytes.length;) {
    const middle = bytes.indexOf(END.charCodeAt(0), start);
    const end = bytes.indexOf(END.charCodeAt(0), middle + 1);
    const basis = BASIS.rowOf(JSON.parse(bytes.toString('utf8', start, middle)));
    basis.lastCheckedAt = lastCheckedAt(basis.lastCheckedAt, basis.shownBy, readAt);
    cards.push({ basis, copies: bytes.subarray(middle + 1, end) });
    start = end + 1;
  }
  return cards;
}

/** The listings with these ids, in no order, and the change log's version as they were read. */
export async function findCards(store: Store, ids: readonly number[]) {
  const { rows } = await store.reader.executeQuery<{
    bytes: Buffer;
    version: number;
    runs: string;
  }>(CompiledQuery.raw(SELECT_CARDS[store.kind], [JSON_SQL[store.kind].idList(ids)]));
  const { bytes, version, runs } = rows[0]!;
  const readAt = new Map(JSON.parse(runs) as [string, number | null][]);
  // SQLite keeps half a surrogate pair as bytes that strict clients refuse.
  return {
    cards: splitCards(isUtf8(bytes) ? bytes : Buffer.from(bytes.toString()), readAt),
    version,
  };
}

export function listingOfCard({ basis, copies }: StoredCard): PlainListing {
  return Object.assign(JSON.parse(copies.toString()) as SummaryCopies, basis);
}

export async function findPlainListings(store: Store, ids: readonly number[]) {
  return (await findCards(store, ids)).cards.map(listingOfCard);
}
