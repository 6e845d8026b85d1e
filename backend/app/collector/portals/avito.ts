import { foldText } from '@kvartal/shared';
import { decodeHTML } from 'entities/decode';
import type { RawOffer } from '../normalise/raw-offer.ts';
import { withTitleFacts } from '../normalise/titles.ts';
import { parseJson, type JsonNode } from './json-node.ts';
import { isOnSite, linkTo, type Page } from './page.ts';
import {
  joined,
  offerLink,
  withParameters,
  type PageContent,
  type PortalReader,
} from './reader.ts';
import { assignedTo } from './script-literals.ts';

const HOME = 'https://www.avito.ru';
const [LATIN, CYRILLIC] = ['aceopxyABCEHKMOPTX', 'асеорхуАВСЕНКМОРТХ'];
const FACT_BLOCKS = [
  'paramsBlock.items',
  'item.houseParams.data.items',
  'item.conditionParams.data.items',
  'item.rentTermsParams.data.items',
  'item.rulesParams.data.items',
];

/** Avito swaps letters for Latin ones that look alike, which would hide the text from a search. */
function inCyrillic(text: string | undefined): string | undefined {
  return text?.replace(/\p{L}+/gu, (word) =>
    /[а-яё]/i.test(word) && [...word].every((it) => it > 'z' || LATIN.includes(it))
      ? word.replace(/[a-z]/gi, (letter) => CYRILLIC[LATIN.indexOf(letter)]!)
      : word,
  );
}

/** A photo comes in several sizes, under keys such as `640x480`. */
function largest(photo: JsonNode): string | undefined {
  const sizes = Object.keys(typeof photo.value === 'object' ? (photo.value ?? {}) : {});
  return photo.text(sizes.sort((a, b) => parseInt(b) - parseInt(a))[0] ?? '');
}

/** Only the words after a price, such as «в месяц за м²», tell a rent from a sale. */
function priceOf(price: JsonNode): RawOffer {
  const terms = foldText(price.text('postfix') ?? '');
  return {
    dealType: /сут|ноч/.test(terms) ? 'nightly' : /мес|год/.test(terms) ? 'rent' : 'sale',
    // «от 5 000 000» is the cheapest of several.
    price: /^от/.test(price.text('string') ?? '') ? undefined : price.text('value'),
    priceUnit: terms || undefined,
  };
}

function titled(raw: RawOffer, item: JsonNode): RawOffer {
  const title = inCyrillic(item.text('title')) ?? '';
  const isAuction = /^аукцион/i.test(title) ? 'true' : undefined;
  return withTitleFacts({ ...raw, isAuction }, title);
}

function listedOffer(item: JsonNode, base: URL | string): RawOffer {
  const terms = foldText(item.text('iva.AutoParamsStep.0.payload.text') ?? '').slice(0, 500);
  const raw: RawOffer = {
    id: item.text('id'),
    url: offerLink(item.text('urlPath'), base),
    ...priceOf(item.at('priceDetailed')),
    isNewbuild: item.text('iva.DevelopmentNameStep.0.payload.developmentName') && 'true',
    address:
      item.text('coords.address_user') ??
      joined([item.text('location.name'), item.text('geo.formattedAddress')], ', '),
    lat: item.text('coords.lat'),
    lng: item.text('coords.lng'),
    description: inCyrillic(item.text('description')),
    photos: joined(item.list('images').map(largest)),
    feePct: /без комиссии|комиссия: [\d.,]+ ?%/.exec(terms)?.[0],
    deposit: /без залога|\d[\d ]* ₽(?= залог)/.exec(terms)?.[0],
    hasBalcony: /балкон|лоджия/.test(terms) ? 'true' : undefined,
    bathroom: /санузел: ([а-я]+)/.exec(terms)?.[1],
  };
  return titled(raw, item);
}

function readSearch(data: JsonNode, page: Page): PageContent {
  const base = page.url ?? HOME;
  const own = page.url ?? linkTo(data.text('url'), base);
  // The other items are banners. Offers from other regions are in `extraBlockItems`.
  const items = data.list('catalog.items').filter((item) => item.text('type') === 'item');
  return {
    offers: items.map((item) => listedOffer(item, base)),
    list: {
      total: data.number('mainCount', 'count'),
      next: linkTo(data.text('catalog.pager.next'), base),
      first: own && withParameters(own, { p: undefined }),
      priceParameters: ['pmin', 'pmax'],
    },
  };
}

