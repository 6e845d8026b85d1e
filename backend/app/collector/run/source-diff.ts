import { DAY_MS } from '@kvartal/shared';
import { findActiveOffers, type KnownOffer } from '../../repositories/offers.ts';
import { repeatedId, type RejectionReason } from '../offer.ts';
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
  unreadable: (KnownOffer & { reason: RejectionReason })[];
  /** Unchanged offers that had lapsed, or that an earlier run marked as missing or unreadable. */
  recovered: KnownOffer[];
  crowdedPoints: number[];
  /** Some known offer's record is not the same text as before. */
  isReworded: boolean;
}

function crowded(points: (number | null)[]): number[] {
  const counts = new Map<number, number>();
  for (const point of points) if (point !== null) counts.set(point, (counts.get(point) ?? 0) + 1);
  return [...counts].filter(([, count]) => count >= CROWD).map(([point]) => point);
}

function countProfiles({ tally }: Run, unchanged: string[], { changed, unknown }: SourceDiff) {
  const counts = new Map<string, number>();
  const count = (profile: string) => counts.set(profile, (counts.get(profile) ?? 0) + 1);
  unchanged.forEach(count);
  for (const offers of [changed, unknown]) for (const { profile } of offers) count(profile);
  for (const [profile, offers] of counts) tally.addProfile(profile, offers);
}

export async function diffSource(
  run: Run,
  { incoming, unseen, unchangedProfiles, rejected }: SourceRead,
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
    isReworded: false,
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
      diff.isReworded ||= today.fingerprint !== known.fingerprint;
      points.push(today.loosePoint);
    } else if (reason === 'not-on-offer') {
      diff.withdrawn.push(known);
    } else if (reason && at - (known.unreadableSince ?? at) < UNREADABLE_GRACE_MS) {
      diff.unreadable.push({ ...known, reason });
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
  countProfiles(run, unchangedProfiles, diff);
  return diff;
}
