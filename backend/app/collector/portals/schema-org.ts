// Any site that marks its offers up with schema.org, as JSON-LD or as microdata.
import { foldText } from '@kvartal/shared';
import type { RawOffer } from '../normalise/raw-offer.ts';
import { readTitle, withTitleFacts } from '../normalise/titles.ts';
import { vocabulary } from '../normalise/vocabulary.ts';
import { JsonNode, parseJson } from './json-node.ts';
import { linkTo, type Page } from './page.ts';
import { joined, type PageContent } from './reader.ts';

/** The properties by which an advert, its terms and its home point to each other. */
const PARTS = ['offers', 'itemOffered', 'about', 'mainEntity'];
const MAX_PARTS = 8;
const ADDRESS_PARTS = ['addressRegion', 'addressLocality', 'streetAddress'];
const ENDED = /SoldOut|OutOfStock|Discontinued/;

const homeTyped = vocabulary({
  flat: 'Apartment',
  house: 'SingleFamilyResidence',
  room: 'Bedroom',
});
/** UN/CEFACT codes. */
const unitCoded = vocabulary({
  m2: 'MTK',
  sotka: 'ARE',
  hectare: 'HAR',
  month: 'MON',
  year: 'ANN',
});
const nightCoded = vocabulary({ day: 'DAY' });

const typesOf = (node: JsonNode) => node.list('@type').map((it) => it.text()?.split(/[/:]/).at(-1));
const isA = (type: string) => (node: JsonNode) => typesOf(node).includes(type);

/** The first value at a path, any step of which may be a list. */
function first(node: JsonNode, path: string): JsonNode {
  return path.split('.').reduce((inner, key) => inner.list(key)[0] ?? inner.at(key), node);
}

const textOf = (node: JsonNode) => node.text() ?? first(node, 'name').text() ?? node.text('@id');

/** One advert, whose properties may be spread over a listing, an `Offer` and a home. */
class Advert {
  readonly parts: JsonNode[];

  constructor(root: JsonNode, byId: Map<string | undefined, JsonNode>) {
    this.parts = [root];
    for (const part of this.parts) {
      for (const inner of PARTS.map((key) => first(part, key))) {
        const whole = (inner.children().length === 1 && byId.get(inner.text('@id'))) || inner;
        const isNew = whole.exists && !this.parts.some(({ value }) => value === whole.value);
        if (isNew && this.parts.length < MAX_PARTS) this.parts.push(whole);
      }
    }
  }

  get(...paths: string[]): JsonNode {
    const values = paths.flatMap((path) => this.parts.map((part) => first(part, path)));
    return values.find((value) => value.exists) ?? new JsonNode(undefined);
  }

  text(...paths: string[]): string | undefined {
    return textOf(this.get(...paths));
  }

  /** A search or a complex has an `AggregateOffer` or many offers, and no one price. */
  get isOneOffer(): boolean {
    const isMany = (part: JsonNode) =>
      part.list('offers').length > 1 ||
      isA('AggregateOffer')(part) ||
      isA('ApartmentComplex')(part);
    const isEvent = typesOf(this.parts[0]!).some((type) => type?.endsWith('Event'));
    return this.parts.some(isA('Offer')) && !this.parts.some(isMany) && !isEvent;
  }

  get propertyType(): string | undefined {
    const types = this.parts.flatMap(typesOf);
    const typed =
      types.map(homeTyped).find(Boolean) ?? types.find((it) => /^(House|Room)$/.test(it ?? ''));
    const named = [this.text('accommodationCategory', 'category'), this.text('name')].map(
      (text) => text && readTitle(text).propertyType,
    );
    // schema.org has only houses, so the words tell a cottage or a townhouse.
    const isHouse = !typed || /house/i.test(typed);
    return (isHouse && named.find(Boolean)) || typed;
  }
}

function unitOf(node: JsonNode): string | undefined {
  const code = first(node, 'unitCode').text();
  return unitCoded(code) ?? nightCoded(code) ?? first(node, 'unitText').text() ?? code;
}

function quantity(node: JsonNode): string | undefined {
  const value = first(node, 'value').text();
  return value ? joined([value, unitOf(node)], ' ') : node.text();
}

/** Nothing is assumed: an advert that does not say whether it sells or lets is rejected. */
function dealOf(advert: Advert, page: Page, priceUnit = ''): string | undefined {
  const stated = advert.text('businessFunction') ?? '';
  if (/LeaseOut$/.test(stated) || /month|year|day|мес|год|сут/i.test(priceUnit)) return 'rent';
  if (/Sell$/.test(stated)) return 'sale';
  for (const text of [
    advert.text('name'),
    advert.text('category'),
    page.url?.pathname,
    page.title,
  ]) {
    const words = foldText(text ?? '');
    const lets = /аренд|сда[емю]|снять|\b(?:rent|arenda|snyat|sdam)/.test(words);
    const sells = /прода[жемю]|купить|\b(?:sale|prodazha|kupit|prodam)/.test(words);
    if (lets !== sells) return lets ? 'rent' : 'sale';
  }
  return undefined;
}

