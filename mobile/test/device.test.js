import { hash } from 'node:crypto';
import { DEFAULT_QUERY } from '@kvartal/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { File, Paths } from 'expo-file-system';
import {
  addNotificationResponseReceivedListener,
  scheduleNotificationAsync,
} from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { Platform } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { replaceTransport } from '../services/api';
import { createHttpClient } from '../services/http-client';
import { readShelvedPhoto, shelvePhoto } from '../services/photo-shelf';
import {
  closeApp,
  newAccount,
  openApp,
  press,
  publishListing,
  signedInAccount,
  standIn,
  wait,
} from './support/app';

test('the token is in the keychain alone, and reachability asks our backend', async () => {
  const { session } = await signedInAccount();
  await openApp('/favourites');
  await closeApp();
  expect(await SecureStore.getItemAsync('kvartal.session')).toContain(session.token);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(session.token);
  expect(NetInfo.configure.mock.calls).toMatchObject([
    [{ reachabilityShouldRun: expect.any(Function) }],
  ]);
});

test('Apple is offered on iOS only, and a cancelled attempt is no error', async () => {
  const signInWithApple = jest.fn((input) => standIn.connect(() => null).signInWithApple(input));
  replaceTransport((readToken) => ({ ...standIn.connect(readToken), signInWithApple }));
  await openApp('/profile');
  await press('Sign in');
  expect(screen.queryAllByText(/Continue with Apple/i)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  if (Platform.OS !== 'ios') return;

  signInAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
  await press('Continue with Apple');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  signInAsync.mockResolvedValueOnce({ identityToken: 'token', fullName: { givenName: 'Anna' } });
  await press('Continue with Apple');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');

  const [first, second] = signInAsync.mock.calls.map(([{ nonce }]) => nonce);
  expect(second).not.toBe(first);
  expect(second).toBe(hash('sha256', signInWithApple.mock.calls[0][0].nonce));
});

test.each([true, false])(
  'with notifications %s, so are the device token and an alert for a risen count',
  async (on) => {
    const account = await signedInAccount({ notifySavedSearches: on });
    await account.api.saveSearch({ name: 'Anything', query: DEFAULT_QUERY });
    const registerDevice = jest.fn();
    replaceTransport((readToken) => ({ ...standIn.connect(readToken), registerDevice }));
    scheduleNotificationAsync.mockClear();
    await openApp();
    expect(registerDevice.mock.calls).toEqual(
      on ? [[{ platform: Platform.OS, token: 'device-token' }]] : [],
    );

    await publishListing(await newAccount('seller@example.org'));
    // Two recounts, of which only the first finds a rise.
    await wait(31 * 60_000);
    const alerts = scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);
    expect(alerts).toEqual(on ? [{ title: 'Anything', body: '1 new listing' }] : []);

    await act(async () => addNotificationResponseReceivedListener.mock.lastCall[0]());
    await wait(500);
    expect(screen.getByText('1 new')).toBeOnTheScreen();
  },
);

test('Expo’s own encoder turns a shelved photo into a named file part', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('the picture’s bytes');
  await shelvePhoto('a.jpg', { uri: picked.uri });
  let sent;
  const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
  global.FormData = installFormDataPatch(NativeFormData);
  global.fetch = async (_, { body }) => {
    sent = Buffer.from((await convertFormDataAsync(body)).body).toString();
    return { ok: true, text: async () => '{}' };
  };
  await createHttpClient('', () => null).uploadPhoto('1', await readShelvedPhoto('a.jpg'));
  expect(sent).toMatch(/name="photo"; filename="a.jpg"\r\n[^]*\r\nthe picture’s bytes\r\n/);
});
