import { DAY_MS } from '@kvartal/shared';
import { findActiveOffers, type KnownOffer } from '../../repositories/offers.ts';
import { repeatedId } from '../offer.ts';
import { countRejection, type SourceRead } from './read-source.ts';
import type { Run } from './run.ts';
import type { SpooledOffer } from './spooled-offer.ts';

const UNREADABLE_GRACE_MS = 7 * DAY_MS;
const CROWD = 3;

/** Today's record of the stored offer with this id. */
export type ChangedOffer = SpooledOffer & { id: number };

/** How a source's whole read differs from what is stored. */
export interface SourceDiff {
  changed: ChangedOffer[];
  /** Offers whose id is not active. */
  unknown: SpooledOffer[];
  /** Active offers that the read does not have. */
  missing: KnownOffer[];
  /** Active offers of which the source says that they are no longer on offer. */
  withdrawn: KnownOffer[];
  unreadable: KnownOffer[];
  /** Unchanged offers that had lapsed, or that an earlier run marked as missing or unreadable. */
  recovered: KnownOffer[];
  crowdedPoints: number[];
}

function crowded(points: (number | null)[]): number[] {
  const counts = new Map<number, number>();
  for (const point of points) if (point !== null) counts.set(point, (counts.get(point) ?? 0) + 1);
  return [...counts].filter(([, count]) => count >= CROWD).map(([point]) => point);
}

export async function diffSource(
  run: Run,
  { incoming, unseen, rejected }: SourceRead,
): Promise<SourceDiff> {
  const { store, source, counts, at } = run;
  const concerned = await findActiveOffers(store.reader, source.name, {
    ids: [...unseen],
    externalIds: [...incoming.keys()],
    loosePoints: [...incoming.values()].flatMap(({ loosePoint }) => loosePoint ?? []),
  });
  const diff: SourceDiff = {
    changed: [],
    unknown: [],
    missing: [],
    withdrawn: [],
    unreadable: [],
    recovered: [],
    crowdedPoints: [],
  };
  const points: (number | null)[] = [];
  for (const known of concerned) {
    const today = incoming.get(known.externalId);
    const reason = rejected.get(known.externalId);
    incoming.delete(known.externalId);
    if (!unseen.has(known.id)) {
      // Its unchanged record was in the read, so any other record with its id is a repeat.
      if (today) countRejection(run, repeatedId(known.externalId));
      if (known.lapsed || known.lastSeenAt !== null || known.unreadableSince !== null)
        diff.recovered.push(known);
      points.push(known.loosePoint);
    } else if (today) {
      diff.changed.push({ ...today, id: known.id });
      points.push(today.loosePoint);
    } else if (reason === 'not-on-offer') {
      diff.withdrawn.push(known);
    } else if (reason && at - (known.unreadableSince ?? at) < UNREADABLE_GRACE_MS) {
      diff.unreadable.push(known);
    } else {
      diff.missing.push(known);
    }
  }
  diff.unknown = [...incoming.values()];
  diff.crowdedPoints = crowded(points.concat(diff.unknown.map(({ loosePoint }) => loosePoint)));
  counts.accepted = Object.values(counts.rejected).reduce(
    (left, count) => left - count,
    counts.read,
  );
  return diff;
}
