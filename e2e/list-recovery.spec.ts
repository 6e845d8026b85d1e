import { DEFAULT_QUERY } from '@kvartal/shared';
import {
  button,
  cards,
  newAccount,
  openTab,
  publishListing,
  rarePrice,
  searchFor,
  signInAt,
} from './account-page.ts';
import { list, readCards, scrollBy } from './search-page.ts';
import { expect, test } from './support/test.ts';

const spinner = (page) => page.getByRole('progressbar', { name: 'Loading' });

test('a saved search that is already on screen reruns from the top, with its new ones marked', async ({
  page,
  request,
}) => {
  const account = await newAccount(request);
  const price = rarePrice();
  for (let count = 0; count < 4; count++) await publishListing(account, { price });
  const query = { ...DEFAULT_QUERY, filters: { priceMin: price, priceMax: price } };
  await account.call('POST', '/me/searches', { name: 'Rare', query });
  await signInAt(page, '/favourites', account);
  await page.goto(searchFor(price));
  await expect(page.getByRole('heading', { name: '4 listings' })).toBeVisible();
  await scrollBy(page, 400);

  for (const areaM2 of [61, 62]) await publishListing(account, { price, areaM2 });
  await openTab(page, 'Favourites');
  await page.getByRole('radio', { name: /^Saved searches/ }).click();
  await page.getByText('2 new').click();
  await expect(page.getByRole('heading', { name: '6 listings' })).toBeInViewport();
  const marked = cards(page).filter({ hasText: 'New since you last ran this search' });
  await expect(marked).toHaveText([/6[12].m²/, /6[12].m²/]);
});

for (const pagesRead of [1, 2]) {
  test(`a page that failed offline loads when the network is back, after ${pagesRead} read`, async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await expect(cards(page).first()).toBeVisible();
    if (pagesRead > 1) await readCards(page, 22);
    await context.setOffline(true);
    await expect(async () => {
      await scrollBy(page, 3000);
      await expect(button(page, 'Retry')).toBeInViewport({ timeout: 300 });
    }).toPass();
    const height = () => list(page).evaluate(({ scrollHeight }) => scrollHeight);
    const before = await height();
    await context.setOffline(false);
    await expect.poll(height).toBeGreaterThan(before + 3000);
  });
}

test('a refresh that hangs shows the spinner and Retry over the favourites at hand', async ({
  page,
  request,
}) => {
  const account = await newAccount(request);
  const favour = async () =>
    account.call('PUT', `/me/favourites/${(await publishListing(account)).id}`);
  await favour();
  await signInAt(page, '/favourites', account);
  await expect(cards(page)).toHaveCount(1);
  await openTab(page, 'Profile');
  await favour();

  await page.route('**/me/favourites', () => {}, { times: 1 });
  await openTab(page, 'Favourites');
  await expect(spinner(page)).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'Retry').click();
  await expect(cards(page)).toHaveCount(2);
  await expect(spinner(page)).toHaveCount(0);
});

test('suggestions that hang show the spinner and Retry', async ({ page }) => {
  await page.route('**/places?*', () => {}, { times: 1 });
  await page.goto('/');
  await button(page, 'Place or link').click();
  await page.getByLabel('District or metro').fill('Тверск');
  await button(page, 'Retry').click();
  await expect(page.getByRole('group', { name: 'Suggestions' })).toBeVisible();
});

test('an empty search names two filters that each block it, and the type last', async ({
  page,
}) => {
  const advice = page.getByRole('button', { name: /^Drop/ });
  await page.goto('/?types=flat&priceMax=1000&areaMin=90000');
  await expect(advice).toHaveText([/^Drop “up to .+” and “from .+”/]);
  await advice.click();
  await expect(cards(page).first()).toBeVisible();

  await page.goto('/?types=house&areaMax=25');
  await expect(advice).toHaveText([/up to 25/, /House/]);
});

test('a shared link opens its listing with a full stop after it', async ({ page, request }) => {
  const { id } = await publishListing(await newAccount(request));
  await page.goto(`/listing/${id}.`);
  await expect(page.getByTestId('headline-price')).toBeVisible();
});

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU' });
  test('the badge of an unknown seller says what is unknown', async ({ page }) => {
    await page.goto('/?seller=unknown');
    await expect(cards(page).first()).toContainText('Тип продавца не указан');
  });
});
