import {
  button,
  cards,
  field,
  newAccount,
  openTab,
  publishListing,
  searchFor,
  shown,
  signInAt,
} from './account-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';
import { CUTS, doubleTap } from './trouble-page.ts';
import { kvartal } from '../backend/test/support/command.ts';

const unreachable = (page) => page.getByText('The server cannot be reached').first();
const itemsOf = async ({ call }, path) => (await call('GET', path)).items;
const idsOf = async (account, path) =>
  (await itemsOf(account, path)).map(({ listingId }) => listingId);

async function withFavourites(request, count) {
  const [account, seller] = [await newAccount(request), await newAccount(request)];
  const listings = [];
  while (listings.length < count) {
    listings.unshift(await publishListing(seller));
    await account.call('PUT', `/me/favourites/${listings[0].id}`);
  }
  return { account, seller, listings };
}

test.describe('Favourites', () => {
  const FAVOURITES = '/me/favourites';

  test('a double tap removes one favourite, and Undo brings it back with its first price', async ({
    page,
    request,
  }) => {
    const { account, seller, listings } = await withFavourites(request, 3);
    await seller.call('PATCH', `/listings/${listings[0].id}`, { price: 6_000_000 });
    const before = await itemsOf(account, FAVOURITES);
    await signInAt(page, '/favourites', account);
    await doubleTap(page, button(page, 'Remove from favourites').first());
    await expect(cards(page)).toHaveCount(2);
    await expect.poll(() => idsOf(account, FAVOURITES)).toEqual([listings[1].id, listings[2].id]);

    await button(page, 'Undo').click();
    await expect(cards(page).first()).toContainText('since you saved it');
    expect(await itemsOf(account, FAVOURITES)).toEqual(before);
  });

  for (const [part, cut] of Object.entries(CUTS)) {
    test(`a heart ends as the server has it after its ${part} is cut`, async ({
      page,
      request,
    }) => {
      const { account, listings } = await withFavourites(request, 1);
      await signInAt(page, '/profile', account);
      await page.goto(searchFor(listings[0].price));
      for (const [method, tapped, then] of [
        ['DELETE', 'Remove from favourites', 'Favourite'],
        ['PUT', 'Favourite', 'Remove from favourites'],
      ]) {
        await cut(page, method, /favourites\/\d+$/);
        await button(cards(page), tapped).click();
        await expect(unreachable(page)).toBeVisible();
        if (part === 'request') await button(cards(page), tapped).click();
        await expect(button(cards(page), then)).toBeVisible();
        await expect.poll(() => idsOf(account, FAVOURITES)).toHaveLength(method === 'PUT' ? 1 : 0);
        await expect(unreachable(page)).toBeHidden();
      }
    });
  }

  test('another device’s changes stand, and a deleted listing is told of', async ({
    page,
    request,
  }) => {
    const { account, seller, listings } = await withFavourites(request, 3);
    await signInAt(page, '/favourites', account);
    await expect(cards(page)).toHaveCount(3);
    await account.call('DELETE', `/me/favourites/${listings[0].id}`);
    await seller.call('DELETE', `/listings/${listings[1].id}`);
    await button(page, 'Remove from favourites').first().click();
    await openTab(page, 'Profile');
    await openTab(page, 'Favourites');
    await expect(shown(page, 'This listing was taken down')).toBeVisible();
    await expect(cards(page)).toHaveCount(1);
    await expectAccessible(page);
    await button(page, 'Remove').click();
    await expect.poll(async () => (await account.call('GET', FAVOURITES)).gone).toEqual([]);
  });

  test('the details of many favourites are fetched in one call', async ({ page, request }) => {
    const { account, listings } = await withFavourites(request, 12);
    const calls = [];
    page.on('request', (call) => calls.push(new URL(call.url()).pathname));
    await signInAt(page, '/favourites', account);
    await expect
      .poll(() => page.evaluate('localStorage["kvartal.cache"]'))
      .toContain(`["listing","${listings[11].id}"]`);
    expect(calls.filter((path) => /^\/listings\/\d|details/.test(path))).toEqual([
      '/me/favourites/details',
    ]);
  });
});

