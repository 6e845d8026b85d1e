import { groupBy, inSlices } from '../../core/lists.ts';
import type { Db } from '../../db/store.ts';
import { decisionsVersion, findDecisions } from '../../repositories/decisions.ts';
import { findOffersOfListings } from '../../repositories/members.ts';
import { loadObservedOffers, loadSources, type Sources } from '../listed-offers.ts';
import { hasDecision } from '../matching/decisions.ts';
import { countArrivals, type ArrivalCount } from './arrivals.ts';
import { changesIn, type GroupChange } from './changes.ts';
import { CandidateLoader, type Cluster } from './clusters.ts';
import { openListingPlanner, type ListingPlan } from './listing-plans.ts';
import { loadPasts, regroup, type FullOffer } from './regroup.ts';

/** So few that their offers' contents are dropped before the garbage collector has to move them. */
const CLUSTERS_AT_ONCE = 200;

export interface ClusterPlan {
  seed: number;
  offerIds: number[];
  listings: ListingPlan[];
  arrivals: ArrivalCount[];
  changes: GroupChange[];
  /** Its groups are provisional until the holders of these photos are known. */
  unknownPhotos: number[];
}

export interface Plan {
  clusters: ClusterPlan[];
  /** What it assumed, so that the writer can tell whether that still holds. */
  decisionsVersion: number;
  marks: string[];
  agencyMarks: Set<string>;
}

export type PlanRequest =
  /** `runId` is the run whose new offers are counted. `asOne` is for offers that a person has just joined. */
  | { offerIds: number[]; runId?: number; asOne?: boolean }
  /** These keep their offers. */
  | { listingIds: number[] };

function asOneCluster(clusters: Cluster[]): Cluster[] {
  const offers = clusters.flatMap((cluster) => cluster.offers).sort((a, b) => a.id - b.id);
  return [{ seed: clusters[0]!.seed, offers }];
}

async function planClusters(db: Db, found: Cluster[], sources: Sources, runId = -1) {
  const loaded = await loadPasts(db, found, sources);
  const observedOf = (offers: FullOffer[]) => offers.map(({ observed }) => observed);
  const { planner, marks } = await openListingPlanner(
    db,
    loaded.flatMap(({ offers }) => observedOf(offers)),
  );
  const clusters: ClusterPlan[] = [];
  for (const { seed, offers } of loaded) {
    const { result, unknownPhotos } =
      offers.length === 1
        ? { result: { groups: [offers], changes: [] }, unknownPhotos: [] }
        : await regroup(db, offers, (grouping) => {
            const groups = grouping.groups();
            return { groups, changes: changesIn(grouping, groups) };
          });
    const { groups, changes } = result;
    clusters.push({
      seed,
      offerIds: offers.map(({ id }) => id),
      listings: groups.map((group) => {
        const hidden = group.some((offer) => hasDecision(offer, 'hidden'));
        return planner.plan({ offers: observedOf(group), hidden });
      }),
      arrivals: groups.flatMap((group) => countArrivals(group, runId)),
      changes,
      unknownPhotos,
    });
  }
  return { clusters, marks, agencyMarks: planner.agencyMarks };
}

async function planGroups(db: Db, request: Extract<PlanRequest, { offerIds: number[] }>) {
  const sources = await loadSources(db);
  const found = await new CandidateLoader(db, sources).clustersOf(request.offerIds);
  const parts = [];
  for (const some of inSlices(request.asOne ? asOneCluster(found) : found, CLUSTERS_AT_ONCE))
    parts.push(await planClusters(db, some, sources, request.runId));
  return {
    clusters: parts.flatMap(({ clusters }) => clusters),
    marks: parts.flatMap(({ marks }) => marks),
    agencyMarks: new Set(parts.flatMap(({ agencyMarks }) => [...agencyMarks])),
  };
}

async function planListings(db: Db, listingIds: number[]) {
  const rows = await findOffersOfListings(db, listingIds);
  const all = await loadObservedOffers(db, rows, await loadSources(db));
  const decided = await findDecisions(
    db,
    rows.map(({ id }) => id),
  );
  const { planner, marks } = await openListingPlanner(db, all);
  const listings = [...groupBy(all, ({ row }) => row.listingId).values()].map((offers) => {
    const hidden = offers.some(({ id }) =>
      hasDecision({ decisions: decided.get(id) ?? [] }, 'hidden'),
    );
    return planner.plan({ offers, hidden });
  });
  const clusters = [
    { seed: 0, offerIds: [], listings, arrivals: [], changes: [], unknownPhotos: [] },
  ];
  return { clusters, marks, agencyMarks: planner.agencyMarks };
}

/** Works listings out from their offers' observations. `db` must be one unchanging view. */
export async function makePlan(db: Db, request: PlanRequest): Promise<Plan> {
  const version = await decisionsVersion(db);
  const plan = await ('offerIds' in request
    ? planGroups(db, request)
    : planListings(db, request.listingIds));
  return { ...plan, decisionsVersion: version };
}
