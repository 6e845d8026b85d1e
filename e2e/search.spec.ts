import {
  apply,
  chooseAddress,
  expectRising,
  list,
  mountedCards,
  openFilters,
  readCards,
  scrollBy,
  sheet,
  sortBy,
  tick,
} from './search-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const RESULTS = /\/listings\?/;
const firstCard = (page) => list(page).getByTestId('listing-card').first();

test('acceptance 1: rent, flat and a price of at most 60,000', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Rent' }).click();
  await tick(page, 'Flat');
  await openFilters(page);
  await page.getByLabel('Price max').fill('60,000');
  await apply(page);

  const cards = await readCards(page, 45);
  expect(cards.length).toBeGreaterThan(20);
  for (const { price, roubles, title } of cards) {
    expect(price).toContain('/month');
    expect(roubles).toBeLessThanOrEqual(60_000);
    expect(title).toMatch(/flat|Studio/i);
  }
});

test('acceptance 2: sorted by price, no card is cheaper than the one before', async ({ page }) => {
  await page.goto('/');
  await expect(firstCard(page)).toBeVisible();
  await expect(page.getByText('Demo data')).toBeVisible();
  await sortBy(page, 'Price: low to high');
  expectRising((await readCards(page, 45)).map(({ roubles }) => roubles));
});

test('acceptance 3: with location denied, distance is measured from an address', async ({
  page,
}) => {
  await page.goto('/');
  await sortBy(page, 'Distance');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await chooseAddress(page, 'Тверская');
  await expect(page.getByRole('button', { name: /Distance from .*Тверская/ })).toBeVisible();
  expectRising((await readCards(page, 45)).map(({ km }) => km));
});

test('acceptance 3: with location granted, distance is measured from the device', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 55.7424, longitude: 37.6533 });
  await page.goto('/');
  await sortBy(page, 'Distance');
  await expect(page.getByRole('button', { name: /Distance from My location/ })).toBeVisible();

  await context.setGeolocation({ latitude: 55.9, longitude: 37.4 });
  const cards = await readCards(page, 45);
  expect(cards[0].text).toContain('Таганская');
  expectRising(cards.map(({ km }) => km));
});

test('a position that never arrives gives way to the address field', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await page.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.goto('/');
  await sortBy(page, 'Distance');
  await expect(page.getByText('Finding your location')).toBeVisible();
  await expect(sheet(page).getByText('slow to arrive')).toBeVisible();
  await sheet(page).getByRole('button', { name: 'Close' }).click();
  await expect(page.getByLabel('Sort').locator('option:checked')).toHaveText('Newest');
});

test('an unanswered location prompt leads to the address field, on Search alone', async ({
  page,
}) => {
  await page.clock.install();
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' });
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await page.goto('/');
  await expect(firstCard(page)).toBeVisible();
  await sortBy(page, 'Distance');
  await firstCard(page).getByRole('link').click();
  await page.clock.fastForward(6000);
  await page.getByRole('button', { name: 'Back' }).click();
  await chooseAddress(page, 'Тверская');
  await expect(page).toHaveURL(/sort=distance/);
});

test('Filters keeps what was not applied, until it is discarded', async ({ page }) => {
  const price = page.getByLabel('Price max');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Map' }).click();
  await openFilters(page);
  await price.fill('9,000,000');
  await page.goBack();
  await expect(sheet(page)).toHaveCount(0);
  await expect(page).not.toHaveURL(/priceMax/);

  await page.goForward();
  await openFilters(page);
  await expect(price).toHaveValue('9,000,000');
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(price).toHaveValue('');
});

test('a field of a sheet keeps the focus when it is scrolled into view', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await page.goto('/');
  await openFilters(page);
  await page.getByLabel('Price max').click();
  await page.getByLabel('Land max').pressSequentially('1234', { delay: 100 });
  await expect(page.getByLabel('Land max')).toHaveValue('1234');
});

