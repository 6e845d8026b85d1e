import { MEASURES, type Measure, type SearchableListing } from './attributes.ts';

/** What a saved search counts: the matches that are new since a time, or were cut since and are not. */
export type News = { newAfter: number } | { cutAfter: number };

const range = (measure: Measure, min: number, max = Infinity) =>
  ({ kind: 'range', measure, min, max }) as const;

export function conditionsOfNews(news: News) {
  return 'newAfter' in news
    ? [range('newAt', news.newAfter + 1)]
    : [range('cutAt', news.cutAfter + 1), range('newAt', -Infinity, news.cutAfter)];
}

export function isNews(listing: SearchableListing, news: News): boolean {
  return conditionsOfNews(news).every(({ measure, min, max }) => {
    const value = MEASURES[measure](listing);
    return value !== null && value >= min && value <= max;
  });
}
