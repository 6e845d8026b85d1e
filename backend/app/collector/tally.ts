import { FACT_NAMES, type Offer } from '@kvartal/shared';
import type { Occurrences, RunQuality } from '../repositories/runs.ts';
import type { AcceptedReading, DroppedValue, Rejection } from './offer.ts';

export const MAX_EXAMPLES = 3;
const MAX_UNUSED_COLUMNS = 100;

// prettier-ignore
const OPTIONAL_FIELDS = [
  'url', 'areaM2', 'landM2', 'rooms', 'floor', 'floorsTotal', 'address', 'lat', 'district', 'metro',
  'unitNumber', 'cadastralNumber', 'description', 'photos', 'sellerType', 'sellerName', 'phone',
  'publishedAt',
] as const satisfies (keyof Offer)[];

const COUNTED: readonly string[] = [
  ...OPTIONAL_FIELDS.map((field) => (field === 'lat' ? 'point' : field)),
  ...FACT_NAMES,
];
const PLACE_OF = new Map(COUNTED.map((name, index) => [name, index]));

/** What the tally needs of an accepted offer. It is small, since it may pass between threads. */
export interface OfferNotes {
  /** The fields that have a value, by their places in the list of counted fields. */
  filled: number[];
  dropped: DroppedValue[];
}

function isFilled(value: Offer[(typeof OPTIONAL_FIELDS)[number]]): boolean {
  return Array.isArray(value)
    ? value.length > 0
    : value !== null && value !== '' && value !== 'unknown';
}

export function notesOf({
  offer,
  dropped,
}: Pick<AcceptedReading, 'offer' | 'dropped'>): OfferNotes {
  const filled: number[] = [];
  OPTIONAL_FIELDS.forEach((field, place) => isFilled(offer[field]) && filled.push(place));
  for (const fact in offer.facts) filled.push(PLACE_OF.get(fact) as number);
  return { filled, dropped };
}

const BITS_PER_DIGIT = 4;

/**
 * An offer's notes without their details, as a short text such as "f3a01 floor phone". It is stored,
 * so that an unchanged record is counted without being read.
 */
export function profileOf({ filled, dropped }: OfferNotes): string {
  const digits = new Array<number>(Math.ceil(COUNTED.length / BITS_PER_DIGIT)).fill(0);
  for (const place of filled)
    digits[Math.floor(place / BITS_PER_DIGIT)]! |= 1 << (place % BITS_PER_DIGIT);
  const mask = digits.map((digit) => digit.toString(16)).join('');
  return [mask, ...dropped.map(({ field }) => field)].join(' ');
}

function count(occurrences: Occurrences, example: string): void {
  if (occurrences.count++ < MAX_EXAMPLES) occurrences.examples.push(example);
}

/** Counts how well a source was read. */
export class ReadingTally {
  private offers = 0;
  private readonly filled = COUNTED.map(() => 0);
  private readonly dropped: RunQuality['dropped'] = {};
  private readonly rejected: RunQuality['rejected'] = {};
  private readonly unusedColumns = new Set<string>();

  addOffer({ filled, dropped }: OfferNotes): void {
    this.offers += 1;
    for (const place of filled) this.filled[place]! += 1;
    for (const { field, detail } of dropped) count(this.droppedFrom(field), detail);
  }

  /** Counts offers by their profile. `addDropExamples` gives the details. */
  addProfile(profile: string, offers: number): void {
    const [mask = '', ...dropped] = profile.split(' ');
    this.offers += offers;
    this.filled.forEach((_, place) => {
      const digit = parseInt(mask.charAt(Math.floor(place / BITS_PER_DIGIT)), 16);
      if (digit & (1 << (place % BITS_PER_DIGIT))) this.filled[place]! += offers;
    });
    for (const field of dropped) this.droppedFrom(field).count += offers;
  }

  addDropExamples(dropped: DroppedValue[]): void {
    for (const { field, detail } of dropped) {
      const { examples } = this.droppedFrom(field);
      if (examples.length < MAX_EXAMPLES) examples.push(detail);
    }
  }

  private droppedFrom(field: string): Occurrences {
    return (this.dropped[field] ??= { count: 0, examples: [] });
  }

  addRejection({ id, reason, detail }: Rejection): void {
    count((this.rejected[reason] ??= { count: 0, examples: [] }), id ? `${id}: ${detail}` : detail);
  }

  /** Fits a `FeedInput`'s `onUnusedColumn`. */
  readonly addUnusedColumn = (name: string): void => {
    if (this.unusedColumns.size < MAX_UNUSED_COLUMNS) this.unusedColumns.add(name);
  };

  quality(): RunQuality {
    const { offers, dropped, rejected } = this;
    const counts = COUNTED.map((name, place) => [name, this.filled[place] ?? 0] as const);
    const filled = Object.fromEntries(counts.filter(([, count]) => count > 0));
    return { offers, filled, dropped, rejected, unusedColumns: [...this.unusedColumns] };
  }
}

/** 0% and 100% stand only for none and all. */
export function percentText(part: number, whole: number): string {
  if (part === 0 || part === whole) return part ? '100%' : '0%';
  const percent = Math.round((100 * part) / whole);
  return percent < 1 ? '<1%' : `${Math.min(percent, 99)}%`;
}

/** What was filled, dropped and left unused, for a person. */
export function qualityLines({ offers, filled, dropped, unusedColumns }: RunQuality): string[] {
  const shares = Object.entries(filled).map(([name, n]) => `${name} ${percentText(n, offers)}`);
  return [
    ...(shares.length > 0 ? [`filled: ${shares.join(', ')}`] : []),
    ...Object.entries(dropped).flatMap(([field, { count, examples }]) => [
      `dropped ${field} from ${count} of ${offers} offers`,
      ...examples.map((example) => `  ${example}`),
    ]),
    ...(unusedColumns.length > 0 ? [`columns not used: ${unusedColumns.join(', ')}`] : []),
  ];
}
