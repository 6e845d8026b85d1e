import { bandOfBlock } from '../../catalogue/matching/blocks.ts';
import type { Incoming } from './read-source.ts';

/** The same on every machine, since the order of batches decides the ids. */
export const LANES = 4;

export interface Batch {
  lane: number;
  arrivals: Incoming[];
}

function cut(arrivals: Incoming[], size: number): Incoming[][] {
  return Array.from({ length: Math.ceil(arrivals.length / size) }, (_, index) =>
    arrivals.slice(index * size, (index + 1) * size),
  );
}

/** Lanes take turns so that they end together. Counted from the end, the order outlives a kill. */
function interleave(lanes: Incoming[][][]): Batch[] {
  return lanes
    .flatMap((batches, lane) =>
      batches.map((arrivals, index) => ({ lane, arrivals, left: batches.length - index })),
    )
    .sort((a, b) => b.left - a.left || a.lane - b.lane);
}

/**
 * Cuts new offers into rounds of batches, in the order of saving. Two offers can want the same home
 * only if their bands of area are equal or adjacent. So the even bands are dealt to lanes that need
 * not see each other's work, and then the odd ones. What fills no batch goes last, in one lane.
 */
export function scheduleArrivals(arrivals: Incoming[], batchSize: number): Batch[][] {
  arrivals.sort((a, b) => a.block - b.block || (a.externalId < b.externalId ? -1 : 1));
  const shares = Array.from({ length: 2 * LANES }, (): Incoming[] => []);
  for (const arrival of arrivals) shares[bandOfBlock(arrival.block) % shares.length]?.push(arrival);

  const rest = shares.flatMap((share) => share.splice(share.length - (share.length % batchSize)));
  rest.sort((a, b) => a.block - b.block);
  const roundOf = (parity: number) =>
    interleave(shares.filter((_, at) => at % 2 === parity).map((share) => cut(share, batchSize)));
  return [roundOf(0), roundOf(1), interleave([cut(rest, batchSize)])];
}
