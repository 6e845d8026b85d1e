import { EARLIEST_REAL_DATE, moscowDay, type Offer } from '@kvartal/shared';
import type { Db, Transaction } from '../../db/store.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import type { ObservationRow, OfferContentRow, OfferRow } from '../../db/tables/offers.ts';
import { enqueue } from '../../repositories/id-queues.ts';
import {
  deleteObservations,
  findObservations,
  insertObservations,
} from '../../repositories/observations.ts';
import {
  changeOffers,
  findOfferContents,
  findOffers,
  insertOffers,
} from '../../repositories/offers.ts';
import { insertUndoRows } from '../../repositories/undo-log.ts';
import { lastSighting } from '../listed-offers.ts';
import type { OfferColumns } from '../offer-columns.ts';
import { queueNeighbours } from './neighbours.ts';

/** The run that is being recorded. */
export interface RecordedRun {
  id: number;
  at: number;
  /** As it was before the run. */
  source: SourceRow;
}

/** All that is stored of an offer. */
export interface OfferRecord {
  row: OfferRow;
  content: OfferContentRow & { offer: string };
  observations: ObservationRow[];
}

/** An offer as a run has read and located it. */
export interface LocatedOffer extends Pick<Offer, 'publishedAt' | 'reportedPrices'> {
  columns: OfferColumns &
    Pick<OfferRow, 'externalId' | 'fingerprint' | 'readingKey' | 'loosePoint' | 'profile'>;
  content: Omit<OfferContentRow, 'id'>;
}

export async function loadOfferRecords(db: Db, ids: number[]): Promise<OfferRecord[]> {
  const [contents, observations] = [
    await findOfferContents(db, ids),
    await findObservations(db, ids),
  ];
  const rows = new Map((await findOffers(db, ids)).map((row) => [row.id, row]));
  return ids.map((id) => ({
    row: rows.get(id)!,
    content: contents.get(id)!,
    observations: observations.get(id)!,
  }));
}

const PRESENT = { active: 1, lapsed: 0, lastSeenAt: null, unreadableSince: null } as const;

/** What one run saw of some offers, saved in one transaction with the means to undo it. */
export class Recorder {
  private readonly added: {
    row: OfferRow;
    content: OfferContentRow;
    observations: ObservationRow[];
  }[] = [];
  private readonly changed: {
    before: OfferRecord;
    row: OfferRow;
    content?: OfferContentRow;
    observations: ObservationRow[];
  }[] = [];
  /** Nothing that anyone can see changes in these. */
  private readonly restamped: { before: OfferRecord; row: OfferRow }[] = [];

  constructor(private readonly run: RecordedRun) {}

  add(id: number, located: LocatedOffer): void {
    const { source, at } = this.run;
    // Feeds back-date new offers, so a source's own date is believed only on its first run.
    const dated = source.liveOffers === null && this.isPast(located.publishedAt);
    const firstSeenAt = dated ? located.publishedAt! : at;
    const row = {
      id,
      source: source.name,
      ...PRESENT,
      ...located.columns,
      firstSeenAt,
      updatedAt: at,
    };
    const observations = this.withReported(id, [this.observation(row, [], 'shown', null)], located);
    this.added.push({ row, content: { id, ...located.content }, observations });
  }

  /** The offer is in the run, in this form. Gives whether its seller changed the price. */
  revise(before: OfferRecord, located: LocatedOffer): boolean {
    const old = before.row;
    const row = { ...old, ...PRESENT, ...located.columns };
    const sameOffer = String(located.content.offer) === before.content.offer;
    const sameContent = sameOffer && located.content.place === before.content.place;
    if (sameContent && old.active && old.fields === row.fields) {
      if (old.lapsed || old.lastSeenAt !== null || old.unreadableSince !== null)
        this.see(before, row);
      else this.restamped.push({ before, row });
      return false;
    }
    // If the record's text is the same, we read it differently, and its seller did nothing.
    const misread = old.fingerprint !== null && old.fingerprint === row.fingerprint;
    const repriced = !misread && row.price !== old.price;
    let observations = misread
      ? withPriceCorrected(before.observations, row.price)
      : before.observations;
    if (repriced || !old.active || old.lapsed)
      observations = this.observe(before, observations, row, 'shown');
    if (!old.active || !(misread || sameOffer)) row.updatedAt = this.run.at;
    const content = { id: old.id, ...located.content };
    this.changed.push({
      before,
      row,
      content,
      observations: this.withReported(old.id, observations, located),
    });
    return repriced;
  }

