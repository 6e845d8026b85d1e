import { COVERED_BOUNDS, isWithin, pointOf } from '@kvartal/shared';
import { isMoscowKey, parseAddress, type AddressReading } from '../address/parse.ts';
import { ZELENOGRAD } from '../address/regions.ts';
import type { Locatable } from '../locating/locate.ts';
import { packPin, type PackedPin } from '../gazetteer/pins.ts';
import { MAX_PLACE_NAME_LENGTH } from '../gazetteer/place.ts';
import { fitsZelenograd } from './outliers.ts';

/** What one address with a point can teach. It is small and flat, since it passes between threads. */
export interface Sighting {
  pin: PackedPin;
  address: string | null;
  /** Equal for addresses on one street, or in one village or complex. Null if it names none. */
  stretch: string | null;
  house: string | null;
  /** Its address has no house number, so the pin may be only the middle of a town or a village. */
  unnumbered: boolean;
  district: string | null;
  station: string | null;
  /** An address with no town is keyed as Moscow's, which only its point can confirm. */
  moscow: 'stated' | 'assumed' | null;
}

const namesNoTown = ({ region, settlement }: AddressReading) =>
  region === 'unknown' && settlement === null;

function stretchOf(address: AddressReading): string | null {
  const { baseKey, municipality, settlement, quarter, complex, estate } = address;
  const isAttributable = namesNoTown(address)
    ? baseKey !== null && isMoscowKey(baseKey)
    : (baseKey ?? settlement ?? estate) !== null;
  const id = [baseKey, municipality, settlement, quarter, complex].join('|');
  return isAttributable && id.length <= MAX_PLACE_NAME_LENGTH ? id : null;
}

/** Null if it has no point of its own within the region. */
export function sightingOf(
  offer: Locatable,
  address = parseAddress(offer.address),
): Sighting | null {
  const point = pointOf(offer);
  if (!point || address.region === 'elsewhere' || !isWithin(point, COVERED_BOUNDS)) return null;
  if (address.settlement === ZELENOGRAD && !fitsZelenograd(point)) return null;
  const unstated = namesNoTown(address) ? 'assumed' : null;
  return {
    pin: packPin(point),
    address: offer.address,
    stretch: stretchOf(address),
    house: address.baseKey === null ? null : address.house,
    unnumbered: address.house === null,
    district: offer.district ?? address.district,
    station: offer.metro[0] ?? address.stations[0] ?? null,
    moscow: address.region === 'moscow' ? 'stated' : unstated,
  };
}
