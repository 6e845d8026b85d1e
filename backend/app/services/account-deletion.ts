import { eraseListings } from '../catalogue/own-listings.ts';
import { listOwnedListings } from '../repositories/users/own-listings.ts';
import { anonymiseReports } from '../repositories/users/reports.ts';
import { noteSessionsDeleted } from '../repositories/users/sessions.ts';
import { deleteUser } from '../repositories/users/users.ts';
import { revokeOrphanedGrants } from './accounts/apple-grants.ts';
import { liftLockOut } from './accounts/lock-out.ts';
import { writeAs, type Caller } from './accounts/sessions.ts';
import type { Context } from './context.ts';
import { sweepPhotos } from './photos/sweep.ts';

/** The part of deleting that lies outside the database. It never fails, and can be run at any time. */
export async function finishDeletions(context: Context): Promise<void> {
  await sweepPhotos(context);
  await revokeOrphanedGrants(context);
}

export async function deleteAccount(context: Context, caller: Caller): Promise<void> {
  await writeAs(context.store, caller, async (transaction, user) => {
    const { db } = transaction;
    const listingIds = (await listOwnedListings(db, user.id)).map(({ id }) => id);
    await eraseListings(transaction, listingIds);
    await anonymiseReports(db, user.id);
    if (user.email) await liftLockOut(db, user.email);
    await noteSessionsDeleted(db, user.id);
    await deleteUser(db, user.id);
  });
  await context.store.purgeDeleted();
  await finishDeletions(context);
}
