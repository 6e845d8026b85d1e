import {
  hasTrait,
  normalisePhone,
  PROPERTY_KIND_RULES,
  type Offer,
  type PropertyKind,
} from '@kvartal/shared';
import { detached } from '../../core/memo.ts';
import type { OfferReading } from '../offer.ts';
import { readDate } from './dates.ts';
import { readFacts } from './facts.ts';
import { OfferFault, quoted } from './faults.ts';
import { readFraction } from './fractions.ts';
import { MAX_ID_LENGTH, MAX_LIST_LENGTH } from './limits.ts';
import { readLocation } from './location.ts';
import type { NormaliseOptions } from './options.ts';
import { plainDescription, plainLine, webUrl } from './plain-text.ts';
import { readPrice } from './price.ts';
import { readArea, readFloors, readRooms, toHundredths } from './quantities.ts';
import { LIST_SEPARATOR, type Notation, type RawOffer, type SourceRecord } from './raw-offer.ts';
import { dealNamed, isYes, propertyNamed, sellerNamed } from './vocabulary.ts';

const LOCAL_PHOTO = /^\/demo\/[!-~]{1,200}$/;
/** Agents write a flat's total, living and kitchen areas as 54/32/9. */
const LIVING_AND_KITCHEN = /(?:\/[\d.,]{1,8}){2}/;
/** What follows a number: another one, or its extension. */
const AFTER_PHONE = /[,;|]|доб|ext/i;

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

/** The area of the thing that the price buys. */
function readOfferedArea(raw: RawOffer, type: PropertyKind, notation: Notation): number | null {
  const area = (text: string | undefined) => readArea('area', text, notation);
  if (type === 'room') return area(raw.areaM2);
  if (type === 'plot') return area(raw.landM2) ?? area(raw.areaM2 ?? raw.wholeAreaM2);
  if (type !== 'share') {
    const total = (text: string | undefined) => area(text?.replace(LIVING_AND_KITCHEN, ''));
    return total(raw.areaM2) ?? total(raw.wholeAreaM2);
  }

  const whole = area(raw.wholeAreaM2);
  if (whole === null) return area(raw.areaM2);
  const fraction = readFraction(raw.shareFraction);
  return fraction && (toHundredths(whole * fraction.value) || null);
}

function readList(text: string | undefined, readItem: (item: string) => string | null): string[] {
  const items: string[] = [];
  for (const written of text?.split(LIST_SEPARATOR) ?? []) {
    const item = readItem(written.trim());
    if (item && !items.includes(item) && items.push(item) === MAX_LIST_LENGTH) break;
  }
  return items;
}

const stationName = (text: string) => plainLine(text.replace(/^(?:м\.|метро )/i, ''));
const demoPhoto = (text: string) => (LOCAL_PHOTO.test(text) ? detached(text) : webUrl(text));

function readCadastralNumber(text: string | undefined): string | null {
  // Feeds fill the field with zeros, which would make strangers look like one property.
  return plainLine(text?.match(/(?<!\d)\d\d?:\d\d?:\d{1,7}:0{0,9}[1-9]\d{0,9}/)?.[0]);
}

function toOffer(id: string, { raw, notation }: SourceRecord, options: NormaliseOptions) {
  const { dealType, propertyType } = readKinds(raw);
  const { address, parsed, point, unitNumber } = readLocation(raw, propertyType);
  const areaM2 = readOfferedArea(raw, propertyType, notation);
  const landM2 = hasTrait(propertyType, 'land') ? readArea('land', raw.landM2, notation) : null;
  const price = readPrice(raw, { dealType, propertyType, areaM2, landM2 }, options.pricesAreTotals);
  const rooms = hasTrait(propertyType, 'rooms') ? readRooms(raw.rooms) : null;
  const { floor, floorsTotal } = readFloors(
    hasTrait(propertyType, 'floor') ? raw.floor : undefined,
    propertyType === 'plot' ? undefined : raw.floorsTotal,
  );
  const offer: Offer = {
    id,
    url:
      webUrl(raw.url) ?? webUrl(options.linkTemplate?.replaceAll('{id}', encodeURIComponent(id))),
    dealType,
    propertyType,
    price,
    areaM2,
    landM2,
    // No house is a studio: its 0 stands for unknown.
    rooms: rooms === 0 && PROPERTY_KIND_RULES[propertyType].title === 'house' ? null : rooms,
    floor,
    floorsTotal,
    facts: readFacts(raw, notation, { dealType, propertyType, price }),
    address,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    district: plainLine(raw.district),
    metro: readList(raw.metro, stationName),
    unitNumber,
    cadastralNumber: readCadastralNumber(raw.cadastralNumber),
    description: plainDescription(raw.description),
    photos: readList(raw.photos, options.keepLocalPhotos ? demoPhoto : webUrl),
    sellerType: sellerNamed(raw.sellerType) ?? options.defaultSellerType ?? 'unknown',
    sellerName: plainLine(raw.sellerName),
    phone: raw.phone?.split(AFTER_PHONE).map(normalisePhone).find(Boolean) ?? null,
    publishedAt: readDate(raw.publishedAt, notation),
  };
  return { offer, address: parsed };
}

/** The one way from any format's record to an offer or a rejection. */
export function normalise(record: SourceRecord, options: NormaliseOptions): OfferReading {
  const written = plainLine(record.raw.id ?? record.raw.url, MAX_ID_LENGTH + 1);
  const id = written && written.length <= MAX_ID_LENGTH ? written : null;
  try {
    if (record.flaw) throw new OfferFault('unreadable-value', record.flaw);
    if (!written) throw new OfferFault('no-id', 'it has neither an id nor a URL');
    if (!id) throw new OfferFault('no-id', `its id is over ${MAX_ID_LENGTH} characters long`);
    const { offer, address } = toOffer(id, record, options);
    return { offer, address, fingerprint: record.fingerprint };
  } catch (error) {
    if (!(error instanceof OfferFault)) throw error;
    const detail = detached(`${record.position}: ${error.message}`);
    return { rejection: { id, reason: error.reason, detail } };
  }
}
