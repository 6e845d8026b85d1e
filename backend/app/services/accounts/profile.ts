import type { ProfileChange, UserProfile } from '@kvartal/shared';
import type { Store } from '../../db/store.ts';
import { listOwnedListings } from '../../repositories/users/own-listings.ts';
import { anonymiseReports } from '../../repositories/users/reports.ts';
import { deleteUser, updateUser } from '../../repositories/users/users.ts';
import type { Context } from '../context.ts';
import { liftLockOut } from './lock-out.ts';
import { eraseListings, refreshSeller } from '../../catalogue/own-listings.ts';
import { sweepPhotos } from '../photos/photos.ts';
import { writeAs, type Caller } from './sessions.ts';
import { profileOf } from './user-rows.ts';

export function changeProfile(
  store: Store,
  caller: Caller,
  change: ProfileChange,
): Promise<UserProfile> {
  return writeAs(store, caller, async (transaction, user) => {
    const { displayName, phone, notifySavedSearches } = { ...profileOf(user), ...change };
    const changed = await updateUser(transaction.db, user.id, {
      displayName,
      phone,
      notifySavedSearches: notifySavedSearches ? 1 : 0,
    });
    await refreshSeller(transaction, user.id);
    return profileOf(changed);
  });
}

export async function deleteAccount(context: Context, caller: Caller): Promise<void> {
  await writeAs(context.store, caller, async (transaction, user) => {
    const { db } = transaction;
    const listingIds = (await listOwnedListings(db, user.id)).map(({ id }) => id);
    await eraseListings(transaction, listingIds);
    await anonymiseReports(db, user.id);
    if (user.email) await liftLockOut(db, user.email);
    await deleteUser(db, user.id);
  });
  await sweepPhotos(context);
  await context.store.purgeDeleted();
}
