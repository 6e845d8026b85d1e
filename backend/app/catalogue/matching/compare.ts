// The rules that look only at what two offers say today.
import { greatCircleKm } from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';
import { parseAddress, sameAddress } from '../../places/index.ts';
import type { Candidate } from './candidate.ts';
import type { MatchFields } from './fields.ts';
import type { MergeRefusal } from './rules.ts';

export const AREA_TOLERANCE = 0.02;
export const SAME_SPOT_KM = 0.03;
const LAND_TOLERANCE = 0.05;

/** Inclusive, and relative to the larger. The epsilon keeps 50 and 49 within 2% in floating point. */
export function within(a: number, b: number, tolerance: number): boolean {
  return Math.abs(a - b) <= Math.max(a, b) * tolerance + 1e-9;
}

export function apart(a: number | undefined, b: number | undefined, tolerance: number): boolean {
  return a !== undefined && b !== undefined && !within(a, b, tolerance);
}

export function differ<Value>(a: Value | undefined, b: Value | undefined): boolean {
  return a !== undefined && b !== undefined && a !== b;
}

export function agree<Value>(a: Value | undefined, b: Value | undefined): boolean {
  return a !== undefined && a === b;
}

export function roomsApart(a: MatchFields, b: MatchFields): number {
  return a.rooms === undefined || b.rooms === undefined ? 0 : Math.abs(a.rooms - b.rooms);
}

export function kmApart(a: MatchFields, b: MatchFields): number | null {
  return a.point && b.point ? greatCircleKm(a.point, b.point) : null;
}

export function sharePoint(a: MatchFields, b: MatchFields): boolean {
  return (kmApart(a, b) ?? Infinity) <= SAME_SPOT_KM;
}

const readingOf = memoize(parseAddress);

export function shareAddress(a: MatchFields, b: MatchFields): boolean {
  if (!a.address || !b.address) return false;
  const pinsApartKm = a.point?.isPin && b.point?.isPin ? kmApart(a, b) : null;
  if (a.address === b.address && pinsApartKm === null) return true;
  return sameAddress(readingOf(a.address), readingOf(b.address), pinsApartKm);
}

/** A known fact that shows two properties, whatever the prices and sellers. */
export function clashOf(a: MatchFields, b: MatchFields): MergeRefusal | null {
  if (a.dealType !== b.dealType) return 'deal';
  if (differ(a.floor, b.floor)) return 'floor';
  if (roomsApart(a, b) >= 2) return 'rooms';
  if (differ(a.unitNumber, b.unitNumber)) return 'unit-number';
  if (differ(a.cadastralNumber, b.cadastralNumber)) return 'cadastral-number';
  return differ(a.share, b.share) ? 'share' : null;
}

/** Null if the three necessary conditions hold, and no fact speaks against them. */
export function whyNotAlike(a: MatchFields, b: MatchFields): MergeRefusal | null {
  if (a.propertyType !== b.propertyType) return 'property-type';
  if (a.areaM2 === undefined || b.areaM2 === undefined) return 'no-area';
  if (!within(a.areaM2, b.areaM2, AREA_TOLERANCE)) return 'area';
  if (apart(a.landM2, b.landM2, LAND_TOLERANCE)) return 'land';
  return clashOf(a, b) ?? (sharePoint(a, b) || shareAddress(a, b) ? null : 'place');
}

/** With close prices, the one case in which a site has two live adverts for one home. */
export function mayBeRivalAgents(a: Candidate, b: Candidate): boolean {
  return (
    a.fields.propertyType === 'flat' &&
    agree(a.fields.floor, b.fields.floor) &&
    (a.phone && b.phone ? a.phone !== b.phone : differ(a.name, b.name))
  );
}

/** One advert that reaches us through two of its site's sources. */
export function isSameAdvert(a: Candidate, b: Candidate): boolean {
  return a.source !== b.source && a.linkKey !== null && a.linkKey === b.linkKey;
}

/** Whether their pasts are worth comparing. Any two offers that can merge pass this. */
export function mayBeOneHome(a: Candidate, b: Candidate): boolean {
  const sideBySide = a.live && b.live && a.site === b.site;
  if (sideBySide && !mayBeRivalAgents(a, b) && !isSameAdvert(a, b)) return false;
  return whyNotAlike(a.fields, b.fields) === null;
}
