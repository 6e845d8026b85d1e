import type { Transaction } from '../../db/store.ts';
import type { MemberRow } from '../../db/tables/offers.ts';
import { deleteListings, saveListings } from '../../repositories/listing-writes.ts';
import { changeAliases, saveMembers } from '../../repositories/members.ts';
import { moveFollowers } from '../../repositories/users/followers.ts';
import { liveMarksOf } from '../seller-marks.ts';
import { NO_ID, type ListingPlan } from './listing-plans.ts';
import { applyFiveListingRule, type MarkMoves } from './five-listing-rule.ts';
import type { Plan } from './plan.ts';

async function numberNewListings(transaction: Transaction, listings: ListingPlan[]): Promise<void> {
  const started = listings.filter(({ id }) => id === NO_ID);
  if (started.length === 0) return;
  let id = await transaction.reserveIds('listings', started.length);
  for (const listing of started) {
    for (const { now } of listing.members) now.listingId = id;
    listing.id = listing.row!.id = id++;
  }
}

async function moveMembers({ db }: Transaction, listings: ListingPlan[]): Promise<MarkMoves> {
  const [added, changed]: [MemberRow[], MemberRow[]] = [[], []];
  const marks: MarkMoves = { gained: new Set(), lost: new Set() };
  for (const { now, before } of listings.flatMap(({ members }) => members)) {
    (before ? changed : added).push(now);
    for (const mark of liveMarksOf(now)) marks.gained.add(mark);
    for (const mark of before ? liveMarksOf(before) : []) marks.lost.add(mark);
  }
  await saveMembers(db, added, changed);
  return marks;
}

async function moveIds(transaction: Transaction, listings: ListingPlan[]): Promise<void> {
  const moves = listings.flatMap(({ id, ids }) => (ids ? { id, ...ids } : []));
  if (moves.length === 0) return;
  const retired = moves.flatMap((move) => move.retired);
  const revived = moves.filter((move) => move.revived).map(({ id }) => id);
  await changeAliases(transaction.db, retired, revived);
  await moveFollowers(
    transaction.db,
    moves.flatMap(({ formerListings }) => formerListings),
  );
  await deleteListings(
    transaction,
    retired.map(({ id }) => id),
  );
}

/** The only way in which collected listings are written. Each is whole when it returns. */
export async function savePlan(transaction: Transaction, plan: Plan): Promise<void> {
  const listings = plan.clusters.flatMap((cluster) => cluster.listings);
  await numberNewListings(transaction, listings);
  const now = Date.now();
  for (const { row, enters } of listings) if (row && enters) row.enteredAt = now;
  await saveListings(
    transaction,
    listings.flatMap(({ row }) => row ?? []),
    listings.flatMap(({ card }) => card ?? []),
  );
  const marks = await moveMembers(transaction, listings);
  await moveIds(transaction, listings);
  await applyFiveListingRule(transaction, marks, plan);
}
