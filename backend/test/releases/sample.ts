import { DEFAULT_QUERY } from '@kvartal/shared';
import { PASSWORD } from '../users/samples.ts';

export const OWNER_EMAIL = 'owner@example.com';

export const HOME = {
  id: 'flat',
  url: 'https://a.example/flat',
  dealType: 'sale',
  propertyType: 'flat',
  price: 9_000_000,
  areaM2: 54.3,
  rooms: 2,
  floor: 5,
  address: 'Москва, Лесная улица, 7к2',
  lat: 55.779,
  lng: 37.588,
  phone: '+70000000001',
  description: 'Окна во двор',
};

/** All that a sample holds, as its owner sees it, but for what depends on today's date. */
export async function sampleAnswers({ guest, withToken, app }) {
  const { token, user } = await guest.signIn({ email: OWNER_EMAIL, password: PASSWORD });
  const api = withToken(token);
  const [own] = (await api.ownListings()).items;
  const favourites = (await api.favourites()).items;
  const ids = [own.id, ...favourites.map(({ listingId }) => listingId)];
  const answers = {
    user,
    favourites,
    results: await api.search(DEFAULT_QUERY),
    details: await Promise.all(ids.map((id) => api.listing(id))),
    searches: await api.savedSearches(),
    reports: await api.openReports(),
    places: [await api.geocode('Лесная 7к2'), await api.geocode('Белорусская')],
    photo: (await app.inject(own.photos[0])).rawPayload.toString('base64'),
  };
  return JSON.parse(
    JSON.stringify(answers, (key, value) => (key === 'daysOnMarket' ? undefined : value)),
  );
}