function toRawOffer(advert: Advert, page: Page, url: URL | undefined): RawOffer {
  const terms = advert.get('priceSpecification');
  const priceUnit = unitOf(terms) ?? unitOf(first(terms, 'referenceQuantity'));
  const address = advert.get('address', 'availableAtOrFrom.address', 'contentLocation.address');
  const seller = advert.get('seller', 'offeredBy', 'provider');
  const images = advert.parts.flatMap((part) => [...part.list('image'), ...part.list('photo')]);
  const raw: RawOffer = {
    id: advert.text('sku', 'productID', 'identifier.value', 'identifier') ?? url?.href,
    url: url?.href,
    status: ENDED.test(advert.text('availability') ?? '') ? 'withdrawn' : undefined,
    dealType: dealOf(advert, page, priceUnit),
    propertyType: advert.propertyType,
    price: advert.text('price', 'priceSpecification.price'),
    priceUnit,
    currency: advert.text('priceCurrency', 'priceSpecification.priceCurrency'),
    areaM2: quantity(advert.get('floorSize')),
    rooms: advert.text('numberOfRooms.value', 'numberOfRooms'),
    floor: advert.text('floorLevel'),
    country: textOf(first(address, 'addressCountry')),
    address:
      address.text() ??
      joined([...new Set(ADDRESS_PARTS.map((part) => textOf(first(address, part))))], ', '),
    lat: advert.text('geo.latitude', 'latitude', 'availableAtOrFrom.geo.latitude'),
    lng: advert.text('geo.longitude', 'longitude', 'availableAtOrFrom.geo.longitude'),
    description: advert.text('description'),
    photos: joined(
      images.map((it) => {
        const written = it.text() ?? first(it, 'contentUrl').text() ?? first(it, 'url').text();
        return linkTo(written, page.url)?.href;
      }),
    ),
    sellerType: isA('RealEstateAgent')(seller) ? 'agency' : undefined,
    sellerName: textOf(seller),
    phone: first(seller, 'telephone').text() ?? advert.text('telephone'),
    publishedAt: advert.text('datePosted', 'datePublished'),
    yearBuilt: advert.text('yearBuilt'),
    petsAllowed: advert.text('petsAllowed'),
  };
  return withTitleFacts(raw, advert.text('name') ?? '');
}

function itemsOf({ scripts, microdata }: Page): JsonNode[] {
  const linked = scripts
    .filter(({ attributes }) => attributes.type === 'application/ld+json')
    .flatMap(({ text }) => parseJson(text).list())
    .flatMap((node) => (node.isList('@graph') ? node.list('@graph') : node));
  return [...linked, ...microdata];
}

/** Those that describe one home for one price, each once, however many of its parts are items. */
function advertsAmong(items: JsonNode[], byId: Map<string | undefined, JsonNode>): Advert[] {
  const adverts = items
    .map((item) => new Advert(item, byId))
    .filter((advert) => advert.isOneOffer && advert.propertyType)
    .sort((a, b) => b.parts.length - a.parts.length);
  const taken = new Set<unknown>();
  return adverts.filter(({ parts }) => {
    const terms = parts.find(isA('Offer'))?.value;
    return !taken.has(terms) && taken.add(terms);
  });
}

export function readSchemaOrg(page: Page): PageContent | undefined {
  const items = itemsOf(page);
  const byId = new Map(items.map((item) => [item.text('@id') ?? '', item]));
  const linkOf = (advert: Advert) => linkTo(advert.text('url'), page.url);
  const isOwn = (url: URL | undefined) =>
    !url || [page.url?.href, page.canonical?.href].includes(url.href);

  // An offer's page may show similar offers too, each with a link elsewhere.
  const adverts = advertsAmong(items, byId);
  const own = adverts.find((it) => isOwn(linkOf(it)) || (!page.url && adverts.length === 1));
  if (own) return { offers: [toRawOffer(own, page, linkOf(own) ?? page.canonical ?? page.url)] };

  const list = items.flatMap((item) => [item, first(item, 'mainEntity')]).find(isA('ItemList'));
  const entries = list
    ? list.list('itemListElement').map((it) => (it.at('item').exists ? first(it, 'item') : it))
    : adverts.map(({ parts }) => parts[0]!);
  if (!list && entries.length === 0) return undefined;

  const content = { offers: [] as RawOffer[], links: [] as { url: URL; summary?: string }[] };
  for (const entry of entries) {
    const advert = new Advert(entry, byId);
    const url = linkOf(advert) ?? linkTo(entry.text('', '@id'), page.url);
    const raw =
      advert.isOneOffer && advert.propertyType ? toRawOffer(advert, page, url) : undefined;
    if (raw) content.offers.push(raw);
    if (url)
      content.links.push({ url, summary: advert.text('price') && JSON.stringify(entry.value) });
  }
  // Many sites count only the page's own items.
  const total = list && first(list, 'numberOfItems').number();
  const next = linkTo(page.nextLink, page.url);
  return {
    offers: content.offers,
    list: {
      links: content.links,
      next,
      total: next && total === entries.length ? undefined : total,
    },
  };
}
