// Sites reuse ids, and sellers correct mistakes. This tells the two apart when a known id changes.
import { foldText, PROPERTY_KIND_RULES, type Offer } from '@kvartal/shared';
import { localitiesClash } from '../../places/address/compare.ts';
import { parseAddress, sameAddress, type AddressReading } from '../../places/index.ts';
import { apart, AREA_TOLERANCE, differ, kmApart, roomsApart, sharePoint } from './compare.ts';
import type { MatchFields } from './fields.ts';

/** Sellers correct an area or their land, or count the balcony. */
const AREA_CORRECTION = 0.2;
/** Developers redraw plots, and keep one offer for a village's plot of the day. */
const PLOT_CORRECTION = 0.5;
const PIN_CORRECTION_KM = 1;

export interface OfferVersion {
  offer: Offer;
  fields: MatchFields;
}

type Move = 'none' | 'houseNumber' | 'pin' | 'elsewhere';

/** «Одинцово» and «Одинцовский округ» begin alike. */
const STEM_LENGTH = 4;

function localityStems({ region, municipality, settlement }: AddressReading): string[] {
  const names = [municipality, settlement, region === 'moscow' ? 'Москва' : null];
  return names.flatMap((name) => (name ? foldText(name).slice(0, STEM_LENGTH) : []));
}

function otherLocality(was: AddressReading, is: AddressReading): boolean {
  if (localitiesClash(was, is) || differ(was.baseKey ?? undefined, is.baseKey ?? undefined))
    return true;
  const [old, now] = [localityStems(was), localityStems(is)];
  return old.length > 0 && now.length > 0 && !old.some((stem) => now.includes(stem));
}

function moveOf(before: OfferVersion, now: OfferVersion): Move {
  if (sharePoint(before.fields, now.fields)) return 'none';
  const km = kmApart(before.fields, now.fields);
  const pinMove = (km ?? 0) > PIN_CORRECTION_KM ? 'pin' : 'none';
  const [was, is] = [parseAddress(before.offer.address), parseAddress(now.offer.address)];
  if (was.key !== null && is.key !== null) {
    if (sameAddress(was, is)) return 'none';
    return was.baseKey === is.baseKey && !localitiesClash(was, is) ? 'houseNumber' : 'elsewhere';
  }
  // Without house numbers, pins that stay close outweigh a respelt village.
  if (km !== null && pinMove === 'none') return 'none';
  return otherLocality(was, is) ? 'elsewhere' : pinMove;
}

/** What a site keeps when its seller mends one field. */
function looksEdited({ offer: before }: OfferVersion, { offer: now }: OfferVersion): boolean {
  return (
    before.price === now.price ||
    (before.description !== '' && before.description === now.description) ||
    before.photos.some((photo) => now.photos.includes(photo))
  );
}

/** A source has put an old id on another property, as against correcting the offer. */
export function isAnotherProperty(before: OfferVersion, now: OfferVersion): boolean {
  const [was, is] = [before.fields, now.fields];
  // A new-build becomes a flat, and a house is relabelled a cottage, without being another home.
  const kindOf = ({ propertyType }: MatchFields) => PROPERTY_KIND_RULES[propertyType].title;
  if (was.dealType !== is.dealType || kindOf(was) !== kindOf(is)) return true;
  if (differ(was.cadastralNumber, is.cadastralNumber) || differ(was.share, is.share)) return true;
  if (apart(was.landM2, is.landM2, AREA_CORRECTION)) return true;
  const move = moveOf(before, now);
  if (move === 'elsewhere') return true;

  const changes = [
    move !== 'none',
    differ(was.floor, is.floor),
    differ(was.rooms, is.rooms),
    differ(was.unitNumber, is.unitNumber),
  ].filter(Boolean).length;
  if (apart(was.areaM2, is.areaM2, AREA_TOLERANCE)) {
    const bound = is.propertyType === 'plot' ? PLOT_CORRECTION : AREA_CORRECTION;
    // Developers give many flats one text, so only an unchanged price vouches for a far other area.
    const mistyped = before.offer.price === now.offer.price;
    return changes > 0 || (apart(was.areaM2, is.areaM2, bound) && !mistyped);
  }
  if (changes !== 1) return changes > 1;
  // Sellers count a kitchen or a partition as a room, or stop doing so.
  return roomsApart(was, is) !== 1 && !looksEdited(before, now);
}
