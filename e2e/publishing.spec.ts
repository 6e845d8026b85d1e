import {
  button,
  cards,
  choosePhotos,
  cutOffApi,
  expireSessions,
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
import { CUTS, fill, fillWithPin, manage, ownListings, startListing } from './trouble-page.ts';

test('acceptance 7: a published listing is active in My listings and found in Search', async ({
  page,
  request,
}) => {
  const price = rarePrice();
  const { items } = await (await request.get('/listings?types=flat&limit=100')).json();
  const { address } = items.find(({ origin, lat }) => origin === 'aggregated' && lat !== null);
  const account = await startListing(page, request);
  await fill(page, {
    Price: price,
    Area: '54,5',
    Floor: 7,
    'Total floors': 12,
    'Contact phone': '+7 916 123-45-67',
    Address: address,
  });
  await page.getByRole('group', { name: 'Suggestions' }).getByRole('button').first().click();
  await page.getByRole('combobox', { name: 'Rooms' }).selectOption({ label: '2' });
  await choosePhotos(page, 'teal');
  await expectAccessible(page);
  await button(page, 'Publish').click();

  await expect(cards(page)).toContainText(['Active']);
  await expect(shown(page, 'On this device')).toBeHidden();
  await expectAccessible(page);
  expect(await ownListings(account)).toMatchObject([{ price, areaM2: 54.5, state: 'active' }]);

  await page.goto(searchFor(price));
  await expect(cards(page)).toContainText(['2-room flat · 54.5 m² · floor 7/12']);
  await expect(cards(page).locator('img')).toHaveJSProperty('naturalWidth', 640);
});

test('acceptance 8: floor 12 of 9 blocks publishing with “Floor exceeds total floors”', async ({
  page,
  request,
}) => {
  const account = await startListing(page, request);
  await fill(page, { Floor: 12, 'Total floors': 9 });
  await button(page, 'Publish').click();
  await expect(shown(page, 'Floor exceeds total floors')).toBeVisible();

  await fillWithPin(page);
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toHaveText(['Floor exceeds total floors']);
  expect(await ownListings(account)).toEqual([]);
});

test('acceptance 9: a paused listing leaves Search, and a deleted one leaves My listings', async ({
  page,
  request,
}) => {
  const account = await newAccount(request);
  const { price } = await publishListing(account);
  await signInAt(page, '/profile', account);
  await page.goto(searchFor(price));
  await expect(cards(page)).toHaveCount(1);

  for (const [move, state, found] of [
    ['Pause', 'Paused', '0 listings'],
    ['Resume', 'Active', '1 listing'],
    ['Pause', 'Paused', '0 listings'],
  ]) {
    await openTab(page, 'My listings');
    await manage(page, move);
    await expect(shown(page, state)).toBeVisible();
    await openTab(page, 'Search');
    await expect(shown(page, found)).toBeVisible();
  }

  await openTab(page, 'My listings');
  await manage(page, 'Delete');
  await expect(shown(page, 'Delete this listing?')).toBeVisible();
  expect(await ownListings(account)).toHaveLength(1);
  await button(page, 'Delete').click();
  await expect(shown(page, 'No listings yet')).toBeVisible();
  expect(await ownListings(account)).toEqual([]);
});

test('a failed photo is marked, survives a restart and keeps its place after Retry', async ({
  page,
  request,
}) => {
  const account = await startListing(page, request);
  await fillWithPin(page);
  await choosePhotos(page, 'red', 'blue');
  await page.route('**/listings/*/photos?*', (route) => route.abort(), { times: 1 });
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry photo 1')).toBeVisible();
  await expect(button(page, 'Retry photo 2')).toBeHidden();
  expect(await ownListings(account)).toMatchObject([{ state: 'draft', photos: [] }]);

  await page.reload();
  const [uploaded] = await Promise.all([
    page.waitForResponse('**/photos?*'),
    button(page, 'Retry photo 1').click(),
  ]);
  await expect(button(page, 'Retry photo 1')).toBeHidden();
  await button(page, 'Publish').click();
  await expect(cards(page)).toContainText(['Active']);
  expect(await ownListings(account)).toMatchObject([
    { photos: [(await uploaded.json()).url, expect.any(String)] },
  ]);
});

test('a draft outlasts no network, a restart, a lost answer and an expired session', async ({
  page,
  request,
}) => {
  const account = await startListing(page, request);
  await fillWithPin(page);
  await choosePhotos(page, 'green');
  await cutOffApi(page);
  await button(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

  await page.goto('/my-listings');
  await expect(shown(page, 'On this device')).toBeVisible();
  await manage(page, 'Edit');
  await page.unrouteAll();
  await CUTS.answer(page, 'POST', /^\/listings$/);
  await button(page, 'Publish').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await expireSessions(account);
  await button(page, 'Retry').click();
  await submitSignIn(page, account);
  await expect(cards(page)).toContainText(['Active']);
  expect(await ownListings(account)).toMatchObject([{ photos: [expect.any(String)] }]);
});

test('an address that cannot be found asks for a pin', async ({ page, request }) => {
  const account = await startListing(page, request);
  await fillWithPin(page);
  await fill(page, { Address: 'Другой неведомый адрес' });
  await button(page, 'Publish').click();
  await expect(shown(page, 'The address was not found. Place a pin on the map.')).toBeVisible();
  expect(await ownListings(account)).toEqual([]);
});

for (const [type, typed, stored] of [
  ['Plot', { Area: '8,5' }, { areaM2: 850, floor: null }],
  [
    'House',
    { Area: 140, Land: 6, Storeys: 2 },
    { areaM2: 140, landM2: 600, floorsTotal: 2, floor: null },
  ],
  [
    'Share',
    { 'Whole area': 60, Share: '1/4' },
    { areaM2: 15, facts: { shareFraction: '1/4', wholeAreaM2: 60 } },
  ],
]) {
  test(`${type} is published in its own units, and an edit of its price keeps them`, async ({
    page,
    request,
  }) => {
    const account = await startListing(page, request);
    await fill(page, { Floor: 3 });
    await page.getByRole('combobox', { name: 'Property type' }).selectOption({ label: type });
    await fillWithPin(page, typed);
    await button(page, 'Publish').click();
    await manage(page, 'Edit');
    await fill(page, { Price: '6,5 млн' });
    await button(page, 'Save changes').click();
    await expect(cards(page).getByTestId('card-price')).toHaveText('6,500,000 ₽');
    expect(await ownListings(account)).toMatchObject([
      { ...stored, state: 'active', priceDropped: true },
    ]);
  });
}

test('two browser tabs keep each other’s drafts, and share a sign-out', async ({
  page,
  request,
  context,
}) => {
  await startListing(page, request);
  const other = await context.newPage();
  await other.goto('/my-listings');
  await button(other, 'New listing').click();
  await fill(page, { Price: 1_111_111 });
  await fill(other, { Price: 2_222_222 });
  await page.goto('/my-listings');
  await expect(shown(page, '1,111,111 ₽')).toBeVisible();
  await expect(shown(page, '2,222,222 ₽')).toBeVisible();

  await other.goto('/profile');
  await button(other, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});
