import { button, openTab } from './account-page.ts';
import { flat, openWith, pinsOf } from './listing-fixtures.ts';
import { apply, sheet, tick } from './search-page.ts';
import { expect, test } from './support/test.ts';

test('the map moves to the place or the type that is searched for', async ({
  page,
  ownBackend,
}) => {
  const house = { propertyType: 'house', floor: null, floorsTotal: 2, areaM2: 150 };
  await ownBackend.importOffers('A', [
    flat('1', 9_000_000),
    flat('2', 8_000_000, { floor: 2 }),
    flat('3', 7_000_000, { address: 'Москва, Зеленоград, к1106', lat: 55.99, lng: 37.18 }),
    flat('4', 6_000_000, {
      ...house,
      address: 'Московская область, Коломна, Полевая улица, 3',
      lat: 55.1,
      lng: 38.76,
    }),
  ]);
  await openWith(page, `${ownBackend.url}/map`, '8.0 m +1');
  await button(page, 'Place or link').click();
  await page.getByLabel('District or metro').fill('Зеленоград');
  await apply(page);
  await expect(pinsOf(page)).toHaveText(['7.0 m']);
  await expect(pinsOf(page)).toBeInViewport();

  await page.goto(`${ownBackend.url}/map?types=house`);
  await expect(pinsOf(page)).toHaveText(['6.0 m']);
  await expect(pinsOf(page)).toBeInViewport();
  await expect(button(page, 'Search this area')).toHaveCount(0);
});

test('neither tab’s address brings back an earlier search', async ({ page }) => {
  await page.goto('/map?types=house');
  await tick(page, 'Plot');
  await openTab(page, 'Search');
  await expect(page).toHaveURL(/\/\?.*types=house(,|%2C)plot/);
  await tick(page, 'House');
  await openTab(page, 'Map');
  await expect(page).toHaveURL(/\/map\?.*types=plot(&|$)/);
  await expect(page.getByRole('checkbox', { name: 'House', exact: true })).not.toBeChecked();
});

test('the map catches up with filters chosen while it was hidden', async ({ page, ownBackend }) => {
  await ownBackend.importOffers('A', [
    flat('1', 9_000_000),
    flat('2', 3_000_000, { propertyType: 'room', areaM2: 15, floor: 2 }),
  ]);
  await openWith(page, `${ownBackend.url}/map`, '3.0 m +1');
  await openTab(page, 'Search');
  await tick(page, 'Flat');
  await openTab(page, 'Map');
  await expect(pinsOf(page)).toHaveText(['9.0 m']);
});

test('no button of the map lies on it', async ({ page }) => {
  await page.goto('/map');
  await expect(pinsOf(page).first()).toBeVisible();
  const map = await page.getByTestId('map').boundingBox();
  for (const name of ['List', 'Zoom in', 'Zoom out']) {
    expect((await button(page, name).boundingBox()).y).toBeGreaterThanOrEqual(map.y + map.height);
  }
});

test('Back from a listing returns to its place in the pin’s list', async ({ page, ownBackend }) => {
  const floors = Array.from({ length: 25 }, (_, index) => index + 1);
  await ownBackend.importOffers(
    'A',
    floors.map((floor) => flat(`${floor}`, 9_000_000 + floor * 1000, { floor, floorsTotal: 25 })),
  );
  await openWith(page, `${ownBackend.url}/map`, '+24');
  await pinsOf(page).click();
  await button(page, 'Show more').click();
  const price = sheet(page).getByText('9,022,000');
  await price.click();
  await expect(page.getByTestId('headline-price')).toHaveText('9,022,000 ₽');
  await button(page, 'Back').click();
  await expect(price).toBeInViewport();

  await button(page, 'Close').click();
  await expect(sheet(page)).toHaveCount(0);
  await openTab(page, 'Search');
  await openTab(page, 'Map');
  await expect(pinsOf(page)).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
});
