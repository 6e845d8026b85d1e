import { kvartal } from '../backend/test/support/command.ts';
import { button, cards, newAccount, shown, submitSignIn } from './account-page.ts';
import { flat, openWith } from './listing-fixtures.ts';
import { expect, expectAccessible, test } from './support/test.ts';

test('a moderator compares the offers of a wrong merge, and splits one off', async ({
  page,
  playwright,
  ownBackend,
}) => {
  await ownBackend.importOffers('A', [flat('1', 9_000_000)]);
  const agency = { sellerType: 'agency', sellerName: 'Этажи', phone: '+79000000002' };
  await ownBackend.importOffers('B', [flat('2', 8_600_000, { ...agency, areaM2: 54.5 })]);
  const account = await newAccount(
    await playwright.request.newContext({ baseURL: ownBackend.url }),
  );
  await kvartal(ownBackend, 'user', 'moderator', account.email);

  await openWith(page, ownBackend.url, '2 sources');
  await cards(page).getByRole('link').click();
  await button(page, 'Report').click();
  await submitSignIn(page, account);
  await page.getByRole('radio', { name: 'Not the same home' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Thank you. A moderator will look at it.')).toBeVisible();

  await page.goto(`${ownBackend.url}/queue`);
  await button(page, 'Compare offers').click();
  await expect(
    page.getByRole('list', { name: 'Offers side by side' }).getByRole('listitem'),
  ).toHaveText([/^B8,600,000.*≠ 54\.5\sm².*Этажи/, /^A9,000,000.*≠ 54\sm².*Анна/]);
  await expectAccessible(page);
  await button(page, 'Split off the offer on B').click();
  await button(page.getByRole('dialog'), 'Split off').click();
  await expect(shown(page, 'This listing has only one offer.')).toBeVisible();
  await openWith(page, ownBackend.url, '2 listings');
});
