import { MAX_COMMUTE_MINUTES } from '@kvartal/shared';
import type { CommuteArea } from './location/commute-area.ts';
import type { Segment } from './segment.ts';
import type { TopK } from './top-k.ts';

/** Working out this many journeys one by one costs about as much as drawing one band. */
const FEW_MATCHES = 40;

/**
 * Takes the matches in bands of minutes, from the cursor outwards, until the page is full. Drawing
 * a band is cheap, and only the listings in it need their own minutes. It uses the matches up.
 */
export function offerByCommute(segments: Segment[], area: CommuteArea, list: TopK): void {
  let left = segments.reduce((sum, { matchCount }) => sum + matchCount, 0);
  const known = new Map<number, number>();
  const minutesFrom = (cell: number) => {
    if (!known.has(cell)) known.set(cell, area.minutesFrom(cell));
    return known.get(cell)!;
  };

  /** No match that is left takes this long or less. */
  let done = 0;
  function takeUpTo(most: number, isOffered: boolean): void {
    const within = area.cellsWithin(most);
    for (const { cells, matches, columns } of segments) {
      cells.takeWithin(matches, within, (slot, cell) => {
        left--;
        if (isOffered)
          list.offer(
            most === done + 1 ? most : minutesFrom(cell),
            columns.ids[slot]!,
            columns,
            slot,
          );
      });
    }
    done = most;
  }

  // A cursor comes from the client, so its key may be any number.
  const passed = Math.min(Math.ceil(list.after.key) - 1, MAX_COMMUTE_MINUTES);
  if (passed > 0) takeUpTo(passed, false);
  else if (left > FEW_MATCHES) takeUpTo(area.guessLeastMinutes() + 2, true);
  for (let band = 0; left > 0 && list.ranks.length < list.size; band++)
    takeUpTo(left > FEW_MATCHES ? done + Math.ceil(1.5 ** (band - 1)) : Infinity, true);
}
