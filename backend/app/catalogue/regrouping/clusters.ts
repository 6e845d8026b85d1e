// A cluster is a set of offers that no other offer can affect: it holds all that may be for the
// same home as one of them, and all that share a listing with one. So it can be regrouped alone.
import { groupBy } from '../../core/lists.ts';
import type { Db } from '../../db/store.ts';
import {
  findPlacedOffers,
  listOffersInBlocks,
  listOffersOfListings,
  type Blocks,
  type PlacedOffer,
} from '../../repositories/members.ts';
import { isLive, type Sources } from '../listed-offers.ts';
import { BlockIndex, NEAREST_BY_PRICE } from '../matching/block-index.ts';
import { blocksAround } from '../matching/blocks.ts';
import type { Candidate } from '../matching/candidate.ts';
import { mayBeOneHome } from '../matching/compare.ts';
import type { MatchFields } from '../matching/fields.ts';

export interface ClusterOffer extends Candidate {
  row: PlacedOffer;
  /** The offers that may be for its home; undefined until they have been looked for. */
  links: Set<ClusterOffer> | undefined;
}

export interface Cluster {
  /** The least of the ids that were asked for. */
  seed: number;
  offers: ClusterOffer[];
}

/** Loads offers as they are needed, each block and each listing once. */
export class CandidateLoader {
  private readonly offers = new Map<number, ClusterOffer>();
  private readonly listings = new Map<number | null, ClusterOffer[]>([[null, []]]);
  private readonly index = new BlockIndex<ClusterOffer>();
  private readonly loaded = { byAddress: new Set<number>(), byPoint: new Set<number>() };

  constructor(
    private readonly db: Db,
    private readonly sources: Sources,
  ) {}

  /** In the order of their seeds. */
  async clustersOf(seedIds: readonly number[]): Promise<Cluster[]> {
    const seeds = await this.load(seedIds.toSorted((a, b) => a - b));
    for (let frontier = seeds; frontier.length > 0;) {
      await this.link(frontier);
      const next = new Set<ClusterOffer>();
      for (const offer of frontier)
        for (const other of this.neighboursOf(offer)) if (!other.links) next.add(other);
      frontier = [...next];
    }
    const taken = new Set<ClusterOffer>();
    return seeds.flatMap((seed) => {
      if (taken.has(seed)) return [];
      const offers = [seed];
      taken.add(seed);
      for (const offer of offers)
        for (const other of this.neighboursOf(offer))
          if (taken.size < taken.add(other).size) offers.push(other);
      return { seed: seed.id, offers: offers.sort((a, b) => a.id - b.id) };
    });
  }

  private neighboursOf({ links, row }: ClusterOffer): ClusterOffer[] {
    // Its listing's offers all lead to the first, and that one to all.
    const mates = this.listings.get(row.listingId) ?? [];
    return [...(links ?? []), ...(mates[0]?.row === row ? mates : mates.slice(0, 1))];
  }

  private async link(frontier: ClusterOffer[]): Promise<void> {
    const arounds = frontier.map((offer) => blocksAround(offer.fields, offer.addressBlock));
    await this.loadBlocks(arounds);
    await this.loadListings(frontier);
    frontier.forEach((offer, at) => {
      offer.links = this.index.linksOf(offer, arounds[at]);
      // Where a block is too full to compare all, a new price must not hide the offer's own mates.
      const mates = this.listings.get(offer.row.listingId) ?? [];
      const place = mates.indexOf(offer);
      for (const mate of mates.slice(
        Math.max(0, place - NEAREST_BY_PRICE),
        place + NEAREST_BY_PRICE + 1,
      ))
        if (mate !== offer && !offer.links.has(mate) && mayBeOneHome(offer, mate))
          offer.links.add(mate);
    });
  }

  private async loadBlocks(arounds: Blocks[]): Promise<void> {
    const fresh = { byAddress: new Set<number>(), byPoint: new Set<number>() };
    for (const kind of ['byAddress', 'byPoint'] as const) {
      const loaded = this.loaded[kind];
      for (const around of arounds)
        for (const block of around[kind])
          if (loaded.size < loaded.add(block).size) fresh[kind].add(block);
    }
    if (fresh.byAddress.size + fresh.byPoint.size === 0) return;
    const blocks = { byAddress: [...fresh.byAddress], byPoint: [...fresh.byPoint] };
    for (const offer of await this.load(await listOffersInBlocks(this.db, blocks))) {
      if (fresh.byAddress.has(offer.addressBlock ?? -1)) this.index.file(offer, 'addressBlock');
      if (fresh.byPoint.has(offer.pointBlock ?? -1)) this.index.file(offer, 'pointBlock');
    }
  }

  private async loadListings(frontier: ClusterOffer[]): Promise<void> {
    const ids = frontier.flatMap(({ row }) =>
      this.listings.has(row.listingId) ? [] : row.listingId!,
    );
    if (ids.length === 0) return;
    const offers = await this.load(await listOffersOfListings(this.db, ids));
    for (const [id, mates] of groupBy(offers, ({ row }) => row.listingId))
      this.listings.set(id, mates);
  }

  /** Each of those that exist, once. */
  private async load(ids: number[]): Promise<ClusterOffer[]> {
    const unknown = ids.filter((id) => !this.offers.has(id));
    for (const row of await findPlacedOffers(this.db, unknown))
      this.offers.set(row.id, this.offerOf(row));
    return [...new Set(ids)]
      .map((id) => this.offers.get(id))
      .filter((offer) => offer !== undefined);
  }

  private offerOf(row: PlacedOffer): ClusterOffer {
    const fields = JSON.parse(row.fields) as MatchFields;
    return {
      id: row.id,
      source: row.source,
      site: this.sources.get(row.source)!.site,
      externalId: row.externalId,
      linkKey: row.linkKey,
      live: isLive(row),
      price: row.price,
      phone: row.phone,
      sellerType: row.sellerType,
      name: fields.sellerName,
      fields,
      crowded: row.crowdedPoint !== null,
      addressBlock: row.addressBlock,
      pointBlock: row.pointBlock,
      row,
      links: undefined,
    };
  }
}
