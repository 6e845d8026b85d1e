import { refusal } from '@kvartal/shared';
import { screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import {
  choosePhoto,
  closeApp,
  fill,
  newAccount,
  numbersIn,
  openApp,
  press,
  publishListing,
  setAirplaneMode,
  signedInAccount,
  signIn,
  standIn,
  VALID_FLAT,
  wait,
} from './support/app';

const retry = () => screen.queryByRole('button', { name: 'Retry' });
const shelvedPhotos = () => new Directory(Paths.document, 'draft-photos').list();

test('a slow search shows a spinner and Retry after 5 s, and Retry asks again', async () => {
  standIn.setTrouble({ calls: ['search'], delayMs: 60_000, times: 1 });
  await openApp();
  await wait(4000);
  expect(retry()).toBeNull();
  await wait(1000);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await press('Retry');
  expect(numbersIn('card-price')).toContain(11_300_000);
});

test('offline, the last results page outlasts a restart, and another search offers Retry', async () => {
  await openApp();
  await setAirplaneMode(true);
  await closeApp();
  await openApp();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(numbersIn('card-price')).toContain(11_300_000);

  await press('Rent', 'radio');
  expect(retry()).toBeOnTheScreen();
  await setAirplaneMode(false);
  expect(numbersIn('card-price')).toContain(45_000);
});

test.each([
  ['403', refusal('hidden')],
  ['422', refusal('outsideRegion')],
])('a %s on publishing shows the server’s message and keeps the form', async (_, refuse) => {
  await signedInAccount();
  await openApp('/editor');
  await fill(VALID_FLAT);
  standIn.setTrouble({ calls: ['createListing'], refuse });
  await press('Publish');
  expect(screen.getByText(refuse.message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Price')).toHaveDisplayValue(VALID_FLAT.Price);
});

test('a refused pause shows the server’s message and leaves the listing active', async () => {
  await publishListing(await signedInAccount());
  await openApp('/my-listings');
  standIn.setTrouble({ calls: ['moveListing'], refuse: refusal('hidden') });
  await press('Manage listing');
  await press('Pause');
  expect(screen.getByText('A moderator has hidden this listing')).toBeOnTheScreen();
  expect(screen.getByText('Active')).toBeOnTheScreen();
});

test('a failed photo stays marked across a restart, and its file goes once it is saved', async () => {
  const account = await signedInAccount();
  await openApp('/editor');
  await fill(VALID_FLAT);
  await choosePhoto('kitchen.jpg');
  await choosePhoto('hall.jpg');
  standIn.setTrouble({ calls: ['uploadPhoto'], fail: true, times: 1 });
  await press('Publish');
  expect(shelvedPhotos()).toHaveLength(2);
  await closeApp();

  await openApp('/my-listings');
  await press('Manage listing');
  await press('Edit');
  await press('Retry photo 1');
  await press('Publish');
  expect(shelvedPhotos()).toEqual([]);
  const { items } = await account.api.ownListings();
  expect(items).toMatchObject([
    { state: 'active', photos: [expect.any(String), expect.any(String)] },
  ]);
});

test('a picture of another kind is turned away when it is picked', async () => {
  await signedInAccount();
  await openApp('/editor');
  await choosePhoto('moving.gif', Buffer.from('GIF89a'));
  expect(screen.getByText('A photo must be a JPEG or PNG picture')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove photo 1')).toBeNull();
});

test('a session that expires under an open sheet gives way to Sign in, then sends once', async () => {
  const account = await signedInAccount();
  await openApp('/listing/reduced');
  await press('Report');
  await press('Wrong price', 'radio');
  standIn.expireSessions();
  await press('Send report');
  expect(screen.queryByText('Report this listing')).toBeNull();
  await signIn(account);
  expect(screen.getByText('Thank you. A moderator will look at it.')).toBeOnTheScreen();

  const moderator = await newAccount('moderator@example.org');
  standIn.makeModerator(moderator.email);
  expect((await moderator.api.openReports()).items).toMatchObject([{ reason: 'wrongPrice' }]);
});

test('opening a listing in the editor leaves no draft behind until something changes', async () => {
  await publishListing(await signedInAccount());
  await openApp('/my-listings');
  for (const [typed, drafts] of [
    [{}, 0],
    [{ Price: '12000000' }, 1],
  ]) {
    await press('Manage listing');
    await press('Edit');
    await fill(typed);
    await press('Back');
    expect(screen.queryAllByText('Changes not sent')).toHaveLength(drafts);
  }
});
