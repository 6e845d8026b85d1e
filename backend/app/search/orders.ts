import { MEASURED_ORDERS, type CatalogueQuery, type GeoPoint, type Measure } from '@kvartal/shared';
import { firstSlot, hasSlot } from './bitset.ts';
import { chordOf, unitVector } from './patches.ts';
import type { Plan } from './plan.ts';
import type { Segment } from './segment.ts';
import { Shortlist } from './shortlist.ts';

/** Looking up a match's value costs about this many steps along a sorted column. */
const STEPS_PER_LOOK_UP = 3;

type Order = (typeof MEASURED_ORDERS)[keyof typeof MEASURED_ORDERS];

function offerEveryMatch({ matches, columns }: Segment, { measure, sign }: Order, list: Shortlist) {
  const values = columns.numbers[measure];
  for (let word = 0; word < matches.length; word++) {
    for (let bits = matches[word]!; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(word, bits);
      const key = values[slot]! * sign;
      if (key <= list.worstKey) list.offer(key, columns.ids[slot]!);
    }
  }
}

/**
 * Walks the sorted column from the cursor, which ends quickly when matches are common.
 * Once the walk has cost as much as looking at every match would, it does that instead.
 */
function offerByMeasure(segment: Segment, order: Order, plan: Plan, list: Shortlist): void {
  const { matches, matchCount, columns } = segment;
  const { measure, sign } = order;
  const column = segment.sorted[measure];
  const { slots, values } = column;
  const range = plan.ranges.find((other) => other.measure === measure);
  const { from, to } = column.stretch(
    Math.max(range?.min ?? -Infinity, sign === 1 ? list.after.key : -list.worstKey),
    Math.min(range?.max ?? Infinity, sign === 1 ? list.worstKey : -list.after.key),
  );
  const steps = Math.min(to - from, matchCount * STEPS_PER_LOOK_UP + matches.length);
  for (let step = 0, at = sign === 1 ? from : to - 1; step < steps; step++, at += sign) {
    const slot = slots[at]!;
    if (!hasSlot(matches, slot)) continue;
    const key = values[slot]! * sign;
    if (key > list.worstKey) return;
    list.offer(key, columns.ids[slot]!);
  }
  if (steps < to - from) offerEveryMatch(segment, order, list);
}

function offerWithoutValue(segment: Segment, measure: Measure, list: Shortlist): void {
  const { slots, valued } = segment.sorted[measure];
  for (let at = valued; at < slots.length; at++)
    if (hasSlot(segment.matches, slots[at]!))
      list.offer(Infinity, segment.columns.ids[slots[at]!]!);
}

/**
 * A patch with a match, wholly beyond the cursor, promises one listing within its far side.
 * So the page lies within the reach of as many such patches as it has places.
 */
function reachOfPage(segments: Segment[], point: GeoPoint, list: Shortlist): number {
  const from = unitVector(point);
  const passed = list.after.key < 0 ? -Infinity : chordOf(list.after.key);
  const farSides = new Shortlist(list.size);
  for (const { matches, patches } of segments) {
    // The last word may have matches that all lack a point.
    for (let word = 0; word < patches.located >>> 5; word++) {
      if (matches[word] === 0) continue;
      const centre = patches.chordToCentre(word, from);
      const radius = patches.radius(word);
      if (centre + radius < farSides.worstKey && centre - radius > passed)
        farSides.offer(centre + radius, word);
    }
  }
  return farSides.worstKey;
}

function offerByDistance(segments: Segment[], point: GeoPoint, list: Shortlist): void {
  const from = unitVector(point);
  const passed = chordOf(Math.max(0, list.after.key));
  let reach = reachOfPage(segments, point, list);
  for (const { matches, patches, columns } of segments) {
    for (let word = 0; word < patches.words; word++) {
      if (matches[word] === 0) continue;
      const centre = patches.chordToCentre(word, from);
      if (centre - patches.radius(word) > reach || centre + patches.radius(word) < passed) continue;
      for (let bits = matches[word]!; bits !== 0; bits &= bits - 1) {
        const slot = firstSlot(word, bits);
        if (slot < patches.located) list.offer(patches.kmTo(slot, point), columns.ids[slot]!);
      }
      reach = Math.min(reach, chordOf(list.worstKey));
    }
  }
}

function offerWithoutPoint({ matches, patches, columns }: Segment, list: Shortlist): void {
  for (let slot = patches.located; slot < columns.ids.length; slot++)
    if (hasSlot(matches, slot)) list.offer(Infinity, columns.ids[slot]!);
}

/** Fills the shortlist from the segments' matches, in the query's order. */
export function rankMatches(
  segments: Segment[],
  { sort, near }: CatalogueQuery,
  plan: Plan,
  list: Shortlist,
) {
  const hasRoom = () => list.ranks.length < list.size;
  if (sort === 'distance') {
    if (near) offerByDistance(segments, near, list);
    if (hasRoom()) for (const segment of segments) offerWithoutPoint(segment, list);
    return;
  }
  const order = MEASURED_ORDERS[sort];
  for (const segment of segments) offerByMeasure(segment, order, plan, list);
  if (hasRoom()) for (const segment of segments) offerWithoutValue(segment, order.measure, list);
}
