import {
  DAY_MS,
  FACTS,
  FILTER_NAMES,
  FILTERED_FACTS,
  FILTERS,
  Metro,
  parseQueryString,
  propertyKindSchema,
  RANGES,
  resultOrderSchema,
} from '@kvartal/shared';
import { demoMetro } from '../../app/demo/geography/metro.ts';
import { saveListings } from '../../app/repositories/listing-writes.ts';

export const NOW = Date.parse('2026-10-01T12:00:00Z');
export const FIRST_ID = 100_000_001;

export function listingRow(serial, change = {}) {
  return {
    id: FIRST_ID + serial,
    origin: 'aggregated',
    state: 'active',
    ownerUserId: null,
    dealType: 'sale',
    propertyType: 'flat',
    price: 10_000_000,
    areaM2: 50,
    landM2: null,
    rooms: 2,
    floor: 3,
    floorsTotal: 9,
    facts: '{}',
    address: 'Москва, Песчаная улица, 1',
    region: 'Москва',
    district: null,
    settlement: null,
    street: null,
    metro: '[]',
    lat: 55.75,
    lng: 37.6,
    locationPrecision: 'house',
    photos: '[]',
    sellerType: 'owner',
    sellerName: null,
    contactPhone: '+70001234567',
    sourceCount: 1,
    firstSeenAt: NOW,
    listedAt: NOW,
    marketStartAt: NOW,
    enteredAt: 0,
    checkedAt: NOW,
    shownBy: null,
    lapsed: 0,
    unsettled: 0,
    ownerPrice: null,
    lastAskedPrice: null,
    updatedAt: NOW,
    endedAt: null,
    priceChangePct: null,
    lastMove: null,
    saving: null,
    ownerAlsoAdvertises: 0,
    probableAgency: 0,
    ...change,
  };
}

export const save = (store, rows) => store.write((transaction) => saveListings(transaction, rows));

const NAMES = ['Сокол', 'Сокольники', 'Парк Победы', 'Парковая улица', 'Щёлково', 'ул. Арбат'];
const TERMS = [
  ...NAMES,
  'сок',
  'парк',
  'щелк',
  'арбат',
  'сокол, парк',
  'нигде',
  'Москва, Сокол',
  'Щёлково, ул. Арбат',
  'Sokolniki',
];

const GRAPH = demoMetro();
/** The demo's lines, with several exits to each station. */
export const METRO = new Metro({
  ...GRAPH,
  stations: GRAPH.stations.map((station) => ({
    ...station,
    exits: [station, { lat: station.lat + 0.002, lng: station.lng - 0.003 }],
  })),
});
const STATIONS = [...NAMES, ...GRAPH.stations.map(({ name }) => name)];

const maybe = (chance, value, odds = 0.85) => (chance.odds(odds) ? value : null);
/** Half the draws come from a few values, so that ties and exact bounds are common. */
const lumpy = (chance, low, high) =>
  chance.odds(0.5) ? low + (chance.whole(0, 4) * (high - low)) / 4 : chance.between(low, high);
const somePrice = (chance) => Math.round(lumpy(chance, 1e6, 5e9));
const someTime = (chance) => NOW - Math.round(lumpy(chance, 0, 40 * DAY_MS));
const someArea = (chance) => Math.round(lumpy(chance, 0, 216.4) * 10) / 10;

function somePoint(chance) {
  if (chance.odds(0.02)) return { lat: chance.between(-90, 90), lng: chance.between(-180, 180) };
  return { lat: lumpy(chance, 55.5, 56), lng: lumpy(chance, 37.3, 37.9) };
}

const SPELLINGS = ['Каширское', 'каширское шоссе', 'ЖК «Весна»', 'Весна', 'B', 'B+', 'В +'];

function someValue(chance, fact) {
  const { kind, whole, options = SPELLINGS } = FACTS[fact];
  if (kind === 'flag') return chance.odds(0.5);
  if (kind !== 'number') return chance.pick(options);
  return Math.round(lumpy(chance, 0, 4000)) / (whole ? 1 : 100);
}

/** Facts of any type, from the rarely stated to the nearly always. */
function someFacts(chance) {
  const stated = FILTERED_FACTS.filter((_, at) => chance.odds([0.95, 0.6, 0.3, 0.05][at % 4]));
  return Object.fromEntries(stated.map((fact) => [fact, someValue(chance, fact)]));
}

