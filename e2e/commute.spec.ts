import { button } from './account-page.ts';
import { apply, expectTotal, list, sheet, sortBy } from './search-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const suggestions = (page) => sheet(page).getByRole('group', { name: 'Suggestions' });
const minutesIn = (text) => Number(/~(\d+)/.exec(text)[1]);

async function addWorkplace(page, number, address, name) {
  await sheet(page).getByLabel('Workplace address').fill(address);
  await suggestions(page)
    .getByRole('button', { name: new RegExp(address) })
    .first()
    .click();
  await sheet(page).getByLabel(`Name of place ${number}`).fill(name);
  const limits = sheet(page).getByRole('group', { name: `Minutes to ${name}` });
  await expect(limits.getByRole('radio', { name: '40 min' })).toBeChecked();
}

test('a couple sets two workplaces, sorts by time to work and opens the first home', async ({
  page,
  request,
}) => {
  await page.goto('/');
  await expect(list(page).getByTestId('listing-card').first()).toBeVisible();
  await sortBy(page, 'Time to work');
  await addWorkplace(page, 1, 'Белорусская', 'Anna');
  await button(sheet(page), 'Add another workplace').click();
  await addWorkplace(page, 2, 'Академическая', 'Boris');
  await expectAccessible(page);
  await button(sheet(page), 'Sort by time to work').click();
  await expect(sheet(page)).toHaveCount(0);

  const commute = '55.7774,37.5822,40;55.6871,37.5723,40';
  const answer = await request.get('/listings', { params: { commute, sort: 'commute' } });
  const { total, items } = await answer.json();
  await expectTotal(page, total.toLocaleString('en'));
  const [toAnna, toBoris] = items[0].commuteMinutes;

  // The names travel in the address, so a link or a reload keeps them.
  await expect(page).toHaveURL(/sort=commute/);
  await page.reload();
  const card = list(page).getByTestId('listing-card').first();
  await expect(card.getByTestId('card-commute')).toHaveText([
    `~${toAnna} min · Anna`,
    `~${toBoris} min · Boris`,
  ]);
  await card.getByRole('link').click();
  const location = page.getByTestId('location-card');
  await expect(location.getByRole('group', { name: 'Boris' })).toContainText(/stops? to|Walk/);
  const routes = await location.getByTestId('route-minutes').allTextContents();
  expect(routes.map(minutesIn)).toEqual([toAnna, toBoris]);
  await expect(location.getByTestId('still-map')).toContainText(items[0].nearestStation.name);
  await expectAccessible(page);

  await page.goBack();
  await button(page, 'Remove: Anna: 40 min').click();
  await button(page, 'Remove: Boris: 40 min').click();
  await expect(page).not.toHaveURL(/commute/);
  await expect(page.getByTestId('card-commute')).toHaveCount(0);
});

test('a station and a street of one name are two chips, and the walk narrows the station', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Place or link').click();
  for (const kind of ['Station', 'Street']) {
    await sheet(page).getByLabel('District or metro').fill('Тверская');
    await suggestions(page)
      .getByRole('button', { name: new RegExp(`${kind}$`) })
      .first()
      .click();
  }
  await sheet(page).getByRole('radio', { name: '10 min' }).click();
  await apply(page);

  await button(page, 'Remove: Тверская улица').click();
  await expect(button(page, 'Remove: Тверская station')).toBeVisible();
  await expect(page).toHaveURL(/\?stations=[^&]+&walkMax=10$/);
  await expect(async () => {
    const stations = await list(page).getByTestId('card-station').allTextContents();
    expect(stations.length).toBeGreaterThan(1);
    for (const text of stations) expect(text).toMatch(/^Тверская(\s·\s~(\d|10) min on foot)?$/);
  }).toPass({ timeout: 20_000 });
});
