import { z } from 'zod';
import { because } from '../problems/schema-messages.ts';

/** Text that a user types and the database keeps. PostgreSQL cannot store a NUL. */
export function typedText(maxLength: number, tooLong?: string) {
  return z
    .string()
    .trim()
    .max(maxLength, tooLong)
    .refine((text) => !text.includes('\0'), because('nulCharacter'));
}
