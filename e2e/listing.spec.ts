import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { daysAgo, flat, openWith, pinsOf, rowsOf } from './listing-fixtures.ts';
import { kvartal } from '../backend/test/support/command.ts';
import { expect, expectAccessible, test } from './support/test.ts';

const cardOf = (page) => page.getByTestId('listing-card');
const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 4: a cut shows as two points, two rows and a drop arrow', async ({
  page,
  ownBackend,
}) => {
  await ownBackend.importOffers('A', [flat('1', 9_000_000)], daysAgo(64));
  await ownBackend.importOffers('A', [flat('1', 8_500_000)], daysAgo(2));
  await openWith(page, ownBackend.url, '8,500,000 ₽');
  await expect(
    cardOf(page).getByRole('img', { name: /^Price down 500,000\s₽ \(5\.6%\)/ }),
  ).toBeVisible();

  await cardOf(page).click();
  await expect(page.getByTestId('chart-point')).toHaveCount(2);
  await expect(rowsOf(page, 'Price changes')).toHaveText([
    /Price cut.*8,500,000\s₽−500,000/,
    /First known price.*9,000,000/,
  ]);
  await expect(page.getByTestId('history-sentence')).toHaveText(
    /^First asked 9\.0\sm\s₽ on .+; now 8\.5\sm\s₽ after one cut; 64 days on the market$/,
  );
});

test('acceptance 5: both sources are listed and the headline is the lower', async ({
  page,
  ownBackend,
}) => {
  await ownBackend.importOffers('A', [flat('1', 9_000_000)]);
  await ownBackend.importOffers('B', [
    flat('2', 8_600_000, { sellerType: 'agency', phone: '+79000000002' }),
  ]);
  await openWith(page, ownBackend.url, '400,000 ₽ less than on A');
  await expect(cardOf(page)).toContainText('The owner also advertises this');
  await expect(cardOf(page)).toContainText('2 sources');
  await expect(page.getByTestId('price-drop')).toHaveCount(0);

  await cardOf(page).click();
  await expect(rowsOf(page, 'Sources')).toHaveText([
    /^BAgency.*54\sm²\s· floor 7.*8,600,000\s₽Lowest.*000-00-02/,
    /^AOwner.*9,000,000\s₽\+400,000.*000-00-01/,
  ]);
  await expect(page.getByTestId('headline-price')).toHaveText('8,600,000 ₽');
  await expect(page.getByTestId('listing-header')).toContainText('Owner · 9.0 m ₽');
  await expect(page.getByRole('button', { name: /^Call\s· 9\.0\sm\s₽$/ })).toBeVisible();
  await expect(page.getByTestId('contact-owner')).toHaveText('Owner · Анна · on A');

  await page.context().route('https://portal.example/*', (route) => route.fulfill({ body: '' }));
  const opened = page.context().waitForEvent('page');
  await button(page, 'Open original on A').click();
  await expect(await opened).toHaveURL('https://portal.example/1');
});

test('a home cut on one site and reposted on another keeps its history', async ({
  page,
  ownBackend,
}) => {
  const other = flat('other', 5_000_000, { floor: 2 });
  await ownBackend.importOffers('A', [flat('1', 14_000_000), other], daysAgo(80));
  await ownBackend.importOffers('A', [flat('1', 13_600_000), other], daysAgo(60));
  await ownBackend.importOffers('A', [other], daysAgo(40));
  await ownBackend.importOffers('B', [flat('9', 13_200_000)], daysAgo(2));
  await openWith(page, ownBackend.url, '13,200,000 ₽');
  const card = cardOf(page).filter({ hasText: 'floor 7/12' });
  await expect(card).toContainText('42 days on the market');

  await card.click();
  await expect(rowsOf(page, 'Price changes')).toHaveText([
    /Price cut\s· B13,200,000/,
    /Price cut\s· A13,600,000/,
    /First known price\s· A14,000,000/,
  ]);
  await expect(rowsOf(page, 'Sources')).toHaveText([/^B.*13,200,000/, /^A.*13,600,000\s₽Ended/]);
  await expect(page.getByTestId('chart-gap')).toHaveCount(1);
  await expect(page.getByTestId('chart-site')).toHaveCount(2);
  await expect(page.getByRole('list', { name: 'Publication history' })).toContainText(
    'Republished',
  );

  await page.getByTestId('price-chart').tap({ position: { x: 150, y: 100 } });
  await expect(page.getByTestId('chart-readout')).toHaveText(/13,600,000.*Price cut\s· A/);
});