  /** The offer is in the run unchanged, or unreadable, after a run that lacked it. */
  see(before: OfferRecord, row: OfferRow = { ...before.row, ...PRESENT }): void {
    const observations = before.row.lapsed
      ? this.observe(before, before.observations, row, 'shown')
      : before.observations;
    this.changed.push({ before, row, observations });
  }

  seeUnreadable(before: OfferRecord): void {
    const unreadableSince = before.row.unreadableSince ?? this.run.at;
    this.see(before, { ...before.row, ...PRESENT, unreadableSince });
  }

  /** The run lacks the offer, but cannot tell that it has ended. */
  miss(before: OfferRecord): void {
    const row = { ...before.row, lastSeenAt: lastSighting(before.row, this.run.source) };
    this.changed.push({ before, row, observations: before.observations });
  }

  end(before: OfferRecord): void {
    const lastSeenAt = lastSighting(before.row, this.run.source);
    const row: OfferRow = {
      ...before.row,
      ...PRESENT,
      active: 0,
      lastSeenAt,
      updatedAt: this.run.at,
    };
    this.changed.push({
      before,
      row,
      observations: this.observe(before, before.observations, row, 'missing'),
    });
  }

  async save(transaction: Transaction): Promise<void> {
    const { db } = transaction;
    const { added, changed } = this;
    await insertOffers(
      db,
      added.map(({ row }) => row),
      added.map(({ content }) => content),
    );
    await changeOffers(
      db,
      [...this.restamped, ...changed].map(({ before, row }) => ({ before: before.row, row })),
      changed.flatMap(({ content }) => content ?? []),
    );
    const observed = changed.filter(
      ({ before, observations }) => observations !== before.observations,
    );
    await deleteObservations(
      db,
      observed.map(({ row }) => row.id),
    );
    await insertObservations(
      db,
      [...added, ...observed].flatMap(({ observations }) => observations),
    );
    await enqueue(
      db,
      'changedOffers',
      [...added, ...changed].map(({ row }) => row.id),
    );
    if (changed.length === 0) return;
    const moved = changed.filter(({ before, row }) => before.row.fields !== row.fields);
    await queueNeighbours(
      db,
      moved.map(({ before }) => before.row),
    );
    const step = await transaction.reserveIds('undoSteps');
    await insertUndoRows(
      db,
      changed.map(({ before: { row, observations, content: old }, content }) => ({
        runId: this.run.id,
        step,
        offerId: row.id,
        record: JSON.stringify({ row, observations }),
        offer: content ? old.offer : null,
        place: content ? old.place : null,
      })),
    );
  }

  private isPast(time: number | null): boolean {
    return time !== null && time >= EARLIEST_REAL_DATE && time <= this.run.at;
  }

  private observation(
    { id, price }: Pick<OfferRow, 'id' | 'price'>,
    earlier: ObservationRow[],
    kind: ObservationRow['kind'],
    seenBefore: number | null,
  ): ObservationRow {
    const { at, id: runId } = this.run;
    const position = (earlier.at(-1)?.position ?? -1) + 1;
    return {
      offerId: id,
      position,
      runId,
      at,
      kind,
      price,
      reported: 0,
      seenBefore,
      lapsedAt: null,
    };
  }

  private observe(
    before: OfferRecord,
    observations: ObservationRow[],
    row: OfferRow,
    kind: ObservationRow['kind'],
  ) {
    const last = observations.at(-1);
    // Had this source run first on the day of the lapse, there would have been none.
    const isVoid = last?.kind === 'lapsed' && moscowDay(this.run.at) <= moscowDay(last.at);
    const earlier = isVoid ? observations.slice(0, -1) : observations;
    if (isVoid && kind === 'shown' && row.price === last.price) return earlier;
    return [
      ...earlier,
      this.observation(row, earlier, kind, lastSighting(before.row, this.run.source)),
    ];
  }

  private withReported(
    id: number,
    observations: ObservationRow[],
    { reportedPrices = [] }: LocatedOffer,
  ) {
    let all = observations;
    for (const { at, price } of reportedPrices) {
      const known = all.some((other) => other.reported && other.at === at && other.price === price);
      if (known || !this.isPast(at)) continue;
      all = [...all, { ...this.observation({ id, price }, all, 'shown', null), at, reported: 1 }];
    }
    return all;
  }
}

/** Rewrites the price in our own observations, back to the one at which it last changed. */
function withPriceCorrected(observations: ObservationRow[], price: number): ObservationRow[] {
  const misread = observations.findLast(({ reported }) => !reported)?.price;
  if (misread === price) return observations;
  const lastOther = observations.findLastIndex((seen) => !seen.reported && seen.price !== misread);
  return observations.map((seen, index) =>
    index > lastOther && !seen.reported ? { ...seen, price } : seen,
  );
}
