import { workOutFigures, type ResultPage, type Viewpoint } from '@kvartal/shared';
import type { StoredCard } from '../repositories/search-cards.ts';

const withoutClosingBrace = (object: object) => JSON.stringify(object).slice(0, -1);

/**
 * A `ResultPage` as JSON in UTF-8. Each item joins its figures to the bytes that the database wrote:
 * decoding, parsing and encoding those again would cost more than the search.
 */
export function pageAsJson(
  page: Omit<ResultPage, 'items'>,
  cards: StoredCard[],
  now: number,
  viewpoint: Viewpoint,
): Buffer {
  const parts: Buffer[] = [Buffer.from(`${withoutClosingBrace(page)},"items":[`)];
  cards.forEach(({ basis, copies }, at) => {
    const figures = withoutClosingBrace(workOutFigures(basis, now, viewpoint));
    parts.push(Buffer.from(`${at > 0 ? ',' : ''}${figures},`), copies.subarray('{'.length));
  });
  return Buffer.concat([...parts, Buffer.from(']}')]);
}
