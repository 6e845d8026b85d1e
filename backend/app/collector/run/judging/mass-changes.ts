import type { Offer } from '@kvartal/shared';
import { groupBy, inSlices } from '../../../core/lists.ts';
import { findOfferContents } from '../../../repositories/offers.ts';
import type { Run } from '../run.ts';
import type { ChangedOffer, SourceDiff } from '../source-diff.ts';
import { ChangeTally, describeFinding } from './changes.ts';
import { allowedOf } from './many.ts';

const SAMPLE_SIZE = 2000;

async function tallyChanges(run: Run, changed: ChangedOffer[]): Promise<ChangeTally> {
  const tally = new ChangeTally();
  let done = 0;
  for (const slice of inSlices(changed, run.batchSize)) {
    run.onProgress('Checking the changes', done, changed.length);
    const ids = slice.map(({ id }) => id);
    const [stored, texts] = [await findOfferContents(run.store.reader, ids), run.spool.read(slice)];
    ids.forEach((id, index) => {
      const [before, now] = [stored.get(id)!.offer, texts[index]!.toString()];
      if (before !== now) tally.add(JSON.parse(before) as Offer, JSON.parse(now) as Offer);
    });
    done += slice.length;
  }
  return tally;
}

/**
 * Some feeds stamp every record daily. A sample clears those: if a fifth of the offers were suspect,
 * the chance that it shows under half of that is below one in 10^30.
 */
async function isClearedBySample(run: Run, changed: ChangedOffer[], allowed: number) {
  if (changed.length < 2 * SAMPLE_SIZE) return false;
  const sample = changed.filter(() => Math.random() * changed.length < SAMPLE_SIZE);
  const { largest } = await tallyChanges(run, sample);
  return (largest / sample.length) * changed.length < allowed / 2;
}

/** Prices in thousands, or a renamed price, show as known offers that are now rejected. */
function findNewlyRejected(run: Run, { unreadable }: SourceDiff, allowed: number, live: number) {
  const newly = unreadable.filter(({ unreadableSince }) => unreadableSince === null);
  if (newly.length <= allowed) return [];
  const [reason] = [...groupBy(newly, (offer) => offer.reason)].reduce((most, entry) =>
    entry[1].length > most[1].length ? entry : most,
  );
  const { examples = [] } = run.tally.quality().rejected[reason] ?? {};
  return [describeFinding(`rejects as ${reason}`, { count: newly.length, examples }, live)];
}

/** Why nothing of the run may be applied, if it changes too much to be the sellers' doing. */
export async function reasonToHoldChanges(run: Run, diff: SourceDiff): Promise<string | null> {
  const { changed, unknown, unreadable } = diff;
  // A small part of a large stock may be just as wrong as the whole.
  const live = run.partial
    ? run.counts.accepted - unknown.length + unreadable.length
    : (run.source.liveOffers ?? 0);
  const allowed = allowedOf(live);
  const findings = findNewlyRejected(run, diff, allowed, live);
  if (changed.length > allowed && !(await isClearedBySample(run, changed, allowed)))
    findings.push(...(await tallyChanges(run, changed)).findingsOver(allowed, live));
  if (findings.length === 0) return null;
  return `${findings.join('. ')}. Nothing was applied. Mend the feed or its mapping, or if it is right, repeat with --accept-changes`;
}
