import type { Db } from '../../db/store.ts';
import { findNeighbours, type NeighbourRow } from '../../repositories/offers.ts';
import { blocksAround } from '../../catalogue/matching/blocks.ts';
import {
  Neighbourhood,
  type Arrival,
  type Neighbour,
  type NeighbourHome,
} from '../../catalogue/matching/neighbourhood.ts';
import type { MatchFields } from '../../catalogue/matching/fields.ts';
import type { Version } from './versions.ts';

/** What a run knows, beyond the database, of the offers that its arrivals meet. */
export interface Circumstances {
  missingIds: ReadonlySet<number>;
  crowdedPoints: ReadonlySet<number | null>;
}

/** A neighbourhood that is filled from the database as batches need it, each block once. */
export class Surroundings extends Neighbourhood {
  private readonly loadedBlocks = new Set<number>();
  private readonly loadedHomes = new Set<number>();

  constructor(private readonly circumstances: Circumstances) {
    super();
  }

  /** Loads all that these offers could merge with, and gives them as arrivals. */
  async welcome(db: Db, source: string, versions: Version[]): Promise<Arrival[]> {
    const addressBlocks: number[] = [];
    const pointBlocks: number[] = [];
    const arrivals = versions.map(({ offer, incoming, traits, addressBlock, pointBlock }) => {
      const { byAddress, byPoint } = blocksAround(traits, addressBlock);
      this.takeUnloaded(byAddress, addressBlocks);
      this.takeUnloaded(byPoint, pointBlocks);
      const { id: externalId, price, phone } = offer;
      const { loosePoint } = incoming;
      const row = {
        id: 0,
        line: 0,
        source,
        externalId,
        active: 1,
        price,
        phone,
        pinned: 0,
        addressBlock,
        pointBlock,
        loosePoint,
      } as const;
      return { offer: this.toNeighbour(row, traits, null), reach: byAddress.concat(byPoint) };
    });

    let home: NeighbourHome | undefined;
    for (const row of await findNeighbours(db, addressBlocks, pointBlocks)) {
      if (home?.id !== row.listingId) {
        if (this.loadedHomes.has(row.listingId)) continue;
        home = { id: row.listingId, offers: [] };
        this.loadedHomes.add(home.id);
      }
      const offer = this.toNeighbour(row, JSON.parse(row.traits) as MatchFields, home);
      home.offers.push(offer);
      this.file(offer);
    }
    return arrivals;
  }

  /** Gives a new home its id. It is in memory already, so it is never loaded. */
  noteSaved(home: NeighbourHome, id: number): void {
    home.id = id;
    this.loadedHomes.add(id);
  }

  private takeUnloaded(blocks: number[], unloaded: number[]): void {
    for (const block of blocks) {
      if (!this.loadedBlocks.has(block)) unloaded.push(block);
      this.loadedBlocks.add(block);
    }
  }

  private toNeighbour(
    row: Omit<NeighbourRow, 'listingId' | 'traits'>,
    traits: MatchFields,
    home: NeighbourHome | null,
  ): Neighbour {
    const { missingIds, crowdedPoints } = this.circumstances;
    const vanishing = row.active === 1 && missingIds.has(row.id);
    return {
      id: row.id,
      line: row.line,
      source: row.source,
      externalId: row.externalId,
      price: row.price,
      phone: row.phone,
      traits,
      crowded: crowdedPoints.has(row.loosePoint),
      live: row.active === 1 && !vanishing,
      vanishing,
      pinned: row.pinned === 1,
      addressBlock: row.addressBlock,
      pointBlock: row.pointBlock,
      home,
    };
  }
}