test.describe('saved searches', () => {
  const SEARCHES = '/me/searches';

  for (const [part, cut] of Object.entries(CUTS)) {
    test(`saving, opening and deleting one can be retried after the ${part} is cut`, async ({
      page,
      request,
    }) => {
      const account = await newAccount(request);
      await signInAt(page, '/profile', account);
      await page.goto(searchFor(1));
      await cut(page, 'POST', /searches$/);
      await button(page, 'Save search').click();
      await button(page, 'Save').click();
      await expect(unreachable(page)).toBeVisible();
      await field(page, 'Name').fill('Renamed');
      await button(page, 'Save').click();
      await expect(shown(page, 'Search saved')).toBeVisible();
      const [saved, ...others] = await itemsOf(account, SEARCHES);
      expect([saved.name, others]).toEqual(['Renamed', []]);

      await cut(page, 'POST', /open$/);
      for (const attempt of ['cut', 'answered']) {
        await page.goto('/favourites?show=searches');
        await Promise.all([
          page.waitForEvent(attempt === 'cut' ? 'requestfailed' : 'response', (event) =>
            event.url().endsWith('/open'),
          ),
          shown(page, 'Renamed').click(),
        ]);
        await expect(page).toHaveURL(/priceMax=1/);
      }
      expect((await itemsOf(account, SEARCHES))[0].lastRunAt).not.toBe(saved.lastRunAt);

      await page.goto('/favourites?show=searches');
      await cut(page, 'DELETE', /searches\/.+/);
      await button(page, 'Delete search: Renamed').click();
      await button(page, 'Delete').click();
      await expect(unreachable(page)).toBeVisible();
      if (part === 'request') {
        await button(page, 'Delete search: Renamed').click();
        await button(page, 'Delete').click();
      }
      await expect(shown(page, 'No saved searches yet')).toBeVisible();
    });
  }

  test('the limit’s error goes once another device has deleted a search', async ({
    page,
    request,
  }) => {
    const account = await newAccount(request);
    const saved = [];
    while (saved.length < 20)
      saved.push(await account.call('POST', SEARCHES, { name: `No ${saved.length}`, query: {} }));
    await signInAt(page, '/profile', account);
    await page.goto(searchFor(1));
    await button(page, 'Save search').click();
    await button(page, 'Save').click();
    await expect(shown(page, 'You can have at most 20 saved searches')).toBeVisible();
    await button(page, 'Cancel').click();
    await account.call('DELETE', `${SEARCHES}/${saved[0].id}`);
    await button(page, 'Save search').click();
    await expect(field(page, 'Name')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);

    await account.call('POST', SEARCHES, {
      name: 'Theirs',
      query: { filters: { priceMin: 1, priceMax: 1 } },
    });
    await button(page, 'Save').click();
    await expect(shown(page, 'Search saved')).toBeVisible();
    expect(await itemsOf(account, SEARCHES)).toHaveLength(20);
  });
});

test.describe('the queue', () => {
  const [REPORTS, HIDDEN] = ['/moderation/reports', '/moderation/hidden'];

  // A queue of its own, since these tests count its rows.
  test.use({ baseURL: ({ ownBackend }, use) => use(ownBackend.url) });

  async function openQueue({ page, request, ownBackend }, count) {
    const [moderator, seller] = [await newAccount(request), await newAccount(request)];
    await kvartal(ownBackend, 'user', 'moderator', moderator.email);
    const ids = [];
    while (ids.length < count) {
      ids.push((await publishListing(seller)).id);
      await seller.call('POST', `/listings/${ids.at(-1)}/reports`, { reason: 'fake' });
    }
    await signInAt(page, '/queue', moderator);
    await expect(cards(page)).toHaveCount(count);
    const states = async () =>
      (await itemsOf(seller, '/me/listings')).map(({ state }) => state).reverse();
    return { moderator, ids, states };
  }

  test('a double tap hides one listing, which Undo or the hidden list brings back', async ({
    page,
    request,
    ownBackend,
  }) => {
    const { states } = await openQueue({ page, request, ownBackend }, 3);
    await doubleTap(page, button(page, 'Hide').first());
    await button(page, 'Undo').click({ trial: true });
    expect(await states()).toEqual(['hidden', 'active', 'active']);
    await button(page, 'Undo').click();
    await expect(cards(page)).toHaveCount(3);
    expect(await states()).toEqual(['active', 'active', 'active']);

    await button(page, 'Hide').first().click();
    await page.getByRole('radio', { name: 'Hidden' }).click();
    await expect(button(page, 'Unhide')).toHaveCount(1);
    await expectAccessible(page);
    await button(page, 'Unhide').click();
    await expect(shown(page, 'No hidden listings')).toBeVisible();
    expect(await states()).toEqual(['active', 'active', 'active']);
  });

  test('Dismiss leaves open a report that came from another device meanwhile', async ({
    page,
    request,
    ownBackend,
  }) => {
    const { moderator, ids } = await openQueue({ page, request, ownBackend }, 1);
    await moderator.call('POST', `/listings/${ids[0]}/reports`, { reason: 'wrongPrice' });
    await button(page, 'Dismiss').click();
    await expect(cards(page)).toContainText(['Wrong price']);
    await expect(shown(page, 'Fake listing')).toBeHidden();
    await button(page, 'Undo').click();
    await expect(shown(page, 'Fake listing')).toBeVisible();
  });

  for (const [part, cut] of Object.entries(CUTS)) {
    test(`each verdict and its undoing can be retried after the ${part} is cut`, async ({
      page,
      request,
      ownBackend,
    }) => {
      const { moderator, states } = await openQueue({ page, request, ownBackend }, 1);
      for (const [verdict, undoing] of [
        ['Hide', /unhide$/],
        ['Dismiss', /reopen$/],
      ]) {
        await cut(page, 'POST', /\/(hide|dismiss)$/);
        await button(page, verdict).click();
        await expect(unreachable(page)).toBeVisible();
        await button(page, verdict).click();
        await expect(shown(page, 'No open reports')).toBeVisible();
        expect(await itemsOf(moderator, HIDDEN)).toHaveLength(verdict === 'Hide' ? 1 : 0);

        await cut(page, 'POST', undoing);
        await button(page, 'Undo').click();
        await button(page.getByRole('status').filter({ has: unreachable(page) }), 'Retry').click();
        await expect(cards(page)).toHaveCount(1);
        expect([await states(), await itemsOf(moderator, REPORTS)]).toMatchObject([
          ['active'],
          [{ reason: 'fake' }],
        ]);
      }
    });
  }
});
