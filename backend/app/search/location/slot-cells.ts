import { cellAt, NO_CELL } from '@kvartal/shared';
import {
  addSlot,
  firstSlot,
  hasSlot,
  intersect,
  SLOTS_PER_WORD,
  subtract,
  type Bitset,
} from '../bitset.ts';
import type { Columns } from '../columns.ts';
import type { Patches } from '../patches.ts';
import type { CellSet } from './cell-set.ts';
import type { LocationPlan } from './location-plan.ts';

/** The cell of each of a segment's slots, by which it meets a query's places and minutes. */
export class SlotCells {
  private readonly cells: Uint32Array;

  constructor(
    private readonly columns: Columns,
    private readonly patches: Patches,
    private readonly scratch: Bitset,
  ) {
    const { numbers, tags, live } = columns;
    this.cells = new Uint32Array(live.length * SLOTS_PER_WORD);
    for (let slot = 0; slot < patches.located; slot++)
      if (hasSlot(tags.exactPoint, slot))
        this.cells[slot] = cellAt(numbers.lat[slot]!, numbers.lng[slot]!);
  }

  narrow(matches: Bitset, { places, nearMetro, commute }: LocationPlan): void {
    const { scratch } = this;
    if (places) {
      if (places.walks) {
        scratch.set(matches);
        this.keepWithin(scratch, places.walks);
      } else scratch.fill(0);
      for (const place of places.named) {
        const slots = this.columns.places.slotsOf(place);
        for (let at = 0; at < slots.length; at++) addSlot(scratch, slots[at]!);
      }
      for (const place of places.namedIfRough)
        for (const slot of this.columns.places.slotsOf(place))
          if (this.cells[slot] === NO_CELL) addSlot(scratch, slot);
      intersect(matches, scratch);
    }
    if (nearMetro) this.keepWithin(matches, nearMetro);
    if (commute) this.keepWithin(matches, commute.cells);
  }

  /** Visits the slots that lie in some cells, and drops them. */
  takeWithin(slots: Bitset, within: CellSet, visit: (slot: number, cell: number) => void): void {
    const { scratch } = this;
    scratch.set(slots);
    this.keepWithin(scratch, within);
    for (let word = 0; word < scratch.length; word++) {
      for (let bits = scratch[word]!; bits !== 0; bits &= bits - 1) {
        const slot = firstSlot(word, bits);
        visit(slot, this.cells[slot]!);
      }
    }
    subtract(slots, scratch);
  }

  private keepWithin(slots: Bitset, within: CellSet): void {
    const { cells, patches } = this;
    const { bits: wanted } = within;
    const bounds = within.bounds();
    if (!bounds) return void slots.fill(0);
    patches.dropWordsOutside(slots, bounds);
    for (let word = 0; word < patches.words; word++) {
      let kept = 0;
      // With no branch on the answer, which the processor could not guess.
      for (let bits = slots[word]!; bits !== 0; bits &= bits - 1) {
        const cell = cells[firstSlot(word, bits)]!;
        kept |= bits & -bits & -((wanted[cell >>> 5]! >>> cell) & 1);
      }
      slots[word] = kept;
    }
  }
}
