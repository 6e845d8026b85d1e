import type { RejectionReason } from '../offer.ts';

const MAX_QUOTED_LENGTH = 60;

/** Rejects one offer; the run goes on. */
export class OfferFault extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, detail: string) {
    super(detail);
    this.reason = reason;
  }
}

/** A source's text, short and free of line breaks and terminal codes. */
export function quoted(text: string): string {
  const shown = text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
  return `"${shown.replace(/[\p{Cc}\p{Cs}]/gu, ' ')}"`;
}

export function unreadable(field: string, text: string, problem: string): OfferFault {
  return new OfferFault('unreadable-value', `${field} ${quoted(text)} ${problem}`);
}
