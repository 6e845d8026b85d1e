import {
  clashingFields,
  refuseClashes,
  type ProfileChange,
  type UserProfile,
} from '@kvartal/shared';
import { refreshSeller } from '../../catalogue/own-listings.ts';
import type { Store } from '../../db/store.ts';
import { updateUser } from '../../repositories/users/users.ts';
import { writeAs, type Caller } from './sessions.ts';
import { profileOf } from './user-rows.ts';

export function changeProfile(
  store: Store,
  caller: Caller,
  change: ProfileChange,
): Promise<UserProfile> {
  return writeAs(store, caller, async (transaction, user) => {
    refuseClashes(clashingFields(profileOf(user), change, change.base ?? {}));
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
