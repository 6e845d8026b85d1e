import { marketsUnderOneRoof, pickFromBuilding } from '@kvartal/shared';
import { groupBy } from '../../core/lists.ts';
import type { Db } from '../../db/store.ts';
import { sameAddress } from '../../places/address/compare.ts';
import { parseAddress } from '../../places/address/parse.ts';
import { findAddresses } from '../../repositories/described-homes.ts';
import { findHomesNear, nearestFirst, type PlacedListing } from './homes-near.ts';

/** Sites put their pins anywhere on a long building. */
const BUILDING_KM = 0.1;
/** Where an address names no house, only a shared pin tells. */
const SAME_PIN_KM = 0.005;
const MAX_ADDRESSES = 40;

/** The counts of the other homes in a listing's building, and those of them to show. */
export async function findHousemates(db: Db, listing: PlacedListing, market: number) {
  const near = await findHomesNear(db, listing, marketsUnderOneRoof(market), BUILDING_KM);
  // One home speaks for all that have its address, so that few addresses are read.
  const groups = [...groupBy(near.sort(nearestFirst), (home) => home.addressHash).values()].slice(
    0,
    MAX_ADDRESSES,
  );
  const addresses = await findAddresses(
    db,
    groups.map(([first]) => first!.id),
  );
  const own = parseAddress(listing.address);
  const homes = groups.flatMap((group) => {
    const other = parseAddress(addresses.get(group[0]!.id) ?? null);
    if (own.key === null || other.key === null) return group.filter(({ km }) => km <= SAME_PIN_KM);
    return sameAddress(own, other, group[0]!.km) ? group : [];
  });
  return pickFromBuilding(listing.areaM2, homes);
}
