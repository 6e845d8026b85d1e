import { daysAgo, flat, openWith, rowsOf } from './listing-fixtures.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const verdictOf = (within) => within.getByTestId('price-verdict');

/** Twelve flats in one street that ask about 10 m, two to a building. */
const street = (cut) =>
  Array.from({ length: 12 }, (_, at) =>
    flat(`n${at}`, 9_900_000 + 20_000 * at - (at < 3 ? cut : 0), {
      address: `Москва, Лесная улица, ${9 + (at >> 1)}`,
      lat: 55.78 + 0.001 * (at >> 1),
      floor: 2 + (at % 2) * 3,
      phone: `+790000001${10 + at}`,
    }),
  );

test('a cheap home says so, shows its working, and leads to its neighbours and back', async ({
  page,
  ownBackend,
}) => {
  const others = [
    flat('bait', 4_000_000, { address: 'Москва, Лесная улица, 30', lat: 55.777 }),
    flat('upstairs', 16_000_000, { floor: 11, areaM2: 85, rooms: 3, phone: '+79000000002' }),
  ];
  const sold = flat('sold', 7_000_000, { floor: 3, areaM2: 36, rooms: 1, phone: '+79000000003' });
  await ownBackend.importOffers(
    'A',
    [flat('1', 8_600_000), sold, ...others, ...street(0)],
    daysAgo(40),
  );
  await ownBackend.importOffers('A', [flat('1', 8_400_000), ...others, ...street(100_000)]);
  await openWith(page, `${ownBackend.url}/?sort=bestValue`, '8,400,000 ₽');
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('switch', { name: /^Below similar homes/ }).click();
  await page.getByRole('button', { name: /^Apply/ }).click();
  const cards = page.getByTestId('listing-card');
  await expect(cards).toHaveCount(2);
  await expect(verdictOf(cards)).toHaveText([
    /^Too good to be true: \d\d% below similar homes$/,
    /^1[56]% below similar homes$/,
  ]);

  await cards.last().click();
  await expect(verdictOf(page.getByTestId('listing-header'))).toBeInViewport();
  await expect(page.getByTestId('estimate-price')).toHaveText(/^≈\s(9,9|10,0)\d0,000\s₽$/);
  await expect(page.getByTestId('estimate-card')).toContainText('From asking prices');
  await expect(page.getByTestId('chart-market')).toHaveCount(1);
  await expect(page.getByTestId('market-counts')).toContainText('3 cut their price');
  await expect(rowsOf(page, 'Similar listings by month').first()).toContainText(
    /\d+ listings\s· 3 cut/,
  );
  await expect(page.getByTestId('building-card').getByRole('link')).toHaveText([
    /40 days on the market16,000,000/,
    /Gone\s· 40 days on the market7,000,000/,
  ]);
  await expectAccessible(page);

  const price = page.getByTestId('headline-price').filter({ visible: true });
  const comparable = page.getByTestId('comparable').first();
  await expect(comparable).toContainText(/away.*Adjusted.*% of the estimate/);
  await comparable.click();
  await expect(price).not.toHaveText('8,400,000 ₽');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(price).toHaveText('8,400,000 ₽');
});

test('a lone home seen once is one line, and with no phone it leads to its original', async ({
  page,
  ownBackend,
}) => {
  await ownBackend.importOffers('A', [flat('1', 9_000_000, { phone: null, kitchenM2: 9 })]);
  await openWith(page, ownBackend.url, '9,000,000 ₽');
  await page.getByTestId('listing-card').click();
  await expect(page.getByTestId('history-sentence')).toHaveText(/^Asking 9\.0\sm\s₽ since/);
  await expect(page.getByTestId('main-facts')).toHaveText('Kitchen 9 m²');
  for (const absent of ['price-chart', 'estimate-card', 'price-verdict', 'building-card'])
    await expect(page.getByTestId(absent)).toHaveCount(0);
  await expect(rowsOf(page, 'Price changes')).toHaveCount(0);

  await page.context().route('https://portal.example/*', (route) => route.fulfill({ body: '' }));
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: /^Open original\s· A$/ }).click();
  await expect(await opened).toHaveURL('https://portal.example/1');
});
