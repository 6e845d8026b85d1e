import {
  MEASURES,
  SEARCHED_FACTS,
  TAGS,
  type FactName,
  type PlaceDictionary,
  type SearchableListing,
  type SearchedFact,
  type Tag,
} from '@kvartal/shared';
import type { IndexedListing } from '../repositories/search-rows.ts';
import { addSlot, emptyBitset, firstSlot, fullBitset, hasSlot, type Bitset } from './bitset.ts';
import type { FactCodes } from './fact-codes.ts';
import { FactColumn, type StatedFact } from './fact-column.ts';
import { curvePosition } from './hilbert-curve.ts';
import { yieldToEventLoop } from './pacing.ts';
import { Postings } from './postings.ts';
import { sortedPositions } from './sorting.ts';

const NUMBERS = {
  ...MEASURES,
  lat: ({ lat, lng }: SearchableListing) => (lng === null ? null : lat),
  lng: ({ lat, lng }: SearchableListing) => (lat === null ? null : lng),
  // For the cards: the database would take as long to find these as to find a card itself.
  estimatePrice: ({ estimatePrice }: IndexedListing) => estimatePrice,
  estimateLow: ({ estimateLow }: IndexedListing) => estimateLow,
  estimateHigh: ({ estimateHigh }: IndexedListing) => estimateHigh,
};

/** NaN is a missing value. They take 32 bits only where that changes none of them. */
export type Numbers = Float64Array | Float32Array;

function narrowed(values: Float64Array): Numbers {
  const isExact = values.every((value) => Object.is(Math.fround(value), value));
  return isExact ? new Float32Array(values) : values;
}

/** Listings by column, one slot each. */
export interface Columns<Facts extends StatedFact = StatedFact> {
  ids: Uint32Array;
  numbers: Record<keyof typeof NUMBERS, Numbers>;
  tags: Record<Tag, Bitset>;
  /** Only the facts that some slot states. */
  facts: Map<SearchedFact, Facts>;
  places: Postings;
  /** The only part that changes: a slot leaves it when its listing changes or goes. */
  live: Bitset;
}

export async function buildEach<Name extends string, Entry, Built>(
  table: Record<Name, Entry>,
  build: (name: Name, entry: Entry) => Built,
): Promise<Record<Name, Built>> {
  const built: [Name, Built][] = [];
  for (const name of Object.keys(table) as Name[]) {
    built.push([name, build(name, table[name])]);
    await yieldToEventLoop();
  }
  return Object.fromEntries(built) as Record<Name, Built>;
}

/** Batches wait for their segment to fill, and most facts need two bytes meanwhile, not eight. */
function narrowest(codes: number[]) {
  const fit = codes.every((code) => code === (code & 0xffff));
  return fit ? new Uint16Array(codes) : new Float64Array(codes);
}

/** Goes by what each listing states, which is far less than the whole table of facts. */
function statedFactsOf(listings: IndexedListing[], factCodes: FactCodes) {
  const stated = new Map(
    SEARCHED_FACTS.map((fact) => [fact, { codes: [] as number[], slots: [] as number[] }]),
  );
  const storeys = stated.get('floorsTotal')!;
  listings.forEach(({ facts, floorsTotal }, slot) => {
    if (floorsTotal !== null) {
      storeys.codes.push(floorsTotal);
      storeys.slots.push(slot);
    }
    for (const name in facts) {
      const fact = name as FactName;
      const column = stated.get(fact);
      column?.codes.push(factCodes.codeOf(fact, facts[fact]!));
      column?.slots.push(slot);
    }
  });
  const packed = new Map<SearchedFact, StatedFact>();
  for (const [fact, { codes, slots }] of stated)
    if (slots.length > 0)
      packed.set(fact, { codes: narrowest(codes), slots: new Uint16Array(slots) });
  return packed;
}

