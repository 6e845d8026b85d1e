import { cutOffApi } from './account-page.ts';
import { flat, openWith, pinsOf } from './listing-fixtures.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const home = (number, price, lat, lng, floor = 7) =>
  flat(`${number}-${floor}`, price, {
    address: `Москва, Лесная улица, ${number}`,
    lat,
    lng,
    floor,
  });

async function dragLeft(page) {
  await page.mouse.move(370, 600);
  await page.mouse.down();
  await page.mouse.move(20, 600, { steps: 8 });
  // Coming to rest before letting go leaves the map no momentum.
  await page.waitForTimeout(200);
  await page.mouse.move(19, 600);
  await page.mouse.up();
}

test('acceptance 10: Search this area refreshes the pins and counts listings with no position', async ({
  page,
  ownBackend,
}) => {
  const nowhere = (id) => flat(id, 5_000_000, { address: null, lat: null, lng: null });
  await ownBackend.importOffers('A', [
    home(1, 9_000_000, 55.75, 37.55),
    home(2, 7_000_000, 55.75, 38.1),
    nowhere('3'),
    nowhere('4'),
  ]);
  await openWith(page, `${ownBackend.url}/map`, '2 listings without map position');
  await expect(pinsOf(page)).toHaveText(['9.0 m']);

  await dragLeft(page);
  await page.getByRole('button', { name: 'Search this area' }).click();
  await expect(pinsOf(page)).toHaveText(['7.0 m']);
  await expect(page.getByText('2 listings without map position')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Search this area' })).toHaveCount(0);

  await page.getByRole('button', { name: 'List', exact: true }).click();
  await expect(page.getByTestId('card-price')).toHaveText(['7,000,000 ₽']);
});

test('a cluster spreads out, and a pin with several homes lists them', async ({
  page,
  ownBackend,
}) => {
  await ownBackend.importOffers('A', [
    home(1, 9_000_000, 55.75, 37.6),
    home(1, 8_000_000, 55.75, 37.6, 3),
    home(2, 7_000_000, 55.75, 37.61),
  ]);
  await openWith(page, `${ownBackend.url}/map`, /^3$/);
  await page.getByRole('button', { name: '3 listings from 7,000,000' }).click();
  await expect(pinsOf(page)).toHaveText(['8.0 m +1', '7.0 m']);

  await pinsOf(page).first().click();
  const prices = page.getByRole('dialog').getByTestId('card-price');
  await expect(prices).toHaveText(['8,000,000 ₽', '9,000,000 ₽']);
  await prices.last().click();
  await expect(page.getByTestId('headline-price')).toHaveText('9,000,000 ₽');
});

test('an empty area leads to the listings, wherever they are', async ({ page }) => {
  await page.goto('/?types=plot&bounds=39.5,56.7,39.6,56.8');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByText('No listings in this area')).toBeVisible();
  await page.getByRole('button', { name: 'Show all' }).click();
  await expect(pinsOf(page).first()).toBeInViewport();
});

test('the map follows the filters, and offers Retry while the server is out of reach', async ({
  page,
}) => {
  await page.goto('/map');
  await expect(pinsOf(page).first()).toBeVisible();
  // Any other answer would tell the app that the server is back, and it would retry by itself.
  await page.waitForLoadState('networkidle');
  await cutOffApi(page);
  await page.getByRole('radio', { name: 'Rent' }).click();
  const retry = page.getByRole('button', { name: 'Retry' });
  await expect(retry).toBeVisible();
  await expect(pinsOf(page)).toHaveCount(0);

  await page.route('**/clusters?*', (route) => route.continue());
  await retry.click();
  await expect(pinsOf(page).first()).toHaveAccessibleName(/\/month$/);
});

test('the operator’s tiles replace the outlines, with their credit as text', async ({ page }) => {
  const tiles = { url: '/tiles/{z}/{x}/{y}.png', attribution: '<b>Our tiles</b>' };
  await page.route('**/info', (route) => route.fulfill({ json: { demo: true, tiles } }));
  const asked = page.waitForRequest(/\/tiles\/\d+\/\d+\/\d+\.png$/);
  await page.goto('/map');
  await asked;
  await expect(page.getByText('<b>Our tiles</b>')).toBeVisible();
});

for (const colorScheme of ['dark', 'light']) {
  test(`the map passes axe in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/map');
    await expect(pinsOf(page).first()).toBeVisible();
    await expectAccessible(page);
  });
}
