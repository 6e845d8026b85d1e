import { moscowDay } from '../../domain/time.ts';
import type { PriceLines } from './price-lines.ts';
import { lastQuote, quoteBefore } from './stints.ts';

/** The first and last Moscow day on which we saw a price. The last is null while it is still asked. */
export type AskingSpan = [from: number, until: number | null, price: number, isCut: 0 | 1];

/** What a home adds to the market's line: its believed prices, where we saw them ourselves. */
export function askingSpansOf({ stints }: PriceLines): AskingSpan[] {
  const spans: AskingSpan[] = [];
  for (const stint of stints) {
    stint.quotes.forEach((quote, index) => {
      const { seen, believed } = quote;
      if (!seen) return;
      const isOpen = stint.endedAt === null && quote === lastQuote(stint);
      const isCut = believed < (quoteBefore(stint, index)?.believed ?? 0);
      const until = isOpen ? null : moscowDay(seen.until);
      const span: AskingSpan = [moscowDay(seen.from), until, believed, isCut ? 1 : 0];
      if (!spans.some((other) => other.every((value, at) => value === span[at]))) spans.push(span);
    });
  }
  return spans;
}
