import { hash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import { Platform } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { replaceTransport } from '../services/api';
import { createHttpClient } from '../services/http-client';
import { readShelvedPhoto, shelvePhoto } from '../services/photo-shelf';
import { closeApp, openApp, press, signedInAccount, standIn } from './support/app';

test('the token is in the keychain alone', async () => {
  const { session } = await signedInAccount();
  await openApp('/favourites');
  await closeApp();
  expect(await SecureStore.getItemAsync('kvartal.session')).toContain(session.token);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(session.token);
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
