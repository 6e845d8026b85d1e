import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Linking, Platform, Share } from 'react-native';
import { usePhotoSource } from '../components/usePhotoSource';
import { replaceTransport } from '../services/api';
import { createHttpClient, UnreachableError } from '../services/http-client';
import { queryClient } from '../services/query-cache';
import { changeQuery } from '../stores/query';
import {
  choose,
  newAccount,
  numbersIn,
  openApp,
  openTab,
  press,
  publishListing,
  signedInAccount,
  standIn,
  wait,
} from './support/app';
import { location, resetLocation } from './support/phone/location';
import { addedMarkers } from './support/phone/maps';

jest.mock('react-native/Libraries/Modal/Modal', () => require('./support/phone/modal'));

const onAndroid = Platform.OS === 'android';
const { fetch } = global;

afterEach(() => {
  global.fetch = fetch;
  resetLocation();
  isRunningInExpoGo.mockImplementation(() => false);
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
});

describe('the network', () => {
  test('Android’s own verdict on the internet changes nothing, and our backend’s does', async () => {
    const report = async (state) => {
      await act(async () => NetInfo.addEventListener.mock.lastCall[0](state));
      await wait(500);
    };
    await openApp('/listing/reduced');
    await report({ isConnected: true, isInternetReachable: false });
    expect(screen.queryByText('Offline')).toBeNull();

    global.fetch = jest.fn(() => Promise.reject(new Error('No route')));
    await report({ isConnected: false });
    await wait(11_000);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    global.fetch.mockResolvedValue({ ok: true });
    await wait(6000);
    expect(global.fetch.mock.lastCall[0]).toBe('http://localhost:4000/health');
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('a reply cut before or within its body is no answer', async () => {
    const client = createHttpClient('', () => null);
    const reply = (status, text) =>
      (global.fetch = async () => ({ ok: true, status, text: async () => text }));
    for (const text of ['', '{"items":[']) {
      reply(200, text);
      await expect(client.savedSearches()).rejects.toThrow(UnreachableError);
    }
    reply(204, '');
    await expect(client.deleteSearch('1')).resolves.toBeUndefined();
  });

  test('a portal’s http photo is asked for over https', () => {
    const { result } = renderHook(() => usePhotoSource('http://portal.example/1.jpg'));
    expect(result.current).toEqual({ uri: 'https://portal.example/1.jpg' });
  });
});

test('Delete asks its question once the menu has left the screen', async () => {
  await publishListing(await signedInAccount());
  await openApp('/my-listings');
  await press('Manage listing');
  await press('Delete');
  await wait(500);
  expect(screen.getByText('Delete this listing?')).toBeOnTheScreen();
});

describe('location', () => {
  async function sortByDistance(phone) {
    Object.assign(location, { allows: true }, phone);
    await openApp();
    await choose('Sort', 'Distance');
  }

  test('the five seconds start after the prompt', async () => {
    await sortByDistance({ promptMs: 20_000, fixMs: 2000 });
    await wait(15_000);
    expect(screen.queryByLabelText('Address')).toBeNull();
    await wait(8000);
    expect(numbersIn('card-distance')).not.toEqual([]);
  });

  test.each([
    ['hangs', { fixMs: 3_600_000 }, /slow to arrive/],
    ['is switched off', { switchedOff: true }, /could not be found/],
    ['is refused', { allows: false }, /access is off/],
  ])('when it %s, the address field is offered', async (_, phone, reason) => {
    await sortByDistance(phone);
    await wait(6000);
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByLabelText('Address')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  const map = () => screen.queryByTestId('map', { includeHiddenElements: true });
  const pins = () => screen.queryAllByRole('button', { name: /₽/ }).length;
  async function ready() {
    fireEvent(map(), 'mapReady');
    await wait(1000);
  }

  test('on Android it is gone behind another tab, and comes back where it was', async () => {
    await openApp('/map');
    await ready();
    const region = { latitude: 55.75, longitude: 37.5, latitudeDelta: 0.5, longitudeDelta: 0.5 };
    fireEvent(map(), 'regionChangeComplete', region);
    await openTab('Profile');
    expect(map() === null).toBe(onAndroid);
    await openTab('Map');
    if (onAndroid) expect(map().props.initialRegion).toEqual(region);
  });

  test('on Android no pin is inserted among others', async () => {
    await openApp('/map');
    await ready();
    await publishListing(await newAccount());
    addedMarkers.length = 0;
    await act(async () => queryClient.invalidateQueries());
    await wait(1000);
    expect(pins()).toBeGreaterThan(1);
    expect(addedMarkers).toHaveLength(onAndroid ? pins() : 1);
  });

  test('an area chosen while the map was away, or not ready, is shown once it is', async () => {
    await openApp('/map');
    await act(async () => changeQuery({ bounds: { west: 30, south: 50, east: 31, north: 51 } }));
    await ready();
    expect(screen.getByText('No listings in this area')).toBeOnTheScreen();
  });

  test.each([
    ['in Expo Go', () => isRunningInExpoGo.mockImplementation(() => true), /^Expo Go cannot/],
    [
      'with no key',
      () => (Constants.expoConfig.extra.hasAndroidMapsKey = false),
      /no Google Maps key/,
    ],
  ])('%s, Android says why it has none', async (_, arrange, reason) => {
    arrange();
    await openApp('/map');
    expect(screen.queryByText(reason) !== null).toBe(onAndroid);
    expect(map() === null).toBe(onAndroid);
  });
});

describe('links', () => {
  test('a shared link opens its listing in the app, also with a full stop after it', async () => {
    const share = jest.spyOn(Share, 'share').mockRejectedValue(new Error('Nothing can share'));
    await openApp('/listing/reduced.');
    expect(numbersIn('headline-price')).toEqual([8_500_000]);
    await press('Share');
    expect(share.mock.lastCall[0].message).toMatch(/\/listing\/reduced$/);
    expect(screen.getByText('Could not open it on this device')).toBeOnTheScreen();
  });

  test('a dialler that never answers leaves Call working', async () => {
    const dial = jest
      .spyOn(Linking, 'openURL')
      .mockClear()
      .mockReturnValue(new Promise(() => undefined));
    await openApp('/listing/reduced');
    await press('Call');
    await press('Call');
    expect(dial).toHaveBeenCalledTimes(2);
  });

  test('Profile and Sign in lead to the pages that the operator has set', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    const info = async () => ({
      demo: false,
      tiles: null,
      privacyUrl: 'https://kvartal.example/privacy',
    });
    replaceTransport((readToken) => ({ ...standIn.connect(readToken), info }));
    await openApp('/profile');
    await press('Privacy policy');
    expect(open).toHaveBeenLastCalledWith('https://kvartal.example/privacy');
    expect(screen.queryByText('Terms of use')).toBeNull();
    await press('Sign in');
    expect(screen.getByText('Privacy policy')).toBeOnTheScreen();
  });

  test('a build claims its backend’s listing links, and has the texts and modes that stores need', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://kvartal.example';
    const { ios, android, plugins, locales } = require('../app.config').default;
    delete process.env.EXPO_PUBLIC_API_URL;
    expect(ios.associatedDomains).toEqual(['applinks:kvartal.example']);
    expect(android.intentFilters).toMatchObject([
      { autoVerify: true, data: [{ host: 'kvartal.example', pathPrefix: '/listing/' }] },
    ]);
    expect(plugins).toContain('expo-background-task');
    const [, { motionUsagePermission }] = plugins.find(([name]) => name === 'expo-location');
    expect(motionUsagePermission).toMatch(/motion/);
    expect(locales.ru.ios.NSMotionUsageDescription).toMatch(/движени/);
  });
});
