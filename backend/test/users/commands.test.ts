import { expect, test } from 'vitest';
import { kvartal } from '../support/command.ts';
import { serve } from './people.ts';
import { expectRefusal } from './samples.ts';

test('the operator makes moderators and issues reset codes while the server runs', async () => {
  const { user, guest, context } = await serve();
  const command = (...words) => kvartal(context.config, 'user', ...words);
  const { email, openReports } = await user();

  await command('moderator', email.toUpperCase());
  expect(await openReports()).toEqual({ items: [] });
  await command('moderator', email, '--revoke');
  await expectRefusal(openReports(), 'forbidden');

  const code = await command('reset', email);
  expect((await guest.resetPassword({ email, code, newPassword: 'new password' })).user.email).toBe(
    email,
  );
  await expect(command('reset', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: 'error: No account has the email nobody@example.com\n',
  });
});
