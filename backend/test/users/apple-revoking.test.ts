import { expect, test } from 'vitest';
import { finishDeletions } from '../../app/services/account-deletion.ts';
import { emptyConfig } from '../support/store.ts';
import { appleStandIn } from './apple-stand-in.ts';
import { serve } from './people.ts';
import { everyRow } from './samples.ts';

async function serveWithApple() {
  const apple = await appleStandIn();
  const world = await serve(await emptyConfig(apple.environment));
  const signIn = async (credentials) =>
    world.withToken((await world.guest.signInWithApple(credentials)).token);
  return { ...world, apple, signIn };
}

test('deleting an account revokes its grant at Apple, and no other', async () => {
  const { apple, signIn, store } = await serveWithApple();
  const credentials = await apple.credentials('anna');
  await signIn(credentials);
  // A repeat, as after a lost answer, brings a code that is spent.
  const anna = await signIn(credentials);
  await signIn(await apple.credentials('boris'));
  await anna.deleteAccount();
  expect([...apple.grants.values()]).toEqual(['boris']);
  expect((await everyRow(store)).appleGrants).toHaveLength(1);
});

test.each(['refuse', 'hang'])(
  'if Apple should %s, the account goes now and its grant later',
  async (trouble) => {
    const { apple, signIn, store, context } = await serveWithApple();
    const anna = await signIn(await apple.credentials('anna'));
    apple.trouble = trouble;
    await anna.deleteAccount();
    expect((await everyRow(store)).users).toEqual([]);
    expect(apple.grants.size).toBe(1);

    apple.trouble = null;
    await finishDeletions(context);
    expect(apple.grants.size).toBe(0);
    expect((await everyRow(store)).appleGrants).toEqual([]);
  },
);

test('a code that Apple refuses, or another Apple ID’s, does not stop a sign-in and is not kept', async () => {
  const { apple, signIn, store } = await serveWithApple();
  const { authorizationCode } = await apple.credentials('boris');
  await signIn({ ...(await apple.credentials('anna')), authorizationCode });
  apple.trouble = 'refuse';
  await signIn(await apple.credentials('anna'));
  expect(await everyRow(store)).toMatchObject({
    users: [{ appleSubject: 'anna' }],
    appleGrants: [],
  });
});

test('a key that is half set up stops the server with the cause', async () => {
  const { environment } = await appleStandIn();
  await expect(emptyConfig({ ...environment, KVARTAL_APPLE_KEY_ID: '' })).rejects.toThrow(
    'together',
  );
  await expect(emptyConfig({ ...environment, KVARTAL_APPLE_KEY_FILE: '/absent' })).rejects.toThrow(
    'ENOENT',
  );
});
