import { compareTexts } from '@kvartal/shared';
import { listAt } from '../../core/lists.ts';
import { partitionPoint } from '../../search/sorting.ts';
import { blocksAround } from './blocks.ts';
import { compareByName, type Candidate } from './candidate.ts';
import { mayBeOneHome } from './compare.ts';

/**
 * How many offers on each side of an offer's price are looked at in a block. Real blocks are
 * smaller; the bound keeps a feed with every offer at one address from taking quadratic time.
 */
export const NEAREST_BY_PRICE = 100;

/** Puts the offers for one home side by side. */
function compareOffers(a: Candidate, b: Candidate): number {
  return (
    a.price - b.price ||
    (a.fields.floor ?? 0) - (b.fields.floor ?? 0) ||
    (a.fields.areaM2 ?? 0) - (b.fields.areaM2 ?? 0) ||
    compareTexts(a.fields.unitNumber, b.fields.unitNumber) ||
    compareByName(a, b)
  );
}

/** Offers by block, in memory. It must hold the whole of each block that it is asked about. */
export class BlockIndex<Offer extends Candidate> {
  private readonly blocks = {
    addressBlock: new Map<number, Offer[]>(),
    pointBlock: new Map<number, Offer[]>(),
  };
  private readonly sorted = new Set<Offer[]>();

  file(offer: Offer, kind: 'addressBlock' | 'pointBlock'): void {
    const key = offer[kind];
    if (key !== null) listAt(this.blocks[kind], key).push(offer);
  }

  /** The offers that may be for this one's home. Each of them gives this one in turn. */
  linksOf(offer: Offer, around = blocksAround(offer.fields, offer.addressBlock)): Set<Offer> {
    const links = new Set<Offer>();
    this.collect(links, offer, 'addressBlock', around.byAddress);
    this.collect(links, offer, 'pointBlock', around.byPoint);
    return links;
  }

  private collect(
    links: Set<Offer>,
    offer: Offer,
    kind: 'addressBlock' | 'pointBlock',
    keys: number[],
  ): void {
    const blocks = this.blocks[kind];
    const own = blocks.get(offer[kind] ?? -1) ?? [];
    for (const key of keys) {
      const block = blocks.get(key);
      if (!block) continue;
      for (const other of this.nearestIn(block, offer)) {
        if (other === offer || links.has(other) || !mayBeOneHome(offer, other)) continue;
        if (this.isNearestIn(own, offer, other)) links.add(other);
      }
    }
  }

  private placeIn(block: Offer[], offer: Offer): number {
    if (!this.sorted.has(block)) this.sorted.add(block.sort(compareOffers));
    return partitionPoint(block.length, (at) => compareOffers(block[at] as Offer, offer) < 0);
  }

  private nearestIn(block: Offer[], offer: Offer): Offer[] {
    if (block.length <= NEAREST_BY_PRICE) return block;
    const place = this.placeIn(block, offer);
    return block.slice(Math.max(0, place - NEAREST_BY_PRICE), place + NEAREST_BY_PRICE + 1);
  }

  private isNearestIn(block: Offer[], member: Offer, offer: Offer): boolean {
    if (block.length <= NEAREST_BY_PRICE) return true;
    return Math.abs(this.placeIn(block, member) - this.placeIn(block, offer)) <= NEAREST_BY_PRICE;
  }
}