test('a home that goes unchecked says so, and a typo is marked and sets no price', async ({
  page,
  ownBackend,
}) => {
  await ownBackend.importOffers('A', [flat('1', 9_000_000)], daysAgo(9));
  await ownBackend.importOffers('A', [flat('1', 9_000_000)], daysAgo(8));
  await ownBackend.importOffers('A', [flat('1', 900_000)], daysAgo(7));
  await openWith(page, ownBackend.url, 'Not checked since');
  await expect(page.getByTestId('card-price')).toHaveText('9,000,000 ₽');

  await cardOf(page).click();
  await expect(page.getByRole('status').filter({ hasText: 'Not checked since' })).toBeVisible();
  await expect(page.getByTestId('history-sentence')).toHaveText(/no change; not checked since$/);
  await expect(page.getByTestId('price-chart')).toHaveCount(0);
  await expect(rowsOf(page, 'Price changes').first()).toHaveText(/Likely typo\s· A900,000\s₽$/);
  await expect(rowsOf(page, 'Sources')).toHaveText([/900,000\s₽Likely typo/]);
});

test('a removed home shows its last price and no phone', async ({ page, ownBackend }) => {
  await ownBackend.importOffers(
    'A',
    [flat('1', 9_000_000, { photos: ['https://gone.example/1.jpg'] })],
    daysAgo(9),
  );
  await openWith(page, ownBackend.url, '1 source');
  await cardOf(page).click();
  await expect(page.getByText('Photo unavailable')).toBeVisible();
  await expect(button(page, 'Call')).toBeVisible();

  await ownBackend.importOffers('A', [flat('2', 5_000_000, { floor: 2 })]);
  await page.reload();
  await expect(page.getByText('No longer advertised')).toBeVisible();
  await expect(page.getByTestId('listing-header')).toContainText(/Last asked9,000,000/);
  await expect(page.getByRole('button', { name: /^Call/ })).toHaveCount(0);

  await page.goto(`${ownBackend.url}/listing/404`);
  await expect(page.getByText('Listing not found')).toBeVisible();
});

test('the detail opens from the card’s summary, then pages, copies and shares', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  const found = await page.request.get(
    '/listings?withPhotos=true&seller=agency&sort=priceAsc&limit=100',
  );
  const { id, price } = (await found.json()).items.find(({ photos }) => photos.length > 2);
  const detail = await (await page.request.get(`/listings/${id}`)).json();
  const held = [];
  await page.route(`**/listings/${id}`, (route) => held.push(route));
  await page.goto(`/?url=${encodeURIComponent(detail.sources[0].externalUrl)}`);
  await cardOf(page).click();
  await expect(page.getByTestId('headline-price')).toHaveText(`${price.toLocaleString('en')} ₽`);
  await expect(page.getByTestId('price-chart')).toHaveCount(0);
  await held[0].continue();

  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: /^Photo 2 of/ })).toBeInViewport({ ratio: 0.9 });
  await button(page, 'Copy').click();
  await expect.poll(clipboard).toBe(detail.contactPhone);
  await button(page, 'Share').click();
  await expect.poll(clipboard).toBe(page.url());
});

test('markup and javascript: links in a feed stay text', async ({ page, ownBackend }) => {
  const markup = '<img src=x onerror=alert(1)>';
  const script = 'javascript:alert(1)';
  const towns = join(ownBackend.dataDir, 'towns.csv');
  writeFileSync(towns, `name,type,lat,lng,population\n${markup},город,55.7,37.6,50000\n`);
  await kvartal(ownBackend, 'places', 'import', towns);
  const texts = { district: markup, metro: [markup], sellerName: markup, complex: markup };
  const offer = flat(markup, 9_000_000, {
    ...texts,
    propertyType: 'newbuild',
    address: `Москва, ${markup}`,
    description: `<a href="${script}">${script}</a> &lt;img src=x onerror=alert(1)&gt;`,
    url: script,
    phone: script,
    photos: [script],
  });
  await ownBackend.importOffers('<b onclick=alert(1)>A', [offer]);
  const dialogs = [];
  page.on('dialog', (dialog) => dialogs.push(dialog.message()));
  const injected = page.locator('[onerror], [onclick], [href^="javascript"], [src^="javascript"]');

  await openWith(page, ownBackend.url, markup);
  await expect(injected).toHaveCount(0);
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('region', { name: 'Map' })).toContainText(markup);
  await pinsOf(page).click();
  const preview = page.getByRole('dialog').getByTestId('listing-card');
  await expect(preview).toContainText(markup);
  await expect(injected).toHaveCount(0);

  await preview.click();
  await expect(rowsOf(page, 'Sources')).toContainText('<b onclick=alert(1)>A');
  await expect(page.getByText(script)).toBeVisible();
  await expect(page.getByRole('button', { name: /Open original|^Call/ })).toHaveCount(0);
  await expect(injected).toHaveCount(0);
  expect(dialogs).toEqual([]);
});

for (const colorScheme of ['dark', 'light']) {
  test(`cards and the detail pass axe in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/?cheaperElsewhere=true&withPhotos=true&sort=biggestCut');
    await expect(page.getByTestId('price-drop').first()).toBeVisible();
    await expectAccessible(page);
    await cardOf(page).first().click();
    await expect(page.getByTestId('price-chart')).toBeVisible();
    await expectAccessible(page);
  });
}
