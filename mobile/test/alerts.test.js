import { DEFAULT_QUERY } from '@kvartal/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task';
import { Linking, Platform } from 'react-native';
import '../index';
import { replaceTransport } from '../services/api';
import { useAnnouncedStore } from '../stores/announced';
import { useSessionStore } from '../stores/session';
import {
  closeApp,
  newAccount,
  numbersIn,
  openApp,
  press,
  publishListing,
  signedInAccount,
  signIn,
  standIn,
  wait,
} from './support/app';
import { keychain } from './support/phone/keychain';
import { notifications, resetNotifications, tapNotification } from './support/phone/notifications';
import { tasks, wakeForTasks } from './support/phone/tasks';

jest.mock('expo-router/entry', () => ({}));

const { Success, Failed } = BackgroundTaskResult;
const alertOf = (body) => ({ title: 'Anything', body, banner: true });
let seller;

beforeEach(async () => {
  resetNotifications();
  useAnnouncedStore.setState(useAnnouncedStore.getInitialState());
  tasks.registered.clear();
  tasks.restricted = keychain.locked = false;
  seller = await newAccount('seller@example.org');
});
afterEach(() => jest.restoreAllMocks());

async function watchingAccount(notifySavedSearches = true) {
  const account = await signedInAccount({ notifySavedSearches });
  const search = await account.api.saveSearch({ name: 'Anything', query: DEFAULT_QUERY });
  await openApp();
  return { ...account, search };
}

/** The system starts the app anew on a locked phone, with no screen. */
async function runInBackground(ms = 1000) {
  await closeApp();
  for (const store of [useSessionStore, useAnnouncedStore]) {
    const { storage } = store.persist.getOptions();
    const forgetting = jest.spyOn(storage, 'setItem').mockResolvedValue();
    store.setState(store.getInitialState());
    forgetting.mockRestore();
    jest.spyOn(store.persist, 'hasHydrated').mockReturnValueOnce(false);
  }
  keychain.locked = true;
  wakeForTasks();
  await wait(ms);
  keychain.locked = false;
  return tasks.results;
}

test.each([true, false])(
  'with the toggle %s, so are the token, the task and an alert',
  async (on) => {
    const registerDevice = jest.fn();
    replaceTransport((readToken) => ({ ...standIn.connect(readToken), registerDevice }));
    await watchingAccount(on);
    expect(registerDevice.mock.calls).toEqual(
      on ? [[{ platform: Platform.OS, token: 'device-token' }]] : [],
    );
    expect(tasks.registered.size).toBe(on ? 1 : 0);

    await publishListing(seller);
    // Two recounts, of which only the first finds a rise.
    await wait(31 * 60_000);
    expect(notifications.shown).toEqual(on ? [alertOf('1 new listing')] : []);
    await act(async () => tapNotification());
    await wait(500);
    expect(screen.getByText('1 new')).toBeOnTheScreen();
  },
);

test('a closed app announces each rise once, and the tap that launches it opens the searches', async () => {
  // As release 1.0.0 left them.
  await AsyncStorage.clear();
  keychain.items.set('kvartal.session', { value: '{}', accessible: 'whenUnlocked' });
  notifications.channels.set('saved-searches', 5);
  await watchingAccount();
  await publishListing(seller);
  expect(await runInBackground()).toEqual([Success]);
  expect(await runInBackground()).toEqual([Success]);
  await publishListing(seller);
  await runInBackground();

  tapNotification();
  await openApp();
  await wait(500);
  expect(screen.getByText('2 new')).toBeOnTheScreen();
  expect(notifications.shown).toEqual([alertOf('1 new listing'), alertOf('2 new listings')]);
  await closeApp();
  await openApp();
  expect(screen).toHavePathname('/');
});

test('a cut in a saved search raises the same alert, once, beside the new matches', async () => {
  const { id } = await publishListing(seller);
  await wait(1000);
  await watchingAccount();
  await seller.api.changeListing(id, { price: 12_000_000 });
  await runInBackground();
  await runInBackground();
  await publishListing(seller);
  await runInBackground();
  expect(notifications.shown).toEqual([
    alertOf('1 price cut'),
    alertOf('1 new listing · 1 price cut'),
  ]);
  await openApp('/favourites?show=searches');
  expect(await screen.findByText('1 new · 1 price cut')).toBeOnTheScreen();
});

test.each([true, false])(
  'with the toggle %s, so is an alert for each cut of a favourite',
  async (on) => {
    const { id } = await publishListing(seller);
    const ask = (price) => seller.api.changeListing(id, { price });
    const { api } = await signedInAccount({ notifySavedSearches: on });
    await api.addFavourite(id);
    // This device has not looked yet, so this cut is old news.
    await ask(12_300_000);
    await openApp();
    await ask(12_000_000);
    await wait(31 * 60_000);
    await ask(12_200_000);
    await runInBackground();
    await ask(11_500_000);
    await runInBackground();
    await runInBackground();
    expect(notifications.shown.map(({ body }) => body.replaceAll('\u00a0', ' '))).toEqual(
      on
        ? ['Price cut to 12,000,000 ₽ · −300,000 ₽', 'Price cut to 11,500,000 ₽ · −700,000 ₽']
        : [],
    );
    if (!on) return;
    tapNotification();
    await openApp();
    await wait(500);
    expect(screen).toHavePathname(`/listing/${id}`);
    expect(numbersIn('headline-price')).toEqual([11_500_000]);
  },
);

test('the check follows what another device did', async () => {
  const { api, search } = await watchingAccount();
  await publishListing(seller);
  await runInBackground();
  await api.openSearch(search.id);
  await wait(1000);
  await publishListing(seller);
  await runInBackground();
  await api.changeProfile({ notifySavedSearches: false });
  await publishListing(seller);
  await runInBackground();
  expect(notifications.shown).toEqual([alertOf('1 new listing'), alertOf('1 new listing')]);
});

test('a check with no answer, or an expired session, ends as failed and loses no alert', async () => {
  await watchingAccount();
  await publishListing(seller);
  standIn.setTrouble({ fail: true, delayMs: 30_000 });
  expect(await runInBackground(31_000)).toEqual([Failed]);
  standIn.setTrouble(null);
  await runInBackground();
  expect(notifications.shown).toEqual([alertOf('1 new listing')]);
  standIn.expireSessions();
  expect(await runInBackground()).toEqual([Failed]);
});

test('a second phone asks for permission at sign-in, announces nothing old, and stops at sign-out', async () => {
  const account = await newAccount();
  await account.api.changeProfile({ notifySavedSearches: true });
  await account.api.saveSearch({ name: 'Anything', query: DEFAULT_QUERY });
  notifications.deviceToken = () => new Promise(() => undefined);
  await openApp('/profile');
  await publishListing(seller);
  await press('Sign in');
  await signIn(account);
  expect(notifications).toMatchObject({ prompts: 1, granted: true, shown: [] });
  expect(tasks.registered.size).toBe(1);
  await press('Sign out');
  expect(tasks.registered.size).toBe(0);
});

test('a refused permission shows in Profile, and a phone with no background tasks carries on', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  notifications.allows = false;
  tasks.restricted = true;
  await signedInAccount({ notifySavedSearches: true });
  await openApp('/profile');
  expect(screen.getByText(/^Allow notifications for Kvartal/)).toBeOnTheScreen();
  await press('Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(tasks.registered.size).toBe(0);
});
