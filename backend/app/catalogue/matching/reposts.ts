import { REPOST_OVERLAP_DAYS, sameSeller } from '@kvartal/shared';
import { listAt } from '../../core/lists.ts';
import type { Pair, TrackedOffer } from './candidate.ts';
import { agree } from './compare.ts';
import { isBefore, overlap } from './timeline.ts';

export const wereShownTogether = (a: TrackedOffer, b: TrackedOffer) =>
  overlap(a.timeline, b.timeline, a.source === b.source);

/** A seller's new advert for a flat, which appeared shortly before the old one ended. */
function succeeds(next: TrackedOffer, old: TrackedOffer): boolean {
  const [{ start, end, endDay }, later] = [old.timeline, next.timeline];
  const oneSource = old.source === next.source;
  if (end === null || endDay - later.startDay > REPOST_OVERLAP_DAYS) return false;
  if (!isBefore(start, later.start, oneSource) || !isBefore(end, later.end, oneSource))
    return false;
  const [was, is] = [old.fields, next.fields];
  return (
    was.propertyType === 'flat' &&
    agree(was.floor, is.floor) &&
    was.rooms === is.rooms &&
    was.areaM2 === is.areaM2 &&
    (old.phone && next.phone
      ? old.phone === next.phone
      : agree(old.name, next.name) && agree(was.textKey, is.textKey)) &&
    wereShownTogether(old, next)
  );
}

/** Tells of two offers whether one is the only advert on its site that succeeds the other. */
export function soleSuccessions(pairs: readonly Pair[]) {
  const successors = new Map<TrackedOffer, TrackedOffer[]>();
  for (const [a, b] of pairs) {
    if (succeeds(a, b)) listAt(successors, b).push(a);
    if (succeeds(b, a)) listAt(successors, a).push(b);
  }
  const isSole = (next: TrackedOffer, old: TrackedOffer) => {
    const onSite = successors.get(old)?.filter(({ site }) => site === next.site);
    return onSite?.length === 1 && onSite[0] === next;
  };
  return (a: TrackedOffer, b: TrackedOffer) => isSole(a, b) || isSole(b, a);
}

/** Stricter than `sameSeller`: a fake and the real owner both say that they are the owner. */
export function isHiddenSeller(offer: TrackedOffer, hidden: TrackedOffer): boolean {
  if (offer.phone && hidden.phone) return offer.phone === hidden.phone;
  if (offer.name && hidden.name) return offer.name === hidden.name;
  return offer.site === hidden.site && sameSeller(offer, hidden);
}
