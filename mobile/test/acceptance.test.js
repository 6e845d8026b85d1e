import { fireEvent, screen, within } from '@testing-library/react-native';
import { BUILDINGS } from '../services/stand-in';
import {
  choose,
  choosePhoto,
  closeApp,
  fill,
  newAccount,
  numbersIn,
  openApp,
  openTab,
  press,
  publishListing,
  setAirplaneMode,
  signedInAccount,
  signIn,
  standIn,
  tap,
  VALID_FLAT,
  wait,
} from './support/app';

const prices = () => numbersIn('card-price');
const cardAt = (price) => screen.getAllByTestId('listing-card')[prices().indexOf(price)];
const ascending = (numbers) => [...numbers].sort((a, b) => a - b);

test('acceptance 1: rent, Flat and a maximum of 60,000 leave only such rentals', async () => {
  await openApp();
  await press('Rent', 'radio');
  await press('Flat', 'checkbox');
  expect(prices()).toContain(140_000);
  await press('Filters');
  await fill({ 'Price max': '60,000' });
  await press(/^Apply/);
  expect(ascending(prices())).toEqual([45_000, 60_000]);
  for (const price of screen.getAllByTestId('card-price'))
    expect(price).toHaveTextContent(/\/month/);
});

test('acceptance 2: sorted by price, no card is cheaper than the one before', async () => {
  await openApp();
  expect(prices()).not.toEqual(ascending(prices()));
  await choose('Sort', 'Price: low to high');
  expect(prices().length).toBeGreaterThan(3);
  expect(prices()).toEqual(ascending(prices()));
});

test('acceptance 3: with location denied, an address gives distances in ascending order', async () => {
  await openApp();
  await choose('Sort', 'Distance');
  await fill({ Address: 'Тверская' });
  await press(new RegExp(BUILDINGS.tverskaya.label));
  const distances = numbersIn('card-distance');
  expect(distances.length).toBeGreaterThan(2);
  expect(distances).toEqual(ascending(distances));
  expect(screen.getAllByTestId('card-distance')[0]).toHaveTextContent(/^\d+\.\d km/);
});

test('acceptance 4: a cut shows as an arrow, two chart points and two table rows', async () => {
  await openApp('/?priceMax=9000000');
  expect(within(cardAt(8_500_000)).getByTestId('price-drop')).toBeOnTheScreen();
  await tap(within(cardAt(8_500_000)).getByRole('link'));
  expect(screen.getAllByTestId('chart-point', { includeHiddenElements: true })).toHaveLength(2);
  const [newest, oldest, ...others] = within(screen.getByLabelText('Price changes')).getAllByRole(
    'row',
  );
  expect(newest).toHaveTextContent(/8,500,000/);
  expect(oldest).toHaveTextContent(/9,000,000/);
  expect(others).toEqual([]);
});

test('acceptance 5: both sources are listed, and the headline is the lower price', async () => {
  await openApp('/listing/onTwoSites');
  const sources = screen.getByLabelText('Sources');
  expect(sources).toHaveTextContent(/beta.*14,800,000.*alpha.*15,000,000/);
  expect(numbersIn('headline-price')).toEqual([14_800_000]);
});

test('acceptance 6: a guest’s favourite opens Sign in, then appears in Favourites', async () => {
  const account = await newAccount();
  await openApp('/?priceMax=9000000');
  await tap(within(cardAt(8_500_000)).getByRole('button', { name: 'Favourite' }));
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  await signIn(account);
  await openTab('Favourites');
  expect(prices()).toEqual([8_500_000]);
});

test('acceptance 7: a published listing is active in My listings and found in Search', async () => {
  const account = await signedInAccount();
  await openApp();
  await openTab('My listings');
  await press('New listing');
  await fill(VALID_FLAT);
  await choosePhoto('front.jpg');
  await press('Publish');
  expect(cardAt(12_345_000)).toHaveTextContent(/Active$/);
  expect((await account.api.ownListings()).items).toMatchObject([
    { areaM2: 54.5, photos: [expect.any(String)] },
  ]);
  await openTab('Search');
  expect(prices()).toContain(12_345_000);
});

test('acceptance 8: floor 12 of 9 blocks publishing with “Floor exceeds total floors”', async () => {
  const account = await signedInAccount();
  await openApp('/editor');
  await fill({ ...VALID_FLAT, Floor: '12', 'Total floors': '9' });
  await press('Publish');
  expect(screen.getByText('Floor exceeds total floors')).toBeOnTheScreen();
  expect((await account.api.ownListings()).items).toEqual([]);
});

test('acceptance 9: a paused listing leaves Search, and a deleted one leaves My listings', async () => {
  const { price } = await publishListing(await signedInAccount());
  await openApp();
  expect(prices()).toContain(price);
  await openTab('My listings');
  await press('Manage listing');
  await press('Pause');
  expect(cardAt(price)).toHaveTextContent(/Paused$/);
  await openTab('Search');
  expect(prices()).toContain(11_300_000);
  expect(prices()).not.toContain(price);

  await openTab('My listings');
  await press('Manage listing');
  await press('Delete');
  expect(screen.getByText('Delete this listing?')).toBeOnTheScreen();
  await press('Delete');
  expect(screen.getByText('No listings yet')).toBeOnTheScreen();
});

test('acceptance 10: “Search this area” refreshes the pins, and a banner counts the unplaced', async () => {
  const pins = () =>
    within(screen.getByTestId('map'))
      .getAllByRole('button')
      .map(({ props }) => props.accessibilityLabel.replace(/\D/g, ''));
  const panTo = async ({ lat, lng }) => {
    const region = { latitude: lat, longitude: lng, latitudeDelta: 0.02, longitudeDelta: 0.02 };
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
    await wait(500);
  };
  await openApp('/map');
  fireEvent(screen.getByTestId('map'), 'mapReady');
  await wait(500);
  await panTo(BUILDINGS.pererva);
  await panTo(BUILDINGS.lesnaya);
  expect(pins()).toEqual(['8500000']);
  await press('Search this area');
  expect(pins()).toEqual(['14800000']);
  expect(screen.getByText('3 listings without map position')).toBeOnTheScreen();
});

test('acceptance 11: in airplane mode, Favourites shows its cached items and the Offline banner', async () => {
  const account = await signedInAccount();
  await account.api.addFavourite('reduced');
  await openApp();
  await setAirplaneMode(true);
  await closeApp();

  await openApp('/favourites');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(prices()).toEqual([8_500_000]);
  await tap(within(cardAt(8_500_000)).getByRole('link'));
  expect(screen.getByTestId('price-chart')).toBeOnTheScreen();
});

test('acceptance 12: a moderator hides a reported listing, and it leaves Search', async () => {
  const moderator = await signedInAccount();
  standIn.makeModerator(moderator.email);
  await moderator.api.report('newbuild', { reason: 'fake' });
  await openApp();
  expect(prices()).toContain(11_300_000);
  await openTab('Profile');
  await press('Moderation queue');
  expect(screen.getByText('Fake listing')).toBeOnTheScreen();
  await press('Hide');
  expect(screen.getByText('No open reports')).toBeOnTheScreen();
  expect((await moderator.api.listing('newbuild')).state).toBe('hidden');

  await press('Back');
  await openTab('Search');
  expect(prices()).toContain(7_200_000);
  expect(prices()).not.toContain(11_300_000);
});