export function someRow(chance, serial) {
  return listingRow(serial, {
    state: chance.odds(0.9) ? 'active' : chance.pick(['draft', 'paused', 'removed', 'hidden']),
    dealType: chance.odds(0.8) ? 'sale' : 'rent',
    propertyType: chance.odds(0.6) ? 'flat' : chance.pick(propertyKindSchema.options),
    price: somePrice(chance),
    areaM2: maybe(chance, someArea(chance)),
    landM2: maybe(chance, someArea(chance), 0.5),
    rooms: maybe(chance, chance.whole(0, 6)),
    floor: maybe(chance, chance.whole(-1, 9)),
    floorsTotal: maybe(chance, chance.whole(5, 9)),
    probableAgency: Number(chance.odds(0.2)),
    facts: JSON.stringify(someFacts(chance)),
    district: maybe(chance, chance.pick(NAMES), 0.2),
    settlement: maybe(chance, chance.pick(NAMES), 0.2),
    street: maybe(chance, chance.pick(NAMES), 0.2),
    metro: JSON.stringify(NAMES.filter(() => chance.odds(0.1))),
    ...(maybe(chance, somePoint(chance)) ?? { lat: null, lng: null }),
    locationPrecision: chance.odds(0.85) ? 'house' : 'street',
    region: maybe(chance, chance.pick(['Москва', 'Московская область'])),
    photos: chance.odds(0.7) ? '["https://pictures.example/1.jpg"]' : '[]',
    sellerType: chance.pick(['owner', 'agency', 'unknown']),
    firstSeenAt: someTime(chance),
    listedAt: someTime(chance),
    marketStartAt: someTime(chance),
    enteredAt: someTime(chance),
    lapsed: Number(chance.odds(0.05)),
    priceChangePct: maybe(chance, lumpy(chance, -10, 10)),
    lastMove: maybe(
      chance,
      JSON.stringify({ amount: chance.pick([-1, 1]), pct: 0, at: new Date(someTime(chance)) }),
    ),
    saving: maybe(chance, '{"amount":1,"cheapestSite":"A","dearestSite":"B"}', 0.4),
  });
}

const FILTER_SAMPLES = {
  priceMin: somePrice,
  priceMax: somePrice,
  areaMin: someArea,
  areaMax: someArea,
  landMin: someArea,
  landMax: someArea,
  floorMin: (chance) => chance.whole(-1, 9),
  floorMax: (chance) => chance.whole(-1, 9),
  unitPriceMin: (chance) => lumpy(chance, 0, 5e7),
  unitPriceMax: (chance) => lumpy(chance, 1e7, 1e8),
  floorsTotalMin: (chance) => chance.whole(5, 9),
  floorsTotalMax: (chance) => chance.whole(5, 9),
  orUnknown: (chance) => FILTERED_FACTS.filter(() => chance.odds(0.5)),
  rooms: (chance) => [chance.whole(0, 4), chance.whole(0, 4)],
  seller: (chance) => chance.pick(['owner', 'agency', 'owner,unknown']),
  publishedWithin: (chance) => chance.pick([1, 7, 10, 30]),
  minDaysOnMarket: (chance) => chance.pick([0, 10, 25]),
  place: (chance) => chance.pick(TERMS),
  stations: (chance) =>
    [chance.pick(NAMES), ...STATIONS.filter(() => chance.odds(0.15))].slice(0, 30),
  districts: (chance) => [chance.pick(NAMES), `Москва/${chance.pick(NAMES)}`],
  okrugs: (chance) => chance.pick(['ЦАО', 'САО,ВАО']),
  settlements: (chance) => chance.pick(NAMES),
  streets: (chance) => [chance.pick(NAMES), `${chance.pick(NAMES)}/${chance.pick(NAMES)}`],
  walkMax: (chance) => chance.pick([1, 10, 20, 35, 60]),
  commute: (chance) =>
    Array.from({ length: chance.whole(1, 3) }, () => {
      const { lat, lng } = chance.odds(0.8) ? chance.pick(GRAPH.stations) : somePoint(chance);
      return [lat, lng, chance.pick([chance.whole(30, 100), 240])];
    }).join(';'),
  radiusKm: (chance) => chance.pick([0.5, 5, 20, 9000]),
};

function someFactFilter(chance, name) {
  const { fact } = FILTERS[name];
  const isList = ['choice', 'name'].includes(FACTS[fact].kind);
  return Array.from({ length: isList ? chance.whole(1, 3) : 1 }, () => someValue(chance, fact));
}

/** Any valid query. A filter with no sample above is sent as a flag, or fails to parse. */
export function someQuery(chance) {
  const { lat, lng } = somePoint(chance);
  const params = {
    deal: chance.odds(0.8) ? 'sale' : 'rent',
    sort: chance.pick(resultOrderSchema.options),
    near: `${lat},${lng}`,
  };
  if (chance.odds(0.4)) params.types = `flat,${chance.pick(propertyKindSchema.options)}`;
  if (chance.odds(0.3))
    params.bounds = `${lumpy(chance, 37.3, 37.6)},${lumpy(chance, 55.5, 55.75)},37.75,55.875`;
  for (const name of FILTER_NAMES) {
    if (FILTERS[name].fact) {
      if (chance.odds(0.025)) params[name] = String(someFactFilter(chance, name));
    } else if (name !== 'url' && chance.odds(name === 'orUnknown' ? 0.7 : 0.05))
      params[name] = String(FILTER_SAMPLES[name]?.(chance) ?? true);
  }
  if (params.sort === 'commute') params.commute = FILTER_SAMPLES.commute(chance);
  for (const range of RANGES)
    if (Number(params[`${range}Min`]) > Number(params[`${range}Max`])) delete params[`${range}Min`];
  return parseQueryString(params);
}
