import {
  conditionsOf,
  type CatalogueQuery,
  type Condition,
  type GeoBounds,
  type GeoPoint,
  type Measure,
  type Metro,
  type PlaceDictionary,
  type SearchedFact,
  type Tag,
} from '@kvartal/shared';
import type { FactCodes } from './fact-codes.ts';
import { planLocation, type LocationPlan } from './location/location-plan.ts';

/** A fact must lie in a range, or have one of some codes. */
export type FactTest = { fact: SearchedFact; orUnknown: boolean } & (
  { min: number; max: number } | { codes: number[] }
);

/** A query's conditions in the terms of a segment. All of them must hold. */
export interface Plan {
  ranges: { measure: Measure; min: number; max: number }[];
  /** A listing needs one member of each list. */
  tagChoices: Tag[][];
  location: LocationPlan;
  facts: FactTest[];
  bounds: GeoBounds | null;
  circle: { centre: GeoPoint; km: number } | null;
}

export function planOf(
  query: CatalogueQuery,
  now: number,
  metro: Metro,
  dictionary: PlaceDictionary,
  factCodes: FactCodes,
  further: Condition[] = [],
): Plan {
  const { bounds, near } = query;
  const plan: Plan = {
    ranges: [],
    tagChoices: [],
    location: {},
    facts: [],
    bounds,
    circle: null,
  };
  for (const condition of [...conditionsOf(query.filters, now), ...further]) {
    switch (condition.kind) {
      case 'range': {
        const { measure, min, max } = condition;
        const range = plan.ranges.find((other) => other.measure === measure);
        if (!range) plan.ranges.push({ measure, min, max });
        else [range.min, range.max] = [Math.max(range.min, min), Math.min(range.max, max)];
        break;
      }
      case 'anyTag':
        plan.tagChoices.push(condition.tags);
        break;
      case 'factRange':
        plan.facts.push(condition);
        break;
      case 'factIn': {
        const { fact, values, orUnknown } = condition;
        plan.facts.push({ fact, orUnknown, codes: factCodes.codesMeant(fact, values) });
        break;
      }
      case 'place':
      case 'nearMetro':
      case 'commute':
        Object.assign(plan.location, planLocation(condition, dictionary, metro));
        break;
      case 'radius':
        plan.circle = near && { centre: near, km: condition.km };
        break;
      default:
        throw new Error(`The index holds no ${condition.kind satisfies 'link'}s`);
    }
  }
  return plan;
}
