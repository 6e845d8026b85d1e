import {
  bathroomsCounted,
  landStatusCoded,
  officeClassCoded,
  quarterCoded,
  splitCategory,
} from '../normalise/cian-codes.ts';
import type { RawOffer } from '../normalise/raw-offer.ts';
import { propertyNamed } from '../normalise/vocabulary.ts';
import type { JsonNode } from './json-node.ts';
import { isOnSite, linkTo, type Page } from './page.ts';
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

const HOME = 'https://www.cian.ru';
/** Search pages also list the okrug, the district and a station among an address's parts. */
const ADDRESS_PARTS = ['location', 'street', 'house'];

/** Those within a walk come first, and the nearest of them leads. */
function stations(geo: JsonNode): string | undefined {
  const minutes = (station: JsonNode) =>
    (station.text('travelType', 'transportType') === 'walk' ? 0 : 1000) +
    (station.number('travelTime', 'time') ?? 999);
  const nearestFirst = geo.list('undergrounds').sort((a, b) => minutes(a) - minutes(b));
  return joined(nearestFirst.map((station) => station.text('name')));
}

function location(geo: JsonNode): RawOffer {
  const parts = geo.list('address');
  const written = parts.filter((part) => ADDRESS_PARTS.includes(part.text('type') ?? ''));
  const areas = [...parts, ...geo.list('districts')];
  const highway = geo.list('highways').find((it) => it.isTrue('isDefault')) ?? geo.at('highways.0');
  return {
    address: joined(
      written.map((part) => part.text('fullName', 'name')),
      ', ',
    ),
    lat: geo.text('coordinates.lat'),
    lng: geo.text('coordinates.lng'),
    district: areas.find((area) => area.text('type') === 'raion')?.text('name'),
    metro: stations(geo),
    highway: highway.text('name'),
    mkadKm: highway.text('distance'),
  };
}

/** CIAN's `isAuction` is left out: it means that the advert's place was bid for, not the home. */
function facts(offer: JsonNode): RawOffer {
  const [building, terms] = [offer.at('building'), offer.at('bargainTerms')];
  return {
    isApartments: offer.text('isApartments'),
    vatExcluded: terms.text('vatType'),
    shareFraction: offer.text('shareAmount'),
    kitchenM2: offer.text('kitchenArea'),
    livingM2: offer.text('livingArea'),
    ceilingM: building.text('ceilingHeight'),
    repair: offer.text('repairType', 'decoration'),
    bathroom: bathroomsCounted(offer.number('combinedWcsCount'), offer.number('separateWcsCount')),
    hasBalcony: listOf(offer, 'balconiesCount', 'loggiasCount'),
    furnished: offer.text('hasFurniture'),
    complex: offer.text('newbuilding.name', 'geo.jk.name'),
    completionYear: offer.text('building.deadline.year', 'newbuilding.house.finishDate.year'),
    completionQuarter:
      quarterCoded(building.text('deadline.quarter')) ??
      offer.text('newbuilding.house.finishDate.quarter'),
    officeClass: officeClassCoded(building.text('classType')),
    yearBuilt: building.text('buildYear'),
    material: building.text('materialType', 'houseMaterialType'),
    // The offer's own `hasLift` is false for a tower with only goods lifts.
    hasLift: listOf(building, 'passengerLiftsCount', 'cargoLiftsCount'),
    hasParking: building.text('parking.type'),
    landStatus: landStatusCoded(offer.text('land.status')),
    hasGas: offer.text('hasGas'),
    hasWater: offer.text('hasWater'),
    hasElectricity: offer.text('hasElectricity'),
    hasSewer: offer.text('hasDrainage'),
    mortgageAllowed: terms.text('mortgageAllowed'),
    feePct: terms.text('clientFee'),
    deposit: terms.text('deposit', 'securityDeposit'),
    utilitiesIncluded: terms.text('utilitiesTerms.includedInPrice'),
    shortTerm: terms.text('leaseTermType'),
    petsAllowed: offer.text('petsAllowed'),
    childrenAllowed: offer.text('childrenAllowed'),
  };
}

/** Every account's `userType` starts with "realtor", owners' too. */
function seller(offer: JsonNode, account: JsonNode): RawOffer {
  const isAgency = account.isTrue('isAgent') || account.text('accountType', 'agentAccountType');
  return {
    sellerType: offer.isTrue('isByHomeowner') ? 'owner' : isAgency ? 'agency' : undefined,
    sellerName: account.text('agencyName', 'name', 'companyName'),
    phone: joined(offer.list('phones').map((phone) => phone.text('number'))),
  };
}

