import {
  FACT_NAMES,
  factNamesOf,
  FACTS,
  parseTypedAmount,
  parseTypedNumber,
  type FactName,
  type ListingFacts,
} from '@kvartal/shared';
import type { DraftValues } from '@/stores/draft-schema';

/** The facts that the editor has a field for. A share's whole area goes in the main area field. */
export function editedFactsOf({
  propertyType,
  dealType,
}: Pick<DraftValues, 'propertyType' | 'dealType'>): FactName[] {
  return factNamesOf(propertyType, dealType).filter(
    (name) => !(name === 'wholeAreaM2' && propertyType === 'share'),
  );
}

/** An unreadable number is NaN, which the schema refuses. */
function readFact(name: FactName, text: string) {
  const fact = FACTS[name];
  if (fact.kind === 'flag') return text === 'true';
  if (fact.kind !== 'number') return text;
  return (fact.unit === 'roubles' ? parseTypedAmount : parseTypedNumber)(text) ?? NaN;
}

/** An empty field is an unknown fact. */
export function readFacts(values: DraftValues): ListingFacts {
  return Object.fromEntries(
    editedFactsOf(values).flatMap((name) => {
      const text = values.facts[name] ?? '';
      return text.trim() === '' ? [] : [[name, readFact(name, text)] as const];
    }),
  );
}

export function factTextsOf(
  facts: ListingFacts,
  writeNumber: (value: number) => string,
): DraftValues['facts'] {
  return Object.fromEntries(
    FACT_NAMES.map((name) => {
      const value = facts[name] ?? '';
      return [name, typeof value === 'number' ? writeNumber(value) : String(value)];
    }),
  );
}
