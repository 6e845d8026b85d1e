import type { OfferRow } from '../../db/tables/catalogue.ts';
import { markOffers, type StockRow } from '../../repositories/offers.ts';
import { CatalogueWriter } from '../../catalogue/writer.ts';
import { inBatches, type Run } from './run.ts';
import type { Stock } from './stock.ts';
import type { StoredOffer } from '../../catalogue/stored-offer.ts';

const ALWAYS_ALLOWED_REMOVALS = 50;

export function endOffer(
  run: Pick<Run, 'at' | 'source'>,
  revision: CatalogueWriter,
  offer: StoredOffer,
  { lineGoesOn = false } = {},
): void {
  const lastSeenAt = offer.row.lastSeenAt ?? Math.max(offer.row.updatedAt, run.source.readAt ?? 0);
  revision.put(offer.with({ active: 0, updatedAt: run.at, lastSeenAt, unreadableSince: null }));
  if (!lineGoesOn) revision.record(offer, 'removed', run.at);
}

/**
 * Why the missing offers must wait for an operator, if they must. The measure is the last applied
 * run, so a held run stays held when repeated, whatever it added.
 */
export function reasonToHold({ counts, source }: Run, { missing }: Stock): string | null {
  if (counts.accepted === 0) return 'The run accepted no offers';
  const live = source.liveOffers ?? 0;
  return missing.size > ALWAYS_ALLOWED_REMOVALS && missing.size > live / 2
    ? `${missing.size} offers are missing, against ${live} live after the last applied run`
    : null;
}

export function endMissingOffers(run: Run, { missing }: Stock): Promise<void> {
  const rows = [...missing.values()].sort((a, b) => a.listingId - b.listingId || a.id - b.id);
  return inBatches(run, 'Ending missing offers', rows, (batch) =>
    run.store.write(async (transaction) => {
      const revision = await new CatalogueWriter().load(
        transaction.db,
        batch.map(({ listingId }) => listingId),
      );
      for (const row of batch) endOffer(run, revision, revision.offer(row));
      run.counts.removed += batch.length;
      await revision.save(transaction);
    }),
  );
}

/** Notes which live offers this run did not see, or could not read. */
export async function markAbsences(run: Run, stock: Stock, held: boolean): Promise<void> {
  const mark = (
    rows: StockRow[],
    marks: Partial<Pick<OfferRow, 'lastSeenAt' | 'unreadableSince'>>,
  ) =>
    inBatches(
      run,
      'Noting absent offers',
      rows.map(({ id }) => id),
      (ids) => run.store.write(({ db }) => markOffers(db, ids, marks)),
    );
  await mark(stock.recovered, { lastSeenAt: null, unreadableSince: null });
  await mark(
    stock.unreadable.filter((row) => row.unreadableSince === null),
    { unreadableSince: run.at },
  );
  await mark(
    stock.unreadable.filter((row) => row.lastSeenAt !== null),
    { lastSeenAt: null },
  );
  if (!held) return;
  const newlyMissing = [...stock.missing.values()].filter(({ lastSeenAt }) => lastSeenAt === null);
  await mark(newlyMissing, { lastSeenAt: run.source.readAt });
}
