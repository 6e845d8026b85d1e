import { MEASURED_ORDERS, type CatalogueQuery, type GeoPoint } from '@kvartal/shared';
import { firstSlot, hasSlot } from './bitset.ts';
import { offerByCommute } from './commute-order.ts';
import { chordOf, unitVector } from './patches.ts';
import type { Plan } from './plan.ts';
import type { Segment } from './segment.ts';
import { partitionPoint } from './sorting.ts';
import { TopK } from './top-k.ts';

/** Looking up a match's value costs about this many steps along a sorted column. */
const STEPS_PER_LOOK_UP = 3;
/** A walk that meets no match looks this often whether it has left the page behind. */
const STEPS_PER_CHECK = 128;

type Order = (typeof MEASURED_ORDERS)[keyof typeof MEASURED_ORDERS];

const keyOf = (value: number, sign: number) => (Number.isNaN(value) ? Infinity : value * sign);

function offerEveryMatch({ matches, columns }: Segment, { measure, sign }: Order, list: TopK) {
  const values = columns.numbers[measure];
  for (let word = 0; word < matches.length; word++) {
    for (let bits = matches[word]!; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(word, bits);
      const key = keyOf(values[slot]!, sign);
      if (key <= list.worstKey) list.offer(key, columns.ids[slot]!, columns, slot);
    }
  }
}

/**
 * Walks the sorted column from the cursor, which ends quickly when matches are common.
 * Once the walk has cost as much as looking at every match would, it does that instead.
 */
function offerByMeasure(segment: Segment, order: Order, plan: Plan, list: TopK): void {
  const { matches, matchCount, columns, sorted } = segment;
  const { measure, sign } = order;
  const { ids } = columns;
  const values = columns.numbers[measure];
  const slots = sorted[measure].slotsInOrder(sign);
  const range = plan.ranges.find((other) => other.measure === measure);
  const leastKey = range ? (sign === 1 ? range.min : -range.max) : -Infinity;
  const keyAt = (at: number) => keyOf(values[slots[at]!]!, sign);
  const isBefore = (at: number) =>
    keyAt(at) < leastKey || list.isPassed(keyAt(at), ids[slots[at]!]!);
  const from = isBefore(0) ? partitionPoint(slots.length, isBefore) : 0;
  const end = Math.min(slots.length, from + matchCount * STEPS_PER_LOOK_UP + matches.length);
  for (let at = from; at < end; at++) {
    const slot = slots[at]!;
    const isMatch = hasSlot(matches, slot);
    if (!isMatch && at % STEPS_PER_CHECK !== 0) continue;
    const key = keyOf(values[slot]!, sign);
    if (list.isBeyond(key, ids[slot]!)) return;
    if (isMatch) list.offer(key, ids[slot]!, columns, slot);
  }
  if (end < slots.length) offerEveryMatch(segment, order, list);
}

/**
 * A patch with a match, wholly beyond the cursor, promises one listing within its far side.
 * So the page lies within the reach of as many such patches as it has places.
 */
function reachOfPage(segments: Segment[], point: GeoPoint, list: TopK): number {
  const from = unitVector(point);
  const passed = list.after.key < 0 ? -Infinity : chordOf(list.after.key);
  const farSides = new TopK(list.size);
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

function offerByDistance(segments: Segment[], point: GeoPoint, list: TopK): void {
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
        if (slot < patches.located)
          list.offer(patches.kmTo(slot, point), columns.ids[slot]!, columns, slot);
      }
      reach = Math.min(reach, chordOf(list.worstKey));
    }
  }
}

function offerWithoutPoint({ matches, patches, columns }: Segment, list: TopK): void {
  for (let slot = patches.located; slot < columns.ids.length; slot++)
    if (hasSlot(matches, slot)) list.offer(Infinity, columns.ids[slot]!, columns, slot);
}

/** Fills the list from the segments' matches, in the query's order. */
export function rankMatches(
  segments: Segment[],
  { sort, near }: CatalogueQuery,
  plan: Plan,
  list: TopK,
) {
  if (sort === 'commute') return offerByCommute(segments, plan.location.commute!.area, list);
  if (sort !== 'distance') {
    for (const segment of segments) offerByMeasure(segment, MEASURED_ORDERS[sort], plan, list);
    return;
  }
  if (near) offerByDistance(segments, near, list);
  if (list.ranks.length < list.size)
    for (const segment of segments) offerWithoutPoint(segment, list);
}
