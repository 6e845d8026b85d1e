import { hasTrait, PROPERTY_KIND_RULES, type Offer } from '@kvartal/shared';
import { detached } from '../../core/memo.ts';
import type { OfferReading } from '../offer.ts';
import { readAreas, withAreasInPlace } from './areas.ts';
import { checkIsOnOffer } from './availability.ts';
import { checkPriceIsPossible, isTooLargeForOneRoom } from './bounds.ts';
import { ValueContext } from './context.ts';
import { readDate } from './dates.ts';
import { readFacts } from './facts.ts';
import { OfferFault, quoted } from './faults.ts';
import { readId } from './ids.ts';
import { readPhotos, readStations } from './lists.ts';
import { readLocation } from './location.ts';
import type { NormaliseOptions } from './options.ts';
import { readPhone } from './phones.ts';
import { plainDescription, plainLine, plainName, webUrl } from './plain-text.ts';
import { readPrice } from './price.ts';
import { readFloors, readRooms } from './quantities.ts';
import type { RawOffer, SourceRecord } from './raw-offer.ts';
import { readReportedPrices } from './reported-prices.ts';
import { dealNamed, isYes, propertyNamed, sellerNamed } from './vocabulary.ts';

function named(what: string, text: string | undefined): string {
  return `the ${what} is ${text ? quoted(text) : 'missing'}`;
}

function readKinds(raw: RawOffer) {
  const dealType = dealNamed(raw.dealType);
  const type = propertyNamed(raw.propertyType);
  if (dealType === 'nightly') throw new OfferFault('nightly-or-bed-rent', 'it is let by the night');
  if (type === 'bed') throw new OfferFault('nightly-or-bed-rent', 'it is a bed space');
  if (!type) throw new OfferFault('type-not-covered', named('property type', raw.propertyType));
  if (!dealType) throw new OfferFault('deal-not-covered', named('deal type', raw.dealType));
  // A flat to let in a new block is found among flats.
  const isNewbuild = type === 'flat' && dealType === 'sale' && isYes(raw.isNewbuild);
  return { dealType, propertyType: isNewbuild ? 'newbuild' : type } as const;
}

function readCadastralNumber(text: string | undefined): string | null {
  // Feeds fill the field with zeros, which would make strangers look like one property.
  return plainLine(text?.match(/(?<!\d)\d\d?:\d\d?:\d{1,7}:0{0,9}[1-9]\d{0,9}/)?.[0]);
}

function toReading(id: string, record: SourceRecord, options: NormaliseOptions): OfferReading {
  const raw = withAreasInPlace(record.raw);
  const context = new ValueContext(record);
  const { dealType, propertyType } = readKinds(raw);
  const { address, parsed, point, unitNumber } = readLocation(raw, propertyType, context);
  const { willExpire } = checkIsOnOffer(raw, options.at ?? Date.now(), context);
  const { areaM2, landM2 } = readAreas(raw, propertyType, context);
  const priceOf = (terms: RawOffer) =>
    readPrice(terms, { dealType, propertyType, areaM2, landM2 }, options.pricesAreTotals);
  const price = priceOf(raw);
  const priced = { dealType, propertyType, price, areaM2 };
  checkPriceIsPossible(priced, parsed.region === 'moscow');
  const rooms = hasTrait(propertyType, 'rooms') ? readRooms(raw.rooms, context) : null;
  if (isTooLargeForOneRoom(priced, rooms)) {
    priced.areaM2 = context.drop('areaM2', `${areaM2}`, 'is too large for one room at this price');
  }
  const { floor, floorsTotal } = readFloors(
    hasTrait(propertyType, 'floor') ? raw.floor : undefined,
    propertyType === 'plot' ? undefined : raw.floorsTotal,
    context,
  );
  const offer: Offer = {
    id,
    url:
      webUrl(raw.url) ?? webUrl(options.linkTemplate?.replaceAll('{id}', encodeURIComponent(id))),
    dealType,
    propertyType,
    price,
    areaM2: priced.areaM2,
    landM2,
    // No house is a studio: its 0 stands for unknown.
    rooms: rooms === 0 && PROPERTY_KIND_RULES[propertyType].title === 'house' ? null : rooms,
    floor,
    floorsTotal,
    facts: readFacts(raw, priced, context),
    address,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    district: plainName(raw.district),
    metro: readStations(raw.metro),
    unitNumber,
    cadastralNumber: readCadastralNumber(raw.cadastralNumber),
    description: plainDescription(raw.description),
    photos: readPhotos(raw.photos, options.keepLocalPhotos, context),
    sellerType: sellerNamed(raw.sellerType) ?? options.defaultSellerType ?? 'unknown',
    sellerName: plainName(raw.sellerName),
    phone: readPhone(raw.phone, context),
    publishedAt: readDate('publishedAt', raw.publishedAt, context),
  };
  const reportedPrices = readReportedPrices(raw, price, priceOf, context);
  if (reportedPrices) offer.reportedPrices = reportedPrices;
  // A record with a known fingerprint is not read, so its expiry would pass unseen.
  const fingerprint = willExpire ? null : record.fingerprint;
  return { offer, address: parsed, fingerprint, dropped: context.dropped };
}

/** The one way from any format's record to an offer or a rejection. */
export function normalise(record: SourceRecord, options: NormaliseOptions): OfferReading {
  const id = readId(record.raw);
  try {
    if (record.flaw) throw new OfferFault('unreadable-value', record.flaw);
    if (id instanceof OfferFault) throw id;
    return toReading(id, record, options);
  } catch (error) {
    if (!(error instanceof OfferFault)) throw error;
    const detail = detached(`${record.position}: ${error.message}`);
    return { rejection: { id: typeof id === 'string' ? id : null, reason: error.reason, detail } };
  }
}
