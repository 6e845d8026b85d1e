import { bathroomsCounted } from '../normalise/cian-codes.ts';
import type { RawOffer } from '../normalise/raw-offer.ts';
import { propertyNamed } from '../normalise/vocabulary.ts';
import type { JsonNode } from './json-node.ts';
import { isOnSite, type Page } from './page.ts';
import {
  joined,
  listOf,
  offerLink,
  reportedPrices,
  withParameters,
  type PageContent,
  type PortalReader,
} from './reader.ts';
import { assignedTo } from './script-literals.ts';

const HOME = 'https://domclick.ru';
const PHOTOS = 'https://img.dmclk.ru';
const SOLD = 21;

function sellerType(offer: JsonNode): string | undefined {
  if (offer.isTrue('isOwner') || offer.isTrue('legalOptions.isOwner')) return 'owner';
  const isAgency = offer.isTrue('seller.agent.isAgent') || offer.text('seller.company.displayName');
  return isAgency ? 'agency' : undefined;
}

/** A page's card and a list's item have the same keys, but for the building's and the price's. */
function toRawOffer(offer: JsonNode, page: Page): RawOffer {
  const home = offer.at('objectInfo');
  const house = offer.at(offer.at('house.info').exists ? 'house.info' : 'house');
  const written = offer.text('offerType');
  // A developer's flat is a `layout`.
  const type = written === 'layout' ? 'newbuild' : written === 'house_part' ? 'share' : written;
  const isRoom = propertyNamed(type) === 'room';
  const isSold =
    offer.number('status') === SOLD ||
    offer.isTrue('isSold') ||
    offer.number('priceInfo.soldPrice');
  const land = offer.number('land.area');
  const changes = offer.list('priceInfo.priceHistory');
  return {
    id: offer.text('id'),
    url: offerLink(offer.text('href', 'path'), page.url ?? HOME),
    status: isSold ? 'sold' : undefined,
    dealType: offer.text('dealType'),
    propertyType: type,
    price: offer.text('priceInfo.price', 'price'),
    currency: offer.text('priceInfo.currency'),
    ...reportedPrices(changes.map((it) => ({ at: it.text('date'), price: it.text('price') }))),
    areaM2: isRoom ? home.text('area') : undefined,
    wholeAreaM2: isRoom ? undefined : home.text('area'),
    landM2: land ? `${offer.text('land.area')} sotka` : undefined,
    rooms: home.text('rooms'),
    floor: home.text('floor'),
    floorsTotal: house.text('floors'),
    address: offer.text('address.displayName'),
    lat: offer.text('address.position.lat', 'location.lat'),
    lng: offer.text('address.position.lon', 'location.lon'),
    metro: joined(offer.list('address.subways').map((it) => it.text('displayName', 'name'))),
    description: home.text('description') ?? offer.text('description'),
    photos: joined(offer.list('photos').map((photo) => offerLink(photo.text('url'), PHOTOS))),
    sellerType: sellerType(offer),
    sellerName: offer.text('seller.company.displayName', 'seller.agent.fullName'),
    phone: offer.text('seller.agent.phone'),
    publishedAt: offer.text('publishedDate'),
    isApartments: home.text('isApartment'),
    isAuction: offer.text('isAuction'),
    kitchenM2: home.text('kitchenArea'),
    livingM2: home.text('livingArea'),
    ceilingM: house.text('ceilingHeight'),
    repair: home.text('renovation'),
    bathroom: bathroomsCounted(
      home.number('connectedBathrooms'),
      home.number('separatedBathrooms'),
    ),
    hasBalcony: listOf(home, 'balconies', 'loggias'),
    complex: offer.text('flatComplex.name', 'complex.name'),
    yearBuilt: house.text('buildYear'),
    material: house.text('wallType'),
    // No goods lift does not mean no lift.
    hasLift: house.number('liftsFreight') ? 'true' : house.text('liftsPassenger'),
    hasParking: house.list('parking').length > 0 ? 'true' : undefined,
    hasGas: home.text('hasGas'),
    deposit: offer.text('priceInfo.deposit'),
  };
}

function readList(result: JsonNode, page: Page): PageContent {
  const { url } = page;
  const items = result.list('items');
  const total = result.number('pagination.total');
  const offset = (result.number('pagination.offset') ?? 0) + items.length;
  const deal = url?.searchParams.get('deal_type') === 'rent' ? 'rent' : 'sale';
  return {
    offers: items.map((item) => toRawOffer(item, page)),
    list: {
      total,
      next: url && offset < (total ?? 0) ? withParameters(url, { offset }) : undefined,
      first: url && withParameters(url, { offset: 0 }),
      priceParameters: [`${deal}_price__gte`, `${deal}_price__lte`],
    },
  };
}

export const domclick: PortalReader = {
  name: 'Domclick',
  jsonMark: /^\s*\{\s*"result"\s*:\s*\{|"productCard"\s*:/,
  owns: (page) => isOnSite(page, 'domclick.ru'),
  read(page) {
    const result = page.json.at('result');
    if (result.isList('items') && result.at('pagination').exists) return readList(result, page);
    const card = [page.json, ...assignedTo('__SSR_STATE__', page.scripts)]
      .map((state) => state.at('productCard'))
      .find((it) => it.at('id').exists && it.at('objectInfo').exists);
    return card && { offers: [toRawOffer(card, page)] };
  },
};
