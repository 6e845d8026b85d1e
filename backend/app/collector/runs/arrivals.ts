import { findLastOfferId } from '../../repositories/offers.ts';
import { bandOfBlock } from '../merging/blocks.ts';
import type { Neighbour, NeighbourHome, Placement } from '../merging/neighbourhood.ts';
import type { Incoming } from './read-source.ts';
import { inBatches, type Run } from './run.ts';
import { saveArrivals, type PlacedOffer } from './save-arrivals.ts';
import type { Stock } from './stock.ts';
import { Surroundings } from './surroundings.ts';
import { loadVersions, toStoredOffer, type Version } from './versions.ts';
import { withWriter, type Save } from './writer.ts';

const EARLIEST_PUBLICATION = Date.UTC(2000, 0, 1);

interface Settled {
  offer: Neighbour;
  home: NeighbourHome;
  placed: PlacedOffer;
}

/** Feeds back-date new offers, so a source's own date is believed only on its first run. */
function firstSeenAt({ source, at }: Run, { offer: { publishedAt } }: Version): number {
  const plausible =
    publishedAt !== null && publishedAt >= EARLIEST_PUBLICATION && publishedAt <= at;
  return source.liveOffers === null && plausible ? publishedAt : at;
}

/** Counts an arrival, and gives the id of the missing offer that it ends. */
function count(
  { counts }: Run,
  stock: Stock,
  offer: Neighbour,
  placement?: Placement,
): number | null {
  if (!placement?.replaces) {
    counts[placement ? 'merged' : 'created']++;
    return null;
  }
  const { replaces, continues } = placement;
  if (continues && replaces.price !== offer.price) counts.repriced++;
  if (!stock.missing.delete(replaces.id)) {
    counts.republished++;
    return null;
  }
  counts.merged++;
  counts.removed++;
  return replaces.id;
}

async function settleBatch(
  run: Run,
  stock: Stock,
  surroundings: Surroundings,
  batch: Incoming[],
): Promise<Settled[]> {
  const versions = await loadVersions(run, batch);
  const welcomed = await surroundings.welcome(run.store.reader, run.source.name, versions);
  const placements = surroundings.settle(welcomed);
  return (
    welcomed
      .map(({ offer }, index) => ({ offer, version: versions[index] as Version }))
      // Ids break ties in "newest", which should follow the feed and not group by type and area.
      .sort((a, b) => a.version.incoming.offset - b.version.incoming.offset)
      .map(({ offer, version }) => {
        const placement = placements.get(offer);
        const { row, content } = toStoredOffer(run, version, {
          id: 0,
          listingId: 0,
          line: offer.line,
          firstSeenAt: firstSeenAt(run, version),
          pinned: offer.pinned ? 1 : 0,
        });
        const continues = placement?.continues ?? false;
        const ends = count(run, stock, offer, placement);
        const placed = { row, content, newListing: 0, continues, ends };
        return { offer, home: offer.home as NeighbourHome, placed };
      })
  );
}

/** Saves a batch, once the one before it has its ids. Gives what brings its own ids into memory. */
async function saveBatch({ at, source }: Run, settled: Settled[], save: Save) {
  const newHomes = new Map<NeighbourHome, number>();
  for (const { home, placed } of settled) {
    if (home.id === 0 && !newHomes.has(home)) newHomes.set(home, newHomes.size);
    placed.row.listingId = home.id;
    placed.newListing = newHomes.get(home) ?? 0;
  }
  const arrivals = settled.map(({ placed }) => placed);
  const first = await save({ at, source, arrivals, newListings: newHomes.size });
  return (surroundings: Surroundings) => {
    for (const [home, index] of newHomes) home.id = first.listingId + index;
    settled.forEach(({ offer }, index) => {
      offer.id = first.offerId + index;
      offer.line ||= offer.id;
    });
    surroundings.remember(newHomes.keys(), first.offerId + settled.length - 1);
  };
}

/** Each batch is matched while the one before it is being saved. */
async function settleAll(
  run: Run,
  stock: Stock,
  arrivals: Incoming[],
  crowdedPoints: ReadonlySet<number>,
  save: Save,
): Promise<void> {
  const lastOfferId = await findLastOfferId(run.store.reader);
  let surroundings = new Surroundings(stock.missing, crowdedPoints, lastOfferId);
  let previousFirstBlock = NaN;
  let settled: Settled[] = [];
  let saving: ReturnType<typeof saveBatch> | undefined;
  await inBatches(run, 'Merging new offers', arrivals, async (batch) => {
    // What a batch loaded is kept only while the next goes on in the same band of area.
    const firstBlock = batch[0]?.block ?? 0;
    if (firstBlock === 0 || bandOfBlock(firstBlock) !== bandOfBlock(previousFirstBlock)) {
      surroundings = surroundings.keepingOnly(new Set(settled.map(({ home }) => home)));
    }
    previousFirstBlock = firstBlock;

    const matching = settleBatch(run, stock, surroundings, batch);
    const [next, takeIds] = await Promise.all([matching, saving]);
    takeIds?.(surroundings);
    saving = saveBatch(run, (settled = next), save);
    // It is awaited after a pause, during which a failure would count as unhandled.
    saving.catch(() => undefined);
  }).finally(() => saving);
}

/** Finds or starts a listing for each new offer. Reposts take their old selves out of `stock.missing`. */
export async function settleArrivals(
  run: Run,
  stock: Stock,
  arrivals: Incoming[],
  crowdedPoints: ReadonlySet<number>,
): Promise<void> {
  arrivals.sort((a, b) => a.block - b.block || (a.externalId < b.externalId ? -1 : 1));
  const settleWith = (save: Save) => settleAll(run, stock, arrivals, crowdedPoints, save);
  if (arrivals.length <= run.threadsFrom)
    return settleWith((batch) => saveArrivals(run.store, batch));

  return withWriter(run.store, settleWith);
}
