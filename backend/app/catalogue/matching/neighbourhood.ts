import { partitionPoint } from '../../search/sorting.ts';
import { compareMatches, matchWith, type Match, type Member } from './matching.ts';

/**
 * How many offers on each side of an arrival's price are looked at in a block. Real blocks are
 * smaller; the bound keeps a feed with every offer at one address from taking quadratic time.
 */
const NEAREST_BY_PRICE = 100;

export interface Neighbour extends Member {
  id: number;
  externalId: string;
  addressBlock: number | null;
  pointBlock: number | null;
  /** Null for an arrival that has not been placed yet. */
  home: NeighbourHome | null;
}

export interface NeighbourHome {
  /** 0 until it is stored. */
  id: number;
  offers: Neighbour[];
}

export interface Arrival {
  offer: Neighbour;
  /** The blocks in which to look for its home. */
  reach: number[];
}

export type Placement = Match<Neighbour, NeighbourHome>;

const compareText = (a = '', b = '') => (a < b ? -1 : Number(a > b));

/** Puts the offers for one home side by side, and depends on nothing but their content. */
function compareOffers(a: Neighbour, b: Neighbour): number {
  return (
    a.price - b.price ||
    (a.traits.floor ?? 0) - (b.traits.floor ?? 0) ||
    (a.traits.areaM2 ?? 0) - (b.traits.areaM2 ?? 0) ||
    compareText(a.traits.unitNumber, b.traits.unitNumber) ||
    compareText(a.externalId, b.externalId) ||
    compareText(a.source, b.source) ||
    a.id - b.id
  );
}

function nearestInPrice(block: Neighbour[], offer: Neighbour): Neighbour[] {
  if (block.length <= NEAREST_BY_PRICE) return block;
  const below = partitionPoint(
    block.length,
    (at) => compareOffers(block[at] as Neighbour, offer) < 0,
  );
  return block.slice(Math.max(0, below - NEAREST_BY_PRICE), below + NEAREST_BY_PRICE);
}

/** The part of the catalogue around some arrivals, in memory, and the choice of a home for each. */
export class Neighbourhood {
  private readonly blocks = new Map<number, Neighbour[]>();
  private readonly unsorted = new Set<Neighbour[]>();

  file(offer: Neighbour): void {
    for (const key of [offer.addressBlock, offer.pointBlock]) {
      if (key === null) continue;
      const block = this.blocks.get(key);
      if (block) {
        block.push(offer);
        this.unsorted.add(block);
      } else {
        this.blocks.set(key, [offer]);
      }
    }
  }

  /** Gives every arrival a home, and tells of those that joined one. The closest matches go first. */
  settle(arrivals: readonly Arrival[]): Map<Neighbour, Placement> {
    for (const { offer } of arrivals) this.file(offer);
    for (const block of this.unsorted) block.sort(compareOffers);
    this.unsorted.clear();

    const hopeful: { arrival: Arrival; match: Placement }[] = [];
    const others: Arrival[] = [];
    for (const arrival of arrivals) {
      const match = this.bestMatch(arrival);
      if (match) hopeful.push({ arrival, match });
      else others.push(arrival);
    }
    hopeful.sort((a, b) => compareMatches(a.match, b.match));

    const placements = new Map<Neighbour, Placement>();
    for (const arrival of [...hopeful.map(({ arrival }) => arrival), ...others]) {
      const { offer } = arrival;
      const match = this.bestMatch(arrival);
      offer.home = match?.home ?? { id: 0, offers: [] };
      offer.home.offers.push(offer);
      if (match) placements.set(offer, match);
      if (match?.replaces) match.replaces.vanishing = false;
      if (match?.replaces && match.continues) {
        offer.line = match.replaces.line;
        offer.pinned = match.replaces.pinned;
      }
    }
    return placements;
  }

  private bestMatch({ offer, reach }: Arrival): Placement | null {
    const tried = new Set<NeighbourHome>();
    let best: Placement | null = null;
    for (const key of reach) {
      for (const { home } of nearestInPrice(this.blocks.get(key) ?? [], offer)) {
        if (!home || tried.has(home)) continue;
        tried.add(home);
        const match = matchWith<Neighbour, NeighbourHome>(offer, home);
        if (match && (!best || compareMatches(match, best) < 0)) best = match;
      }
    }
    return best;
  }
}
