import { z } from 'zod';
import {
  FACT_NAMES,
  FACTS,
  type Fact,
  type FactName,
  type FactTable,
} from '../domain/facts/table.ts';
import { because } from '../problems/schema-messages.ts';

export const MAX_FACT_NAME_LENGTH = 200;

type ValueOf<Row> = Row extends { options: readonly (infer Option)[] }
  ? Option
  : Row extends { kind: 'number' }
    ? number
    : Row extends { kind: 'flag' }
      ? boolean
      : string;

/** An unknown fact is left out. */
export type ListingFacts = { -readonly [Name in FactName]?: ValueOf<FactTable[Name]> };
export type FactValue = NonNullable<ListingFacts[FactName]>;

function storedSchema(fact: Fact): z.ZodType {
  switch (fact.kind) {
    case 'number':
      return fact.whole ? z.int() : z.number();
    case 'flag':
      return z.boolean();
    case 'choice':
      return z.enum(fact.options);
    case 'name':
      return z.string().trim().min(1).max(MAX_FACT_NAME_LENGTH);
    case 'fraction':
      return z.string().regex(/^[1-9]\d{0,5}\/[1-9]\d{0,5}$/, because('badFraction'));
  }
}

function boundedSchema(fact: Fact): z.ZodType {
  if (fact.kind !== 'number') return storedSchema(fact);
  const message = because(fact.whole ? 'wholeRange' : 'range', { min: fact.min, max: fact.max });
  return (fact.whole ? z.int(message) : z.number(message))
    .min(fact.min, message)
    .max(fact.max, message);
}

type FactsShape = {
  [Name in FactName]: z.ZodType<FactValue & ListingFacts[Name], FactValue & ListingFacts[Name]>;
};

const factsSchema = (schemaOf: (fact: Fact) => z.ZodType) =>
  z
    .object(
      Object.fromEntries(FACT_NAMES.map((name) => [name, schemaOf(FACTS[name])])) as FactsShape,
    )
    .partial();

/** Facts as they are served. It has no bounds, since a stored fact may be older than they are. */
export const listingFactsSchema = factsSchema(storedSchema);

/** Facts as they are taken in, from a publisher or a source. */
export const boundedFactsSchema = factsSchema(boundedSchema);

export const factOriginsSchema = z
  .partialRecord(
    z.enum(FACT_NAMES),
    z.object({ from: z.enum(['offer', 'building', 'map']), sourceSite: z.string().nullable() }),
  )
  .describe('Where each of a collected listing’s facts came from');
export type FactOrigins = z.infer<typeof factOriginsSchema>;
