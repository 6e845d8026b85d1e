import { greatCircleKm, PROPERTY_KIND_RULES } from '@kvartal/shared';
import { parseAddress, sameAddress } from '../../places/index.ts';
import type { MatchFields } from './fields.ts';

export const AREA_TOLERANCE = 0.02;
export const SAME_SPOT_KM = 0.03;
const LAND_TOLERANCE = 0.05;
const CLOSE_PRICE_TOLERANCE = 0.05;
const MAX_PRICE_RATIO = 1.5;
/** Sellers correct an area or their land, or count the balcony; a greater change is another home. */
const AREA_CORRECTION = 0.2;
/** Developers redraw plots, and keep one offer for a village's plot of the day. */
const PLOT_CORRECTION = 0.5;
const PIN_CORRECTION_KM = 1;

/** An offer as merging sees it. */
export interface Comparable {
  source: string;
  price: number;
  phone: string | null;
  traits: MatchFields;
  /** Its point is one that its source gives to several homes. */
  crowded: boolean;
}

/** Inclusive, and relative to the larger. The epsilon keeps 50 and 49 within 2% in floating point. */
function within(a: number, b: number, tolerance: number): boolean {
  return Math.abs(a - b) <= Math.max(a, b) * tolerance + 1e-9;
}

function apart(a: number | undefined, b: number | undefined, tolerance: number): boolean {
  return a !== undefined && b !== undefined && !within(a, b, tolerance);
}

function differ<Value>(a: Value | undefined, b: Value | undefined): boolean {
  return a !== undefined && b !== undefined && a !== b;
}

function roomsApart(a: MatchFields, b: MatchFields): number {
  return a.rooms === undefined || b.rooms === undefined ? 0 : Math.abs(a.rooms - b.rooms);
}

function kmApart(a: MatchFields, b: MatchFields): number | null {
  return a.point && b.point ? greatCircleKm(a.point, b.point) : null;
}

function shareAddress(a: MatchFields, b: MatchFields, km: number | null): boolean {
  if (!a.address || !b.address) return false;
  const pinsApartKm = a.point?.isPin && b.point?.isPin ? km : null;
  if (a.address === b.address && pinsApartKm === null) return true;
  return sameAddress(parseAddress(a.address), parseAddress(b.address), pinsApartKm);
}

function samePlace(a: Comparable, b: Comparable): boolean {
  const km = kmApart(a.traits, b.traits);
  const pointCounts = a.price === b.price || !(a.crowded || b.crowded);
  return (pointCounts && km !== null && km <= SAME_SPOT_KM) || shareAddress(a.traits, b.traits, km);
}

/** A known fact shows two properties, whatever the prices and sellers. */
function factsClash(a: MatchFields, b: MatchFields, landTolerance: number): boolean {
  return (
    a.dealType !== b.dealType ||
    differ(a.floor, b.floor) ||
    roomsApart(a, b) >= 2 ||
    differ(a.unitNumber, b.unitNumber) ||
    differ(a.cadastralNumber, b.cadastralNumber) ||
    differ(a.share, b.share) ||
    apart(a.landM2, b.landM2, landTolerance)
  );
}

/** The three conditions hold, and no fact or price speaks against them. */
export function looksLikeOneHome(a: Comparable, b: Comparable): boolean {
  const [one, other] = [a.traits, b.traits];
  return (
    one.propertyType === other.propertyType &&
    one.areaM2 !== undefined &&
    other.areaM2 !== undefined &&
    within(one.areaM2, other.areaM2, AREA_TOLERANCE) &&
    !factsClash(one, other, LAND_TOLERANCE) &&
    Math.max(a.price, b.price) <= MAX_PRICE_RATIO * Math.min(a.price, b.price) &&
    (roomsApart(one, other) === 0 || within(a.price, b.price, CLOSE_PRICE_TOLERANCE)) &&
    samePlace(a, b)
  );
}

/** By phone, else by name; null when neither is known of both. */
function sameSeller(a: Comparable, b: Comparable): boolean | null {
  if (a.phone && b.phone) return a.phone === b.phone;
  const [name, otherName] = [a.traits.sellerName, b.traits.sellerName];
  return name && otherName ? name === otherName : null;
}

/** The one case in which a source has two live offers for one home. */
export function areRivalAgents(a: Comparable, b: Comparable): boolean {
  return (
    a.traits.propertyType === 'flat' &&
    a.traits.floor !== undefined &&
    a.traits.floor === b.traits.floor &&
    (a.traits.areaM2 === b.traits.areaM2 || a.price === b.price) &&
    within(a.price, b.price, CLOSE_PRICE_TOLERANCE) &&
    sameSeller(a, b) === false
  );
}

/** A repost's price continues the old offer's if the seller is the same, or unknown on both. */
export function continuesPriceOf(repost: Comparable, old: Comparable): boolean {
  const isAnonymous = ({ phone, traits }: Comparable) => !phone && !traits.sellerName;
  return sameSeller(repost, old) ?? (isAnonymous(repost) && isAnonymous(old));
}

function hasMoved(before: MatchFields, now: MatchFields): boolean {
  const km = kmApart(before, now);
  if (before.address && now.address) {
    return (km === null || km > SAME_SPOT_KM) && !shareAddress(before, now, null);
  }
  return km !== null && km > PIN_CORRECTION_KM;
}

/** A source has put an old id on another property, as against correcting the offer. */
export function isAnotherProperty(before: MatchFields, now: MatchFields): boolean {
  return (
    factsClash(before, now, AREA_CORRECTION) ||
    // A new-build becomes a flat, and a house is relabelled a cottage, without being another home.
    PROPERTY_KIND_RULES[before.propertyType].title !==
      PROPERTY_KIND_RULES[now.propertyType].title ||
    apart(
      before.areaM2,
      now.areaM2,
      now.propertyType === 'plot' ? PLOT_CORRECTION : AREA_CORRECTION,
    ) ||
    hasMoved(before, now)
  );
}

/** A known offer, as it now is, cannot be for the same home as this other offer of its listing. */
export function contradicts(now: MatchFields, other: MatchFields): boolean {
  return (
    factsClash(now, other, AREA_CORRECTION) || apart(now.areaM2, other.areaM2, AREA_CORRECTION)
  );
}
