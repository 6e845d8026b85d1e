import { gzipSync } from 'node:zlib';
import { button, openTab } from './account-page.ts';
import { daysAgo, flat, openWith } from './listing-fixtures.ts';
import { list, scrollBy, sheet, tick, openFilters } from './search-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const cardsOf = (page) => list(page).getByTestId('listing-card');
const DEFERRED_SCRIPTS = /\/(?!index-)[\w-]+\.js$/;

test('three cards with photos fit the screen, each with all its figures', async ({
  page,
  ownBackend,
}) => {
  const photos = ['https://photos.example/1.png'];
  await page.route(photos[0], (route) => route.fulfill({ path: 'mobile/assets/icon.png' }));
  const flats = (price) => [2, 3, 4].map((floor) => flat(String(floor), price, { floor, photos }));
  await ownBackend.importOffers('A', flats(9_000_000), daysAgo(3));
  await ownBackend.importOffers('A', flats(8_500_000));
  await ownBackend.importOffers('B', flats(8_700_000));
  await openWith(page, ownBackend.url, '2 sources');

  await expect(cardsOf(page)).toHaveCount(3);
  for (const card of await cardsOf(page).all()) {
    await expect(card).toBeInViewport({ ratio: 1 });
    await expect(card.getByTestId('card-photo').locator('img')).toBeVisible();
    await expect(card.getByTestId('card-price')).toHaveText(/^8,500,000\s₽$/);
    await expect(card.getByTestId('card-title')).toHaveText(/^2-room flat\s· 54\sm²/);
    await expect(card.getByTestId('price-drop')).toBeVisible();
    for (const text of [/157,407\s₽\/m²/, 'Лесная улица, 7', 'Owner', '2 sources'])
      await expect(card).toContainText(text);
  }
  await expectAccessible(page);
});

test('the metro and the market stand above the seller and the sources', async ({ page }) => {
  await page.goto('/?types=flat&sort=bestValue');
  const card = cardsOf(page)
    .filter({ has: page.getByTestId('card-station') })
    .filter({ has: page.getByTestId('price-verdict') })
    .first();
  const topOf = async (line) => (await line.boundingBox()).y;
  const sources = await topOf(card.getByText(/^\d sources?$/));
  for (const id of ['card-station', 'price-verdict'])
    expect(await topOf(card.getByTestId(id))).toBeLessThan(sources);
});

test('a broken photo takes no room', async ({ page, ownBackend }) => {
  await ownBackend.importOffers('A', [
    flat('1', 9_000_000, { photos: ['https://gone.example/1.jpg'] }),
    flat('2', 8_000_000, { floor: 2 }),
  ]);
  await openWith(page, ownBackend.url, '2 listings');
  await expect(cardsOf(page)).toHaveCount(2);
  await expect(page.getByTestId('card-photo')).toHaveCount(0);
  const [first, second] = await Promise.all(
    [0, 1].map((at) => cardsOf(page).nth(at).boundingBox()),
  );
  expect(first.height).toBe(second.height);
});

test('nothing covers a price, wherever the list is scrolled', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Save search')).toBeVisible();
  for (let step = 0; step < 8; step++) {
    const onTop = await list(page).evaluate((scroller) => {
      const view = scroller.getBoundingClientRect();
      return [...scroller.querySelectorAll('[data-testid=card-price]')].flatMap((price) => {
        const { left, right, top, height } = price.getBoundingClientRect();
        const y = top + height / 2;
        if (y < view.top + 1 || y > view.bottom - 1) return [];
        return [left + 1, (left + right) / 2].map((x) => document.elementFromPoint(x, y) === price);
      });
    });
    expect(new Set(onTop)).toEqual(new Set([true]));
    await scrollBy(page, 25);
  }
});

test('one tap shows all nine types, on a small screen too', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/');
  await button(page, 'All property types').click();
  const types = page.getByRole('group', { name: 'Property types' }).getByRole('checkbox');
  await expect(types).toHaveCount(9);
  for (const type of await types.all()) await expect(type).toBeInViewport({ ratio: 1 });
  await tick(page, 'Office');
  await button(page, 'All property types').click();
  await expect(page.getByRole('checkbox', { name: 'Office' })).toBeInViewport();
});

test('the old results stay, dimmed, until the new ones come', async ({ page }) => {
  await page.goto('/?types=flat');
  const cell = page.getByTestId('result-cell').first();
  await expect(cell).toHaveCSS('opacity', '1');
  const before = await cell.textContent();
  let answer;
  const allowed = new Promise((resolve) => (answer = resolve));
  await page.route('**/listings?*', (route) => allowed.then(() => route.continue()));

  await page.getByRole('radio', { name: 'Rent' }).click();
  await expect(cell).toHaveCSS('opacity', '0.45');
  await expect(cell).toHaveText(before);
  answer();
  await expect(cell).toHaveCSS('opacity', '1');
  await expect(cell).not.toHaveText(before);
});

test('the first card needs under 550 KB of script, and the rest waits for no tap', async ({
  page,
  context,
}) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  await page.route(DEFERRED_SCRIPTS, (route) => route.abort());
  await page.goto('/');
  await expect(cardsOf(page).first()).toBeVisible();
  const bodies = await Promise.all(scripts.map((script) => script.body()));
  expect(gzipSync(Buffer.concat(bodies)).length / 1024).toBeLessThan(550);

  await page.unroute(DEFERRED_SCRIPTS);
  await page.reload();
  await expect(button(page, 'Save search')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await openFilters(page);
  await button(sheet(page), 'Close').click();
  await openTab(page, 'Favourites');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a screen whose code did not arrive offers Retry', async ({ page }) => {
  await page.route(DEFERRED_SCRIPTS, (route) => route.abort());
  await page.goto('/favourites');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute(DEFERRED_SCRIPTS);
  await button(page, 'Retry').click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('cards and controls follow a change of the device’s language', async ({
  page,
  ownBackend,
}) => {
  await ownBackend.importOffers('A', [flat('1', 9_000_000)]);
  await openWith(page, ownBackend.url, '1 source');
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'languages', { value: ['ru-RU'] });
    dispatchEvent(new Event('languagechange'));
  });
  await expect(cardsOf(page).first()).toContainText('источник');
  await expect(button(page, 'Фильтры')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Офис' })).toBeAttached();
});
