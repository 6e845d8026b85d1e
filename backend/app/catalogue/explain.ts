import type { Db } from '../db/store.ts';
import {
  findOffersOfListings,
  findPlacedOffers,
  listOffersInBlocks,
  type PlacedOffer,
} from '../repositories/members.ts';
import { groupBy } from '../core/lists.ts';
import { loadSources } from './listed-offers.ts';
import { blocksAround, joinBlocks } from './matching/blocks.ts';
import type { Pair } from './matching/candidate.ts';
import type { MatchFields } from './matching/fields.ts';
import type { Evidence, MergeRefusal } from './matching/rules.ts';
import { CandidateLoader } from './regrouping/clusters.ts';
import { loadPasts, regroup, type FullOffer } from './regrouping/regroup.ts';

const MAX_NEIGHBOURS = 10;
/** Neighbours are looked for at these multiples of an offer's area, on every floor. */
const AREA_FACTORS = [0.92, 0.96, 1, 1.04, 1.08];

export interface Explanation {
  offers: FullOffer[];
  merges: { pair: Pair<FullOffer>; evidence: Evidence[] }[];
  /** Its own offers that today's rules would not put with its first. */
  strangers: { offer: FullOffer; rule: MergeRefusal }[];
  /** The most similar offer of each listing nearby. With no rule, today's rules would join it. */
  neighbours: { offer: FullOffer; rule: MergeRefusal | null }[];
}

const fieldsOf = (row: PlacedOffer) => JSON.parse(row.fields) as MatchFields;

function unlikeness(a: PlacedOffer, b: PlacedOffer): number {
  const [one, other] = [fieldsOf(a), fieldsOf(b)];
  const gap = (x = 1, y = 1) => Math.abs(Math.log(x / y));
  const floorsApart = Math.abs((one.floor ?? 0) - (other.floor ?? one.floor ?? 0));
  return gap(one.areaM2, other.areaM2) + gap(a.price, b.price) / 10 + floorsApart / 20;
}

async function findNeighbours(db: Db, own: PlacedOffer[]): Promise<PlacedOffer[]> {
  const arounds = own.flatMap((row) => {
    const fields = fieldsOf(row);
    return AREA_FACTORS.map((factor) =>
      blocksAround(
        { ...fields, floor: undefined, areaM2: (fields.areaM2 ?? 0) * factor },
        row.addressBlock,
      ),
    );
  });
  const nearby = await findPlacedOffers(db, await listOffersInBlocks(db, joinBlocks(arounds)));
  const latest = own.at(-1)!;
  const ranked = nearby
    .filter(({ listingId }) => listingId !== null && listingId !== latest.listingId)
    .map((row) => ({ row, rank: unlikeness(latest, row) }))
    .sort((a, b) => a.rank - b.rank || a.row.id - b.row.id);
  return [...groupBy(ranked, ({ row }) => row.listingId).values()]
    .slice(0, MAX_NEIGHBOURS)
    .map(([best]) => best!.row);
}

/** Why a collected listing's offers are together, and why its near neighbours are not. */
export async function explainListing(db: Db, listingId: number): Promise<Explanation> {
  const own = await findOffersOfListings(db, [listingId]);
  const near = await findNeighbours(db, own);
  const sources = await loadSources(db);
  const clusters = await new CandidateLoader(db, sources).clustersOf(
    [...own, ...near].map(({ id }) => id),
  );
  const all = (await loadPasts(db, clusters, sources)).flatMap((cluster) => cluster.offers);
  const full = ({ id }: PlacedOffer) => all.find((offer) => offer.id === id)!;
  const offers = own.map(full);
  const first = offers[0]!;

  const { result } = await regroup(db, all, (grouping) => {
    const group = grouping.groups().find((members) => members.includes(first))!;
    const ruleFor = (offer: FullOffer) => {
      const [closest] = offers
        .filter((mine) => group.includes(mine))
        .sort((a, b) => unlikeness(a.row, offer.row) - unlikeness(b.row, offer.row));
      return grouping.whyApart([closest!, offer]);
    };
    return {
      merges: grouping.mergesOf(first),
      strangers: offers
        .filter((offer) => !group.includes(offer))
        .map((offer) => ({ offer, rule: ruleFor(offer) })),
      neighbours: near
        .map(full)
        .map((offer) => ({ offer, rule: group.includes(offer) ? null : ruleFor(offer) })),
    };
  });
  return { offers, ...result };
}
