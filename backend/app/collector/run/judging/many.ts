import { numberText } from '@kvartal/shared';

const ALWAYS_ALLOWED = 50;
export const USUAL_SHARE = 0.2;
export const EXAMPLES = 3;

/** The most of a source's live offers that one thing may happen to without being "many". */
export function allowedOf(live: number, share = USUAL_SHARE): number {
  return Math.max(ALWAYS_ALLOWED, live * share);
}

export const figure = (count: number) => numberText(count, 'en');

export const countOfLive = (count: number, live: number) =>
  `${figure(count)} of ${figure(live)} live offers`;