/** `card` is what an offer's own page holds beside the offer. */
function toRawOffer(offer: JsonNode, page: Page, card?: JsonNode): RawOffer {
  const { dealType, propertyType } = splitCategory(offer.text('category'));
  const id = offer.text('cianId', 'id');
  const path = id && `/${offer.text('dealType')}/${offer.text('offerType')}/${id}/`;
  const ownLink = card && (page.canonical ?? page.url)?.href;
  const isWithdrawn =
    (offer.text('status') ?? 'published') !== 'published' || offer.isTrue('flags.isArchived');
  const changes = (card ?? offer).list('priceChanges').map((change) => ({
    at: change.text('changeTime'),
    price: joined([change.text('priceData.price'), change.text('priceData.currency')], ' '),
  }));
  const isCover = (photo: JsonNode) => Number(photo.isTrue('isDefault'));
  const photos = offer.list('photos').sort((a, b) => isCover(b) - isCover(a));
  const land = offer.text('land.area');
  return {
    id,
    url: offerLink(offer.text('fullUrl') ?? ownLink ?? path, page.url ?? HOME),
    status: isWithdrawn ? 'withdrawn' : undefined,
    dealType,
    propertyType,
    price: offer.text('bargainTerms.price'),
    priceUnit: offer.text('bargainTerms.priceType'),
    pricePeriod: offer.text('bargainTerms.paymentPeriod'),
    currency: offer.text('bargainTerms.currency'),
    ...reportedPrices(changes),
    areaM2: propertyNamed(propertyType) === 'room' ? offer.text('roomArea') : undefined,
    wholeAreaM2: offer.text('totalArea'),
    landM2: land && `${land} ${offer.text('land.areaUnitType') ?? 'sotka'}`,
    rooms: offer.text('flatType') === 'studio' ? 'studio' : offer.text('roomsCount'),
    floor: offer.text('floorNumber'),
    floorsTotal: offer.text('building.floorsCount'),
    ...location(offer.at('geo')),
    ...facts(offer),
    description: offer.text('description'),
    photos: joined(photos.map((photo) => photo.text('fullUrl'))),
    ...seller(offer, card ? card.at('agent') : offer.at('user')),
    // An advert may lie as a draft for years after it is made. Its history starts when it is shown.
    publishedAt: changes.flatMap(({ at }) => at ?? []).sort()[0] ?? offer.text('creationDate'),
  };
}

function readSearch(results: JsonNode, offers: JsonNode[], page: Page): PageContent {
  const total = results.number('totalOffers', 'offerCount');
  const numberOf = (url?: URL) => Number(url?.searchParams.get('p') ?? 1);
  const wanted = numberOf(page.url) + 1;
  const next = results.isList('paginationUrls')
    ? results
        .list('paginationUrls')
        .map((link) => linkTo(link.text(), page.url))
        .find((link) => numberOf(link) === wanted)
    : page.url && withParameters(page.url, { p: wanted });
  // A link such as /snyat-kvartiru/ takes no parameters, but that of its second page does.
  const search = next ?? page.url;
  return {
    offers: offers.map((offer) => toRawOffer(offer, page)),
    list: {
      total,
      next,
      first: search && withParameters(search, { p: undefined }),
      priceParameters: ['minprice', 'maxprice'],
    },
  };
}

function stateOf({ json, scripts }: Page, application: string, key: string): JsonNode {
  const entries = assignedTo(application, scripts).flatMap((config) => config.list());
  return entries.find((entry) => entry.text('key') === key)?.at('value') ?? json;
}

export const cian: PortalReader = {
  name: 'CIAN',
  jsonMark: /"(?:offersSerialized|offerData|aggregatedCount|aggregatedOffers|jsonQuery)"\s*:/,
  owns: (page) =>
    isOnSite(page, 'cian.ru') || page.scripts.some(({ text }) => text.includes('_cianConfig')),
  read(page) {
    const card = stateOf(page, 'frontend-offer-card', 'defaultState').at('offerData');
    if (card.at('offer.category').exists) {
      return { offers: [toRawOffer(card.at('offer'), page, card)] };
    }
    const results = stateOf(page, 'frontend-serp', 'initialState').at('results');
    if (results.isList('offers')) return readSearch(results, results.list('offers'), page);
    const data = page.json.at('data');
    return data.isList('offersSerialized')
      ? readSearch(data, data.list('offersSerialized'), page)
      : undefined;
  },
};
