import { DAY_MS } from '@kvartal/shared';
import { findLiveOffers, type StockRow } from '../../repositories/offers.ts';
import { repeatedId } from '../offer.ts';
import { countRejection, type Incoming, type SourceRead } from './read-source.ts';
import type { Run } from './run.ts';

const UNREADABLE_GRACE_MS = 7 * DAY_MS;
const CROWD = 3;

export interface KnownIncoming {
  known: StockRow;
  incoming: Incoming;
}

/** How a source's whole read differs from what is stored. */
export interface Stock {
  changed: KnownIncoming[];
  /** Offers whose id is not live. */
  unknown: Incoming[];
  /** Live offers that the read does not have, by id. */
  missing: Map<number, StockRow>;
  unreadable: StockRow[];
  /** Unchanged offers that an earlier run marked as missing or unreadable. */
  recovered: StockRow[];
  crowdedPoints: number[];
}

function crowded(points: (number | null)[]): number[] {
  const counts = new Map<number, number>();
  for (const point of points) if (point !== null) counts.set(point, (counts.get(point) ?? 0) + 1);
  return [...counts].filter(([, count]) => count >= CROWD).map(([point]) => point);
}

export async function takeStock(
  run: Run,
  { incoming, unseen, rejectedIds }: SourceRead,
): Promise<Stock> {
  const { store, source, counts, at } = run;
  const concerned = await findLiveOffers(store.reader, source.name, {
    ids: [...unseen],
    externalIds: [...incoming.keys()],
    loosePoints: [...incoming.values()].flatMap(({ loosePoint }) => loosePoint ?? []),
  });
  const stock: Stock = {
    changed: [],
    unknown: [],
    missing: new Map(),
    unreadable: [],
    recovered: [],
    crowdedPoints: [],
  };
  const points: (number | null)[] = [];
  for (const known of concerned) {
    const today = incoming.get(known.externalId);
    incoming.delete(known.externalId);
    if (!unseen.has(known.id)) {
      // Its unchanged record was in the read, so any other record with its id is a repeat.
      if (today) countRejection(run, repeatedId(known.externalId));
      if (known.lastSeenAt !== null || known.unreadableSince !== null) stock.recovered.push(known);
      points.push(known.loosePoint);
    } else if (today) {
      stock.changed.push({ known, incoming: today });
      points.push(today.loosePoint);
    } else if (
      rejectedIds.has(known.externalId) &&
      at - (known.unreadableSince ?? at) < UNREADABLE_GRACE_MS
    ) {
      stock.unreadable.push(known);
    } else {
      stock.missing.set(known.id, known);
    }
  }
  stock.unknown = [...incoming.values()];
  stock.crowdedPoints = crowded(points.concat(stock.unknown.map(({ loosePoint }) => loosePoint)));
  counts.accepted = Object.values(counts.rejected).reduce(
    (left, count) => left - count,
    counts.read,
  );
  return stock;
}
