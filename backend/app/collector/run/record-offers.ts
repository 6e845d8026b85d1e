import { inBatches, inPipeline } from '../../catalogue/batches.ts';
import {
  loadOfferRecords,
  Recorder,
  type LocatedOffer,
  type OfferRecord,
} from '../../catalogue/recording/recorder.ts';
import type { Transaction } from '../../db/store.ts';
import type { KnownOffer } from '../../repositories/offers.ts';
import { locateTexts } from './locate.ts';
import { RUN_THREAD, type WritingRun } from './run.ts';
import type { SpooledOffer } from './spooled-offer.ts';

function record(
  run: WritingRun,
  work: (recorder: Recorder, transaction: Transaction) => Promise<void>,
) {
  return run.store.write(async (transaction) => {
    const recorder = new Recorder(run);
    await work(recorder, transaction);
    await recorder.save(transaction);
  });
}

/** Records something of each of these stored offers, a batch to a transaction. */
export function recordKnown(
  run: WritingRun,
  stage: string,
  offers: readonly KnownOffer[],
  note: (recorder: Recorder, stored: OfferRecord) => void,
): Promise<void> {
  return inBatches(
    run,
    stage,
    offers.map(({ id }) => id),
    (ids) =>
      record(run, async (recorder, { db }) => {
        for (const stored of await loadOfferRecords(db, ids)) note(recorder, stored);
      }),
  );
}

/** Locates spooled offers and has `work` record them, a batch to a transaction. */
export function recordSpooled<Item extends SpooledOffer>(
  run: WritingRun,
  stage: string,
  offers: readonly Item[],
  work: (
    recorder: Recorder,
    batch: [Item, LocatedOffer][],
    transaction: Transaction,
  ) => Promise<void>,
): Promise<void> {
  const { spool, store, threads, gazetteer, readingKey } = run;
  const locate = (batch: Item[], inThread: boolean) =>
    inThread
      ? threads.run(RUN_THREAD, 'locate', {
          token: run.token,
          location: store.location,
          spoolFile: spool.share(),
          batch: batch.map(({ offset, bytes }) => ({ offset, bytes })),
        })
      : locateTexts(gazetteer, spool.read(batch));
  return inPipeline(run, stage, offers, locate, (batch, found) => {
    const texts = spool.read(batch);
    const located = batch.map((item, index): [Item, LocatedOffer] => {
      const { columns, place, publishedAt, reportedPrices } = found[index]!;
      const { externalId, fingerprint, loosePoint, profile } = item;
      return [
        item,
        {
          columns: Object.assign(columns, {
            externalId,
            fingerprint,
            readingKey,
            loosePoint,
            profile,
          }),
          content: { offer: texts[index]!, place },
          publishedAt,
          reportedPrices,
        },
      ];
    });
    return record(run, (recorder, transaction) => work(recorder, located, transaction));
  });
}
