import { DEFAULT_QUERY } from '@kvartal/shared';
import { screen, within } from '@testing-library/react-native';
import { replaceTransport } from '../services/api';
import { openApp, press, signedInAccount, standIn } from './support/app';

const marked = () =>
  screen.getAllByTestId('listing-card').filter((card) => within(card).queryByText(/^New since/));

test('a rerun marks an old listing that the server counted as new, until the search changes', async () => {
  const { api } = await signedInAccount();
  await api.saveSearch({ name: 'Anything', query: DEFAULT_QUERY });
  const [old] = (await api.search(DEFAULT_QUERY, {})).items;
  const openSearch = async (id) => ({ ...(await api.openSearch(id)), newIds: [old.id] });
  replaceTransport((readToken) => ({ ...standIn.connect(readToken), openSearch }));
  await openApp('/favourites?show=searches');
  await press(/^Anything/);
  expect(marked()).toHaveLength(1);
  await press(/^Flat$/, 'checkbox');
  expect(marked()).toHaveLength(0);
});
