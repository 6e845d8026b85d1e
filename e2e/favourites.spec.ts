import {
  button,
  cards,
  cutOffApi,
  expireSessions,
  field,
  newAccount,
  openTab,
  publishListing,
  rarePrice,
  searchFor,
  shown,
  signInAt,
  submitSignIn,
} from './account-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const savedIds = async ({ call }) =>
  (await call('GET', '/me/favourites')).items.map(({ listingId }) => listingId);
const onDisk = (page) => () => page.evaluate("localStorage.getItem('kvartal.cache') ?? ''");

test('acceptance 6: a guest’s favourite opens Sign in, then appears in Favourites', async ({
  page,
  request,
}) => {
  const account = await newAccount(request);
  await page.goto('/?sort=priceAsc');
  const price = await cards(page).first().getByTestId('card-price').innerText();
  await button(cards(page).first(), 'Favourite').click();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await submitSignIn(page, account, 'not the password');
  await expect(shown(page, 'Wrong email or password')).toBeVisible();
  await expectAccessible(page);
  await submitSignIn(page, account);

  await expect(button(cards(page).first(), 'Remove from favourites')).toBeVisible();
  await openTab(page, 'Favourites');
  await expect(cards(page).getByTestId('card-price')).toHaveText([price]);
  await expectAccessible(page);
});

test('acceptance 11: offline, Favourites shows its cached items and the Offline banner', async ({
  page,
  request,
  context,
}) => {
  const account = await newAccount(request);
  const listing = await publishListing(await newAccount(request), {
    description: 'Windows on the yard',
  });
  await account.call('PUT', `/me/favourites/${listing.id}`);
  await signInAt(page, '/profile', account);
  await expect.poll(onDisk(page)).toContain('Windows on the yard');

  await context.setOffline(true);
  await openTab(page, 'Favourites');
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(cards(page)).toHaveCount(1);

  await cutOffApi(page);
  await context.setOffline(false);
  // The second restart reads what was saved after a failed refresh.
  for (let restart = 0; restart < 2; restart++) {
    await page.reload();
    await expect(shown(page, 'Offline')).toBeVisible();
    await expect(cards(page)).toContainText(listing.address);
  }
  await cards(page).getByRole('link').click();
  await expect(shown(page, 'Windows on the yard')).toBeVisible();

  await page.goBack();
  await page.unrouteAll();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('favourites show the change since saving, and listings that have ended', async ({
  page,
  request,
}) => {
  const [seller, buyer] = [await newAccount(request), await newAccount(request)];
  const [cut, ended] = [await publishListing(seller), await publishListing(seller)];
  for (const { id } of [cut, ended]) await buyer.call('PUT', `/me/favourites/${id}`);
  await seller.call('PATCH', `/listings/${cut.id}`, { price: cut.price - 500_000 });
  await seller.call('POST', `/listings/${ended.id}/pause`);

  await signInAt(page, '/favourites', buyer);
  await expect(cards(page)).toContainText([
    'No longer advertised',
    '−500,000 ₽ since you saved it',
  ]);
});

test('quick taps on a heart end on the last of them', async ({ page, request }) => {
  const account = await newAccount(request);
  const listing = await publishListing(account);
  await signInAt(page, '/profile', account);
  await page.goto(searchFor(listing.price));
  const sent = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route(`**/me/favourites/${listing.id}`, async (route) => {
    sent.push(route.request().method());
    await held;
    await route.fallback();
  });
  for (const name of [
    'Favourite',
    'Remove from favourites',
    'Favourite',
    'Remove from favourites',
  ]) {
    await button(page, name).click();
  }
  const removed = page.waitForResponse((response) => response.request().method() === 'DELETE');
  release();
  await removed;
  expect(sent).toEqual(['PUT', 'DELETE']);
  expect(await savedIds(account)).toEqual([]);
});

for (const [who, replayed] of [
  ['the same account', true],
  ['another account', false],
]) {
  test(`after an expired session, ${who} ${replayed ? 'resumes' : 'does not inherit'} the action`, async ({
    page,
    request,
  }) => {
    const account = await newAccount(request);
    const listing = await publishListing(account);
    await signInAt(page, '/profile', account);
    await page.goto(searchFor(listing.price));
    // Any sooner, and a background refresh might be the call that meets the 401.
    await page.route(
      '**/me/favourites/*',
      (route) => expireSessions(account).then(() => route.fallback()),
      { times: 1 },
    );

    await button(page, 'Favourite').click();
    await expect(page.getByText('Your session has ended')).toBeVisible();
    const next = replayed ? account : await newAccount(request);
    await submitSignIn(page, next);
    await expect(
      replayed ? button(page, 'Remove from favourites') : shown(page, 'Sign in to continue'),
    ).toBeVisible();
    await expect.poll(() => savedIds(next)).toEqual(replayed ? [listing.id] : []);
  });
}

test('a saved search counts new matches, reruns and is deleted', async ({ page, request }) => {
  const account = await newAccount(request);
  const price = rarePrice();
  await page.goto(searchFor(price));
  await button(page, 'Save search').click();
  await submitSignIn(page, account);
  await field(page, 'Name').fill('One price');
  await button(page, 'Save').click();
  await expect(shown(page, 'Search saved')).toBeVisible();

  await publishListing(await newAccount(request), { price });
  await page.goto('/?deal=rent');
  await openTab(page, 'Favourites');
  await page.getByRole('radio', { name: 'Saved searches' }).click();
  await expect(shown(page, '1 new')).toBeVisible();
  await expectAccessible(page);
  await shown(page, 'One price').click();
  await expect(cards(page).getByTestId('card-price')).toHaveText([
    `${price.toLocaleString('en')} ₽`,
  ]);

  await openTab(page, 'Favourites');
  await expect(shown(page, 'Nothing new')).toBeVisible();
  await button(page, 'Delete search: One price').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No saved searches yet')).toBeVisible();
});

test('signing out leaves nothing of the account for the next one', async ({ page, request }) => {
  const account = await newAccount(request);
  const listing = await publishListing(account, { description: 'Only in my favourites' });
  await account.call('PUT', `/me/favourites/${listing.id}`);
  await signInAt(page, '/profile', account);
  await expect.poll(onDisk(page)).toContain('Only in my favourites');

  await button(page, 'Sign out').click();
  await expect.poll(onDisk(page)).not.toMatch(/Only in my favourites|priceAtSave/);
  await button(page, 'Sign in').click();
  await submitSignIn(page, await newAccount(request));
  await openTab(page, 'Favourites');
  await expect(shown(page, 'No favourites yet')).toBeVisible();
});
