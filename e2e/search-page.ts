import { expect } from './support/test.ts';

const digitsOf = (text) => Number(text.replace(/[^\d.]/g, ''));

export const list = (page) => page.getByTestId('results');
export const sheet = (page) => page.getByRole('dialog');
export const tick = (scope, name) => scope.getByRole('checkbox', { name, exact: true }).click();
export const sortBy = (page, label) => page.getByLabel('Sort').selectOption({ label });
export const openFilters = (page) => page.getByRole('button', { name: /^Filters/ }).click();

export async function apply(page) {
  await sheet(page)
    .getByRole('button', { name: /^Apply/ })
    .click();
  await expect(sheet(page)).toHaveCount(0);
}

export async function chooseAddress(page, address) {
  await sheet(page).getByLabel('Address').fill(address);
  await sheet(page).getByRole('group', { name: 'Suggestions' }).getByRole('button').first().click();
  await expect(sheet(page)).toHaveCount(0);
}

export const expectTotal = (page, count) =>
  expect(page.getByRole('heading', { name: new RegExp(`^${count} listings?$`) })).toBeVisible();

/** The cards that are mounted, from the top down. The list recycles them in any DOM order. */
export async function mountedCards(page) {
  await expect(list(page).locator('[aria-busy=true]')).toHaveCount(0);
  return list(page).evaluate((scroller) =>
    [...scroller.querySelectorAll('[data-testid=listing-card]')]
      .map((card) => {
        const text = (id) =>
          card.querySelector(`[data-testid=${id}]`)?.textContent.replace(/\s/g, ' ');
        return {
          top: Math.round(card.getBoundingClientRect().top + scroller.scrollTop),
          title: text('card-title'),
          price: text('card-price'),
          distance: text('card-distance'),
          text: card.textContent,
        };
      })
      .sort((a, b) => a.top - b.top),
  );
}

export const scrollBy = (page, points) =>
  list(page).evaluate(async (scroller, by) => {
    scroller.scrollTop += by;
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
  }, points);

/** Scrolls until `wanted` different cards have passed or the list ends, and gives them in order. */
export async function readCards(page, wanted = Infinity) {
  await expect(list(page).getByTestId('listing-card').first()).toBeVisible();
  const end = page.getByText('No more listings');
  const seen = new Map();
  for (let ended = false; !ended && seen.size < wanted; await scrollBy(page, 500)) {
    ended = (await end.count()) > 0 && (await end.boundingBox()).y < page.viewportSize().height;
    for (const card of await mountedCards(page))
      if (!seen.has(card.text)) seen.set(card.text, card);
  }
  return [...seen.values()].map((card) => ({
    ...card,
    roubles: digitsOf(card.price),
    km: card.distance && digitsOf(card.distance),
  }));
}

export function expectRising(numbers) {
  expect(new Set(numbers).size).toBeGreaterThan(5);
  expect(numbers).toEqual([...numbers].sort((a, b) => a - b));
}
