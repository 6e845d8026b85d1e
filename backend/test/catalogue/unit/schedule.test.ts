import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bandOfBlock, blocksOf } from '../../../app/catalogue/matching/blocks.ts';
import { scheduleArrivals } from '../../../app/collector/run/schedule.ts';

const BATCH_SIZE = 3;

const arrivalsOf = (areas) =>
  areas.map((areaM2, id) => ({
    externalId: String(id),
    block: blocksOf({ dealType: 'sale', propertyType: 'flat', areaM2 }, `house ${id % 4}`)
      .addressBlock,
  }));

const anyArrivals = fc
  .array(fc.integer({ min: 30, max: 90 }), { maxLength: 120, size: 'max' })
  .map(arrivalsOf);
const holds = (check) => fc.assert(fc.property(anyArrivals, check), { seed: 1, numRuns: 60 });
const batchesOf = (arrivals) =>
  scheduleArrivals([...arrivals], BATCH_SIZE).flatMap((round) =>
    round.map((batch) => batch.arrivals),
  );

it('schedules each arrival once', () =>
  holds((arrivals) => {
    const ids = batchesOf(arrivals).flatMap((batch) =>
      batch.map(({ externalId }) => Number(externalId)),
    );
    expect(ids.sort((a, b) => a - b)).toEqual(arrivals.map((_, id) => id));
  }));

it('never has two lanes of a round in the same band, or in adjacent ones', () =>
  holds((arrivals) => {
    for (const round of scheduleArrivals(arrivals, BATCH_SIZE)) {
      const work = round.flatMap(({ lane, arrivals }) =>
        arrivals.map(({ block }) => ({ lane, band: bandOfBlock(block) })),
      );
      const clashes = work.filter((one) =>
        work.some(({ lane, band }) => lane !== one.lane && Math.abs(band - one.band) < 2),
      );
      expect(clashes).toEqual([]);
    }
  }));

it('cuts and orders what a killed run left as it did at first', () =>
  holds((arrivals) => {
    const batches = batchesOf(arrivals);
    for (let saved = 1; saved < batches.length; saved++)
      expect(batchesOf(batches.slice(saved).flat().reverse())).toEqual(batches.slice(saved));
  }));

it('keeps a small run in one batch', () => {
  expect(batchesOf(arrivalsOf([30, 60, 90]))).toHaveLength(1);
});
