import { randomUUID } from 'node:crypto';
import {
  button,
  field,
  newAccount,
  openTab,
  PASSWORD,
  shown,
  submitSignIn,
} from './account-page.ts';
import { expect, expectAccessible, onDemo, test } from './support/test.ts';

const password = (page, label) => page.getByLabel(label, { exact: true });

test('a new account edits its profile, changes its password and deletes itself', async ({
  page,
  request,
}) => {
  const email = `${randomUUID()}@example.org`;
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await button(page, 'Create an account').click();
  await submitSignIn(page, { email });
  await expect(shown(page, email)).toBeVisible();

  await field(page, 'Name').fill('Анна');
  await field(page, 'Phone').fill('12345');
  await button(page, 'Save').click();
  await expect(shown(page, 'Phone must be +7 and 10 digits')).toBeVisible();
  await field(page, 'Phone').fill('8 (916) 123-45-67');
  await button(page, 'Save').click();
  await expect(shown(page, 'Profile saved')).toBeVisible();
  const alerts = page.getByRole('switch');
  const wasOn = await alerts.isChecked();
  await Promise.all([page.waitForResponse('**/me'), alerts.click()]);
  await page.reload();
  await expect(field(page, 'Phone')).toHaveValue('+7 916 123-45-67');
  await expect(alerts).toBeChecked({ checked: !wasOn });
  await expectAccessible(page);

  await button(page, 'Change password').click();
  await password(page, 'Current password').fill('not the password');
  await password(page, 'New password').fill('another long password');
  await button(page, 'Save').click();
  await expect(shown(page, 'The current password is wrong')).toBeVisible();
  await password(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  await openTab(page, 'My listings');
  await button(page, 'New listing').click();
  await expect(field(page, 'Contact phone')).toHaveValue('+7 916 123-45-67');
  await field(page, 'Description').fill('A private draft');
  await button(page, 'Save draft').click();
  await expect(shown(page, 'On this device')).toBeVisible();

  const data = { email, password: 'another long password' };
  await expect(await request.post('/auth/signin', { data })).toBeOK();
  await openTab(page, 'Profile');
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'You are not signed in')).toBeVisible();
  expect((await request.post('/auth/signin', { data })).status()).toBe(401);
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toMatch(/A private draft|Анна/);
});

test('an operator’s code resets a password', async ({ page, request }) => {
  const { email } = await newAccount(request);
  const code = (await onDemo('user', 'reset', email)).trim();
  await page.goto('/profile');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await button(page, 'Forgot password?').click();
  await field(page, 'Reset code').fill(code);
  await password(page, 'New password').fill('another long password');
  await button(page, 'Set password').click();
  await expect(button(page, 'Sign out')).toBeVisible();
});

test('leaving Sign in drops the action that was waiting', async ({ page, request }) => {
  const account = await newAccount(request);
  await page.goto('/my-listings');
  await button(page, 'New listing').click();
  await button(page, 'Back').click();
  await button(page, 'Sign in').click();
  await submitSignIn(page, account);
  await expect(shown(page, 'No listings yet')).toBeVisible();
  await expect(page).toHaveURL('/my-listings');
});

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU' });

  test('the schemas’ and the server’s messages are translated', async ({ page }) => {
    await page.goto('/sign-in');
    await button(page, 'Войти').click();
    await expect(shown(page, 'Введите пароль')).toBeVisible();
    await field(page, 'Почта').fill(`${randomUUID()}@example.org`);
    await password(page, 'Пароль').fill('not the password');
    await button(page, 'Войти').click();
    await expect(shown(page, 'Неверная почта или пароль')).toBeVisible();
  });
});
