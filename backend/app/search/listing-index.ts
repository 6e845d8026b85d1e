import {
  ClusterGrid,
  dealKindSchema,
  facetsOf,
  FACTS,
  NO_METRO,
  PlaceDictionary,
  propertyKindSchema,
  WHOLE_WORLD,
  type CatalogueQuery,
  type ClusterPage,
  type Condition,
  type DealKind,
  type FactValue,
  type FilteredFact,
  type FilterFacets,
  type Metro,
  type Rank,
  type ResultCounts,
  type SearchedFact,
  type SearchScope,
} from '@kvartal/shared';
import { listAt } from '../core/lists.ts';
import type { IndexedListing } from '../repositories/search-rows.ts';
import { clusterMatches } from './clusters.ts';
import { columnsOf, type Columns } from './columns.ts';
import { FactCodes } from './fact-codes.ts';
import { rankMatches } from './orders.ts';
import { planOf } from './plan.ts';
import { MAX_SEGMENT_SIZE, Segment } from './segment.ts';
import { TopK } from './top-k.ts';

/** A segment is merged with the smaller ones once they hold this share of its size. */
const MERGE_SHARE = 1 / 8;

/** Listings of one deal and type. Users' own are kept apart from collected ones, and never saved. */
type Partition = Segment[];
/** Each batch must fit a segment. */
type Batches = AsyncIterable<IndexedListing[]> | Iterable<IndexedListing[]>;

const emptyPartitions = () =>
  new Map(
    propertyKindSchema.options.map((type) => [
      type,
      { collected: [] as Partition, own: [] as Partition },
    ]),
  );

export type SavedIndex = ReturnType<ListingIndex['save']>;

/** The active listings, searchable. Its writes must come one at a time; reads may come between. */
export class ListingIndex {
  private readonly partitions: Record<DealKind, ReturnType<typeof emptyPartitions>> = {
    sale: emptyPartitions(),
    rent: emptyPartitions(),
  };
  private readonly allPartitions = Object.values(this.partitions).flatMap((of) =>
    [...of.values()].flatMap(({ collected, own }) => [collected, own]),
  );
  private readonly factCodes = new FactCodes();
  readonly places = new PlaceDictionary((place) =>
    this.allPartitions.some((segments) => segments.some((segment) => segment.carriesPlace(place))),
  );

  /** The collected listings as plain data, with the names that they use and no others. */
  save() {
    const segments = dealKindSchema.options.flatMap((deal) =>
      [...this.partitions[deal]].flatMap(([type, { collected }]) =>
        collected.map((segment) => ({ deal, type, segment: segment.save() })),
      ),
    );
    const places = new Set<number>();
    const codes = new Map<SearchedFact, Set<number>>();
    for (const { segment } of segments) {
      for (const place of segment.places.distinct) places.add(place);
      for (const [fact, { distinct }] of segment.facts) {
        if (!codes.has(fact)) codes.set(fact, new Set());
        for (const code of distinct) codes.get(fact)!.add(code);
      }
    }
    const names = {
      places: this.places.all().filter(({ number }) => places.has(number)),
      facts: [...codes].flatMap(([fact, used]) => this.factCodes.save(fact, used)),
    };
    return { names, segments };
  }

  static async restore({ names, segments }: SavedIndex): Promise<ListingIndex> {
    const index = new ListingIndex();
    index.places.restore(names.places);
    index.factCodes.restore(names.facts);
    for (const { deal, type, segment } of segments)
      index.partitions[deal].get(type)!.collected.push(await Segment.restore(segment));
    return index;
  }