/** The facts that the page lists, by their labels. */
function statedFacts(card: JsonNode): RawOffer {
  const rows = FACT_BLOCKS.flatMap((path) => card.list(path));
  const values = new Map(rows.map((row) => [row.text('title'), row.text('description')]));
  const fact = (...labels: string[]) => labels.map((it) => values.get(it)).find(Boolean);
  const has = (...labels: string[]) => {
    const stated = labels.flatMap((label) => values.get(label) ?? []);
    return stated.length > 0 ? String(stated.some((it) => !/^(?:нет|без|0)/i.test(it))) : undefined;
  };
  const lists = (label: string, word: RegExp) =>
    word.test(fact(label) ?? '') ? 'true' : undefined;
  const utilities = fact('Другие ЖКУ');
  return {
    isNewbuild: fact('Название новостройки', 'Срок сдачи') && 'true',
    wholeAreaM2: fact('Общая площадь', 'Площадь дома'),
    landM2: fact('Площадь участка'),
    kitchenM2: fact('Площадь кухни'),
    livingM2: fact('Жилая площадь'),
    ceilingM: fact('Высота потолков'),
    repair: fact('Ремонт'),
    bathroom: fact('Санузел'),
    hasBalcony: has('Балкон или лоджия'),
    furnished: fact('Мебель'),
    complex: fact('Название новостройки'),
    completionYear: fact('Срок сдачи'),
    completionQuarter: fact('Срок сдачи'),
    officeClass: fact('Класс здания'),
    yearBuilt: fact('Год постройки'),
    material: fact('Тип дома', 'Материал стен'),
    hasLift: has('Пассажирский лифт', 'Грузовой лифт'),
    hasParking: has('Парковка'),
    mkadKm: fact('Расстояние от МКАД', 'Расстояние до МКАД'),
    hasGas: has('Газ') ?? lists('Коммуникации', /газ/i),
    hasWater: has('Водоснабжение') ?? lists('Коммуникации', /вод/i),
    hasElectricity: has('Электричество') ?? lists('Коммуникации', /электр/i),
    hasSewer: has('Канализация') ?? lists('Коммуникации', /канализ/i),
    mortgageAllowed: lists('Условия продажи', /ипотек/i),
    deposit: fact('Залог'),
    feePct: fact('Комиссия'),
    utilitiesIncluded: utilities && String(/^включ/i.test(utilities)),
    childrenAllowed: has('Можно с детьми'),
    petsAllowed: has('Можно с питомцем', 'Можно с животными'),
  };
}

function readCard(card: JsonNode, page: Page): PageContent {
  const item = card.at('item');
  const seller = card.text('seller.labels.nominative');
  const isClosed = card.isTrue('closedItem') || item.at('isActive').value === false;
  const raw: RawOffer = {
    id: item.text('id'),
    url: offerLink(item.text('url'), page.url ?? HOME),
    status: isClosed ? 'withdrawn' : undefined,
    ...priceOf(item.at('formattedPrice')),
    ...statedFacts(card),
    address: item.text('geo.address', 'address'),
    lat: item.text('geo.coords.lat'),
    lng: item.text('geo.coords.lng'),
    description: inCyrillic(item.text('description')),
    photos: joined(item.list('imageUrls').map(largest)),
    sellerType: seller === 'Частное лицо' ? 'owner' : seller,
    // Visitors who are not signed in are told «Пользователь».
    sellerName: [card.text('seller.name'), card.text('seller.manager')].find(
      (name) => name && name !== 'Пользователь',
    ),
  };
  return { offers: [titled(raw, item)] };
}

function unescaped(state: JsonNode): JsonNode {
  try {
    return typeof state.value === 'string' ? parseJson(decodeURIComponent(state.value)) : state;
  } catch {
    return state;
  }
}

/** Avito has kept its state in three ways, each with wrappers whose keys carry a version. */
function statesOf({ json, scripts }: Page): JsonNode[] {
  const roots = [
    json,
    ...assignedTo('__staticRouterHydrationData', scripts),
    ...assignedTo('__initialData__', scripts).map(unescaped),
    ...scripts.flatMap(({ attributes, text }) =>
      'data-mfe-state' in attributes ? parseJson(text.includes('"') ? text : decodeHTML(text)) : [],
    ),
  ];
  const inner = roots.flatMap((root) => root.children());
  return [...roots, ...inner, ...inner.flatMap((node) => node.children())];
}

export const avito: PortalReader = {
  name: 'Avito',
  jsonMark: /^\s*\{\s*"(?:@avito\/|loaderData")/,
  owns: (page) => isOnSite(page, 'avito.ru') || /^Авито|на Авито$/.test(page.title.trim()),
  read(page) {
    const states = statesOf(page);
    const card = states.find((state) => state.at('buyerItem.item.id').exists);
    if (card) return readCard(card.at('buyerItem'), page);
    const search = states
      .flatMap((state) => [state, state.at('data')])
      .find((state) => state.isList('catalog.items') && state.number('count') !== undefined);
    return search && readSearch(search, page);
  },
};
