import type { ResultOrder } from '../../domain/enums.ts';
import type { FieldProblem } from '../../schemas/errors.ts';
import { RANGE_FACTS } from './fact-filters.ts';

/** Each has the filters `…Min` and `…Max`. */
export const RANGES = [
  'price',
  'unitPrice',
  'area',
  'land',
  'floor',
  'floorsTotal',
  ...RANGE_FACTS,
] as const;
export type RangeName = (typeof RANGES)[number];

const RANGE_ENDS = RANGES.map((range) => [`${range}Min`, `${range}Max`] as const);

type RangeLimits = Partial<Record<`${RangeName}${'Min' | 'Max'}`, number>>;

/** The parts of a query that are checked here. The query's own schema is built on these checks. */
interface CheckedQuery {
  filters: RangeLimits & { radiusKm?: number; commute?: readonly unknown[] };
  sort: ResultOrder;
  near: object | null;
}

/** One problem for each minimum that is above its maximum, on the minimum's field. */
export function rangeProblems(filters: RangeLimits): FieldProblem[] {
  return RANGE_ENDS.filter(
    ([min, max]) => (filters[min] ?? -Infinity) > (filters[max] ?? Infinity),
  ).map(([min, max]) => ({ field: min, message: `must not be above ${max}` }));
}

/** Why a query whose values are each valid still cannot run. */
export function queryProblems({ filters, sort, near }: CheckedQuery): FieldProblem[] {
  const problems = rangeProblems(filters);
  if (!near && sort === 'distance')
    problems.push({ field: 'near', message: 'is needed for sort=distance' });
  if (!near && filters.radiusKm !== undefined)
    problems.push({ field: 'near', message: 'is needed for radiusKm' });
  if (sort === 'commute' && !filters.commute?.length)
    problems.push({ field: 'commute', message: 'is needed for sort=commute' });
  return problems;
}
