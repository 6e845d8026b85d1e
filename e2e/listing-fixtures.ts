import { expect } from './support/test.ts';

export const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString();

/** One flat in our own format. Offers that keep its address, area and floor merge. */
export const flat = (id, price, more = {}) => ({
  id,
  price,
  url: `https://portal.example/${id}`,
  dealType: 'sale',
  propertyType: 'flat',
  areaM2: 54,
  rooms: 2,
  floor: 7,
  floorsTotal: 12,
  address: 'Москва, Лесная улица, 7',
  lat: 55.779,
  lng: 37.589,
  sellerType: 'owner',
  sellerName: 'Анна',
  phone: '+79000000001',
  ...more,
});

export const rowsOf = (page, table) => page.getByRole('table', { name: table }).getByRole('row');

export const pinsOf = (page) => page.getByRole('region', { name: 'Map' }).getByRole('button');

/** Loads a page until the server's index has caught up with the imports, and `text` shows. */
export async function openWith(page, url, text) {
  await expect(async () => {
    await page.goto(url);
    await expect(page.getByText(text).first()).toBeVisible({ timeout: 8000 });
  }).toPass();
}
