import type { DealKind, PropertyKind } from '../domain/enums.ts';
import { FACTS, factsOfKind, hasFact } from '../domain/facts/table.ts';
import { problem, type Problem } from '../problems/problem.ts';
import type { ListingFacts } from './facts.ts';

interface Areas {
  dealType: DealKind;
  propertyType: PropertyKind;
  areaM2: number;
  facts?: ListingFacts;
}

const INNER_AREAS = factsOfKind('number').filter((name) => FACTS[name].withinArea);

/** The facts whose areas cannot be true beside the listing's own, each with why. */
export function areaProblems({ dealType, propertyType, areaM2, facts = {} }: Areas) {
  const problems: [keyof ListingFacts, Problem][] = [];
  // A room or a share is part of a flat, and the kitchen is the flat's.
  const isPart = hasFact('wholeAreaM2', propertyType, dealType);
  const total = isPart ? (facts.wholeAreaM2 ?? Infinity) : areaM2;
  if (propertyType === 'room' && total <= areaM2)
    problems.push(['wholeAreaM2', problem('wholeBelowArea', { area: areaM2 })]);
  for (const name of INNER_AREAS) {
    if (hasFact(name, propertyType, dealType) && (facts[name] ?? 0) > total)
      problems.push([name, problem('partAboveArea', { area: total })]);
  }
  return problems;
}
