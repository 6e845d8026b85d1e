import {
  FACT_NAMES,
  factNamesOf,
  FACTS,
  type Fact,
  type FactName,
  type FactValue,
  type ListingFacts,
  type Offer,
} from '@kvartal/shared';
import type { ValueContext } from './context.ts';
import { factReader, type FactReader } from './fact-values.ts';
import type { RawOffer } from './raw-offer.ts';

type Home = Pick<Offer, 'dealType' | 'propertyType' | 'price' | 'areaM2'>;

const READERS = Object.fromEntries(FACT_NAMES.map((name) => [name, factReader(name)])) as Record<
  FactName,
  FactReader
>;

function expected(fact: Fact): string {
  switch (fact.kind) {
    case 'number':
      return `a number from ${fact.min} to ${fact.max}`;
    case 'flag':
      return 'a yes or a no';
    case 'choice':
      return `one of ${fact.options.join(', ')}`;
    case 'name':
      return 'a name';
    case 'fraction':
      return 'a fraction below 1, such as 1/4';
  }
}

/** The facts that fit the type. One that cannot be read is dropped: no offer is lost over it. */
export function readFacts(raw: RawOffer, home: Home, context: ValueContext): ListingFacts {
  const facts: Partial<Record<FactName, FactValue>> = {};
  const isPart = home.propertyType === 'room' || home.propertyType === 'share';
  for (const name of factNamesOf(home.propertyType, home.dealType)) {
    // Tables have one column for the year of any building, standing or to come.
    const text = name === 'completionYear' ? (raw[name] ?? raw.yearBuilt) : raw[name];
    if (!text) continue;
    const fact: Fact = FACTS[name];
    const value = READERS[name](text, context.notation, home.price);
    const wholeM2 = (isPart ? facts.wholeAreaM2 : home.areaM2) ?? Infinity;
    if (value === undefined) context.drop(name, text, `is not ${expected(fact)}`);
    else if (fact.kind === 'number' && fact.withinArea && Number(value) > Number(wholeM2)) {
      context.drop(name, text, 'is larger than the home');
    } else if (value !== null && (value || fact.kind !== 'flag' || !fact.warning)) {
      facts[name] = value;
    }
  }
  return facts as ListingFacts;
}
