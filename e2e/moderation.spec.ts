import {
  button,
  cards,
  field,
  newAccount,
  openTab,
  photoFile,
  publishListing,
  searchFor,
  shown,
  signInAt,
  submitSignIn,
} from './account-page.ts';
import { expect, expectAccessible, onDemo, test } from './support/test.ts';

async function newModerator(request) {
  const account = await newAccount(request);
  await onDemo('user', 'moderator', account.email);
  return account;
}

test('acceptance 12: a moderator hides a reported listing, and it leaves Search', async ({
  page,
  request,
}) => {
  const seller = await newAccount(request);
  const { id, price } = await publishListing(seller);
  await page.goto(searchFor(price));
  await cards(page).getByRole('link').click();
  await button(page, 'Report').click();
  await submitSignIn(page, await newModerator(request));
  await page.getByRole('radio', { name: 'Fake listing' }).click();
  await field(page, 'Note (optional)').fill(`No such flat ${id}`);
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(shown(page, 'Thank you. A moderator will look at it.')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Profile');
  await button(page, 'Moderation queue').click();
  const reported = cards(page).filter({ hasText: `No such flat ${id}` });
  await expect(reported).toContainText('Fake listing');
  await expectAccessible(page);
  await button(reported, 'Hide').click();
  await expect(reported).toBeHidden();

  expect((await seller.call('GET', `/listings/${id}`)).state).toBe('hidden');
  await button(page, 'Back').click();
  await openTab(page, 'Search');
  await expect(shown(page, '0 listings')).toBeVisible();
});

test('a hidden listing’s photo is closed to guests, and still shows to its owner', async ({
  page,
  request,
}) => {
  const [seller, moderator] = [await newAccount(request), await newModerator(request)];
  const { id } = await publishListing(seller);
  const form = { multipart: { photo: await photoFile('teal') }, headers: seller.headers };
  const { url } = await (await request.post(`/listings/${id}/photos`, form)).json();
  await moderator.call('POST', `/moderation/listings/${id}/hide`);
  expect((await request.get(url)).status()).toBe(404);

  await signInAt(page, '/my-listings', seller);
  await expect(cards(page).locator('img')).toHaveJSProperty('naturalWidth', 640);
  await page.goto(`/listing/${id}`);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    640,
  );
});

test('the queue is closed to other accounts', async ({ page, request }) => {
  await signInAt(page, '/profile', await newAccount(request));
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, 'Moderation queue')).toBeHidden();
  await page.goto('/queue');
  await expect(shown(page, 'For moderators only')).toBeVisible();
});

test('markup in a listing, a name and a report stays text', async ({ page, request }) => {
  const markup = (place) =>
    `<b id="live">${place}</b><img src=x onerror="throw 1"> {{title}} $t(back)`;
  const account = await newModerator(request);
  await account.call('PATCH', '/me', { displayName: markup('name') });
  const { id } = await publishListing(account, {
    address: markup('address'),
    description: markup('description'),
  });
  await account.call('POST', `/listings/${id}/reports`, { reason: 'other', note: markup('note') });
  await account.call('PUT', `/me/favourites/${id}`);
  await account.call('POST', '/me/searches', { name: markup('search'), query: {} });
  await signInAt(page, '/profile', account);

  for (const [path, ...places] of [
    [`/listing/${id}`, 'address', 'description', 'name'],
    ['/my-listings', 'address'],
    ['/favourites', 'address'],
    ['/favourites?show=searches', 'search'],
    ['/queue', 'address', 'note'],
  ]) {
    await page.goto(path);
    for (const place of places)
      await expect(page.getByText(markup(place)).filter({ visible: true }).first()).toBeVisible();
    await expect(page.locator('#live, img[src="x"]')).toHaveCount(0);
  }

  await button(
    cards(page)
      .filter({ hasText: markup('note') })
      .last(),
    'Dismiss',
  ).click();
  await expect(shown(page, 'Reports dismissed')).toBeVisible();
});
