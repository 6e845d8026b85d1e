import {
  CELL_COLUMNS,
  CELL_LAT,
  CELL_LNG,
  CELL_ROWS,
  cellCentre,
  NO_CELL,
  type GeoBounds,
} from '@kvartal/shared';
import { dropSlot, emptyBitset, SLOTS_PER_WORD } from '../bitset.ts';
import type { Footprint } from './footprints.ts';

const WORDS_PER_ROW = CELL_COLUMNS / SLOTS_PER_WORD;

/** A bit for each cell of the region: about 1 MB, of which a query touches a few rows. */
export class CellSet {
  readonly bits = emptyBitset(CELL_ROWS * CELL_COLUMNS);
  // The words that are set lie between these, and between these positions within a row.
  private first = this.bits.length;
  private last = -1;
  private left = WORDS_PER_ROW;
  private right = -1;

  clear(): this {
    this.bits.fill(0, this.first, this.last + 1);
    [this.first, this.last, this.left, this.right] = [this.bits.length, -1, WORDS_PER_ROW, -1];
    return this;
  }

  /** With `among`, adds only the cells that it has too. */
  add(footprint: Footprint, among?: CellSet): void {
    const { bits } = this;
    for (let at = 0; at < footprint.length; at += 2) {
      const word = footprint[at]!;
      const added = footprint[at + 1]! & (among ? among.bits[word]! : -1);
      if (added === 0) continue;
      if (bits[word] === 0) this.cover(word);
      bits[word]! |= added;
    }
    dropSlot(bits, NO_CELL);
  }

  /** Holds every cell of the set. Null if there is none. */
  bounds(): GeoBounds | null {
    if (this.last < 0) return null;
    const origin = cellCentre(0);
    return {
      west: origin.lng + (this.left * SLOTS_PER_WORD - 1) * CELL_LNG,
      east: origin.lng + (this.right + 1) * SLOTS_PER_WORD * CELL_LNG,
      south: cellCentre(this.first * SLOTS_PER_WORD).lat - CELL_LAT,
      north: cellCentre(this.last * SLOTS_PER_WORD).lat + CELL_LAT,
    };
  }

  private cover(word: number): void {
    this.first = Math.min(this.first, word);
    this.last = Math.max(this.last, word);
    this.left = Math.min(this.left, word % WORDS_PER_ROW);
    this.right = Math.max(this.right, word % WORDS_PER_ROW);
  }
}
