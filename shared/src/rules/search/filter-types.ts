import type { z } from 'zod';
import type { DealKind } from '../../domain/enums.ts';
import type { FactName } from '../../domain/facts/table.ts';
import type { PropertyTrait } from '../../domain/property-types.ts';
import type { CommutePlace } from '../../schemas/travel.ts';
import type { NameKind } from '../place-names/dictionary.ts';
import type { Measure, SearchedFact, Tag } from './attributes.ts';
import type { ParamCodec } from './parameters.ts';

/** What a filter asks of a listing, in the few forms that the plain search and the index know. */
export type Condition =
  | { kind: 'range'; measure: Measure; min: number; max: number }
  | { kind: 'anyTag'; tags: Tag[] }
  | { kind: 'factRange'; fact: SearchedFact; min: number; max: number; orUnknown: boolean }
  | { kind: 'factIn'; fact: FactName; values: (string | boolean)[]; orUnknown: boolean }
  | LocationCondition
  | { kind: 'link'; url: string }
  | { kind: 'radius'; km: number };

export type LocationCondition =
  | { kind: 'place'; text: string; picked: { kind: NameKind; name: string }[]; walkMax: number }
  | { kind: 'nearMetro'; walkMax: number }
  | { kind: 'commute'; places: CommutePlace[] };

export interface Filter<Value> {
  schema: z.ZodType<Value, Value>;
  codec: ParamCodec;
  about: string;
  /** With no trait, deal or fact, the filter fits every search. */
  trait?: PropertyTrait;
  deal?: DealKind;
  fact?: FactName;
  /** Null from a parameter that only changes how the others are applied. */
  condition(value: Value, now: number): Condition | null;
}
