import { DEFAULT_QUERY } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { expectRefusal, newEmail, outcomes, PASSWORD } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

onBothBackends((world) => {
  const signIn = (email, password = PASSWORD) => world.guest.signIn({ email, password });

  test('an account signs in whatever the case of its email, and is no moderator', async () => {
    const email = newEmail();
    const input = { email, password: PASSWORD, displayName: ' Анна ', isModerator: true };
    const { user } = await world.guest.signUp(input);
    const { token } = await signIn(` ${email.toUpperCase()} `);
    expect(user).toMatchObject({
      email,
      displayName: 'Анна',
      isModerator: false,
      hasPassword: true,
    });
    expect(await world.withToken(token).profile()).toEqual(user);
  });

  test('an email has one account, even when sign-ups race', async () => {
    const input = { email: newEmail(), password: PASSWORD };
    const signUps = [input, input, input].map(world.guest.signUp);
    expect(await outcomes(signUps)).toEqual({ ok: 1, emailTaken: 2 });
  });

  test.each([
    [{ email: 'anna' }, 'Enter a valid email address'],
    [{ password: 'short' }, 'Password must have at least 8 characters'],
    [{ displayName: 'a\0b' }, 'displayName: Must not contain a NUL character'],
  ])('sign-up refuses %j', async (fault, message) => {
    const input = { email: newEmail(), password: PASSWORD, ...fault };
    await expectRefusal(world.guest.signUp(input), 'invalid', message);
  });

  test('a wrong password and an unknown email get one answer, unlike a lost session', async () => {
    const { email } = await world.user();
    await expectRefusal(signIn(email, 'wrong'), 'wrongCredentials', 'Wrong email or password');
    await expectRefusal(signIn(newEmail()), 'wrongCredentials', 'Wrong email or password');
    await expectRefusal(world.guest.profile(), 'unauthenticated');
  });

  test('signing out ends that session alone, and its token then browses as a guest', async () => {
    const anna = await world.user();
    const otherPhone = world.withToken((await signIn(anna.email)).token);
    await anna.signOut();
    await expectRefusal(anna.profile(), 'unauthenticated');
    expect((await anna.listing(world.ids.reduced)).state).toBe('active');
    expect((await otherPhone.profile()).id).toBe(anna.id);
  });

  test('a change of password needs the old one and ends the other sessions', async () => {
    const anna = await world.user();
    const otherPhone = world.withToken((await signIn(anna.email)).token);
    const change = (currentPassword) =>
      anna.changePassword({ currentPassword, newPassword: 'new password' });
    await expectRefusal(change('wrong'), 'wrongCredentials');
    await change(PASSWORD);
    await expectRefusal(otherPhone.profile(), 'unauthenticated');
    await expectRefusal(signIn(anna.email), 'wrongCredentials');
    expect((await signIn(anna.email, 'new password')).user).toEqual(await anna.profile());
  });

  test('a reset code works once, for its own account, and ends every session', async () => {
    const [anna, boris] = [await world.user(), await world.user()];
    const code = await world.issueResetCode(anna.email);
    const reset = (email, code) =>
      world.guest.resetPassword({ email, code, newPassword: 'new password' });
    await expectRefusal(reset(boris.email, code), 'wrongCredentials');
    await expectRefusal(reset(anna.email, 'guess'), 'wrongCredentials');
    expect((await reset(anna.email, code)).user.id).toBe(anna.id);
    await expectRefusal(reset(anna.email, code), 'wrongCredentials');
    await expectRefusal(anna.profile(), 'unauthenticated');
    expect((await signIn(anna.email, 'new password')).user.id).toBe(anna.id);
  });

  test('a profile changes only in the fields sent, and never into a moderator’s', async () => {
    const anna = await world.user();
    await anna.changeProfile({ phone: '8 (916) 123-45-67', isModerator: true });
    await expectRefusal(
      anna.changeProfile({ phone: '123' }),
      'invalid',
      'Phone must be +7 and 10 digits',
    );
    expect(await anna.changeProfile({ notifySavedSearches: true })).toMatchObject({
      phone: '+79161234567',
      notifySavedSearches: true,
      isModerator: false,
    });
    expect((await anna.changeProfile({ phone: null })).phone).toBeNull();
  });

  test('a deleted account takes its listings, leaves its reports unsigned and frees its email', async () => {
    const [anna, boris, moderator] = [
      await world.user(),
      await world.user(),
      await world.moderator(),
    ];
    const { id } = await anna.publish();
    await boris.addFavourite(id);
    await anna.saveSearch({ name: 'All', query: DEFAULT_QUERY });
    await anna.report(world.ids.dearest, { reason: 'fake', note: 'Ask me, Anna' });
    await anna.deleteAccount();

    await expectRefusal(anna.profile(), 'unauthenticated');
    await expectRefusal(world.guest.listing(id), 'notFound');
    expect(await world.found()).not.toContain(id);
    expect(await boris.favourites()).toMatchObject({ items: [] });
    expect((await moderator.openReports()).items).toMatchObject([{ reason: 'fake', note: '' }]);
    expect(await (await world.user(anna.email)).savedSearches()).toEqual({ items: [] });
  });
});
