import { moscowDay, type Offer } from '@kvartal/shared';
import { inSlices } from '../../../core/lists.ts';
import { findOfferContents, type KnownOffer } from '../../../repositories/offers.ts';
import { trackOf } from '../../../repositories/source-track.ts';
import { quoted } from '../../normalise/faults.ts';
import type { Run } from '../run.ts';
import type { SourceDiff } from '../source-diff.ts';
import { homeKeyOf } from '../spooled-offer.ts';
import { describeFinding } from './changes.ts';
import { allowedOf, EXAMPLES, USUAL_SHARE } from './many.ts';
import { completeRunsOf, DAYS_TO_END_MISSING } from './track.ts';

const SHARE_PER_DAY = 0.05;
const HALF = 0.5;
const WAIT = 'Removals wait: if they are real, repeat with --accept-removals';

export interface Removals {
  ending: KnownOffer[];
  /** They are not in the run, and do not end yet. */
  waiting: KnownOffer[];
  /** Why they wait for an operator, if they do. */
  holdReason: string | null;
}

/** The measure is the last applied run, so a held run stays held when repeated, whatever it added. */
const liveOf = ({ source }: Run) => source.liveOffers ?? 0;

function allowedMissing(run: Run): number {
  const days = moscowDay(run.at) - moscowDay(trackOf(run.source).appliedAt ?? run.at);
  return allowedOf(liveOf(run), Math.min(Math.max(USUAL_SHARE, days * SHARE_PER_DAY), HALF));
}

function describe(run: Run, finding: string, offers: KnownOffer[]): string {
  const examples = offers.slice(0, EXAMPLES).map(({ externalId }) => `id ${quoted(externalId)}`);
  return `${describeFinding(finding, { count: offers.length, examples }, liveOf(run))}. ${WAIT}`;
}

function causeOfNone({ tally }: Run): string {
  const [commonest] = Object.values(tally.quality().rejected).sort((a, b) => b.count - a.count);
  return commonest ? ` (${commonest.examples.join('; ')})` : '';
}

/** The missing offers that are in the run under new ids. */
async function findReposted({ store, batchSize }: Run, { missing, unknown }: SourceDiff) {
  const arrivals = new Map<number, number>();
  for (const { homeKey } of unknown) arrivals.set(homeKey, (arrivals.get(homeKey) ?? 0) + 1);
  const reposted = new Set<number>();
  for (const slice of inSlices(arrivals.size > 0 ? missing : [], batchSize)) {
    const contents = await findOfferContents(
      store.reader,
      slice.map(({ id }) => id),
    );
    for (const { id } of slice) {
      const key = homeKeyOf(JSON.parse(contents.get(id)!.offer) as Offer);
      const left = arrivals.get(key);
      if (!left) continue;
      arrivals.set(key, left - 1);
      reposted.add(id);
    }
  }
  return reposted;
}

/** Those of the missing offers that wait, and why. */
async function judgeMissing(run: Run, diff: SourceDiff): Promise<Omit<Removals, 'ending'>> {
  const { missing, withdrawn } = diff;
  const { accepted, read } = run.counts;
  const none = { waiting: [], holdReason: null };
  // A partial source may have nothing to show but what has ended.
  if (accepted === 0 && (!run.partial || read > withdrawn.length))
    return {
      waiting: missing,
      holdReason: `The run accepted no offers${causeOfNone(run)}. ${WAIT}`,
    };
  if (run.partial) return { waiting: missing, holdReason: null };
  const allowed = allowedMissing(run);
  if (missing.length <= allowed) return none;

  const reposted = await findReposted(run, diff);
  const gone = missing.filter(({ id }) => !reposted.has(id));
  if (gone.length > allowedOf(liveOf(run), HALF))
    return { waiting: gone, holdReason: describe(run, 'misses', gone) };
  const firstOfDays = completeRunsOf(run).at(-DAYS_TO_END_MISSING) ?? 0;
  const waiting = gone.filter(({ lastSeenAt }) => (lastSeenAt ?? Infinity) >= firstOfDays);
  if (waiting.length <= allowed) return none;
  const byThemselves = `. They end by themselves once missing on ${DAYS_TO_END_MISSING} days`;
  return { waiting, holdReason: describe(run, 'misses', waiting) + byThemselves };
}

export async function judgeRemovals(
  run: Run,
  diff: SourceDiff,
  accepted: boolean,
): Promise<Removals> {
  const { missing, withdrawn } = diff;
  let { waiting, holdReason } = accepted
    ? { waiting: run.partial ? missing : [], holdReason: null }
    : await judgeMissing(run, diff);
  // A source is believed that an offer has ended, unless it says so of most of them at once.
  if (!accepted && withdrawn.length > allowedOf(liveOf(run), HALF)) {
    waiting = waiting.concat(withdrawn);
    holdReason = describe(run, 'marks as no longer on offer', withdrawn);
  }
  const waits = new Set(waiting);
  const ending = withdrawn.concat(missing).filter((offer) => !waits.has(offer));
  return { ending, waiting, holdReason };
}
