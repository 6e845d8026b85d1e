import { bandOfBlock } from '../merging/blocks.ts';
import type { Neighbour, NeighbourHome, Placement } from '../merging/neighbourhood.ts';
import type { Incoming } from './read-source.ts';
import { endOffer } from './removals.ts';
import { Revision } from './revision.ts';
import { inBatches, type Run } from './run.ts';
import type { Stock } from './stock.ts';
import { Surroundings } from './surroundings.ts';
import { loadVersions, toStoredOffer, type Version } from './versions.ts';

const EARLIEST_PUBLICATION = Date.UTC(2000, 0, 1);

interface Settled {
  version: Version;
  offer: Neighbour;
  home: NeighbourHome;
  placement: Placement | undefined;
}

/** Feeds back-date new offers, so a source's own date is believed only on its first run. */
function firstSeenAt({ source, at }: Run, { offer: { publishedAt } }: Version): number {
  const plausible =
    publishedAt !== null && publishedAt >= EARLIEST_PUBLICATION && publishedAt <= at;
  return source.liveOffers === null && plausible ? publishedAt : at;
}

function addOffer(
  run: Run,
  stock: Stock,
  revision: Revision,
  { version, offer, home, placement }: Settled,
): void {
  const { counts, at } = run;
  const stored = toStoredOffer(run, version, {
    id: offer.id,
    listingId: home.id,
    line: offer.line,
    firstSeenAt: firstSeenAt(run, version),
    pinned: offer.pinned ? 1 : 0,
  });
  revision.put(stored);
  revision.record(stored, placement?.continues ? 'republished' : 'published', at);
  if (!placement?.replaces) {
    counts[placement ? 'merged' : 'created']++;
    return;
  }
  const { replaces, continues } = placement;
  if (continues && replaces.price !== offer.price) counts.repriced++;
  if (!stock.missing.delete(replaces.id)) {
    counts.republished++;
    return;
  }
  // The old offer ends after its repost has begun, so that the listing never leaves the market.
  counts.merged++;
  endOffer(run, revision, revision.offer({ id: replaces.id, listingId: home.id }), {
    lineGoesOn: continues,
  });
}

function saveArrivals(run: Run, stock: Stock, settled: Settled[]): Promise<void> {
  return run.store.write(async (transaction) => {
    const homes = new Set(settled.map(({ home }) => home));
    const newHomes = [...homes].filter(({ id }) => id === 0);
    const revision = await new Revision(transaction).load([...homes].flatMap(({ id }) => id || []));
    let listingId = await transaction.reserveIds('listings', newHomes.length);
    for (const home of newHomes) home.id = listingId++;
    let offerId = await transaction.reserveIds('offers', settled.length);
    for (const arrival of settled) {
      arrival.offer.id = offerId++;
      arrival.offer.line ||= arrival.offer.id;
      addOffer(run, stock, revision, arrival);
    }
    await revision.save();
  });
}

/** Finds or starts a listing for each new offer. Reposts take their old selves out of `stock.missing`. */
export async function settleArrivals(
  run: Run,
  stock: Stock,
  arrivals: Incoming[],
  crowdedPoints: ReadonlySet<number>,
): Promise<void> {
  arrivals.sort((a, b) => a.block - b.block || (a.externalId < b.externalId ? -1 : 1));
  let surroundings: Surroundings | undefined;
  let previousFirstBlock = NaN;
  await inBatches(run, 'Merging new offers', arrivals, async (batch) => {
    // What a batch loaded is kept only while the next goes on in the same band of area.
    const firstBlock = batch[0]?.block ?? 0;
    if (
      !surroundings ||
      firstBlock === 0 ||
      bandOfBlock(firstBlock) !== bandOfBlock(previousFirstBlock)
    ) {
      surroundings = new Surroundings(stock.missing, crowdedPoints);
    }
    previousFirstBlock = firstBlock;

    const versions = await loadVersions(run, batch);
    const welcomed = await surroundings.welcome(run.store.reader, run.source.name, versions);
    const placements = surroundings.settle(welcomed);
    const settled = welcomed.map(({ offer }, index) => ({
      version: versions[index] as Version,
      offer,
      home: offer.home as NeighbourHome,
      placement: placements.get(offer),
    }));
    // Ids break ties in "newest", which should follow the feed and not group by type and area.
    settled.sort((a, b) => a.version.incoming.offset - b.version.incoming.offset);
    await saveArrivals(run, stock, settled);
    for (const home of new Set(settled.map(({ home }) => home))) surroundings.remember(home);
  });
}
