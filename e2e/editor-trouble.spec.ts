import {
  button,
  cards,
  choosePhotos,
  field,
  newAccount,
  photoFile,
  publishListing,
  shown,
  signInAt,
} from './account-page.ts';
import { expect, expectAccessible, test } from './support/test.ts';
import {
  CUTS,
  doubleTap,
  fill,
  fillWithPin,
  hang,
  manage,
  ownListings,
  startListing,
} from './trouble-page.ts';

const LISTING = /^\/listings\/\d+$/;
const PHOTOS = /\/photos$/;

async function addPhoto(request, { headers }, id, colour) {
  const form = { multipart: { photo: await photoFile(colour) }, headers };
  return (await (await request.post(`/listings/${id}/photos`, form)).json()).url;
}

/** An active listing at 9,000,000 with photos of these colours, open in the editor. */
async function startEditing(page, request, ...colours) {
  const account = await newAccount(request);
  const { id } = await publishListing(account, { price: 9_000_000 });
  const photos = [];
  for (const colour of colours) photos.push(await addPhoto(request, account, id, colour));
  await signInAt(page, '/my-listings', account);
  await manage(page, 'Edit');
  await expect(field(page, 'Price')).toHaveValue('9000000');
  const elsewhere = (change) => account.call('PATCH', `/listings/${id}`, change);
  return { account, id, photos, elsewhere, onServer: () => account.call('GET', `/listings/${id}`) };
}

test('an old form keeps another device’s price and photos', async ({ page, request }) => {
  const { account, id, elsewhere, onServer } = await startEditing(page, request);
  await fill(page, { Description: 'Тихий' });
  await button(page, 'Back').click();
  await elsewhere({ price: 8_500_000 });
  const theirs = await addPhoto(request, account, id, 'teal');

  await manage(page, 'Edit');
  await expect(field(page, 'Price')).toHaveValue('8500000');
  await elsewhere({ price: 8_400_000 });
  await fill(page, { Description: 'Тихий двор' });
  const [sent] = await Promise.all([
    page.waitForRequest((call) => call.method() === 'PATCH'),
    button(page, 'Save changes').click(),
  ]);
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect(sent.postDataJSON()).toEqual({ description: 'Тихий двор', base: { description: '' } });
  expect(await onServer()).toMatchObject({
    price: 8_400_000,
    description: 'Тихий двор',
    photos: [theirs],
  });
});

for (const [choice, price] of [
  ['Save mine', 8_800_000],
  ['Use theirs', 8_500_000],
]) {
  test(`a price changed on two devices is shown as a clash, and “${choice}” settles it`, async ({
    page,
    request,
  }) => {
    const { elsewhere, onServer } = await startEditing(page, request);
    await fill(page, { Price: 8_800_000, Description: 'Тихий двор' });
    await elsewhere({ price: 8_500_000 });
    // The second tap lands where the choices appear.
    await doubleTap(page, button(page, 'Save changes'), 0.75);
    await expect(page.getByRole('alert')).toContainText(/Changed on another device.*8,500,000/);
    await expectAccessible(page);
    expect(await onServer()).toMatchObject({ price: 8_500_000, description: '' });

    await button(page, choice).click();
    if (choice === 'Use theirs') await button(page, 'Save changes').click();
    await expect(shown(page, 'Changes saved')).toBeVisible();
    expect(await onServer()).toMatchObject({ price, description: 'Тихий двор' });
  });
}

