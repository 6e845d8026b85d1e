import {
  DAY_MS,
  deriveCollected,
  describeCollected,
  moscowDay,
  NO_MARKET_CONTEXT,
  summariseListing,
} from '../../src/index.ts';

/** Midnight in Moscow, on 3 February 2026. */
export const DAY_ZERO = Date.UTC(2026, 1, 2, 21);
export const dayAt = (day) => DAY_ZERO + Math.round(day * DAY_MS);

const LAPSE_DAYS = 14;
const KINDS = { '=': 'shown', '?': 'shown', '-': 'missing', '~': 'lapsed' };

function blankOffer(name, id, change) {
  const site = name[0];
  return {
    ...{ id, source: site, site, observations: [], daysRead: [] },
    offer: {
      ...{ id: name, url: null, dealType: 'sale', propertyType: 'flat', address: 'Лесная, 7' },
      ...{ areaM2: 54, landM2: null, rooms: 2, floor: 5, floorsTotal: null, facts: {} },
      ...{ description: '', photos: [], sellerType: 'unknown', sellerName: null },
      phone: `+7900${name}`,
      ...change,
    },
    place: {
      ...{ lat: null, lng: null, precision: null, metro: [] },
      ...{ region: null, district: null, settlement: null, street: null },
    },
  };
}

/**
 * One home's offers, from a story in millions of roubles. Sites are read daily until `today`.
 *
 * - `2 A=8.5`: on day 2, site A shows 8.5. `A2` is a second advert on site A.
 * - `3 A-`: a run finds it missing.
 * - `20 A~`: it lapses, having last been seen 14 days before.
 * - `1 A?9`: the site reports that it asked 9 from day 1.
 *
 * Every advert has a seller of its own, unless `offers` says otherwise.
 */
export function storyOffers(story, { offers: changes = {}, today = undefined } = {}) {
  const offers = new Map();
  const items = story
    .split(', ')
    .map((item) => /^(-?[\d.]+) ([A-Z]\d?)([=?~-])([\d.]*)$/.exec(item));
  const now = dayAt(today ?? Math.max(...items.map(([, day]) => Number(day))));
  for (const [, day, name, sign, millions] of items) {
    if (!offers.has(name)) offers.set(name, blankOffer(name, offers.size + 1, changes[name]));
    const listed = offers.get(name);
    const [at, kind, reported] = [dayAt(Number(day)), KINDS[sign], sign === '?'];
    const price = millions ? Math.round(Number(millions) * 1e6) : listed.offer.price;
    if (listed.live && !reported)
      listed.lastSeenAt = Math.max(
        listed.lastSeenAt,
        at - (sign === '~' ? LAPSE_DAYS : 1) * DAY_MS,
      );
    const [seenBefore, lapsedAt] = [listed.lastSeenAt ?? null, sign === '~' ? at : null];
    listed.observations.push({ at, kind, price, reported, seenBefore, lapsedAt });
    if (reported) continue;
    Object.assign(listed, { live: sign === '=', lapsed: sign === '~', updatedAt: at });
    listed.offer.price = price;
    listed.firstSeenAt ??= at;
    if (listed.live) listed.lastSeenAt = at;
  }
  const length = moscowDay(now) - moscowDay(DAY_ZERO) + 1;
  const daysRead = Array.from({ length }, (_, day) => moscowDay(DAY_ZERO) + day);
  for (const listed of offers.values())
    Object.assign(
      listed,
      { daysRead, stillShown: listed.live },
      listed.live && { lastSeenAt: now },
    );
  return { offers: [...offers.values()], now };
}

export function listingOf(offers, now, agencyPhones = new Set()) {
  const card = { id: '7', origin: 'aggregated', ...deriveCollected(offers, agencyPhones) };
  return {
    ...summariseListing({ ...card, ownerUserId: null }, now),
    ...NO_MARKET_CONTEXT,
    ...describeCollected('7', offers, agencyPhones),
    contactPhone: card.contactPhone,
    phoneListingCount: null,
    unsettled: card.unsettled,
  };
}

/** The detail of the listing that a story makes. */
export function told(story, options = {}) {
  const { offers, now } = storyOffers(story, options);
  return listingOf(offers, now, options.agencyPhones);
}

/** Makes these adverts one seller's. */
export const oneSeller = (...names) => ({
  offers: Object.fromEntries(names.map((name) => [name, { phone: '+79000000001' }])),
});

const millions = (roubles) => (roubles === null ? null : roubles / 1e6);

export const chartOf = ({ priceSeries }) =>
  priceSeries.map(({ cause, price }) => `${cause} ${millions(price)}`).join(', ');

export const timelineOf = ({ publicationEvents }) =>
  publicationEvents.map(({ kind, sourceSite }) => `${kind} ${sourceSite}`).join(', ');

/** "A 10→9", with "!" after a suspect price and "?" after a reported one. */
export const tableOf = ({ priceEvents }) =>
  priceEvents
    .map(({ sourceSite, oldPrice, newPrice, suspect, reported }) => {
      const from = oldPrice === null ? '' : `${millions(oldPrice)}→`;
      return `${sourceSite} ${from}${millions(newPrice)}${suspect ? '!' : ''}${reported ? '?' : ''}`;
    })
    .join(', ');

/** The price, the arrow's amount and the discount. */
export const cardOf = ({ price, lastMove, priceChangePct }) => [
  millions(price),
  millions(lastMove?.amount ?? null),
  priceChangePct,
];
