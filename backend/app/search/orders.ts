import { MEASURED_ORDERS, type CatalogueQuery, type GeoPoint, type Measure } from '@kvartal/shared';
import { firstSlot, hasSlot } from './bitset.ts';
import { chordOf, unitVector } from './patches.ts';
import type { Segment } from './segment.ts';
import { Shortlist } from './shortlist.ts';

/** Each round takes this many times more bins, so that sparse matches need few rounds. */
const ROUND_GROWTH = 4;

/** Offers the matches in bins `from` up to `to`. */
function offerBins(segment: Segment, order: Order, from: number, to: number, list: Shortlist) {
  const { values, below } = segment.bins[order.measure];
  const { matches, columns } = segment;
  const lower = below[from]!;
  const upper = below[to]!;
  for (let word = 0; word < matches.length; word++) {
    for (let bits = matches[word]! & upper[word]! & ~lower[word]!; bits !== 0; bits &= bits - 1) {
      const slot = firstSlot(word, bits);
      const key = values[slot]! * order.sign;
      if (key <= list.worstKey) list.offer(key, columns.ids[slot]!);
    }
  }
}

interface Order {
  measure: Measure;
  sign: 1 | -1;
}

/** Walks the bins outwards from the cursor until no further bin can improve the page. */
function offerByMeasure(segment: Segment, order: Order, list: Shortlist): void {
  const bins = segment.bins[order.measure];
  const rising = order.sign === 1;
  let [low, high] = [0, bins.lows.length];
  for (let span = 1; ; span *= ROUND_GROWTH) {
    const { from, to } = rising
      ? bins.overlapping(list.after.key, list.worstKey)
      : bins.overlapping(-list.worstKey, -list.after.key);
    [low, high] = [Math.max(low, from), Math.min(high, to)];
    if (low >= high) return;
    const taken = Math.min(span, high - low);
    if (rising) offerBins(segment, order, low, (low += taken), list);
    else offerBins(segment, order, (high -= taken), high + taken, list);
  }
}

function offerWithoutValue(segment: Segment, measure: Measure, list: Shortlist): void {
  const { matches, columns, bins } = segment;
  const valued = bins[measure].below.at(-1)!;
  for (let word = 0; word < matches.length; word++)
    for (let bits = matches[word]! & ~valued[word]!; bits !== 0; bits &= bits - 1)
      list.offer(Infinity, columns.ids[firstSlot(word, bits)]!);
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
export function rankMatches(segments: Segment[], { sort, near }: CatalogueQuery, list: Shortlist) {
  const hasRoom = () => list.ranks.length < list.size;
  if (sort === 'distance') {
    if (near) offerByDistance(segments, near, list);
    if (hasRoom()) for (const segment of segments) offerWithoutPoint(segment, list);
    return;
  }
  const order = MEASURED_ORDERS[sort];
  for (const segment of segments) offerByMeasure(segment, order, list);
  if (hasRoom()) for (const segment of segments) offerWithoutValue(segment, order.measure, list);
}
