import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { queryClient } from '../services/query-cache';
import { useDraftStore } from '../stores/drafts';
import { useSessionStore } from '../stores/session';
// What the web build of release 1.0.0 left in a browser's storage.
import STORED from './fixtures/stored-1.0.0.json';
import {
  numbersIn,
  openApp,
  openTab,
  press,
  publishListing,
  signedInAccount,
  standIn,
} from './support/app';

const store = (key, value) => AsyncStorage.setItem(key, JSON.stringify(value));
const [newDraft, editDraft] = STORED['kvartal.drafts'].state.drafts;

test('all that release 1.0.0 stored opens, offline', async () => {
  const { 'kvartal.session': session, ...plain } = STORED;
  await SecureStore.setItemAsync('kvartal.session', JSON.stringify(session));
  for (const [key, value] of Object.entries(plain)) await store(key, value);
  standIn.setTrouble({ fail: true });
  await openApp('/?types=flat');

  expect(useSessionStore.getState()).toMatchObject(session.state);
  for (const { queryKey } of STORED['kvartal.cache'].clientState.queries)
    expect([queryKey, queryClient.getQueryData(queryKey)]).toEqual([queryKey, expect.anything()]);
  expect(numbersIn('card-price')).toEqual([12_345_000, 8_500_000]);

  await openTab('My listings');
  expect(screen.getByText('Changes not sent')).toBeOnTheScreen();
  expect(useDraftStore.getState().drafts).toMatchObject([
    { values: { price: '7 700 000', facts: { kitchenM2: '9,5', isApartments: 'true' } } },
    { values: { description: 'Тихий двор' } },
  ]);

  await openTab('Favourites');
  await press(/Лесная/, 'link');
  expect(screen.getByText('Окна во двор')).toBeOnTheScreen();
});

test('an edit that release 1.0.0 left unsent asks before it replaces a newer price', async () => {
  const account = await signedInAccount();
  const { id } = await publishListing(account);
  await account.api.changeListing(id, { price: 11_000_000 });
  const drafts = [{ ...editDraft, id, listingId: id, accountId: account.session.user.id }];
  await store('kvartal.drafts', { state: { drafts }, version: 0 });
  await openApp(`/editor?listing=${id}`);
  await press('Save changes');
  expect(screen.getByText(/Price: 11,000,000/)).toBeOnTheScreen();
  expect((await account.api.listing(id)).price).toBe(11_000_000);
});

test('a damaged draft, field or cached answer costs only itself', async () => {
  const damaged = { ...newDraft, values: { ...newDraft.values, rooms: 'two', point: 5 } };
  await store('kvartal.drafts', { state: { drafts: [null, damaged] }, version: 0 });
  const cache = structuredClone(STORED['kvartal.cache']);
  cache.buster = '1:guest';
  cache.clientState.queries.find(({ queryKey }) => queryKey[0] === 'search').state.data = 'damaged';
  await store('kvartal.cache', cache);
  standIn.setTrouble({ fail: true });
  await openApp('/?types=flat');
  expect(useDraftStore.getState().drafts).toMatchObject([
    { values: { price: '7 700 000', rooms: null } },
  ]);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(queryClient.getQueryData(['saved-searches'])).toHaveLength(1);
});
