import {
  apply,
  chooseAddress,
  expectTotal,
  openFilters,
  readCards,
  sheet,
  sortBy,
  tick,
} from './search-page.ts';
import { startBackendWith } from './support/backend.ts';
import { expect, test } from './support/test.ts';

const offer = (propertyType, price, rest) => ({
  id: `${propertyType}-${price}`,
  url: `https://portal.example/${propertyType}/${price}`,
  dealType: price < 1e6 ? 'rent' : 'sale',
  propertyType,
  price,
  ...rest,
});
const flat = (price, rooms, station) =>
  offer('flat', price, { rooms, areaM2: 50, metro: [station], lat: 55.7 + price / 2e8, lng: 37.5 });
const room = (price, sellerType, house, lat) =>
  offer('room', price, {
    sellerType,
    areaM2: 14,
    address: `Москва, Лесная улица, ${house}`,
    lat,
    lng: 37.59,
  });

/** Each journey has offers that it must find, and near misses that it must not. */
const OFFERS = [
  flat(17e6, 2, 'Сокол'),
  flat(18e6, 2, 'Динамо'),
  flat(19e6, 2, 'Динамо'),
  flat(16e6, 2, 'Сокольники'),
  flat(15e6, 1, 'Сокол'),
  room(21_000, 'owner', 7, 55.78),
  room(20_000, 'owner', 40, 55.8),
  room(22_000, 'agency', 9, 55.781),
  room(23_000, 'owner', 90, 55.81),
  offer('room', 19_000, { sellerType: 'owner', areaM2: 12 }),
  ...[790, 800, 1200, 1210].map((areaM2) => offer('plot', areaM2 * 2000, { areaM2 })),
  offer('house', 9e6, { areaM2: 900, landM2: 1000 }),
  ...[90_000, 150_000, 250_000, 260_000].map((rent) => offer('office', rent, { areaM2: 100 })),
];

let backend;
test.beforeAll(async () => {
  backend = await startBackendWith(OFFERS, 10);
});
test.afterAll(() => backend.stop());
test.beforeEach(({ page }) => page.goto(backend.url));

const pricesShown = async (page) => (await readCards(page)).map(({ roubles }) => roubles);
const rent = (page) => page.getByRole('radio', { name: 'Rent' }).click();

test('a two-room flat near either of two stations', async ({ page }) => {
  await tick(page, 'Flat');
  await sortBy(page, 'Price: low to high');
  await openFilters(page);
  for (const [typed, station] of [
    ['сок', 'Сокол'],
    ['дин', 'Динамо'],
  ]) {
    await page.getByLabel('District or metro').fill(typed);
    await page.getByRole('button', { name: `${station} Station` }).click();
  }
  await tick(sheet(page), '2');
  await page.getByLabel('Price max').fill('18');
  await page.getByRole('button', { name: /up to 18.m ₽\?/ }).click();
  await expect(page.getByRole('button', { name: 'Apply · 2 listings' })).toBeVisible();
  await apply(page);

  await expectTotal(page, 2);
  expect(await pricesShown(page)).toEqual([17e6, 18e6]);
  await expect(page.getByText('Demo data')).toBeHidden();
});

test('a room from an owner within 3 km of an address', async ({ page }) => {
  await rent(page);
  await tick(page, 'Room');
  await openFilters(page);
  await tick(sheet(page), 'Owner');
  await apply(page);
  await sortBy(page, 'Distance');
  await chooseAddress(page, 'Лесная 7');
  expect(await pricesShown(page)).toEqual([21_000, 20_000, 23_000, 19_000]);
  await expect(page.getByText('1 listing without map position')).toBeVisible();

  await page.getByLabel('Radius').selectOption({ label: '3 km' });
  await expectTotal(page, 2);
  expect((await readCards(page)).map(({ km }) => km)).toEqual([0, 2.2]);
  await page.getByRole('button', { name: 'Remove: Within 3 km' }).click();
  await expectTotal(page, 4);
});

test('a plot of 8 to 12 sotki, after a search by rooms', async ({ page }) => {
  await openFilters(page);
  await tick(sheet(page), '2');
  await apply(page);
  await tick(page, 'Plot');
  await sortBy(page, 'Area: large to small');
  await openFilters(page);
  await expect(sheet(page).getByText('Area, sotki')).toBeVisible();
  await expect(sheet(page).getByText('Rooms')).toBeHidden();
  await page.getByLabel('Area min').fill('8');
  await page.getByLabel('Area max').fill('12');
  await apply(page);

  await expect(page.getByRole('button', { name: /Remove: 8–12.sotki/ })).toBeVisible();
  expect((await readCards(page)).map(({ title }) => title)).toEqual([
    'Plot 12 sotki',
    'Plot 8 sotki',
  ]);
});

test('an office by monthly rent', async ({ page }) => {
  await rent(page);
  await tick(page, 'Office');
  await sortBy(page, 'Price: high to low');
  await openFilters(page);
  await page.getByLabel('Price min').fill('100к');
  await page.getByLabel('Price max').fill('25 000');
  await expect(sheet(page).getByRole('alert')).toHaveText('The minimum is above the maximum');
  await expect(sheet(page).getByRole('button', { name: /to apply/ })).toBeDisabled();
  await page.getByLabel('Price max').fill('250 000');
  await apply(page);

  const cards = await readCards(page);
  expect(cards.map(({ price }) => price)).toEqual(['250,000 ₽/month', '150,000 ₽/month']);
  expect(cards[0].text).toMatch(/30,000.₽\/m²\/year/);
});

test('an empty result says which filter to drop and how many that finds', async ({ page }) => {
  await page.goto(`${backend.url}/?types=flat&rooms=2&priceMax=14000000`);
  await expect(page.getByText('Nothing found')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Drop/ })).toHaveText([/up to 14.m ₽.4 listings/]);
  await page.getByRole('button', { name: /^Drop/ }).click();
  await expectTotal(page, 4);
});

test('a pasted portal link opens that home', async ({ page }) => {
  await page.getByRole('button', { name: 'Place or link' }).click();
  await page.getByLabel('District or metro').fill('https://portal.example/office/1');
  await expect(page.getByText('This advert is not in the catalogue')).toBeVisible();
  await page.getByLabel('District or metro').fill('Look: https://portal.example/office/150000.');
  await expect(page).toHaveURL(/\/listing\/\w+/);
  await expect(page.getByText(/150,000.₽\/month/).first()).toBeVisible();
});

test.describe('in Russian', () => {
  test.use({ locale: 'ru-RU' });
  test('counts take the right plural', async ({ page }) => {
    await expect(page.getByRole('heading', { name: '10 объявлений' })).toBeVisible();
    await tick(page, 'Дом');
    await expect(page.getByRole('heading', { name: '1 объявление', exact: true })).toBeVisible();
    await tick(page, 'Дом');
    await tick(page, 'Участок');
    await expect(page.getByRole('heading', { name: '4 объявления' })).toBeVisible();
  });
});
