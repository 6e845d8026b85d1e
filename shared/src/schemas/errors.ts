import { z } from 'zod';
import { CHECK_WORDINGS } from '../problems/field-wordings.ts';
import {
  problem,
  problemSchema,
  problemText,
  type Problem,
  type ValuesOf,
} from '../problems/problem.ts';
import { REFUSAL_WORDINGS } from '../problems/refusal-wordings.ts';
import { fromMessage, WITH_REASONS } from '../problems/schema-messages.ts';

const REFUSAL_STATUS = {
  badRequest: 400,
  unauthenticated: 401,
  wrongCredentials: 401,
  forbidden: 403,
  notFound: 404,
  emailTaken: 409,
  wrongState: 409,
  tooLarge: 413,
  unsupportedMedia: 415,
  invalid: 422,
  limitReached: 422,
  rateLimited: 429,
  lockedOut: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A 1.0.0 server sends no reasons, and a newer one may send some that this version lacks. */
const statedSchema = problemSchema.partial().extend({ message: z.string() });

const fieldProblemSchema = statedSchema.extend({ field: z.string() });
export type FieldProblem = z.infer<typeof fieldProblemSchema>;

export const errorEnvelopeSchema = z.object({
  error: statedSchema.extend({
    code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    details: z.array(fieldProblemSchema),
  }),
});
export type ErrorEnvelope = z.infer<typeof errorEnvelopeSchema>;

/** The problem behind a message. One that came with no reason is a programmer's to read. */
export function problemOf({ message, reason, values = {} }: z.infer<typeof statedSchema>): Problem {
  return reason ? { reason, values } : problem('malformed', { detail: message });
}

/**
 * A request turned down. The rules, server and client all throw it. Make one with `refusal`, unless
 * only a faulty program can meet it. Its message is English, and its reason gives any language.
 */
export class Refusal extends Error {
  readonly reason: string;
  readonly values: Problem['values'];

  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: FieldProblem[] = [],
    why: Partial<Problem> = {},
  ) {
    super(message);
    ({ reason: this.reason, values: this.values } = problemOf({ ...why, message }));
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  toEnvelope(): ErrorEnvelope {
    const { code, message, reason, values } = this;
    const details = this.details.map((detail) => ({ ...detail, ...problemOf(detail) }));
    return { error: { code, message, reason, values, details } };
  }

  static fromEnvelope({ error }: ErrorEnvelope): Refusal {
    return new Refusal(error.code, error.message, error.details, error);
  }
}

export function fieldProblem(field: string, why: Problem): FieldProblem {
  return { field, message: problemText(why, 'en') ?? why.reason, ...why };
}

export type RefusalReason = keyof typeof REFUSAL_WORDINGS;

export function refusal<Why extends RefusalReason>(reason: Why, ...values: ValuesOf<Why>): Refusal {
  const { code, field }: { code: RefusalCode; field?: string } = REFUSAL_WORDINGS[reason];
  const why = problem(reason, ...values);
  const detail = fieldProblem(field ?? '', why);
  return new Refusal(code, detail.message, field ? [detail] : [], why);
}

/** Whether a call failed for this reason. */
export function isRefusal(error: unknown, reason: RefusalReason): error is Refusal {
  return error instanceof Refusal && error.reason === reason;
}

interface SchemaIssue {
  path: readonly PropertyKey[];
  message: string;
}

export function refuseInvalid(issues: readonly SchemaIssue[]): Refusal {
  const details = issues.map(({ path, message }) =>
    fieldProblem(path.map(String).join('.'), fromMessage(message)),
  );
  const first = details[0] ?? { field: '', message: 'Invalid input' };
  const why = problemOf(first);
  const needsName = first.field && why.reason in CHECK_WORDINGS;
  const message = needsName ? `${first.field}: ${first.message}` : first.message;
  return new Refusal('invalid', message, details, why);
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, WITH_REASONS);
  if (!result.success) throw refuseInvalid(result.error.issues);
  return result.data;
}
