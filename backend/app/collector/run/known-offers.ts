import type { Offer } from '@kvartal/shared';
import type { MatchFields } from '../../catalogue/matching/fields.ts';
import { isAnotherProperty } from '../../catalogue/matching/identity.ts';
import {
  loadOfferRecords,
  type LocatedOffer,
  type OfferRecord,
} from '../../catalogue/recording/recorder.ts';
import { findEndedOffers } from '../../repositories/offers.ts';
import { recordSpooled } from './record-offers.ts';
import type { WritingRun } from './run.ts';
import type { ChangedOffer } from './source-diff.ts';
import type { SpooledOffer } from './spooled-offer.ts';

const versionOf = (offer: string | Buffer, fields: string) => ({
  offer: JSON.parse(offer.toString()) as Offer,
  fields: JSON.parse(fields) as MatchFields,
});

function hasBecomeAnother({ row, content }: OfferRecord, now: LocatedOffer): boolean {
  // The same text is the same offer, however differently it is read or located today.
  if (row.fingerprint !== null && row.fingerprint === now.columns.fingerprint) return false;
  if (content.offer === now.content.offer.toString()) return false;
  return isAnotherProperty(
    versionOf(content.offer, row.fields),
    versionOf(now.content.offer, now.columns.fields),
  );
}

/** Brings stored offers up to date, and gives those whose ids are now on other properties. */
export async function updateOffers(run: WritingRun, stage: string, changed: ChangedOffer[]) {
  const { counts } = run;
  const reused: SpooledOffer[] = [];
  changed.sort((a, b) => a.id - b.id);
  await recordSpooled(run, stage, changed, async (recorder, batch, { db }) => {
    const records = await loadOfferRecords(
      db,
      batch.map(([{ id }]) => id),
    );
    batch.forEach(([spooled, located], index) => {
      const stored = records[index]!;
      if (!hasBecomeAnother(stored, located)) {
        if (recorder.revise(stored, located)) counts.repriced++;
        if (!stored.row.active) counts.republished++;
        return;
      }
      reused.push(spooled);
      if (!stored.row.active) return;
      recorder.end(stored);
      counts.removed++;
    });
  });
  return reused;
}

/** Brings back ended offers whose id has returned, and gives the candidates that are left. */
export async function reviveOffers(
  run: WritingRun,
  candidates: SpooledOffer[],
): Promise<SpooledOffer[]> {
  const externalIds = candidates.map(({ externalId }) => externalId);
  const ended = await findEndedOffers(run.store.reader, run.source.name, externalIds);
  const latest = new Map(ended.map(({ externalId, id }) => [externalId, id]));
  const returning = candidates.flatMap((offer) => {
    const id = latest.get(offer.externalId);
    return id === undefined ? [] : { ...offer, id };
  });
  return candidates
    .filter(({ externalId }) => !latest.has(externalId))
    .concat(await updateOffers(run, 'Bringing offers back', returning));
}
