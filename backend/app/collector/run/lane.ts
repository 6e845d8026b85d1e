import { bandOfBlock } from '../../catalogue/matching/blocks.ts';
import type {
  Neighbour,
  NeighbourHome,
  Placement,
} from '../../catalogue/matching/neighbourhood.ts';
import type { ListingRecord } from '../../catalogue/derive.ts';
import type { Incoming } from './read-source.ts';
import { endOffer } from './removals.ts';
import { CatalogueWriter } from '../../catalogue/writer.ts';
import type { Run } from './run.ts';
import { Surroundings, type Circumstances } from './surroundings.ts';
import { loadVersions, toStoredOffer, type Version } from './versions.ts';

const EARLIEST_PUBLICATION = Date.UTC(2000, 0, 1);

export type LaneRun = Pick<Run, 'store' | 'gazetteer' | 'spool' | 'source' | 'at'>;

export interface LaneBatch {
  arrivals: Incoming[];
  /** The arrivals get ids in turn from this one. */
  firstId: number;
}

export interface BatchOutcome {
  counts: Record<'created' | 'merged' | 'repriced' | 'removed' | 'republished', number>;
  /** Missing offers that were ended by their reposts. */
  endedIds: number[];
}

interface Matched {
  batch: LaneBatch;
  revision: CatalogueWriter;
  dossiers: Map<NeighbourHome, ListingRecord>;
  outcome: BatchOutcome;
}

/** Feeds back-date new offers, so a source's own date is believed only on its first run. */
function firstSeenAt({ source, at }: LaneRun, { offer: { publishedAt } }: Version): number {
  const plausible =
    publishedAt !== null && publishedAt >= EARLIEST_PUBLICATION && publishedAt <= at;
  return source.liveOffers === null && plausible ? publishedAt : at;
}

function count({ counts, endedIds }: BatchOutcome, offer: Neighbour, placement?: Placement): void {
  if (!placement?.replaces) {
    counts[placement ? 'merged' : 'created']++;
    return;
  }
  const { replaces, continues, ends } = placement;
  if (continues && replaces.price !== offer.price) counts.repriced++;
  counts[ends ? 'merged' : 'republished']++;
  if (!ends) return;
  counts.removed++;
  endedIds.push(replaces.id);
}

/**
 * Finds or starts a listing for each new offer, a batch at a time. `match` does all that needs no
 * transaction, so lanes in several threads can be at it while one of them saves.
 */
export class Lane {
  private surroundings: Surroundings | undefined;
  private band = 0;
  private matched: Matched | undefined;

  constructor(
    private readonly run: LaneRun,
    private readonly circumstances: Circumstances,
  ) {}

  async match(batch: LaneBatch): Promise<void> {
    const { run } = this;
    const { reader } = run.store;
    const surroundings = this.surroundingsFor(batch);
    const versions = await loadVersions(run, batch.arrivals);
    const arrivals = await surroundings.welcome(reader, run.source.name, versions);
    // Ids break ties in "newest", which should follow the feed and not group by type and area.
    const inFeedOrder = arrivals
      .map(({ offer }, index) => ({ offer, version: versions[index] as Version }))
      .sort((a, b) => a.version.incoming.offset - b.version.incoming.offset);
    inFeedOrder.forEach(({ offer }, index) => (offer.id = offer.line = batch.firstId + index));
    const placements = surroundings.settle(arrivals);

    const joined = [...placements.values()].flatMap(({ home }) => home.id || []);
    const revision = await new CatalogueWriter().load(reader, joined);
    const dossiers = new Map<NeighbourHome, ListingRecord>();
    const counts = { created: 0, merged: 0, repriced: 0, removed: 0, republished: 0 };
    const outcome: BatchOutcome = { counts, endedIds: [] };
    for (const { offer, version } of inFeedOrder) {
      const home = offer.home as NeighbourHome;
      const dossier =
        dossiers.get(home) ?? (home.id ? revision.dossier(home.id) : revision.startListing());
      dossiers.set(home, dossier);
      const placement = placements.get(offer);
      const stored = toStoredOffer(run, version, {
        id: offer.id,
        listingId: dossier.id,
        line: offer.line,
        firstSeenAt: firstSeenAt(run, version),
        pinned: offer.pinned ? 1 : 0,
      });
      revision.put(stored);
      revision.record(stored, placement?.continues ? 'republished' : 'published', run.at);
      // The old offer ends after its repost has begun, so that the listing never leaves the market.
      if (placement?.replaces && placement.ends) {
        const old = revision.offer({ id: placement.replaces.id, listingId: dossier.id });
        endOffer(run, revision, old, { lineGoesOn: placement.continues });
      }
      count(outcome, offer, placement);
    }
    this.matched = { batch, revision, dossiers, outcome };
  }

  async save(): Promise<BatchOutcome> {
    const { batch, revision, dossiers, outcome } = this.matched as Matched;
    this.matched = undefined;
    await this.run.store.write(async (transaction) => {
      if ((await transaction.reserveIds('offers', batch.arrivals.length)) !== batch.firstId)
        throw new Error('Another run has added offers during this one');
      await revision.save(transaction);
    });
    for (const [home, { id }] of dossiers) this.surroundings?.noteSaved(home, id);
    return outcome;
  }

  /** What a batch loaded is kept only while the next goes on in the same band of area. */
  private surroundingsFor({ arrivals }: LaneBatch): Surroundings {
    const band = bandOfBlock(arrivals[0]?.block ?? 0);
    if (!this.surroundings || band === 0 || band !== this.band)
      this.surroundings = new Surroundings(this.circumstances);
    this.band = band;
    return this.surroundings;
  }
}
