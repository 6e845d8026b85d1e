import type { PriceStep } from '../../schemas/history.ts';
import { moscowDay, toIsoTime } from '../time.ts';
import { isLikelyTypo } from './entries.ts';
import { headlineMoves, type Turn } from './replay.ts';

function toStep({ entry, after, leader, cause }: Turn): PriceStep {
  return {
    at: toIsoTime(entry.at),
    price: after,
    cause: cause ?? 'firstSeen',
    sourceSite: entry.sourceSite,
    likelyTypo: after !== null && leader.hadTypo && isLikelyTypo(leader.trustedPrice, after),
  };
}

function groupByDay(moves: readonly Turn[]): Turn[][] {
  const days = new Map<number, Turn[]>();
  for (const move of moves) {
    const day = moscowDay(move.entry.at);
    const earlier = days.get(day);
    if (earlier) earlier.push(move);
    else days.set(day, [move]);
  }
  return [...days.values()];
}

/** The day's last price, put down to the last move that went the way of the day as a whole. */
function lastPriceOf(day: readonly Turn[], opening: number | null): PriceStep | null {
  const latestFirst = [...day].reverse();
  const last = latestFirst.find(({ after }) => after !== null);
  if (!last || last.after === opening) return null;
  const direction = Math.sign((last.after ?? 0) - (opening ?? 0));
  const explains = ({ before, after }: Turn) =>
    after !== null &&
    (opening === null
      ? before === null
      : before !== null && Math.sign(after - before) === direction);
  const { cause, sourceSite } = toStep(latestFirst.find(explains) ?? last);
  return { ...toStep(last), cause, sourceSite };
}

/** The opening price, then the lowest live price at the close of each Moscow day that changed it. */
export function dailySteps(turns: readonly Turn[]): PriceStep[] {
  const [opening, ...moves] = headlineMoves(turns);
  if (!opening) return [];
  const steps = [toStep(opening)];
  const shown = () => steps[steps.length - 1]?.price ?? null;
  for (const day of groupByDay(moves)) {
    const lastPrice = lastPriceOf(day, shown());
    if (lastPrice) steps.push(lastPrice);
    const close = day[day.length - 1];
    if (close?.after === null && shown() !== null) steps.push(toStep(close));
  }
  return steps;
}
