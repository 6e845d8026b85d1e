import { fixedPartOf, type PlainListing, type SummaryBasis } from '@kvartal/shared';
import { CompiledQuery } from 'kysely';
import { engineOf, insertRows } from '../db/bulk.ts';
import { forEachEngine, JSON_SQL } from '../db/json-sql.ts';
import { rowMaker } from '../db/row-maker.ts';
import type { Db } from '../db/store.ts';
import type { CardRow, ListingRow } from '../db/tables/catalogue.ts';
import { lastCheckedAt } from './read-times.ts';
import { parseOrNull, toStoredListing } from './stored-listing.ts';

/** A listing in two parts, since most of a card goes to the client unread. */
export interface StoredCard {
  basis: SummaryBasis & Pick<PlainListing, 'settlement' | 'street' | 'enteredAt'> & { id: number };
  /** What `fixedPartOf` gave, as JSON in UTF-8. */
  fixed: Buffer;
}

// Cards are stored: after changing these, or `fixedPartOf`, raise DERIVED_VERSION.
const BASIS = [
  'price',
  'lat',
  'lng',
  'locationPrecision',
  'metro',
  'lastCheckedAt',
  'marketStartAt',
  'endedAt',
  'settlement',
  'street',
] as const;
const ESTIMATE = ['estimatePrice', 'estimateLow', 'estimateHigh'];

const basisOf = rowMaker<StoredCard['basis'] & { shownBy: string[] | null }>([
  'id',
  'enteredAt',
  ...ESTIMATE,
  'shownBy',
  ...BASIS,
]);

export type CardTexts = Pick<CardRow, 'basis' | 'fixed'>;

/** They hold nothing that is set as the row is saved, so a thread can write them beforehand. */
export function cardTextsOf(row: ListingRow): CardTexts {
  const listing = toStoredListing(row);
  return {
    basis: JSON.stringify([parseOrNull(row.shownBy), ...BASIS.map((name) => listing[name])]),
    fixed: JSON.stringify(fixedPartOf(listing)),
  };
}

export function saveCards(db: Db, rows: readonly ListingRow[], texts = rows.map(cardTextsOf)) {
  const cards = rows.map(({ id, enteredAt }, at) => {
    const { basis, fixed } = texts[at]!;
    return { id, enteredAt, basis, fixed };
  });
  return insertRows(db, 'cards', cards, 'id');
}

/** Parts the cards. JSON never holds this character unescaped. */
const BETWEEN = 0x1e;

// One row for all the cards, since the drivers spend longer on a row than the database does.
const selectCards = (withEstimates: boolean) =>
  forEachEngine((dialect) => {
    const estimate = ESTIMATE.map((name) =>
      withEstimates ? `coalesce(cast("${name}" as text), 'null'), ','` : `'null,'`,
    );
    const fixed = `string_agg(fixed, '${String.fromCharCode(BETWEEN)}')`;
    return `select string_agg(concat('[', id, ',', "enteredAt", ',', ${estimate.join()}, substr(basis, 2)), ',') as bases,
    ${dialect.bytes(fixed)} as fixed,
    coalesce((select value from counters where name = 'changes'), 0) as version,
    (select cast(${dialect.arrayOfRows(dialect.array('name, "readAt"'))} as text) from sources) as runs
    from cards ${withEstimates ? 'left join estimates using (id)' : ''} where ${dialect.amongIds}`;
  });

const WITH_ESTIMATES = selectCards(true);
const WITHOUT_ESTIMATES = selectCards(false);

/** The listings with these ids, in no order, and the change log's version as they were read. */
export async function findCards(db: Db, ids: readonly number[], { withEstimates = true } = {}) {
  const engine = engineOf(db);
  const select = (withEstimates ? WITH_ESTIMATES : WITHOUT_ESTIMATES)[engine];
  const { rows } = await db.executeQuery<{
    bases: string | null;
    fixed: Buffer;
    version: number;
    runs: string;
  }>(CompiledQuery.raw(select, [JSON_SQL[engine].idList(ids)]));
  const { bases, fixed, version, runs } = rows[0]!;
  const readAt = new Map(JSON.parse(runs) as [string, number | null][]);
  let end = -1;
  const cards = (JSON.parse(`[${bases ?? ''}]`) as unknown[]).map((values): StoredCard => {
    const basis = basisOf(values);
    basis.lastCheckedAt = lastCheckedAt(basis.lastCheckedAt, basis.shownBy, readAt);
    const start = end + 1;
    end = fixed.indexOf(BETWEEN, start);
    return { basis, fixed: fixed.subarray(start, end < 0 ? undefined : end) };
  });
  return { cards, version };
}

export const readFixedPart = ({ fixed }: StoredCard) =>
  JSON.parse(fixed.toString()) as ReturnType<typeof fixedPartOf>;

export function listingOfCard(card: StoredCard): PlainListing {
  const fixed = readFixedPart(card);
  return Object.assign(fixed, card.basis as Omit<StoredCard['basis'], 'id'>, {
    id: String(card.basis.id),
    firstSeenAt: Date.parse(fixed.firstSeenAt),
    listedAt: Date.parse(fixed.listedAt),
    updatedAt: Date.parse(fixed.updatedAt),
  });
}

export async function findPlainListings(db: Db, ids: readonly number[]) {
  return (await findCards(db, ids)).cards.map(listingOfCard);
}
