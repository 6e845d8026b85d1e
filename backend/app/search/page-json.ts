import { workOutFigures, type ResultPage, type Viewpoint } from '@kvartal/shared';
import { MAX_BYTES_PER_UNIT } from '../core/utf8.ts';
import type { StoredCard } from '../repositories/search-cards.ts';

const COMMA = 0x2c;

/**
 * A `ResultPage` as JSON in UTF-8. Each item joins its figures to the bytes that the database holds:
 * decoding, parsing and encoding those again would cost more than the search.
 */
export function pageAsJson(
  page: Omit<ResultPage, 'items'>,
  cards: StoredCard[],
  now: number,
  viewpoint: Viewpoint,
): Buffer {
  const head = `${JSON.stringify(page).slice(0, -1)},"items":[`;
  const figures = cards.map(({ basis }) => JSON.stringify(workOutFigures(basis, now, viewpoint)));
  const room = cards.reduce(
    (sum, { fixed }, at) => sum + fixed.length + figures[at]!.length * MAX_BYTES_PER_UNIT,
    head.length * MAX_BYTES_PER_UNIT,
  );
  const json = Buffer.allocUnsafe(room);
  let end = json.write(head);
  cards.forEach(({ fixed }, at) => {
    if (at > 0) json[end++] = COMMA;
    // The two objects become one, with a comma in place of the braces at which they meet.
    const joint = end + json.write(figures[at]!, end) - 1;
    json.set(fixed, joint);
    json[joint] = COMMA;
    end = joint + fixed.length;
  });
  return json.subarray(0, end + json.write(']}', end));
}
