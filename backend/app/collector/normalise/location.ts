import {
  COVERED_BOUNDS,
  hasTrait,
  isWithin,
  type GeoPoint,
  type PropertyKind,
} from '@kvartal/shared';
import { parseAddress } from '../../places/index.ts';
import type { ValueContext } from './context.ts';
import { OfferFault, quoted } from './faults.ts';
import { MAX_ADDRESS_LENGTH } from './limits.ts';
import { plainLine, plainName } from './plain-text.ts';
import type { RawOffer } from './raw-offer.ts';
import { vocabulary } from './vocabulary.ts';

const countryNamed = vocabulary({ Russia: 'Россия, РФ, Российская Федерация, RU, RUS' });

function degreesIn(text: string | undefined): number[] {
  return text?.match(/-?\d+(?:[.,]\d+)?/g)?.map((it) => Number(it.replace(',', '.'))) ?? [];
}

function writtenPoint(raw: RawOffer): GeoPoint | null {
  const plain = { lat: Number(raw.lat), lng: Number(raw.lng) };
  if (plain.lat && plain.lng) return plain;
  const [lat, lng, extra] = raw.lngLat
    ? degreesIn(raw.lngLat).reverse()
    : degreesIn(raw.latLng ?? (raw.lat && raw.lng && `${raw.lat} ${raw.lng}`));
  return lat && lng && extra === undefined ? { lat, lng } : null;
}

/** The address and point of an offer in Moscow or its oblast. Any other offer is rejected. */
export function readLocation(raw: RawOffer, type: PropertyKind, context: ValueContext) {
  if (raw.country && !countryNamed(raw.country)) {
    throw new OfferFault('outside-region', `the country is ${quoted(raw.country)}`);
  }
  const address = plainName(raw.address, MAX_ADDRESS_LENGTH);
  const parsed = parseAddress(address);
  if (address && parsed.region === 'elsewhere') {
    throw new OfferFault('outside-region', `the address is ${quoted(address)}`);
  }
  const written = writtenPoint(raw);
  const point = written && isWithin(written, COVERED_BOUNDS) ? written : null;
  if (written && !point) {
    const text = `${written.lat}, ${written.lng}`;
    const isSwapped = isWithin({ lat: written.lng, lng: written.lat }, COVERED_BOUNDS);
    if (!isSwapped && parsed.region === 'unknown') {
      throw new OfferFault('outside-region', `the point is ${text}`);
    }
    const problem = isSwapped ? 'has its latitude and longitude swapped' : 'is outside the region';
    context.drop('point', text, problem);
  }
  // In a flat's address, «з/у 12» numbers the land under the whole block.
  const inAddress = hasTrait(type, 'floor') ? parsed.flatNumber : parsed.plotNumber;
  const unitNumber = plainLine(raw.unitNumber) ?? inAddress;
  return { address, parsed, point, unitNumber };
}