for (const [part, cut] of Object.entries(CUTS)) {
  test(`an edit is all or nothing when an upload’s ${part} is cut`, async ({ page, request }) => {
    const { photos, onServer } = await startEditing(page, request, 'red');
    await fill(page, { Price: 8_500_000 });
    await button(page, 'Remove photo 1').click();
    await choosePhotos(page, 'blue');
    await cut(page, 'POST', PHOTOS);
    await button(page, 'Save changes').click();
    await expect(button(page, 'Retry photo 1')).toBeVisible();
    expect(await onServer()).toMatchObject({ price: 9_000_000, photos });

    await button(page, 'Save changes').click();
    await expect(shown(page, 'Changes saved')).toBeVisible();
    expect(await onServer()).toMatchObject({
      price: 8_500_000,
      photos: [expect.not.stringContaining(photos[0])],
    });
  });

  test(`after an edit’s ${part} is cut, the next save is what stands`, async ({
    page,
    request,
  }) => {
    const { onServer } = await startEditing(page, request);
    await fill(page, { Price: 8_500_000, Description: 'Тихий двор' });
    await choosePhotos(page, 'blue');
    await cut(page, 'PATCH', LISTING);
    await button(page, 'Save changes').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await fill(page, { Price: 8_400_000, Description: '' });
    await button(page, 'Remove photo 1').click();
    await button(page, 'Save changes').click();
    await expect(shown(page, 'Changes saved')).toBeVisible();
    expect(await onServer()).toMatchObject({ price: 8_400_000, description: '', photos: [] });
  });

  test(`a draft whose ${part} is cut is listed once, and keeps later changes`, async ({
    page,
    request,
  }) => {
    const account = await startListing(page, request);
    await fillWithPin(page);
    await cut(page, 'POST', /^\/listings$/);
    await button(page, 'Save draft').click();
    await expect(shown(page, 'Draft saved on this device')).toBeVisible();
    await page.goto('/my-listings');
    await expect(cards(page)).toHaveCount(part === 'answer' ? 1 : 0);
    await expect(button(page, 'Manage listing')).toHaveCount(1);

    await manage(page, 'Edit');
    await fill(page, { Area: 44 });
    await button(page, 'Publish').click();
    await expect(shown(page, 'Listing published')).toBeVisible();
    expect(await ownListings(account)).toMatchObject([{ areaM2: 44, state: 'active' }]);
  });

  test(`“Save draft” changes no live price after the ${part} to Publish is cut`, async ({
    page,
    request,
  }) => {
    const account = await startListing(page, request);
    await fillWithPin(page, { Area: 41, Price: 9_000_000 });
    await cut(page, 'PATCH', LISTING);
    await button(page, 'Publish').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await fill(page, { Price: 8_000_000 });
    await button(page, 'Save draft').click();
    if (part === 'request') await expect(shown(page, 'Draft saved')).toBeVisible();
    else {
      await expect(page.getByRole('alert')).toContainText('already published');
      expect(await ownListings(account)).toMatchObject([{ price: 9_000_000 }]);
      await button(page, 'Save changes').click();
      await expect(shown(page, 'Changes saved')).toBeVisible();
    }
    const state = part === 'request' ? 'draft' : 'active';
    expect(await ownListings(account)).toMatchObject([{ price: 8_000_000, state }]);
  });
}

test('a hanging upload offers Retry, and can be cancelled', async ({ page, request }) => {
  const { onServer } = await startEditing(page, request);
  await choosePhotos(page, 'blue');
  await hang(page, 'POST', PHOTOS);
  await button(page, 'Save changes').click();
  await expect(shown(page, 'This is taking longer than usual')).toBeVisible();
  await button(page, 'Cancel').click();
  await field(page, 'Price').click();
  expect((await onServer()).photos).toEqual([]);

  await hang(page, 'POST', PHOTOS);
  await button(page, 'Save changes').click();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect((await onServer()).photos).toHaveLength(1);
});

test('photos are reordered, and a double tap removes one', async ({ page, request }) => {
  const { photos, onServer } = await startEditing(page, request, 'red', 'green', 'blue');
  await doubleTap(page, button(page, 'Remove photo 1'));
  await button(page, 'Move photo 2 earlier').click();
  await button(page, 'Save changes').click();
  await expect(shown(page, 'Changes saved')).toBeVisible();
  expect((await onServer()).photos).toEqual([photos[2], photos[1]]);
});

test('a suggested town keeps the typed street, and a pin stays with its house', async ({
  page,
  request,
}) => {
  const account = await startListing(page, request);
  const town = {
    label: 'Мытищи, Московская область',
    lat: 55.91,
    lng: 37.736,
    precision: 'settlement',
  };
  await page.route('**/geocode?*', (route) => route.fulfill({ json: [town] }));
  const Address = 'Мытищи, Юбилейная улица, 16';
  await fill(page, { Price: 9_000_000, Area: 41, 'Contact phone': '89161234567', Address });
  await page.getByRole('group', { name: 'Suggestions' }).getByRole('button').click();
  await expect(field(page, 'Address')).toHaveValue(Address);
  await expect(shown(page, 'Tap the map to put the pin on the house')).toBeVisible();
  await button(page, 'Place the pin at the centre').click();

  await fill(page, { Address: `${Address}, корпус 2` });
  await expect(shown(page, 'Placed on the map')).toBeHidden();
  await fill(page, { Address });
  await field(page, 'Address').pressSequentially(', подъезд 2');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Listing published')).toBeVisible();
  expect(await ownListings(account)).toMatchObject([
    { lat: expect.closeTo(town.lat, 2), lng: expect.closeTo(town.lng, 2) },
  ]);
});

test('each refused value says, at its field, what it should be', async ({ page, request }) => {
  await startListing(page, request);
  const chooseType = (label) =>
    page.getByRole('combobox', { name: 'Property type' }).selectOption({ label });
  const refusedWith = async (...messages) => {
    await button(page, 'Publish').click();
    await expect(page.getByRole('alert')).toHaveText(messages);
  };
  await fillWithPin(page, { Area: 40, Kitchen: 400, 'Contact phone': '8 916 123 45 6' });
  await refusedWith(
    'A part of the home cannot be larger than all of it, 40 m²',
    'Phone must be +7 and 10 digits',
  );
  await fill(page, { Kitchen: '', 'Contact phone': '8 916 123 45 67' });
  await chooseType('Share');
  await refusedWith('Enter the share as a fraction below one, such as 1/4');
  await chooseType('Plot');
  await fill(page, { Area: 1200 });
  await refusedWith('Land must be from 0.01 to 1000 sotki');
});
