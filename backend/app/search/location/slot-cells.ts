import { cellAt, NO_CELL } from '@kvartal/shared';
import { addSlot, firstSlot, hasSlot, intersect, SLOTS_PER_WORD, type Bitset } from '../bitset.ts';
import type { Columns } from '../columns.ts';
import type { Patches } from '../patches.ts';
import type { TopK } from '../top-k.ts';
import type { LocationPlan } from './location-plan.ts';
import { NO_MINUTES, type MinutesGrid } from './minutes-grid.ts';

/** The cell of each of a segment's slots, by which it meets a query's places and minutes. */
export class SlotCells {
  private readonly cells: Uint32Array;

  constructor(
    private readonly columns: Columns,
    private readonly patches: Patches,
  ) {
    const { numbers, tags, live } = columns;
    this.cells = new Uint32Array(live.length * SLOTS_PER_WORD);
    for (let slot = 0; slot < patches.located; slot++)
      if (hasSlot(tags.exactPoint, slot))
        this.cells[slot] = cellAt(numbers.lat[slot]!, numbers.lng[slot]!);
  }

  narrow(matches: Bitset, scratch: Bitset, { places, nearMetro, commute }: LocationPlan): void {
    if (places) {
      if (places.walks) {
        scratch.set(matches);
        this.keepReached(scratch, places.walks);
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
    if (nearMetro) this.keepReached(matches, nearMetro);
    for (const grid of commute ?? []) this.keepReached(matches, grid);
  }

  /** Offers each match at its longest journey. */
  offerByCommute(matches: Bitset, grids: MinutesGrid[], list: TopK): void {
    const { cells } = this;
    const { ids } = this.columns;
    // There are at most three, and a repeat costs less than a loop over them.
    const first = grids[0]!.cells;
    const [second, third] = [grids[1]?.cells ?? first, grids[2]?.cells ?? first];
    let least = NO_MINUTES - Math.min(list.worstKey, NO_MINUTES);
    for (let word = 0; word < matches.length; word++) {
      for (let bits = matches[word]!; bits !== 0; bits &= bits - 1) {
        const slot = firstSlot(word, bits);
        const cell = cells[slot]!;
        if (first[cell]! < least || second[cell]! < least) continue;
        list.offer(NO_MINUTES - Math.min(first[cell]!, second[cell]!, third[cell]!), ids[slot]!);
        least = NO_MINUTES - Math.min(list.worstKey, NO_MINUTES);
      }
    }
  }

  private keepReached(slots: Bitset, grid: MinutesGrid): void {
    const { cells, patches } = this;
    const reached = grid.cells;
    patches.dropWordsOutside(slots, grid.bounds());
    for (let word = 0; word < patches.words; word++) {
      let kept = 0;
      for (let bits = slots[word]!; bits !== 0; bits &= bits - 1)
        kept |= bits & -bits & (-reached[cells[firstSlot(word, bits)]!]! >> 31);
      slots[word] = kept;
    }
  }
}
