import { randomUUID } from 'node:crypto';
import {
  button,
  cards,
  cutOffApi,
  expireSessions,
  field,
  newAccount,
  openTab,
  PASSWORD,
  publishListing,
  searchFor,
  shown,
  signInAt,
  submitSignIn,
} from './account-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';
import { CUTS, fill, hang } from './trouble-page.ts';

const ME = /^\/me$/;
const NEW_PASSWORD = 'another long password';

async function openProfile(page, request) {
  const account = await newAccount(request);
  await signInAt(page, '/profile', account);
  return account;
}

async function submitPassword(page, current) {
  await button(page, 'Change password').click();
  await page.getByLabel('Current password', { exact: true }).fill(current);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await button(page, 'Save').click();
}

const signInStatus = async (request, email, password) =>
  (await request.post('/auth/signin', { data: { email, password } })).status();

test('Profile keeps another device’s phone, across an expired session too', async ({
  page,
  request,
}) => {
  const account = await openProfile(page, request);
  await fill(page, { Name: 'Анна' });
  await account.call('PATCH', '/me', { phone: '+79160000002' });
  await expireSessions(account);
  await button(page, 'Save').click();
  await submitSignIn(page, account);
  await expect(shown(page, 'Profile saved')).toBeVisible();
  await expect(field(page, 'Phone')).toHaveValue('+7 916 000-00-02');
  expect(await account.call('GET', '/me')).toMatchObject({
    displayName: 'Анна',
    phone: '+79160000002',
  });
});

test('a name changed on two devices is shown as a clash', async ({ page, request }) => {
  const account = await openProfile(page, request);
  for (const [theirs, choice, kept] of [
    ['Анна', 'Use theirs', 'Анна'],
    ['Нюра', 'Save mine', 'Аня'],
  ]) {
    await fill(page, { Name: 'Аня' });
    await account.call('PATCH', '/me', { displayName: theirs });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText(`Name: ${theirs}`);
    await expectAccessible(page);
    await button(page, choice).click();
    await expect(field(page, 'Name')).toHaveValue(kept);
    await expect.poll(async () => (await account.call('GET', '/me')).displayName).toBe(kept);
  }
});

for (const [part, cut] of Object.entries(CUTS)) {
  test(`each write of an account can be retried after its ${part} is cut`, async ({
    page,
    request,
  }) => {
    const email = `${randomUUID()}@почта.рф`;
    const unreachable = page.getByText('The server cannot be reached');
    await page.goto('/profile');
    await button(page, 'Sign in').click();
    await button(page, 'Create an account').click();
    await cut(page, 'POST', /signup$/);
    await submitSignIn(page, { email });
    await expect(unreachable).toBeVisible();
    await button(page, 'Create account').click();
    await expect(shown(page, email)).toBeVisible();

    await cut(page, 'PATCH', ME);
    await fill(page, { Name: 'Аня' });
    await button(page, 'Save').click();
    await expect(unreachable).toBeVisible();
    await fill(page, { Name: 'Анна' });
    await button(page, 'Save').click();
    await expect(shown(page, 'Profile saved')).toBeVisible();

    await cut(page, 'POST', /password$/);
    await submitPassword(page, PASSWORD);
    await expect(unreachable).toBeVisible();
    await button(page, 'Save').click();
    await expect(shown(page, 'Password changed')).toBeVisible();
    const signedIn = await request.post('/auth/signin', {
      data: { email, password: NEW_PASSWORD },
    });
    expect((await signedIn.json()).user.displayName).toBe('Анна');

    await cut(page, 'DELETE', ME);
    await button(page, 'Delete account').click();
    await button(page, 'Delete').click();
    await expect(unreachable).toBeVisible();
    if (part === 'request') {
      await button(page, 'Delete account').click();
      await button(page, 'Delete').click();
    }
    await expect(shown(page, 'You are not signed in')).toBeVisible();
    expect(await signInStatus(request, email, NEW_PASSWORD)).toBe(401);
  });
}

test('a wrong current password is told across an expired session', async ({ page, request }) => {
  const account = await openProfile(page, request);
  await expect(button(page, 'Sign out')).toBeVisible();
  await expireSessions(account);
  await submitPassword(page, 'not the password');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await submitSignIn(page, account);
  await expect(shown(page, 'The current password is wrong')).toBeVisible();
});

test('a long name and a short phone are told their rules', async ({ page, request }) => {
  await openProfile(page, request);
  await fill(page, { Name: 'я'.repeat(101), Phone: '8 916 123 45 6' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Must have at most 100 characters',
    'Phone must be +7 and 10 digits',
  ]);
});

test('a double tap on Delete deletes the account once', async ({ page, request }) => {
  await openProfile(page, request);
  const deletions = [];
  page.on('request', (call) => call.method() === 'DELETE' && deletions.push(call));
  await button(page, 'Delete account').click();
  await button(page, 'Delete').evaluate((element) => [element.click(), element.click()]);
  await expect(shown(page, 'Account deleted')).toBeVisible();
  expect(deletions).toHaveLength(1);
});

test('a sign-out made offline reaches the server later, and clears the search', async ({
  page,
  request,
}) => {
  const account = await newAccount(request);
  const near = { lat: 55.77, lng: 37.59, label: 'Лесная улица, 20' };
  await account.call('POST', '/me/searches', {
    name: 'Near home',
    query: { sort: 'distance', near },
  });
  await signInAt(page, '/favourites?show=searches', account);
  await shown(page, 'Near home').click();
  await expect(page.getByText(near.label).first()).toBeVisible();
  const token = await page.evaluate(() => JSON.parse(localStorage['kvartal.session']).state.token);
  const status = async () =>
    (await request.get('/me', { headers: { authorization: `Bearer ${token}` } })).status();

  await cutOffApi(page);
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await openTab(page, 'Search');
  await expect(page.getByText(near.label)).toHaveCount(0);
  await expect(page).not.toHaveURL(/near/);
  expect(await status()).toBe(200);

  await page.unrouteAll();
  await page.reload();
  await expect.poll(status).toBe(401);
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .not.toMatch(new RegExp(`${token}|nearLabel|"label"`));
});

test('Back during a slow sign-in keeps the favourite that asked for it', async ({
  page,
  request,
}) => {
  const account = await newAccount(request);
  const { id, price } = await publishListing(await newAccount(request));
  await page.goto(searchFor(price));
  await button(cards(page), 'Favourite').click();
  const release = await hang(page, 'POST', /signin$/);
  await Promise.all([page.waitForRequest('**/auth/signin'), submitSignIn(page, account)]);
  await button(page, 'Back').click();
  await expect(field(page, 'Email')).toBeHidden();
  release();
  await expect
    .poll(async () => (await account.call('GET', '/me/favourites')).items)
    .toMatchObject([{ listingId: id }]);
});
