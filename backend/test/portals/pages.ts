// Small pages in the portals' shapes.

export const html = (head, body = '') =>
  `<!DOCTYPE html><html lang="ru"><head><meta charset="UTF-8">${head}</head><body>${body}</body></html>`;

const script = (text) => `<script>${text.replaceAll('</', '<\\/')}</script>`;

export const cianOffer = (fields = {}) => ({
  cianId: 101,
  category: 'flatSale',
  dealType: 'sale',
  offerType: 'flat',
  status: 'published',
  roomsCount: 2,
  totalArea: '54.3',
  floorNumber: 5,
  building: { floorsCount: 12 },
  bargainTerms: { price: 12_000_000, currency: 'rur', priceType: 'all' },
  geo: {
    address: [
      { type: 'location', fullName: 'Москва' },
      { type: 'raion', name: 'Тверской', fullName: 'р-н Тверской' },
      { type: 'metro', fullName: 'м. Белорусская' },
      { type: 'street', fullName: 'Лесная улица' },
      { type: 'house', fullName: '7' },
    ],
  },
  ...fields,
});

function cianPage(application, key, value) {
  const config = `window._cianConfig['${application}']`;
  const entries = JSON.stringify([
    { key: 'projectName', value: application },
    { key, value },
  ]);
  return html(
    '<title>Циан</title>',
    script(
      `window._cianConfig = window._cianConfig || {};\n${config} = (${config} || []).concat(${entries});`,
    ),
  );
}

/** `history` is pairs of a time and a price. */
export const cianCard = (offer, history = [], agent = {}) =>
  cianPage('frontend-offer-card', 'defaultState', {
    offerData: {
      offer,
      agent,
      priceChanges: history.map(([changeTime, price, currency = 'rur']) => ({
        changeTime,
        priceData: { price, currency },
      })),
    },
  });

export const cianSearch = (offers, totalOffers = offers.length, paginationUrls = []) =>
  cianPage('frontend-serp', 'initialState', { results: { offers, totalOffers, paginationUrls } });

const labelled = (facts) =>
  Object.entries(facts).map(([title, description]) => ({ title, description }));

export function avitoCard(item = {}, card = {}) {
  const buyerItem = {
    item: {
      id: 202,
      url: '/moskva/kvartiry/1-k._kvartira_202',
      title: '1-к. квартира, 41,5 м², 3/9 эт.',
      formattedPrice: { value: 60_000, postfix: 'в месяц' },
      address: 'Москва, Лесная ул., 7',
      rentTermsParams: { data: { items: labelled({ Залог: '30000 ₽', Комиссия: '0 %' }) } },
      rulesParams: {
        data: { items: labelled({ 'Можно с детьми': 'да', 'Можно с питомцем': 'нет' }) },
      },
      ...item,
    },
    paramsBlock: { items: labelled({ 'Площадь кухни': '9 м²', Санузел: 'раздельный' }) },
    seller: { labels: { nominative: 'Частное лицо' }, name: 'Пользователь' },
    ...card,
  };
  const state = JSON.stringify(JSON.stringify({ loaderData: { 'some-route': { buyerItem } } }));
  return html(
    '<title>Авито</title>',
    script(`window.__staticRouterHydrationData = JSON.parse(${state});`),
  );
}

export const avitoItem = (fields = {}) => ({
  type: 'item',
  id: 203,
  urlPath: '/moskva/kvartiry/kvartira-studiya_203?context=abc',
  title: 'Квартира-студия, 24 м², 8/17 эт.',
  priceDetailed: { value: 7_500_000, postfix: '' },
  coords: { address_user: 'Москва, Лесная улица, 7' },
  ...fields,
});

export const avitoSearch = (items, count = items.length, next = undefined) => ({
  '@avito/single-page:1.2.3': { data: { count, catalog: { items, pager: { next } } } },
});

export const domclickOffer = (fields = {}) => ({
  id: 303,
  status: 1,
  dealType: 'sale',
  offerType: 'flat',
  objectInfo: { area: 38, rooms: 1, floor: 4 },
  address: { displayName: 'Москва, Лесная улица, 7' },
  ...fields,
});

export const domclickCard = (card) =>
  html(
    '',
    script(`window.__SSR_STATE__ = {"agency":undefined,"productCard":${JSON.stringify(card)}};`),
  );

export const linkedData = (...items) =>
  items
    .map((item) => `<script type="application/ld+json">${JSON.stringify(item)}</script>`)
    .join('');

export const schemaFlat = (terms = {}, fields = {}) => ({
  '@type': 'Product',
  name: 'Продаётся 2-комн. квартира, 54 м², 5/12 эт.',
  address: 'Москва, Лесная улица, 7',
  offers: { '@type': 'Offer', price: 11_000_000, priceCurrency: 'RUB', ...terms },
  ...fields,
});

export const CAPTCHA = html('<title>Вы не робот?</title>', '<div id="captcha"></div>');