  /** Replaces the listings with these ids by those in `batches`, in one step as readers see it. */
  async replace(ids: readonly number[], batches: Batches): Promise<void> {
    const waiting = new Map<Partition, Columns[]>();
    const packed: [Partition, Segment][] = [];
    const pack = async (partition: Partition, parts: Columns[]) =>
      packed.push([partition, await Segment.pack(parts.splice(0))]);

    for await (const batch of batches) {
      const groups = new Map<Partition, IndexedListing[]>();
      for (const listing of batch) {
        const { collected, own } = this.partitions[listing.dealType].get(listing.propertyType)!;
        listAt(groups, listing.isOwn ? own : collected).push(listing);
      }
      for (const [partition, listings] of groups) {
        const parts = listAt(waiting, partition);
        const size = parts.reduce((sum, part) => sum + part.ids.length, listings.length);
        if (size > MAX_SEGMENT_SIZE) await pack(partition, parts);
        parts.push(await columnsOf(listings, this.places, this.factCodes));
      }
    }
    for (const [partition, parts] of waiting) await pack(partition, parts);

    for (const segment of this.allPartitions.flat()) for (const id of ids) segment.remove(id);
    for (const [partition, segment] of packed) partition.push(segment);
  }

  /** Merges small and half-dead segments, so that a partition has only a few beside its full ones. */
  async compact(): Promise<void> {
    for (const partition of this.allPartitions) {
      partition.sort((one, other) => other.liveCount - one.liveCount);
      let first = partition.length;
      for (let at = first - 1, smaller = 0; at >= 0; at--) {
        const { liveCount, columns } = partition[at]!;
        if (smaller + liveCount > MAX_SEGMENT_SIZE) break;
        if (smaller >= liveCount * MERGE_SHARE || liveCount < columns.ids.length / 2) first = at;
        smaller += liveCount;
      }
      if (first === partition.length) continue;
      const merged = await Segment.pack(partition.slice(first).map(({ columns }) => columns));
      partition.splice(first, Infinity, ...(merged.liveCount > 0 ? [merged] : []));
    }
  }

  private segmentsOf({ dealType, types }: SearchScope): Segment[] {
    const segments: Segment[] = [];
    for (const [type, { collected, own }] of this.partitions[dealType])
      if (types.length === 0 || types.includes(type)) segments.push(...collected, ...own);
    return segments;
  }

  private match(query: CatalogueQuery, now: number, metro: Metro, further?: Condition[]) {
    const plan = planOf(query, now, metro, this.places, this.factCodes, further);
    const counts: ResultCounts = { total: 0, withoutPosition: 0 };
    const segments: Segment[] = [];
    for (const segment of this.segmentsOf(query)) {
      const { total, withoutPosition } = segment.match(plan);
      counts.total += total;
      counts.withoutPosition += withoutPosition;
      if (total > 0) segments.push(segment);
    }
    return { counts, segments, plan };
  }

  count(query: CatalogueQuery, now: number, metro = NO_METRO, further?: Condition[]): ResultCounts {
    return this.match(query, now, metro, further).counts;
  }

  facets(scope: SearchScope, now: number): FilterFacets {
    return facetsOf(scope, {
      count: (query) => this.count(query, now).total,
      tally: (fact) => this.tally(scope, fact),
    });
  }

  private tally(scope: SearchScope, fact: FilteredFact): Map<FactValue, number> {
    const tally = new Map<FactValue, number>();
    const enough = FACTS[fact].kind === 'name' ? Infinity : 1;
    for (const { columns } of this.segmentsOf(scope))
      columns.facts.get(fact)?.tally(columns.live, enough, (code, count) => {
        const value = this.factCodes.valueOf(fact, code);
        tally.set(value, (tally.get(value) ?? 0) + count);
      });
    return tally;
  }

  /** The counts, and the first `size` matches after a cursor. */
  rank(
    query: CatalogueQuery,
    now: number,
    after: Rank<number> | null,
    size: number,
    metro = NO_METRO,
    further?: Condition[],
  ) {
    const { counts, segments, plan } = this.match(query, now, metro, further);
    const list = new TopK(size, after);
    rankMatches(segments, query, plan, list);
    return { counts, ranks: list.ranks };
  }

  cluster(query: CatalogueQuery, now: number, zoom: number, metro = NO_METRO): ClusterPage {
    const bounds = query.bounds ?? WHOLE_WORLD;
    const { counts, segments } = this.match({ ...query, bounds }, now, metro);
    return { clusters: clusterMatches(segments, ClusterGrid.covering(bounds, zoom)), ...counts };
  }
}
