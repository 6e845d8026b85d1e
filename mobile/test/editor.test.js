import { screen } from '@testing-library/react-native';
import { replaceTransport } from '../services/api';
import { BUILDINGS } from '../services/stand-in';
import {
  fill,
  openApp,
  press,
  publishListing,
  signedInAccount,
  standIn,
  VALID_FLAT,
} from './support/app';

test('a house that the geocoder only suggests never becomes the pin unseen', async () => {
  const account = await signedInAccount();
  const geocode = async () => [BUILDINGS.tverskaya];
  replaceTransport((readToken) => ({ ...standIn.connect(readToken), geocode }));
  await openApp('/editor');
  await fill({ ...VALID_FLAT, Address: 'Товарская улица, 7' });
  await press('Publish');
  expect(screen.getByText('The address was not found. Place a pin on the map.')).toBeOnTheScreen();
  expect((await account.api.ownListings()).items).toMatchObject([{ state: 'draft', lat: null }]);
});

test('an edit does not declare the badge that the five-listing rule gave', async () => {
  const account = await signedInAccount();
  const ids = [];
  while (ids.length < 5) ids.push((await publishListing(account)).id);
  await openApp('/my-listings');
  await press('Manage listing');
  await press('Edit');
  await fill({ Price: '12000000' });
  await press('Save changes');
  await account.api.moveListing(ids.at(-1), 'pause');
  expect(await account.api.listing(ids[0])).toMatchObject({
    price: 12_000_000,
    sellerType: 'owner',
  });
});
