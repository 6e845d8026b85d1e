// An edit carries the fields that it changes and, as its `base`, their values in the version that it
// started from. Two devices can then change different fields, and a repeated edit changes nothing.
import { problem } from '../../problems/problem.ts';
import { fieldProblem, Refusal, refusal } from '../../schemas/errors.ts';

export type Fields = Record<string, unknown>;

const isGroup = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** A value that is left out equals null. */
export function isSameValue(one: unknown, other: unknown): boolean {
  if (isGroup(one) && isGroup(other)) return changedFields(one, other).length === 0;
  return JSON.stringify(one ?? null) === JSON.stringify(other ?? null);
}

export function changedFields<Values extends object>(before: Values, after: Values) {
  const names = new Set([...Object.keys(before), ...Object.keys(after)]) as Set<keyof Values>;
  return [...names].filter((name) => !isSameValue(before[name], after[name]));
}

export function pickFields<Values extends object, Name extends keyof Values>(
  values: Values,
  names: readonly Name[],
) {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Pick<Values, Name>;
}

/** The fields of `change` that were given some third value since `base`, such as `facts.deposit`. */
export function clashingFields(current: Fields, change: Fields, base: Fields): string[] {
  return Object.keys(base).flatMap((name) => {
    const [was, mine, theirs] = [base[name], change[name], current[name]];
    if (mine === undefined) return [];
    const clashes = (before: unknown, wanted: unknown, now: unknown) =>
      !isSameValue(now, before) && !isSameValue(now, wanted);
    if (!isGroup(was) || !isGroup(mine) || !isGroup(theirs))
      return clashes(was, mine, theirs) ? name : [];
    return changedFields(was, mine)
      .filter((key) => clashes(was[key], mine[key], theirs[key]))
      .map((key) => `${name}.${key}`);
  });
}

/** The base after a save that got no answer: whatever of `sent` the server has is the editor's own doing. */
export function confirmedBase<Base extends object>(
  base: Base,
  sent: Partial<Base>,
  current: Base,
): Base {
  const names = Object.keys(sent) as (keyof Base)[];
  return {
    ...base,
    ...pickFields(
      current,
      names.filter((name) => isSameValue(sent[name], current[name])),
    ),
  };
}

/** Refuses an edit that would overwrite what was changed elsewhere, and names those fields. */
export function refuseClashes(fields: string[]): void {
  if (fields.length === 0) return;
  const { code, message } = refusal('changedElsewhere');
  const why = problem('changedElsewhere');
  throw new Refusal(
    code,
    message,
    fields.map((field) => fieldProblem(field, why)),
    why,
  );
}

/** `theirs`, with whatever `mine` changed since `base`. */
export function mergeFields<Values extends object>(
  base: Values,
  mine: Values,
  theirs: Values,
): Values {
  const merged = { ...theirs, ...pickFields(mine, changedFields(base, mine)) };
  const stated = Object.entries(merged).filter(([, value]) => value !== undefined);
  return Object.fromEntries(stated) as Values;
}

/** What either side removed goes, and what either added stays, so lists never clash. */
export function mergeLists<Item>(base: Item[], mine: Item[], theirs: Item[]): Item[] {
  if (isSameValue(base, mine)) return theirs;
  return [
    ...mine.filter((item) => theirs.includes(item) || !base.includes(item)),
    ...theirs.filter((item) => !base.includes(item) && !mine.includes(item)),
  ];
}
