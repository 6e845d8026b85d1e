import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { mainParts } from '../features/listing/market/market-texts';
import { replaceTransport } from '../services/api';
import { closeApp, numbersIn, openApp, signedInAccount, standIn, tap, wait } from './support/app';

const parts = (...pcts) =>
  pcts.map((pct, at) => ({ factor: ['area', 'repair', 'floor', 'layout', 'building'][at], pct }));

/** The stand-in has too few homes to estimate one, so one home is given another as its comparable. */
async function estimateOneHome() {
  const other = await standIn.connect(() => null).listing('reduced');
  const adjustment = { price: 16_150_000, pct: 90, parts: parts(100, -5), weightPct: 100 };
  const comparables = [{ ...other, distanceKm: 0.4, adjustment }];
  const context = {
    priceVerdict: 'below',
    vsEstimatePct: -8.4,
    estimate: { price: 16_153_000, low: 15_000_000, high: 17_400_000, comparables },
  };
  const estimated = (detail) => (detail.id === 'onTwoSites' ? { ...detail, ...context } : detail);
  replaceTransport((readToken) => {
    const api = standIn.connect(readToken);
    return {
      ...api,
      listing: async (id) => estimated(await api.listing(id)),
      favouriteDetails: async (ids) => ({
        items: (await api.favouriteDetails(ids)).items.map(estimated),
      }),
    };
  });
}

test('the page gives the verdict, the range and the working, and a comparable opens', async () => {
  await estimateOneHome();
  await openApp('/listing/onTwoSites');
  expect(screen.getByText('8% below similar homes')).toBeOnTheScreen();
  expect(numbersIn('estimate-price')).toEqual([16_200_000]);
  expect(screen.getByRole('img', { name: /^Estimated range: 15.m.₽ to 17\.4/ })).toBeOnTheScreen();
  const comparable = screen.getByTestId('comparable');
  expect(comparable).toHaveTextContent(/0\.4.km away.*Area\+100%Repair−5%Adjusted16\.2/);
  await tap(within(comparable).getByText('Adjusted'));
  expect(screen).toHavePathname('/listing/reduced');
});

test('a favourite’s estimate stays on the device, without its comparables', async () => {
  const { api } = await signedInAccount();
  await api.addFavourite('onTwoSites');
  await estimateOneHome();
  await openApp('/favourites');
  await wait(2000);
  await closeApp();
  const { queries } = JSON.parse(await AsyncStorage.getItem('kvartal.cache')).clientState;
  const { estimate } = queries.find(({ queryKey }) => queryKey[0] === 'listing').state.data;
  expect(estimate).toMatchObject({ price: 16_153_000, comparables: [] });
});

test('the smallest adjustments are told as one, by multiplying', () => {
  expect(mainParts(parts(30, 25, 20, 10))).toEqual(parts(30, 25, 20, 10));
  expect(mainParts(parts(30, 25, 20, 10, -10))).toEqual([
    ...parts(30, 25, 20),
    { factor: 'other', pct: -1 },
  ]);
});
