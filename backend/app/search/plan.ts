import {
  conditionsOf,
  type CatalogueQuery,
  type Condition,
  type GeoBounds,
  type GeoPoint,
  type Measure,
  type Tag,
} from '@kvartal/shared';
import type { PlaceNames } from './place-names.ts';

/** A query's conditions in the terms of a segment. All of them must hold. */
export interface Plan {
  ranges: { measure: Measure; min: number; max: number }[];
  /** A listing needs one member of each list. */
  tagChoices: Tag[][];
  placeChoices: number[][];
  bounds: GeoBounds | null;
  circle: { centre: GeoPoint; km: number } | null;
}

export function planOf(
  query: CatalogueQuery,
  now: number,
  names: PlaceNames,
  further: Condition[] = [],
): Plan {
  const { bounds, near } = query;
  const plan: Plan = { ranges: [], tagChoices: [], placeChoices: [], bounds, circle: null };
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
      case 'place':
        plan.placeChoices.push(names.numbersMeant(condition.text));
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
