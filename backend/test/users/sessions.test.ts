import { DAY_MS } from '@kvartal/shared';
import { expect, onTestFinished, test, vi } from 'vitest';
import { ensureModerator } from '../../app/services/accounts/operator.ts';
import { startSession } from '../../app/services/accounts/sessions.ts';
import { createUser } from '../../app/services/accounts/user-rows.ts';
import { emptyConfig } from '../support/store.ts';
import { serve } from './people.ts';
import { everyRow, expectRefusal, newEmail, outcomes, PASSWORD } from './samples.ts';

function advanceClock(ms) {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => vi.useRealTimers());
}

const repeat = (count, call) => outcomes(Array.from({ length: count }, call));

test('no password, token or reset code is stored as it is', async () => {
  const { user, store, issueResetCode } = await serve();
  const anna = await user();
  const code = await issueResetCode(anna.email);
  const stored = JSON.stringify(await everyRow(store));
  expect(stored).toContain('$argon2id$');
  expect([PASSWORD, anna.token, code].filter((secret) => stored.includes(secret))).toEqual([]);
});

test('a reset code lasts a day, and a session 90 days', async () => {
  const { user, guest, issueResetCode } = await serve();
  const { email, profile } = await user();
  const code = await issueResetCode(email);
  advanceClock(DAY_MS);
  await expectRefusal(
    guest.resetPassword({ email, code, newPassword: PASSWORD }),
    'wrongCredentials',
  );
  advanceClock(88 * DAY_MS);
  expect((await profile()).email).toBe(email);
  advanceClock(DAY_MS);
  await expectRefusal(profile(), 'unauthenticated');
});

test('five wrong passwords lock an email for 15 minutes, on every server, known or not', async () => {
  const config = await emptyConfig();
  const servers = [await serve(config), await serve(config)];
  const anna = await servers[0].user();
  const signIn = (email, password, turn = 0) => servers[turn % 2].guest.signIn({ email, password });
  for (const email of [anna.email, newEmail()]) {
    const guesses = await repeat(12, (_, turn) => signIn(email, `guess ${turn}`, turn));
    expect(guesses).toEqual({ wrongCredentials: 5, lockedOut: 7 });
  }
  advanceClock(14 * 60_000);
  await expectRefusal(signIn(anna.email, PASSWORD), 'lockedOut');
  expect((await anna.profile()).id).toBe(anna.id);
  advanceClock(61_000);
  expect((await signIn(anna.email, PASSWORD)).user.id).toBe(anna.id);
});

test('a right password clears the count, and a reset lifts a lock-out', async () => {
  const { user, guest, issueResetCode } = await serve();
  const { email, changePassword } = await user();
  const signIn = (password) => guest.signIn({ email, password });
  await repeat(4, () => signIn('wrong'));
  await signIn(PASSWORD);
  const guesses = repeat(6, () =>
    changePassword({ currentPassword: 'wrong', newPassword: PASSWORD }),
  );
  expect(await guesses).toEqual({ wrongCredentials: 5, lockedOut: 1 });
  await guest.resetPassword({ email, code: await issueResetCode(email), newPassword: PASSWORD });
  expect((await signIn(PASSWORD)).user.email).toBe(email);
});

test('sign-in, details and writes each have a rate limit, which guests meet too', async () => {
  const { guest } = await serve(await emptyConfig({ KVARTAL_RATE_LIMITS: 'on' }));
  const signIn = () => guest.signIn({ email: newEmail(), password: PASSWORD });
  expect(await repeat(11, signIn)).toEqual({ wrongCredentials: 10, rateLimited: 1 });
  expect(await repeat(91, (_, id) => guest.listing(id))).toEqual({ notFound: 90, rateLimited: 1 });
  expect(await repeat(121, () => guest.addFavourite('1'))).toEqual({
    unauthenticated: 120,
    rateLimited: 1,
  });
});

test('accounts behind one address each have their own limit, up to twenty of them', async () => {
  const { guest, store, withToken } = await serve(await emptyConfig({ KVARTAL_RATE_LIMITS: 'on' }));
  const accounts = [];
  while (accounts.length < 21) {
    const { token } = await store.write(async ({ db }) =>
      startSession(db, await createUser(db, {})),
    );
    accounts.push(withToken(token));
  }
  const read = (api, count) => repeat(count, (_, id) => api.listing(id));
  expect(await read(guest, 91)).toEqual({ notFound: 90, rateLimited: 1 });
  expect(await read(accounts[0], 91)).toEqual({ notFound: 90, rateLimited: 1 });
  for (const account of accounts.slice(1, 20))
    expect(await read(account, 1)).toEqual({ notFound: 1 });
  expect(await read(accounts[20], 1)).toEqual({ rateLimited: 1 });
});

test('a device token belongs to the last session that sent it, and ends with it', async () => {
  const { user, store } = await serve();
  const [anna, boris] = [await user(), await user()];
  const holders = () =>
    store.reader
      .selectFrom('devices')
      .innerJoin('sessions', 'tokenHash', 'sessionHash')
      .select(['token', 'userId'])
      .execute();
  await anna.registerDevice({ platform: 'ios', token: 'old' });
  await anna.registerDevice({ platform: 'ios', token: 'new' });
  await boris.registerDevice({ platform: 'ios', token: 'new' });
  expect(await holders()).toEqual([{ token: 'new', userId: boris.id }]);
  await boris.signOut();
  expect((await everyRow(store)).devices).toEqual([]);
});

test('a moderator can be set up again with a new password', async () => {
  const { guest, store } = await serve();
  const signIn = { email: 'moderator@example.com', password: PASSWORD };
  await ensureModerator(store, { ...signIn, password: 'the first one' });
  await ensureModerator(store, signIn);
  expect((await guest.signIn(signIn)).user.isModerator).toBe(true);
});
