import { button, field, newAccount, rarePrice, signInAt } from './account-page.ts';

/** Does `act` to the next call with this method whose path matches, and lets all others through. */
async function onNext(page, method, path, act) {
  let met = false;
  await page.route(
    (url) => path.test(url.pathname),
    (route) => {
      if (met || route.request().method() !== method) return route.fallback();
      met = true;
      return act(route);
    },
  );
}

/** The two ways in which a write is cut: before the server hears it, and after it has acted. */
export const CUTS = {
  request: (page, method, path) => onNext(page, method, path, (route) => route.abort()),
  answer: (page, method, path) =>
    onNext(page, method, path, (route) => route.fetch().then(() => route.abort())),
};

/** Holds the call back until the function that this gives is called. */
export async function hang(page, method, path) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await onNext(page, method, path, (route) => released.then(() => route.fallback()));
  return release;
}

/** Two taps on one spot of the screen, whatever lies there by the second. */
export async function doubleTap(page, target, across = 0.5) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.touchscreen.tap(x + width * across, y + height / 2);
  await page.waitForTimeout(250);
  await page.touchscreen.tap(x + width * across, y + height / 2);
}

export const ownListings = async ({ call }) => (await call('GET', '/me/listings')).items;

export async function startListing(page, request) {
  const account = await newAccount(request);
  await signInAt(page, '/my-listings', account);
  await button(page, 'New listing').click();
  return account;
}

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(String(value));
}

export async function fillWithPin(page, values = { Area: 41 }) {
  await fill(page, {
    Price: rarePrice(),
    Address: 'Нигде не записанный адрес, 5',
    'Contact phone': '8 (916) 123-45-67',
    ...values,
  });
  await button(page, 'Place a pin on the map').click();
  await button(page, 'Place the pin at the centre').click();
}

export async function manage(page, action) {
  await button(page, 'Manage listing').click();
  await button(page, action).click();
}
