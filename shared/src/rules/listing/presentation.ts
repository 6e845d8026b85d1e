import { foldText } from '../../domain/text.ts';
import { withoutFlatNumber } from './flat-number.ts';
import type { ListedOffer } from './offers.ts';

const POINT_QUALITY = ['pin', 'house', 'complex', 'street', 'settlement', null];
const CHARACTERS_PER_PHOTO = 100;

/** The offers that speak for the listing: the live ones, or all if none is. */
export function currentOffers<Member extends { live: boolean }>(
  offers: readonly Member[],
): readonly Member[] {
  const live = offers.filter(({ live }) => live);
  return live.length > 0 ? live : offers;
}

function fullness({ offer }: ListedOffer): number {
  return offer.photos.length * CHARACTERS_PER_PHOTO + offer.description.length;
}

export function fullestFirst(offers: readonly ListedOffer[]): ListedOffer[] {
  return [...currentOffers(offers)].sort((a, b) => fullness(b) - fullness(a));
}

export function descriptionOf(offers: readonly ListedOffer[]): string {
  return fullestFirst(offers).find(({ offer }) => offer.description)?.offer.description ?? '';
}

/** Each name once, in its first spelling. */
function distinctNames(names: string[]): string[] {
  if (names.length < 2) return names;
  const folded = names.map(foldText);
  return names.filter((name, index) => folded.indexOf(folded[index] ?? name) === index);
}

/** The home as its fullest offer describes it, with the gaps filled from the others. */
export function describeHome(offers: readonly ListedOffer[]) {
  const ranked = fullestFirst(offers);
  const known = <Value>(read: (listed: ListedOffer) => Value | null): Value | null => {
    for (const listed of ranked) {
      const value = read(listed);
      if (value !== null) return value;
    }
    return null;
  };
  const pointRank = ({ place }: ListedOffer) =>
    POINT_QUALITY.indexOf(place.standsFor ?? place.precision);
  const { place } = ranked.reduce((best, next) =>
    pointRank(next) < pointRank(best) ? next : best,
  );
  const floor = known(({ offer }) => offer.floor);
  return {
    areaM2: known(({ offer }) => offer.areaM2),
    landM2: known(({ offer }) => offer.landM2),
    rooms: known(({ offer }) => offer.rooms),
    floor,
    // Sites disagree on it, and one site's total must not fall below another's floor.
    floorsTotal: known(({ offer }) =>
      (offer.floorsTotal ?? 0) >= (floor ?? 0) ? offer.floorsTotal : null,
    ),
    address: known(({ offer }) => offer.address && withoutFlatNumber(offer.address)),
    region: known(({ place }) => place.region),
    district: known(({ place }) => place.district),
    settlement: known(({ place }) => place.settlement),
    street: known(({ place }) => place.street),
    metro: distinctNames(ranked.flatMap(({ place }) => place.metro)),
    lat: place.lat,
    lng: place.lng,
    locationPrecision: place.standsFor ?? (place.precision === 'pin' ? 'house' : place.precision),
    photos: ranked.find(({ offer }) => offer.photos.length > 0)?.offer.photos ?? [],
  };
}
