import type { z } from 'zod';
import { OperatorError } from '../../core/operator-error.ts';

/** Checks parts of a JSON file that should be `what`, and names the first fault by its path. */
export function checkerOf(what: string) {
  return <Value>(schema: z.ZodType<Value>, json: unknown, path: PropertyKey[]): Value => {
    const { data, error } = schema.safeParse(json);
    if (!error) return data;
    const [issue] = error.issues;
    const place = [...path, ...(issue?.path ?? [])].join('.') || 'its top';
    throw new OperatorError(`not ${what}: at ${place}: ${issue?.message}`);
  };
}
