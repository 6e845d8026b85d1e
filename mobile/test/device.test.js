import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { convertFormDataAsync } from 'expo/src/winter/fetch/convertFormData';
import NativeFormData from 'react-native/Libraries/Network/FormData';
import { createHttpClient } from '../services/http-client';
import { readShelvedPhoto, shelvePhoto } from '../services/photo-shelf';
import { closeApp, openApp, signedInAccount } from './support/app';

test('the token is in the keychain alone', async () => {
  const { session } = await signedInAccount();
  await openApp('/favourites');
  await closeApp();
  expect(await SecureStore.getItemAsync('kvartal.session')).toContain(session.token);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(session.token);
});

test('Expo’s own encoder turns a shelved photo into a named file part', async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write('the picture’s bytes');
  await shelvePhoto('a.jpg', picked.uri);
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
