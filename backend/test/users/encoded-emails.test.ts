import { expect, test } from 'vitest';
import { decodeEmails } from '../../app/db/migrations/0007-safe-writes.ts';
import { updateUser } from '../../app/repositories/users/users.ts';
import { serve } from './people.ts';
import { PASSWORD } from './samples.ts';

test('an email that release 1.0.0 stored with an encoded domain still signs in', async () => {
  const { user, guest, store } = await serve();
  const { id } = await user();
  const email = 'ivan@xn--80a1acny.com';
  await store.write(async ({ db }) => {
    await updateUser(db, id, { email });
    await decodeEmails(db);
  });
  const signedIn = await guest.signIn({ email, password: PASSWORD });
  expect(signedIn.user).toMatchObject({ id, email: 'ivan@почта.com' });
});
