import { fireEvent, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';
import { numbersIn, openApp, press, standIn, tap, wait } from './support/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

test('Call, Copy, Share and Open original go to the phone’s own services', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No dialler'));
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { contactPhone, sources } = await standIn.connect(() => null).listing('onTwoSites');
  await openApp('/listing/onTwoSites');

  await press('Call');
  expect(dial).toHaveBeenCalledWith(`tel:${contactPhone}`);
  expect(screen.getByText('Could not open it on this device')).toBeOnTheScreen();
  await press('Copy');
  expect(setStringAsync).toHaveBeenCalledWith(contactPhone);
  await press('Share');
  expect(share.mock.lastCall[0].message).toMatch(
    /^2-room flat.*14,800,000\s₽\n.+\/listing\/onTwoSites$/,
  );
  await press(`Open original on ${sources[0].sourceSite}`);
  expect(openBrowserAsync).toHaveBeenCalledWith(sources[0].externalUrl);
});

test('the device’s map shows pins before any gesture, and a pin leads to its listing', async () => {
  await openApp('/map');
  fireEvent(screen.getByTestId('map'), 'mapReady');
  await wait(500);
  await press(/^8,500,000/);
  await wait(1000);
  await tap(within(screen.getByTestId('listing-card')).getByRole('link'));
  await wait(1000);
  expect(numbersIn('headline-price')).toEqual([8_500_000]);
});
