import { z } from 'zod';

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

const fieldProblemSchema = z.object({ field: z.string(), message: z.string() });
export type FieldProblem = z.infer<typeof fieldProblemSchema>;

export const errorEnvelopeSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
    message: z.string(),
    details: z.array(fieldProblemSchema),
  }),
});
export type ErrorEnvelope = z.infer<typeof errorEnvelopeSchema>;

/** A request turned down, with a message for the user. The rules, server and client all throw it. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: FieldProblem[] = [],
  ) {
    super(message);
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }
}

interface SchemaIssue {
  path: readonly PropertyKey[];
  message: string;
}

/** Messages written as sentences for users stand alone; any other gets its field's name. */
export function refuseInvalid(issues: readonly SchemaIssue[]): Refusal {
  const details = issues.map(({ path, message }) => ({
    field: path.map(String).join('.'),
    message,
  }));
  const { field, message } = details[0] ?? { field: '', message: 'Invalid input' };
  const standsAlone = !field || /^(?!Invalid|Too |Unrecognized)[A-Z]/.test(message);
  return new Refusal('invalid', standsAlone ? message : `${field}: ${message}`, details);
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw refuseInvalid(result.error.issues);
  return result.data;
}
