import { isUtf8 } from 'node:buffer';
import type { PlainListing, SummaryBasis, SummaryCopies } from '@kvartal/shared';
import { CompiledQuery } from 'kysely';
import { forEachEngine, JSON_SQL, JsonFields } from '../db/json-sql.ts';
import type { Store } from '../db/store.ts';

/** A listing in two parts, since most of a card goes to the client unread. */
export interface StoredCard {
  basis: SummaryBasis & Pick<PlainListing, 'settlement' | 'street'>;
  /** Its `SummaryCopies`, as JSON in UTF-8. */
  copies: Buffer;
  /** The change log's version as it was read. */
  version: number;
}

const BASIS = new JsonFields<StoredCard['basis']>({
  id: { sql: 'cast(id as text)' },
  price: 'column',
  areaM2: 'column',
  lat: 'column',
  lng: 'column',
  firstSeenAt: 'column',
  updatedAt: 'column',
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
  metro: 'json',
  photos: 'json',
  sellerType: 'column',
  sellerName: 'column',
  ownerUserId: 'column',
  sourceCount: 'column',
  priceChangePct: 'column',
  saving: 'json',
  ownerAlsoAdvertises: { holds: '"ownerAlsoAdvertises" = 1' },
});

const SELECT_CARDS = forEachEngine(
  (dialect) => `select
    cast(${BASIS.asArray(dialect)} as text) as basis,
    ${dialect.bytes(COPIES.asObject(dialect))} as copies,
    coalesce((select value from counters where name = 'changes'), 0) as version
    from listings where ${dialect.amongIds}`,
);

/** The listings with these ids, in no order. */
export async function findCards(store: Store, ids: readonly number[]): Promise<StoredCard[]> {
  const { rows } = await store.reader.executeQuery<Omit<StoredCard, 'basis'> & { basis: string }>(
    CompiledQuery.raw(SELECT_CARDS[store.kind], [JSON_SQL[store.kind].idList(ids)]),
  );
  return rows.map(({ basis, copies, version }) => ({
    basis: BASIS.rowOf(JSON.parse(basis) as unknown[]),
    // SQLite keeps half a surrogate pair as bytes that strict clients refuse.
    copies: isUtf8(copies) ? copies : Buffer.from(copies.toString()),
    version,
  }));
}

export function listingOfCard({ basis, copies }: StoredCard): PlainListing {
  return Object.assign(JSON.parse(copies.toString()) as SummaryCopies, basis);
}

export async function findPlainListings(store: Store, ids: readonly number[]) {
  return (await findCards(store, ids)).map(listingOfCard);
}