export async function columnsOf(
  listings: IndexedListing[],
  dictionary: PlaceDictionary,
  factCodes: FactCodes,
): Promise<Columns> {
  const size = listings.length;
  const placeNumbers: number[] = [];
  const placeSlots: number[] = [];
  listings.forEach((listing, slot) => {
    for (const number of dictionary.numbersOf(listing)) {
      placeNumbers.push(number);
      placeSlots.push(slot);
    }
  });
  return {
    ids: new Uint32Array(listings.map(({ id }) => id)),
    numbers: await buildEach(NUMBERS, (_name, read) => {
      const values = new Float64Array(size);
      for (let slot = 0; slot < size; slot++) values[slot] = read(listings[slot]!) ?? NaN;
      return values;
    }),
    tags: await buildEach(TAGS, (_name, applies) => {
      const bits = emptyBitset(size);
      for (let slot = 0; slot < size; slot++) if (applies(listings[slot]!)) addSlot(bits, slot);
      return bits;
    }),
    facts: statedFactsOf(listings, factCodes),
    places: Postings.of(new Uint32Array(placeNumbers), new Uint16Array(placeSlots)),
    live: fullBitset(size),
  };
}

const NO_POINT = 2 ** 31;
const DEAD = NO_POINT + 1;

/** For each part, the merged slot of each of its slots, or -1 for a dead one. */
async function slotsAlongCurve(parts: Columns[]): Promise<{ size: number; targets: Int32Array[] }> {
  const keys = new Uint32Array(parts.reduce((sum, { ids }) => sum + ids.length, 0));
  const allTargets = new Int32Array(keys.length).fill(-1);
  const targets: Int32Array[] = [];
  let at = 0;
  for (const { numbers, live, ids } of parts) {
    const { lat, lng } = numbers;
    targets.push(allTargets.subarray(at, at + ids.length));
    for (let slot = 0; slot < ids.length; slot++) {
      if (!hasSlot(live, slot)) keys[at++] = DEAD;
      else keys[at++] = Number.isNaN(lat[slot]) ? NO_POINT : curvePosition(lat[slot]!, lng[slot]!);
    }
    await yieldToEventLoop();
  }
  const order = sortedPositions(keys);
  let size = 0;
  for (; size < order.length && keys[order[size]!] !== DEAD; size++)
    allTargets[order[size]!] = size;
  return { size, targets };
}

/** Joins the live slots so that neighbours on the map are neighbours here; those with no point go last. */
export async function mergeColumns(parts: Columns[]): Promise<Columns<FactColumn>> {
  const { size, targets } = await slotsAlongCurve(parts);

  function mergeValues<Values extends Uint32Array | Float64Array>(
    merged: Values,
    pick: (part: Columns) => ArrayLike<number>,
  ): Values {
    targets.forEach((target, part) => {
      const values = pick(parts[part]!);
      for (let slot = 0; slot < target.length; slot++)
        if (target[slot]! >= 0) merged[target[slot]!] = values[slot]!;
    });
    return merged;
  }

  function mergeTag(tag: Tag): Bitset {
    const merged = emptyBitset(size);
    targets.forEach((target, part) => {
      const { tags, live } = parts[part]!;
      for (let word = 0; word < live.length; word++)
        for (let bits = tags[tag][word]! & live[word]!; bits !== 0; bits &= bits - 1)
          addSlot(merged, target[firstSlot(word, bits)]!);
    });
    return merged;
  }

  const facts = new Map<SearchedFact, FactColumn>();
  for (const fact of new Set(parts.flatMap((part) => [...part.facts.keys()]))) {
    const stated = parts.map((part) => part.facts.get(fact));
    facts.set(fact, FactColumn.merge(stated, targets, size));
    await yieldToEventLoop();
  }

  return {
    facts,
    ids: mergeValues<Uint32Array>(new Uint32Array(size), ({ ids }) => ids),
    numbers: await buildEach(NUMBERS, (name) =>
      narrowed(mergeValues(new Float64Array(size), ({ numbers }) => numbers[name])),
    ),
    tags: await buildEach(TAGS, mergeTag),
    places: Postings.merge(
      parts.map(({ places }) => places),
      targets,
    ),
    live: fullBitset(size),
  };
}
