import {
  EARTH_RADIUS_KM,
  greatCircleKm,
  RADIANS_PER_DEGREE,
  type ClusterGrid,
  type GeoBounds,
  type GeoPoint,
} from '@kvartal/shared';
import {
  dropSlot,
  dropSlotsFrom,
  firstSlot,
  SLOTS_PER_WORD,
  wordsFor,
  type Bitset,
} from './bitset.ts';
import type { Numbers } from './columns.ts';

/** Covers rounding, so that a ball never misses one of its points. About 6 mm. */
const BALL_MARGIN = 1e-9;

type Vector = [x: number, y: number, z: number];

export function unitVector({ lat, lng }: GeoPoint): Vector {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
}

/** The straight line through a unit globe between two points this far apart on the ground. */
export function chordOf(km: number): number {
  return km === Infinity ? km : 2 * Math.sin(Math.min(km / EARTH_RADIUS_KM, Math.PI) / 2);
}

/**
 * Slots follow a space-filling curve, so the 32 of each word lie in a small patch of the map.
 * A box and a ball around the patch settle most words without a look at their points.
 */
export class Patches {
  /** The slots before this one have a point. */
  readonly located: number;
  readonly words: number;
  /** West, south, east and north of each word. */
  private readonly boxes: Float64Array;
  /** Centre (as a unit vector) and radius (as a chord) of each word. */
  private readonly balls: Float64Array;

  constructor(
    readonly lat: Numbers,
    readonly lng: Numbers,
  ) {
    this.located = lat.findLastIndex((value) => !Number.isNaN(value)) + 1;
    this.words = wordsFor(this.located);
    this.boxes = new Float64Array(this.words * 4);
    this.balls = new Float64Array(this.words * 4);
    for (let word = 0; word < this.words; word++) this.enclose(word);
  }

  private enclose(word: number): void {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    const end = Math.min(this.located, (word + 1) * SLOTS_PER_WORD);
    for (let slot = word * SLOTS_PER_WORD; slot < end; slot++) {
      west = Math.min(west, this.lng[slot]!);
      east = Math.max(east, this.lng[slot]!);
      south = Math.min(south, this.lat[slot]!);
      north = Math.max(north, this.lat[slot]!);
    }
    const widest = Math.cos(Math.max(0, south, -north) * RADIANS_PER_DEGREE);
    const diagonal = Math.hypot(north - south, (east - west) * widest) * RADIANS_PER_DEGREE;
    const centre = unitVector({ lat: (south + north) / 2, lng: (west + east) / 2 });
    this.boxes.set([west, south, east, north], word * 4);
    this.balls.set([...centre, diagonal / 2 + BALL_MARGIN], word * 4);
  }

  chordToCentre(word: number, from: Vector): number {
    const x = this.balls[word * 4]! - from[0];
    const y = this.balls[word * 4 + 1]! - from[1];
    const z = this.balls[word * 4 + 2]! - from[2];
    return Math.sqrt(x * x + y * y + z * z);
  }

  radius(word: number): number {
    return this.balls[word * 4 + 3]!;
  }

  liesInOneCell(word: number, grid: ClusterGrid): boolean {
    const { boxes } = this;
    const at = word * 4;
    return grid.cellOf(boxes[at + 1]!, boxes[at]!) === grid.cellOf(boxes[at + 3]!, boxes[at + 2]!);
  }

  kmTo(slot: number, from: GeoPoint): number {
    return greatCircleKm(from, { lat: this.lat[slot]!, lng: this.lng[slot]! });
  }

  /** Drops the slots with no point, and the words whose patches lie wholly outside. */
  dropWordsOutside(slots: Bitset, { west, south, east, north }: GeoBounds): void {
    const { boxes } = this;
    dropSlotsFrom(slots, this.located);
    for (let word = 0, at = 0; word < this.words; word++, at += 4) {
      if (slots[word] === 0) continue;
      if (
        boxes[at]! > east ||
        boxes[at + 2]! < west ||
        boxes[at + 1]! > north ||
        boxes[at + 3]! < south
      )
        slots[word] = 0;
    }
  }

  keepWithin(slots: Bitset, { west, south, east, north }: GeoBounds): void {
    const { boxes, lat, lng } = this;
    dropSlotsFrom(slots, this.located);
    for (let word = 0; word < this.words; word++) {
      if (slots[word] === 0) continue;
      const left = boxes[word * 4]!;
      const bottom = boxes[word * 4 + 1]!;
      const right = boxes[word * 4 + 2]!;
      const top = boxes[word * 4 + 3]!;
      if (left > east || right < west || bottom > north || top < south) slots[word] = 0;
      else if (left < west || right > east || bottom < south || top > north) {
        for (let bits = slots[word]!; bits !== 0; bits &= bits - 1) {
          const slot = firstSlot(word, bits);
          if (lng[slot]! < west || lng[slot]! > east || lat[slot]! < south || lat[slot]! > north)
            dropSlot(slots, slot);
        }
      }
    }
  }

  keepNear(slots: Bitset, point: GeoPoint, km: number): void {
    const from = unitVector(point);
    const reach = chordOf(km);
    dropSlotsFrom(slots, this.located);
    for (let word = 0; word < this.words; word++) {
      if (slots[word] === 0) continue;
      const beyond = this.chordToCentre(word, from) - reach;
      if (beyond > this.radius(word)) slots[word] = 0;
      else if (beyond > -this.radius(word)) {
        for (let bits = slots[word]!; bits !== 0; bits &= bits - 1) {
          const slot = firstSlot(word, bits);
          if (this.kmTo(slot, point) > km) dropSlot(slots, slot);
        }
      }
    }
  }
}
