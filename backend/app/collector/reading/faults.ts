import { OperatorError } from '../../core/operator-error.ts';
import type { RejectionReason } from '../offer.ts';
import { MAX_NESTING } from './limits.ts';

const MAX_QUOTED_LENGTH = 60;

/** Rejects one offer; the run goes on. */
export class OfferFault extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, detail: string) {
    super(detail);
    this.reason = reason;
  }
}

/** Refuses a whole file. The reader puts the file's name before the message. */
export class FileFault extends Error {}

/** Alone, it is how JSON Lines says "no offers". Beside files that hold some, it is a lost part. */
export class EmptyFile extends OperatorError {}

/** A source's text, short and free of line breaks and terminal codes. */
export function quoted(text: string): string {
  const shown = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `"${shown.replace(/[\p{Cc}\p{Cs}]/gu, ' ')}"`;
}

export function unreadable(field: string, text: string, problem: string): OfferFault {
  return new OfferFault('unreadable-value', `${field} ${quoted(text)} ${problem}`);
}

export function checkNesting(depth: number): void {
  if (depth > MAX_NESTING) throw new FileFault(`nested more than ${MAX_NESTING} levels deep`);
}
