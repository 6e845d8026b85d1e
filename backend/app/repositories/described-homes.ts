import type { AskingSpan, DescribedHome, RoleFields } from '@kvartal/shared';
import { numberList, readColumns } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';

type HomeToEstimate = DescribedHome &
  RoleFields & { id: number; price: number; address: string | null };

const HOME_COLUMNS = {
  id: 'value',
  origin: 'value',
  state: 'value',
  lapsed: 'value',
  unsettled: 'value',
  dealType: 'value',
  propertyType: 'value',
  price: 'value',
  areaM2: 'value',
  landM2: 'value',
  rooms: 'value',
  floor: 'value',
  floorsTotal: 'value',
  facts: 'json',
  address: 'value',
  lat: 'value',
  lng: 'value',
} as const;

/** The listings with an exact point in a range of ids. */
export async function findDescribedHomes(
  db: Db,
  { from, before }: { from: number; before: number },
): Promise<HomeToEstimate[]> {
  const query = db
    .selectFrom('listings')
    .selectAll()
    .where('id', '>=', from)
    .where('id', '<', before)
    .where('locationPrecision', '=', 'house');
  const all = await readColumns<Pick<Required<HomeToEstimate>, keyof typeof HOME_COLUMNS>>(
    db,
    query,
    HOME_COLUMNS,
  );
  return all.id.map((id, at) => ({
    id,
    origin: all.origin[at]!,
    state: all.state[at]!,
    lapsed: Boolean(all.lapsed[at]),
    unsettled: Boolean(all.unsettled[at]),
    dealType: all.dealType[at]!,
    propertyType: all.propertyType[at]!,
    price: all.price[at]!,
    areaM2: all.areaM2[at] ?? null,
    landM2: all.landM2[at] ?? null,
    rooms: all.rooms[at] ?? null,
    floor: all.floor[at] ?? null,
    floorsTotal: all.floorsTotal[at] ?? null,
    facts: all.facts[at]!,
    address: all.address[at] ?? null,
    lat: all.lat[at] ?? null,
    lng: all.lng[at] ?? null,
    locationPrecision: 'house',
  }));
}

export async function findAddresses(db: Db, ids: readonly number[]) {
  const rows = await db
    .selectFrom('listings')
    .select(['id', 'address'])
    .where('id', 'in', numberList(db, ids))
    .execute();
  return new Map(rows.map(({ id, address }) => [id, address]));
}

interface AskingHistory {
  id: number;
  areaM2: number;
  askingSpans: AskingSpan[];
  checkedAt: number;
  shownBy: string[];
}

/** Of those among `ids` that were collected, and are neither hidden nor auctions. */
export async function findAskingHistories(
  db: Db,
  ids: readonly number[],
): Promise<AskingHistory[]> {
  const query = db
    .selectFrom('listings')
    .selectAll()
    .where('id', 'in', numberList(db, ids))
    .where('askingSpans', 'is not', null)
    .where('areaM2', '>', 0)
    .where('state', '!=', 'hidden')
    .where('facts', 'not like', '%"isAuction":true%');
  const all = await readColumns<AskingHistory>(db, query, {
    id: 'value',
    areaM2: 'value',
    askingSpans: 'json',
    checkedAt: 'value',
    shownBy: 'json',
  });
  return all.id.map((id, at) => ({
    id,
    areaM2: all.areaM2[at]!,
    askingSpans: all.askingSpans[at]!,
    checkedAt: all.checkedAt[at]!,
    shownBy: all.shownBy[at]!,
  }));
}