test('a double tap on a card opens one screen', async ({ page }) => {
  await page.goto('/');
  await firstCard(page)
    .getByRole('link')
    .evaluate((link) => [link.click(), link.click()]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(firstCard(page)).toBeVisible();
});

test('the query is in the URL and survives a restart, and a bad link changes nothing', async ({
  page,
}) => {
  const chip = page.getByRole('button', { name: /Remove: up to 18.m ₽/ });
  await page.goto('/?types=flat&utm_source=chat');
  await openFilters(page);
  await page.getByLabel('Price max').fill('18 млн');
  await apply(page);
  await expect(page).toHaveURL(/types=flat.*priceMax=18000000/);

  await page.goto('/');
  await expect(chip).toBeVisible();
  await page.goto('/?priceMax=cheap');
  await expect(page.getByText('cannot be read')).toBeVisible();
  await expect(page).toHaveURL(/priceMax=18000000/);

  await chip.click();
  await expect(page).not.toHaveURL(/priceMax/);
  await page.getByRole('button', { name: 'Add new-builds' }).click();
  await expect(page.getByRole('checkbox', { name: 'New-build' })).toBeChecked();
});

test('going back from a listing or another tab keeps the scroll position', async ({ page }) => {
  const cardInView = () =>
    page.evaluate(
      () => document.elementFromPoint(100, 400).closest('[data-testid=listing-card]')?.textContent,
    );
  await page.goto('/');
  await readCards(page, 30);
  while (!(await cardInView())) await scrollBy(page, 40);
  const before = await cardInView();

  await page.mouse.click(100, 400);
  await expect(page).toHaveURL(/\/listing\//);
  await page.goBack();
  await expect.poll(cardInView).toBe(before);

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page).toHaveURL(/\/map/);
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect.poll(cardInView).toBe(before);
});

test('the Map button opens the map with the same query', async ({ page }) => {
  await page.goto('/?types=plot');
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(page).toHaveURL(/\/map\?types=plot/);
});

test('after a scroll, the cards stand in the DOM in the order that they are seen', async ({
  page,
}) => {
  const tops = () =>
    list(page)
      .getByTestId('listing-card')
      .evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().top));
  await page.goto('/');
  await readCards(page, 15);
  await expect
    .poll(async () =>
      (await tops()).every((top, index, all) => index === 0 || all[index - 1] < top),
    )
    .toBe(true);
  expect((await tops()).length).toBeGreaterThan(2);
});

test('offline, the last page shows under the banner and any other search offers Retry', async ({
  page,
}) => {
  await page.goto('/');
  await expect(firstCard(page)).toBeVisible();
  await tick(page, 'Room');
  const [{ text }] = await readCards(page, 1);
  await page.waitForFunction(() => localStorage.getItem('kvartal.cache')?.includes('types=room'));

  await page.route(/\/(listings|health|info)\b/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  expect((await readCards(page, 1))[0].text).toBe(text);

  await tick(page, 'Room');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(firstCard(page)).toBeHidden();
  await page.unrouteAll();
  await expect(firstCard(page)).toBeVisible();
});

test('a superseded search is cancelled, and a slow one can be retried', async ({ page }) => {
  await page.route(RESULTS, () => {}, { times: 2 });
  const asked = page.waitForRequest(RESULTS);
  await page.goto('/');
  const superseded = await asked;
  const cancelled = page.waitForEvent('requestfailed', (request) => request === superseded);
  await tick(page, 'Office');
  await cancelled;

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(firstCard(page)).toContainText('Office');
});

for (const colorScheme of ['dark', 'light']) {
  test(`Search and Filters have no serious accessibility fault in the ${colorScheme} theme`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/?types=flat&priceCut=true&near=55.76,37.6&sort=distance');
    await expect(firstCard(page)).toBeVisible();
    await expectAccessible(page);
    await openFilters(page);
    await page.getByLabel('Area min').fill('much');
    await expect(sheet(page).getByRole('alert')).toBeVisible();
    await expectAccessible(page);
  });
}

test('1,000 cards keep the mounted cards and the memory flat', async ({ page, context }) => {
  test.slow();
  const devtools = await context.newCDPSession(page);
  const measure = async () => {
    await devtools.send('HeapProfiler.collectGarbage');
    const { usedSize } = await devtools.send('Runtime.getHeapUsage');
    const nodes = await page.evaluate(() => document.querySelectorAll('*').length);
    return {
      cards: (await mountedCards(page)).length,
      nodes,
      heapMb: Math.round(usedSize / 1e5) / 10,
    };
  };
  let pages = 0;
  page.on('response', (response) => RESULTS.test(response.url()) && pages++);
  const scrollPast = async (cards) => {
    while ((pages - 1) * 20 <= cards) await scrollBy(page, 1500);
  };

  await page.goto('/');
  await expect(firstCard(page)).toBeVisible();
  await scrollPast(100);
  const early = await measure();
  await scrollPast(1000);
  const late = await measure();

  console.log({ after100: early, after1000: late });
  expect(late.cards).toBeGreaterThan(0);
  expect(late.cards).toBeLessThan(30);
  expect(late.nodes).toBeLessThan(early.nodes * 1.5);
  expect(late.heapMb).toBeLessThan(early.heapMb * 1.5);
});
