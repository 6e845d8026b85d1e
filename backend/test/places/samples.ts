import { openGazetteer, sightingOf } from '../../app/places/index.ts';

export const building = (address, lat, lng) => ({ kind: 'building', address, lat, lng });

export const square = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

const inOblast = (municipality) => `Московская область, г.о. ${municipality}`;

export const PLACES = [
  building('Москва, Тверская улица, 10', 55.762, 37.609),
  building('Москва, Тверская улица, 14', 55.764, 37.607),
  building('Москва, Тверская улица, 14к2', 55.7645, 37.6075),
  building('Москва, Хорошёвское шоссе, 7', 55.775, 37.54),
  building('Москва, Ленинский проспект, 30', 55.709, 37.585),
  building('Москва, 3-я Парковая улица, 20', 55.795, 37.783),
  building('Москва, улица Академика Волгина, 2', 55.656, 37.523),
  building('Москва, Лесная улица, 5', 55.778, 37.587),
  building('Москва, Троицк, Лесная улица, 1', 55.49, 37.3),
  building('Московская область, Химки, Лесная улица, 5', 55.89, 37.44),
  { kind: 'station', name: 'Сокол', lat: 55.805, lng: 37.515 },
  { kind: 'station', name: 'Аэропорт', lat: 55.8, lng: 37.533 },
  { kind: 'station', name: 'Сокольники', lat: 55.789, lng: 37.68 },
  { kind: 'station', name: 'Тверская', lat: 55.765, lng: 37.604 },
  { kind: 'settlement', name: 'Химки', lat: 55.889, lng: 37.445, population: 250_000 },
  { kind: 'settlement', name: 'Горки', within: inOblast('Клин'), lat: 56.3, lng: 36.7 },
  { kind: 'settlement', name: 'Горки', within: inOblast('Клин'), lat: 56.4, lng: 36.5 },
  { kind: 'settlement', name: 'Лаврово', within: inOblast('Клин'), lat: 56.31, lng: 36.7 },
  { kind: 'settlement', name: 'Горки', within: inOblast('Истра'), lat: 55.95, lng: 36.8 },
  { kind: 'complex', name: 'СНТ Дружба', lat: 55.92, lng: 36.9 },
  {
    kind: 'outline',
    outline: 'district',
    name: 'Сокол',
    lines: [square(37.49, 55.79, 37.53, 55.82), square(37.495, 55.81, 37.5, 55.815)],
  },
  { kind: 'outline', outline: 'district', name: 'Истра', lines: [square(36.6, 55.8, 37.1, 56)] },
  { kind: 'outline', outline: 'ring', name: 'МКАД', lines: [square(37.37, 55.57, 37.84, 55.91)] },
];

export const offerAt = (address, lat = null, lng = null, rest = {}) => ({
  address,
  lat,
  lng,
  district: null,
  metro: [],
  ...rest,
});

export async function learnFrom(store, offers) {
  const gazetteer = await openGazetteer(store);
  for (const sighting of offers.map((offer) => sightingOf(offer)))
    if (sighting) gazetteer.observe(sighting);
  await gazetteer.learn();
  return gazetteer;
}

export async function locateOne(store, ...offer) {
  return (await (await openGazetteer(store)).locate([offerAt(...offer)]))[0];
}

export const allRows = (store) =>
  Promise.all(
    ['buildings', 'places', 'outlines'].map((table) =>
      store.reader.selectFrom(table).selectAll().orderBy('id').execute(),
    ),
  );
