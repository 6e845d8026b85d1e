import {
  factNamesOf,
  FACTS,
  type DealKind,
  type ListingFacts,
  type PropertyKind,
} from '@kvartal/shared';
import { readFraction } from './fractions.ts';
import { plainLine } from './plain-text.ts';
import { splitAmount } from './price.ts';
import { areaOf, numberWithin, toHundredths } from './quantities.ts';
import type { Notation, RawOffer } from './raw-offer.ts';
import { isYes } from './vocabulary.ts';

const MAX_MKAD_KM = 500;
const MAX_FEE_PCT = FACTS.feePct.max;
const MAX_DEPOSIT_MONTHS = 24;

interface Terms {
  dealType: DealKind;
  propertyType: PropertyKind;
  price: number;
}

type FactReader<Value> = (text: string, notation: Notation, price: number) => Value | null;

function upTo(max: number, value: number | null): number | null {
  return value !== null && value >= 0 && value <= max ? toHundredths(value) : null;
}

const isNone = (text: string) => /^(?:без |нет$)/i.test(text);
const name = (text: string) => plainLine(text);
const area = (text: string, notation: Notation) => areaOf(text, notation) || null;

/** «залог 80 000 ₽», «1,5 месяца» or «без залога». */
function deposit(text: string, _notation: Notation, price: number): number | null {
  if (isNone(text)) return 0;
  const written = splitAmount(text.replace(/^[^\d−-]+/, ''));
  if (!written || /[%$€]/.test(text)) return null;
  const roubles = /^\s*мес/i.test(written.words) ? written.amount * price : written.amount;
  return roubles <= price * MAX_DEPOSIT_MONTHS ? Math.round(roubles) : null;
}

const FACT_READERS: { [Fact in keyof ListingFacts]?: FactReader<ListingFacts[Fact]> } = {
  kitchenM2: area,
  wholeAreaM2: area,
  isApartments: (text) => isYes(text) || null,
  complex: name,
  completionYear: (text) => Number(/(?<!\d)(?:19|20)\d\d(?!\d)/.exec(text)?.[0]) || null,
  completionQuarter: (text) => Number(/(?<!\d)[1-4](?=$|\.0$| ?кв)/i.exec(text)?.[0]) || null,
  shareFraction: (text) => readFraction(text)?.text,
  landStatus: name,
  highway: name,
  mkadKm: (text, notation) => upTo(MAX_MKAD_KM, numberWithin(text, notation)),
  officeClass: name,
  deposit,
  feePct: (text, notation) => (isNone(text) ? 0 : upTo(MAX_FEE_PCT, numberWithin(text, notation))),
};

/** The facts that fit the type. One that cannot be read is left out: no offer is lost over it. */
export function readFacts(raw: RawOffer, notation: Notation, terms: Terms): ListingFacts {
  const facts: Record<string, unknown> = {};
  for (const fact of factNamesOf(terms.propertyType, terms.dealType)) {
    const text = raw[fact];
    const value = text ? FACT_READERS[fact]?.(text, notation, terms.price) : null;
    if (value !== null && value !== undefined) facts[fact] = value;
  }
  return facts;
}
