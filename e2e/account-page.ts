import { randomInt, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from './support/test.ts';

export const PASSWORD = 'correct horse battery';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Tabs and screens behind the front one stay in the page. */
const inFront = (page) => page.locator(':visible:not([aria-hidden=true] *)');
export const cards = (page) => page.getByTestId('listing-card').and(inFront(page));
export const shown = (page, text) => page.getByText(text, { exact: true }).and(inFront(page));

/** A new account, with `call` for reaching the API as that account. */
export async function newAccount(request) {
  const email = `${randomUUID()}@example.org`;
  const signedUp = await request.post('/auth/signup', { data: { email, password: PASSWORD } });
  const headers = { authorization: `Bearer ${(await signedUp.json()).token}` };
  async function call(method, path, data = undefined) {
    const response = await request.fetch(path, { method, headers, data });
    await expect(response).toBeOK();
    return response.status() === 204 ? undefined : response.json();
  }
  return { email, headers, call };
}

export async function submitSignIn(page, { email }, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
}

/** Signs in from the invitation on the tab at `path`. */
export async function signInAt(page, path, account) {
  await page.goto(path);
  await button(page, 'Sign in').click();
  await submitSignIn(page, account);
  await expect(field(page, 'Email')).toBeHidden();
}

/** Ends every session of the account but the one that `call` uses. */
export const expireSessions = ({ call }) =>
  call('POST', '/me/password', { currentPassword: PASSWORD, newPassword: PASSWORD });

/** The catalogue is shared, so a test finds its listing by a price that nothing else has. */
export const rarePrice = () => 7_000_001 + randomInt(400_000) * 2;
export const searchFor = (price) => `/?priceMin=${price}&priceMax=${price}`;

export async function publishListing({ call }, fields = {}) {
  const { id } = await call('POST', '/listings', {
    dealType: 'sale',
    propertyType: 'flat',
    price: rarePrice(),
    areaM2: 41,
    address: 'Москва, Лесная улица, 20',
    lat: 55.7805,
    lng: 37.5912,
    contactPhone: `+7916${randomInt(1_000_000, 9_999_999)}`,
    sellerType: 'owner',
    ...fields,
  });
  return call('POST', `/listings/${id}/publish`);
}

export const photoFile = async (background) => ({
  name: `${background}.jpg`,
  mimeType: 'image/jpeg',
  buffer: await sharp({ create: { width: 640, height: 480, channels: 3, background } })
    .jpeg()
    .toBuffer(),
});

export async function choosePhotos(page, ...colours) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photos').click();
  await (await chooser).setFiles(await Promise.all(colours.map(photoFile)));
  await expect(button(page, `Remove photo ${colours.length}`)).toBeVisible();
}

/** The page's own files still load, as an installed app would, but no API call is answered. */
export const cutOffApi = (page) =>
  page.route('**/*', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.fallback(),
  );
