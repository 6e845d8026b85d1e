import { DEFAULT_QUERY } from '@kvartal/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { replaceTransport } from '../../services/api';
import { queryClient } from '../../services/query-cache';
import { BUILDINGS, createStandIn } from '../../services/stand-in';
import { useDraftStore } from '../../stores/drafts';
import { changeQuery } from '../../stores/query';
import { beginSession, endSession } from '../../stores/session';
import { cachedFile } from './phone/photos';

export const PASSWORD = 'correct horse battery';

export const VALID_FLAT = {
  Price: '12345000',
  Area: '54,5',
  Address: BUILDINGS.tverskaya.label,
  'Contact phone': '8 (916) 123-45-67',
};

// One clock for the whole file: the cache's writer stalls if time goes back.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 3000 });

export let standIn;

beforeEach(() => {
  standIn = createStandIn();
  replaceTransport(standIn.connect);
});

afterEach(async () => {
  await closeApp();
  endSession();
  changeQuery(DEFAULT_QUERY);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

/** In steps, because React holds its effects back until each `act` ends. */
export async function wait(ms) {
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(ms / 10));
}

let app;

export async function openApp(initialUrl = '/') {
  app = renderRouter('./app', { initialUrl });
  await wait(500);
}

/** Leaves only what is on the device's storage. */
export async function closeApp() {
  app?.unmount();
  app = undefined;
  // Lets the last write reach storage. Rendering again would drop its timer.
  await wait(1000);
  queryClient.clear();
  const drafts = await AsyncStorage.getItem('kvartal.drafts');
  useDraftStore.setState({ drafts: [] });
  await AsyncStorage.setItem('kvartal.drafts', drafts);
}

/** An account, with an `api` of its own that reaches the stand-in past the app. */
export async function newAccount(email = 'anna@example.org') {
  const session = await standIn.connect(() => null).signUp({ email, password: PASSWORD });
  return { email, session, api: standIn.connect(() => session.token) };
}

export async function signedInAccount(profile = {}) {
  const account = await newAccount();
  beginSession({ ...account.session, user: await account.api.changeProfile(profile) });
  return account;
}

export async function publishListing({ api }) {
  const { label, lat, lng } = BUILDINGS.tverskaya;
  const { id } = await api.createListing({
    dealType: 'sale',
    propertyType: 'flat',
    price: 12_345_000,
    areaM2: 41,
    address: label,
    lat,
    lng,
    contactPhone: '+79161234567',
    sellerType: 'owner',
  });
  return api.moveListing(id, 'publish');
}

export async function tap(element) {
  fireEvent.press(element);
  await wait(500);
}

/** A dialog's button comes after one of the same name behind it. */
export const press = async (name, role = 'button') =>
  tap((await screen.findAllByRole(role, { name })).at(-1));

export const openTab = (name) =>
  Platform.OS === 'ios' ? press(new RegExp(`^${name}, tab`)) : press(name, 'tab');

export async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
    await wait(500);
  }
}

export async function signIn({ email }, password = PASSWORD) {
  await fill({ Email: email, Password: password });
  await press('Sign in');
}

/** Picks from a Select: a wheel in a sheet on iOS, the system's menu on Android. */
export async function choose(label, option) {
  if (Platform.OS === 'ios') await press(label);
  const [picker] = screen.UNSAFE_root.findAll(
    ({ props }) =>
      props.onValueChange && props.children?.some?.((item) => item.props.label === option),
  );
  const index = picker.props.children.findIndex((item) => item.props.label === option);
  await act(async () => picker.props.onValueChange(index, index));
  await (Platform.OS === 'ios' ? press('Done') : wait(500));
}

export async function choosePhoto(name, bytes) {
  const file = cachedFile(name, bytes);
  launchImageLibraryAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, width: 1200, height: 900 }],
  });
  await press('Add photos');
  // The system may empty its cache at any time.
  file.delete();
}

export async function setAirplaneMode(on) {
  standIn.setTrouble(on ? { fail: true } : null);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected: !on, isInternetReachable: !on }));
  await wait(500);
}

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));

/** The first number in each element with this test id. */
export const numbersIn = (testId) =>
  screen
    .queryAllByTestId(testId)
    .map((node) => Number(/\d[\d,.]*/.exec(textOf(node))[0].replaceAll(',', '')));
