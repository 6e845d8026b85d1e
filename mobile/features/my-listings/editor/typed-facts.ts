import { parseTypedAmount, parseTypedNumber } from '@kvartal/shared';
import type { TypedFact } from '@/stores/drafts';

interface FactInput {
  /** Reads a number. A fact without it is text. */
  parse?: (text: string) => number | null;
  unit?: 'm2' | 'km' | 'roubles' | 'percent';
}

export const TYPED_FACTS: Record<TypedFact, FactInput> = {
  kitchenM2: { parse: parseTypedNumber, unit: 'm2' },
  complex: {},
  completionYear: { parse: parseTypedNumber },
  completionQuarter: { parse: parseTypedNumber },
  wholeAreaM2: { parse: parseTypedNumber, unit: 'm2' },
  shareFraction: {},
  landStatus: {},
  highway: {},
  mkadKm: { parse: parseTypedNumber, unit: 'km' },
  officeClass: {},
  deposit: { parse: parseTypedAmount, unit: 'roubles' },
  feePct: { parse: parseTypedNumber, unit: 'percent' },
};
