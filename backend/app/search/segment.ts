import { MEASURES, type Measure, type ResultCounts, type Tag } from '@kvartal/shared';
import {
  countSlots,
  dropSlot,
  emptyBitset,
  hasSlot,
  intersect,
  subtract,
  unite,
  type Bitset,
} from './bitset.ts';
import { buildEach, mergeColumns, type Columns } from './columns.ts';
import { FactColumn } from './fact-column.ts';
import { SlotCells } from './location/slot-cells.ts';
import { yieldToEventLoop } from './pacing.ts';
import { Patches } from './patches.ts';
import type { FactTest, Plan } from './plan.ts';
import { Postings } from './postings.ts';
import { SortedColumn } from './sorted-column.ts';
import { partitionPoint, sortedPositions } from './sorting.ts';

/** Slots fit 16 bits, a bitset fits the processor's nearest cache, and packing is never long. */
export const MAX_SEGMENT_SIZE = 2 ** 16;

/** Queries are synchronous, so all segments share it, and it stays in the processor's cache. */
const SCRATCH = emptyBitset(MAX_SEGMENT_SIZE);
const NOTHING: ResultCounts = { total: 0, withoutPosition: 0 };

export type SavedSegment = ReturnType<Segment['save']>;

/** Listings of one deal and type, packed once. They can be removed, and nothing else changes. */
export class Segment {
  liveCount: number;
  /** What the last `match` found. Queries are synchronous, so one bitset serves them all. */
  readonly matches: Bitset;
  matchCount = 0;
  readonly patches: Patches;
  readonly cells: SlotCells;
  private readonly scratch: Bitset;

  static async pack(parts: Columns[]): Promise<Segment> {
    const columns = await mergeColumns(parts);
    await yieldToEventLoop();
    const slotsByRisingId = new Uint16Array(sortedPositions(columns.ids));
    const sorted = await buildEach(MEASURES, (measure) =>
      SortedColumn.of(columns.numbers[measure], slotsByRisingId),
    );
    return new Segment(columns, sorted, slotsByRisingId);
  }

  static async restore({ facts, places, rising, slotsByRisingId, ...plain }: SavedSegment) {
    const size = plain.ids.length;
    const columns = {
      ...plain,
      facts: new Map(facts.map(([fact, groups]) => [fact, new FactColumn(groups, size)])),
      places: new Postings(places),
    };
    const sorted = await buildEach(
      MEASURES,
      (measure) => new SortedColumn(plain.numbers[measure], rising.get(measure)!),
    );
    return new Segment(columns, sorted, slotsByRisingId);
  }

  private constructor(
    readonly columns: Columns<FactColumn>,
    readonly sorted: Record<Measure, SortedColumn>,
    private readonly slotsByRisingId: Uint16Array,
  ) {
    const { ids, numbers, live } = columns;
    this.liveCount = countSlots(live);
    this.matches = emptyBitset(ids.length);
    this.scratch = SCRATCH.subarray(0, this.matches.length);
    this.patches = new Patches(numbers.lat, numbers.lng);
    this.cells = new SlotCells(columns, this.patches, this.scratch);
  }

  /** As plain data, which later removals do not reach. */
  save() {
    const { facts, places, live, ...plain } = this.columns;
    const orders = Object.entries(this.sorted) as [Measure, SortedColumn][];
    return {
      ...plain,
      live: live.slice(),
      facts: [...facts].map(([fact, { groups }]) => [fact, groups] as const),
      places: places.groups,
      rising: new Map(orders.map(([measure, column]) => [measure, column.slotsInOrder(1)])),
      slotsByRisingId: this.slotsByRisingId,
    };
  }

  remove(id: number): void {
    const { ids, live } = this.columns;
    const slots = this.slotsByRisingId;
    if (id < ids[slots[0]!]! || id > ids[slots[slots.length - 1]!]!) return;
    const slot = slots[partitionPoint(slots.length, (at) => ids[slots[at]!]! < id)]!;
    if (ids[slot] !== id || !hasSlot(live, slot)) return;
    dropSlot(live, slot);
    this.liveCount--;
  }

  carriesPlace(place: number): boolean {
    const { places, live } = this.columns;
    return places.slotsOf(place).some((slot) => hasSlot(live, slot));
  }

  private keepTagged([first, ...others]: Tag[]): void {
    const { matches, scratch, columns } = this;
    if (others.length === 0) return intersect(matches, columns.tags[first!]);
    scratch.set(columns.tags[first!]);
    for (const tag of others) unite(scratch, columns.tags[tag]);
    intersect(matches, scratch);
  }

  private keepPassing(test: FactTest): void {
    const { matches, scratch } = this;
    const column = this.columns.facts.get(test.fact);
    scratch.fill(0);
    if ('codes' in test) for (const code of test.codes) column?.flipRange(scratch, code, code);
    else column?.flipRange(scratch, test.min, test.max);
    if (!test.orUnknown) return intersect(matches, scratch);
    // Flipping all that state the fact leaves those that state it and fail.
    column?.flipRange(scratch, -Infinity, Infinity);
    subtract(matches, scratch);
  }

  /** Fills `matches`, unless the total is 0. */
  match({ ranges, tagChoices, location, facts, bounds, circle }: Plan): ResultCounts {
    const { matches, columns, sorted, patches } = this;
    matches.set(columns.live);
    for (const { measure, min, max } of ranges)
      if (!sorted[measure].keepRange(matches, min, max)) return NOTHING;
    for (const tags of tagChoices) this.keepTagged(tags);
    for (const test of facts) this.keepPassing(test);
    // Last, since it costs a look-up for each match that is left.
    this.cells.narrow(matches, location);
    const withoutPosition = countSlots(matches, patches.located);
    if (bounds) patches.keepWithin(matches, bounds);
    if (circle) patches.keepNear(matches, circle.centre, circle.km);
    this.matchCount = countSlots(matches);
    return { total: this.matchCount, withoutPosition };
  }
}
