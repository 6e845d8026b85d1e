// Any site that marks its offers up with schema.org, as JSON-LD or as microdata.
import { foldText } from '@kvartal/shared';
import type { RawOffer } from '../normalise/raw-offer.ts';
import { withTitleFacts } from '../normalise/titles.ts';
import { vocabulary } from '../normalise/vocabulary.ts';
import type { JsonNode } from './json-node.ts';
import { linkTo, type Page } from './page.ts';
import { joined, type PageContent } from './reader.ts';
import { Advert, advertsAmong, first, isA, itemsOf, textOf } from './schema-items.ts';

const ADDRESS_PARTS = ['addressRegion', 'addressLocality', 'streetAddress'];
const ENDED = /SoldOut|OutOfStock|Discontinued/;

/** UN/CEFACT codes. */
const unitCoded = vocabulary({
  m2: 'MTK',
  sotka: 'ARE',
  hectare: 'HAR',
  month: 'MON',
  year: 'ANN',
});
const nightCoded = vocabulary({ day: 'DAY' });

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
    price: advert.price,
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

const placeOf = (url: URL | undefined) => url && url.pathname.replace(/\/$/, '') + url.search;

/** The advert that the page is about. It may show similar ones too, each with a link elsewhere. */
function ownAdvert(adverts: Advert[], page: Page): Advert | undefined {
  const places = [page.url, page.canonical].flatMap((url) => placeOf(url) ?? []);
  const linked = adverts.find((it) => places.includes(placeOf(it.link(page)) ?? '?'));
  // JSON-LD and microdata may both describe it, but two prices are two offers.
  const unlinked = adverts.filter((advert) => !advert.link(page));
  const prices = new Set(unlinked.map((advert) => Number(advert.price)));
  return linked ?? (prices.size === 1 ? unlinked[0] : undefined);
}

export function readSchemaOrg(page: Page): PageContent | undefined {
  const items = itemsOf(page);
  const byId = new Map(items.map((item) => [item.text('@id') ?? '', item]));
  const adverts = advertsAmong(items, byId);
  const list = items.flatMap((item) => [item, first(item, 'mainEntity')]).find(isA('ItemList'));
  const own = ownAdvert(adverts, page) ?? (!list && adverts.length === 1 ? adverts[0] : undefined);
  if (own) return { offers: [toRawOffer(own, page, own.link(page) ?? page.canonical ?? page.url)] };

  const entries = list
    ? list.list('itemListElement').map((it) => (it.at('item').exists ? first(it, 'item') : it))
    : adverts.map(({ parts }) => parts[0]!);
  if (!list && entries.length === 0) return undefined;

  const content = { offers: [] as RawOffer[], links: [] as { url: URL; summary?: string }[] };
  for (const entry of entries) {
    const advert = new Advert(entry, byId);
    const url = advert.link(page) ?? linkTo(entry.text('', '@id'), page.url);
    const raw =
      advert.isOneOffer && advert.propertyType ? toRawOffer(advert, page, url) : undefined;
    if (raw) content.offers.push(raw);
    if (url) content.links.push({ url, summary: advert.price && JSON.stringify(entry.value) });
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
