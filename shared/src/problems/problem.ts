import { z } from 'zod';
import type { Language } from '../domain/enums.ts';
import { numberText } from '../domain/numbers.ts';
import { CHECK_WORDINGS, FIELD_WORDINGS } from './field-wordings.ts';
import { REFUSAL_WORDINGS } from './refusal-wordings.ts';

const WORDINGS = { ...CHECK_WORDINGS, ...FIELD_WORDINGS, ...REFUSAL_WORDINGS };

export type Reason = keyof typeof WORDINGS;

type Blanks<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;
type BlanksOf<Why extends Reason> = Blanks<(typeof WORDINGS)[Why]['en']>;

/** The values that a reason's wording needs, as the rest of a call's arguments. */
export type ValuesOf<Why extends Reason> = [BlanksOf<Why>] extends [never]
  ? []
  : [values: Record<BlanksOf<Why>, number | string>];

/** What went wrong, in no language. The reason is any text, since a newer server may know more. */
export const problemSchema = z.object({
  reason: z.string(),
  values: z.record(z.string(), z.union([z.number(), z.string()])),
});
export type Problem = z.infer<typeof problemSchema>;

export function problem<Why extends Reason>(reason: Why, ...[values]: ValuesOf<Why>): Problem {
  return { reason, values: values ?? {} };
}

/** Four digits stay ungrouped, as a year must. */
function valueText(value: number | string, language: Language): string {
  if (typeof value === 'string') return value;
  const isPlain = Number.isInteger(value) && Math.abs(value) < 10_000;
  return isPlain ? String(value) : numberText(value, language, 2);
}

/** Undefined for a reason that this version does not know. */
export function problemText({ reason, values }: Problem, language: Language): string | undefined {
  if (!Object.hasOwn(WORDINGS, reason)) return undefined;
  return WORDINGS[reason as Reason][language].replace(/\{(\w+)\}/g, (_, name: string) =>
    valueText(values[name] ?? '', language),
  );
}
