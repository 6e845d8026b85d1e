import { MEASURES, type Measure, type ResultCounts } from '@kvartal/shared';
import {
  addSlot,
  countSlots,
  dropSlot,
  emptyBitset,
  hasSlot,
  intersect,
  unite,
  type Bitset,
} from './bitset.ts';
import { buildEach, mergeColumns, type Columns } from './columns.ts';
import { giveWay } from './pacing.ts';
import { Patches } from './patches.ts';
import type { Plan } from './plan.ts';
import { countAtMost, sortedPositions } from './sorting.ts';
import { ValueBins } from './value-bins.ts';

/** Listings of one deal and type, packed once. They can be removed, and nothing else changes. */
export class Segment {
  liveCount: number;
  /** What the last `match` found. Queries are synchronous, so one bitset serves them all. */
  readonly matches: Bitset;
  readonly patches: Patches;
  private readonly scratch: Bitset;
  private readonly sortedIds: Uint32Array;
  private readonly slotsByRisingId: Uint32Array;

  static async pack(parts: Columns[]): Promise<Segment> {
    const columns = await mergeColumns(parts);
    await giveWay();
    const bins = await buildEach(MEASURES, (measure) => new ValueBins(columns.numbers[measure]));
    return new Segment(columns, bins);
  }

  private constructor(
    readonly columns: Columns,
    readonly bins: Record<Measure, ValueBins>,
  ) {
    const { ids, numbers } = columns;
    this.liveCount = ids.length;
    this.matches = emptyBitset(ids.length);
    this.scratch = emptyBitset(ids.length);
    this.patches = new Patches(numbers.lat, numbers.lng);
    this.slotsByRisingId = sortedPositions(ids);
    this.sortedIds = this.slotsByRisingId.map((slot) => ids[slot]!);
  }

  remove(id: number): void {
    const at = countAtMost(this.sortedIds, id) - 1;
    if (at < 0 || this.sortedIds[at] !== id) return;
    const slot = this.slotsByRisingId[at]!;
    if (hasSlot(this.columns.live, slot)) this.liveCount--;
    dropSlot(this.columns.live, slot);
  }

  carriesPlace(place: number): boolean {
    const { places, live } = this.columns;
    return places.slotsOf(place).some((slot) => hasSlot(live, slot));
  }

  /** Fills `matches`. Whole-word steps come first, to leave few slots for the checks by value. */
  match({ ranges, tagChoices, placeChoices, bounds, circle }: Plan): ResultCounts {
    const { matches, scratch, columns, bins, patches } = this;
    matches.set(columns.live);
    for (const tags of tagChoices) {
      scratch.set(columns.tags[tags[0]!]);
      for (const tag of tags.slice(1)) unite(scratch, columns.tags[tag]);
      intersect(matches, scratch);
    }
    for (const places of placeChoices) {
      scratch.fill(0);
      for (const place of places) {
        const slots = columns.places.slotsOf(place);
        for (let at = 0; at < slots.length; at++) addSlot(scratch, slots[at]!);
      }
      intersect(matches, scratch);
    }
    for (const { measure, min, max } of ranges) bins[measure].keepRoughly(matches, min, max);
    for (const { measure, min, max } of ranges) bins[measure].trim(matches, min, max);
    const withoutPosition = countSlots(matches, patches.located);
    if (bounds) patches.keepWithin(matches, bounds);
    if (circle) patches.keepNear(matches, circle.centre, circle.km);
    return { total: countSlots(matches), withoutPosition };
  }
}
