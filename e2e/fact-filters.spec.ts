import { apply, expectTotal, list, openFilters, readCards, sheet, tick } from './search-page.ts';
import { startBackendWith } from './support/backend.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const offer = (propertyType, price, rest) => ({
  id: `${propertyType}-${price}`,
  dealType: price < 1e6 ? 'rent' : 'sale',
  propertyType,
  price,
  areaM2: 60,
  ...rest,
});
const FAMILY = { rooms: 2, material: 'brick', yearBuilt: 2005, kitchenM2: 10 };

/** Each journey has offers that it must find, and near misses that it must not. */
const OFFERS = [
  offer('flat', 20e6, FAMILY),
  offer('flat', 21e6, { ...FAMILY, material: 'monolith', kitchenM2: undefined }),
  offer('flat', 22e6, { ...FAMILY, material: 'panel' }),
  offer('flat', 23e6, { ...FAMILY, yearBuilt: 1999 }),
  offer('flat', 24e6, { ...FAMILY, isApartments: true }),
  offer('flat', 50_000, { feePct: 0 }),
  offer('flat', 51_000, { feePct: 50 }),
  offer('flat', 52_000, {}),
  offer('plot', 1e6, { highway: 'Каширское', mkadKm: 60 }),
  offer('plot', 2e6, { highway: 'Каширское шоссе', mkadKm: 61 }),
  offer('plot', 3e6, { highway: 'Минское', mkadKm: 20 }),
  offer('newbuild', 11e6, { completionYear: 2026 }),
  offer('newbuild', 12e6, { completionYear: 2027 }),
  offer('office', 125_000, { officeClass: 'B+', vatExcluded: true }),
  offer('office', 126_000, { officeClass: 'B+' }),
  offer('office', 100_000, { officeClass: 'B' }),
];

let backend;
test.beforeAll(async () => {
  backend = await startBackendWith(OFFERS, 10);
});
test.afterAll(() => backend.stop());

const pricesShown = async (page) => (await readCards(page)).map(({ roubles }) => roubles).sort();

async function filtersFor(page, search) {
  await page.goto(`${backend.url}/?${search}`);
  await expect(list(page).getByTestId('listing-card').first()).toBeVisible();
  await openFilters(page);
}

test('a family’s flat, then also those that do not state their kitchen', async ({ page }) => {
  await filtersFor(page, 'types=flat');
  for (const chip of ['2', 'Brick', 'Monolith', 'No apartments']) await tick(sheet(page), chip);
  await page.getByLabel('Year built min').fill('2000');
  await page.getByLabel('Kitchen from').fill('10');
  await expect(page.getByText('1 listing is hidden because it does not say')).toBeVisible();
  await expectAccessible(page);
  await apply(page);
  await expectTotal(page, 1);
  await expect(page.getByTestId('card-facts')).toHaveText(
    /Kitchen 10\sm²\s· Year built 2005\s· Brick/,
  );

  await openFilters(page);
  await page.getByRole('switch', { name: 'Include “Kitchen” not stated' }).click();
  await apply(page);
  await expect(page).toHaveURL(/orUnknown=/);
  await page.reload();
  await expectTotal(page, 2);
  await expect(page.getByText(/Not stated: Kitchen/)).toBeVisible();
});

test('the sheet leaves out what no listing can meet', async ({ page }) => {
  await filtersFor(page, 'types=flat');
  await page.getByRole('button', { name: 'More filters' }).click();
  await expect(page.getByLabel('Storeys min')).toBeVisible();
  for (const absent of ['Wood', 'With photos', 'Lift', 'Ceilings from', 'No auctions'])
    await expect(sheet(page).getByLabel(absent, { exact: true })).toHaveCount(0);
});

test('a card always says апартаменты', async ({ page }) => {
  await page.goto(`${backend.url}/?types=flat&priceMin=23000000&sort=priceAsc`);
  expect((await readCards(page)).map(({ text }) => text.includes('Apartments'))).toEqual([
    false,
    true,
  ]);
});

test('a rental with no fee', async ({ page }) => {
  await filtersFor(page, 'deal=rent&types=flat');
  await tick(sheet(page), 'No fee');
  await apply(page);
  await expectTotal(page, 1);
  expect(await pricesShown(page)).toEqual([50_000]);
});

test('a plot on one highway within 60 km', async ({ page }) => {
  await filtersFor(page, 'types=plot');
  await tick(sheet(page), 'Каширское');
  await expect(page.getByRole('button', { name: 'Apply · 2 listings' })).toBeVisible();
  await page.getByLabel('From MKAD up to').fill('60');
  await apply(page);
  await expectTotal(page, 1);
  expect(await pricesShown(page)).toEqual([1e6]);
});

test('a new-build due by 2026', async ({ page }) => {
  await filtersFor(page, 'types=newbuild');
  await page.getByLabel('Completion up to').fill('2026');
  await apply(page);
  await expectTotal(page, 1);
  expect(await pricesShown(page)).toEqual([11e6]);
});

test('an office by class and yearly rate, whose card says that VAT is on top', async ({ page }) => {
  await filtersFor(page, 'deal=rent&types=office');
  await tick(sheet(page), 'B+');
  await page.getByLabel('Yearly rate per m² max').fill('25 000');
  await apply(page);
  await expect(page).toHaveURL(/unitPriceMax=/);
  await page.reload();
  await expectTotal(page, 1);
  await expect(list(page).getByText('Plus VAT')).toBeVisible();
});
