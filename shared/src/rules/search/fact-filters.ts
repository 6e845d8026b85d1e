import { z } from 'zod';
import { FACT_NAMES, FACTS, type FactName, type FactsWhere } from '../../domain/facts/table.ts';
import { MAX_FACT_NAME_LENGTH, type ListingFacts } from '../../schemas/facts.ts';
import type { SearchedFact } from './attributes.ts';
import type { Filter } from './filter-types.ts';
import { AS_NAME, AS_NUMBER, AS_TEXT, AS_YES_OR_NO, asList } from './parameters.ts';

export type RangeFact = FactsWhere<{ filter: 'min' | 'max' | 'range' }>;
export type FilteredFact = RangeFact | FactsWhere<{ kind: 'flag' | 'choice' | 'name' }>;

type FactFilters = Record<`${RangeFact}${'Min' | 'Max'}`, Filter<number>> &
  Record<FactsWhere<{ kind: 'flag' }>, Filter<boolean>> & {
    [Name in FactsWhere<{ kind: 'choice' | 'name' }>]: Filter<NonNullable<ListingFacts[Name]>[]>;
  };
export type FactFilterName = keyof FactFilters;

export const MAX_NAMES_IN_A_FILTER = 50;

const bound = z.number().min(0).max(1e13);
const nameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_FACT_NAME_LENGTH)
  .regex(/^[^,]*$/, 'must not hold a comma');

const UNITS = {
  m2: 'm²',
  m: 'Metres',
  km: 'Kilometres',
  roubles: 'Roubles',
  percent: 'Per cent of a month’s rent',
  year: 'A year',
  quarter: 'A quarter',
};

function filtersOf(fact: FactName): Record<string, Filter<unknown>> {
  const row = FACTS[fact];
  const anyOf = (values: (string | boolean)[], orUnknown = false) =>
    ({ kind: 'factIn', fact, values, orUnknown }) as const;
  const list = (member: z.ZodType<string, string>, written = AS_TEXT): Filter<string[]> => ({
    fact,
    schema: z.array(member).max(MAX_NAMES_IN_A_FILTER),
    codec: asList(written),
    about: 'A comma means “or”',
    condition: (values) => anyOf(values),
  });

  switch (row.kind) {
    case 'number': {
      const end = (name: 'min' | 'max'): Filter<number> => ({
        fact,
        schema: bound,
        codec: AS_NUMBER,
        about: UNITS[row.unit],
        condition: (value) => ({
          ...{ kind: 'factRange', fact, min: -Infinity, max: Infinity, orUnknown: false },
          [name]: value,
        }),
      });
      return row.filter === 'none'
        ? {}
        : { [`${fact}Min`]: end('min'), [`${fact}Max`]: end('max') };
    }
    case 'flag': {
      const filter: Filter<boolean> = {
        fact,
        schema: z.boolean(),
        codec: AS_YES_OR_NO,
        about: row.warning ? '`false` means “not known to be”' : 'Known to be so, or known not to',
        condition: (wanted) => anyOf([wanted], row.warning && !wanted),
      };
      return { [fact]: filter };
    }
    case 'choice':
      return { [fact]: list(z.enum(row.options)) };
    case 'name':
      return { [fact]: list(nameSchema, AS_NAME) };
    case 'fraction':
      return {};
  }
}

/** Each row of the table of facts as its query parameters. */
export const FACT_FILTERS = Object.assign({}, ...FACT_NAMES.map(filtersOf)) as FactFilters;

const FILTER_NAMES_OF = new Map(
  FACT_NAMES.map((fact) => [fact, Object.keys(filtersOf(fact)) as FactFilterName[]]),
);

export const filterNamesOf = (fact: FactName) => FILTER_NAMES_OF.get(fact)!;

export const FILTERED_FACTS = FACT_NAMES.filter(
  (fact) => filterNamesOf(fact).length > 0,
) as FilteredFact[];

export const SEARCHED_FACTS: SearchedFact[] = [...FILTERED_FACTS, 'floorsTotal'];

export const RANGE_FACTS = FILTERED_FACTS.filter(
  (fact) => FACTS[fact].kind === 'number',
) as RangeFact[];
