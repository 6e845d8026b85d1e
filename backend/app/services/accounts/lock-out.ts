import { refusal } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import {
  countFailures,
  deleteFailures,
  deleteFailuresBefore,
  saveFailures,
} from '../../repositories/users/sign-in-failures.ts';
import { sha256 } from './secrets.ts';

const MAX_FAILURES = 5;
const LOCK_MINUTES = 15;

export function liftLockOut(db: Db, email: string): Promise<void> {
  return deleteFailures(db, sha256(email));
}

/**
 * Records a password attempt, or refuses it, right or wrong, after too many failures.
 * Writers take turns, so guesses sent all at once get no more answers than guesses sent in a row.
 */
export async function recordAttempt(db: Db, email: string, succeeded: boolean): Promise<void> {
  const now = Date.now();
  await deleteFailuresBefore(db, now - LOCK_MINUTES * 60_000);
  const failures = await countFailures(db, sha256(email));
  if (failures >= MAX_FAILURES) throw refusal('lockedOut', { minutes: LOCK_MINUTES });
  await (succeeded ? liftLockOut(db, email) : saveFailures(db, sha256(email), failures + 1, now));
}
