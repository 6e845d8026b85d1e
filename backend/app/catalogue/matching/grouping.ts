// Decides which offers are one home. It replays their matches in the order in which they became
// possible, so it depends only on observations and decisions, and never on its own earlier answers.
import { listAt } from '../../core/lists.ts';
import { compareByName, type Pair, type TrackedOffer } from './candidate.ts';
import { clashOf, mayBeRivalAgents, whyNotAlike } from './compare.ts';
import { hasDecision, verdictOn } from './decisions.ts';
import { PairJudge, type IsOwnPhoto, type Match } from './pair-judge.ts';
import { isHiddenSeller } from './reposts.ts';
import type { Evidence, MergeRefusal } from './rules.ts';
import { compareAgreements, wasLiveOn } from './timeline.ts';

/** Far above any real home's; it bounds the comparisons that one offer can need. */
const MAX_LIVE_OFFERS = 50;

type Group = TrackedOffer[];

interface Obstacle {
  rule: MergeRefusal;
  /** The day on which the offer that stands in the way ends. */
  until?: number;
}

/** A repost stays with its seller's advert where a person has hidden or split that. */
function followsDecision({ pair, repost }: Match): number {
  return Number(repost && pair.some(({ decisions }) => decisions.length > 0));
}

function compareMatches(a: Match, b: Match): number {
  return (
    followsDecision(b) - followsDecision(a) ||
    compareAgreements(a, b) ||
    a.areaGap - b.areaGap ||
    Number(b.repost) - Number(a.repost) ||
    compareByName(a.pair[0], b.pair[0]) ||
    compareByName(a.pair[1], b.pair[1])
  );
}

/** The offers that spoke for a group on that day: the live ones, or else the last to end. */
function currentOn(group: Group, day: number): Group {
  const live = group.filter(({ timeline }) => wasLiveOn(timeline, day));
  if (live.length > 0) return live;
  const lastDay = Math.max(...group.map(({ timeline }) => timeline.endDay));
  return group.filter(({ timeline }) => timeline.endDay === lastDay);
}

/** A hide reaches only the reposts of the sellers who were hidden. */
function escapesHide(one: Group, other: Group): boolean {
  const hidden = one.filter((offer) => hasDecision(offer, 'hidden'));
  return (
    hidden.length > 0 &&
    !other.some((offer) => hasDecision(offer, 'hidden')) &&
    other.some((offer) => !hidden.some((covered) => isHiddenSeller(offer, covered)))
  );
}

export class Grouping<Offer extends TrackedOffer> {
  private readonly judge: PairJudge;
  private readonly groupOf = new Map<TrackedOffer, Group>();
  private readonly merges: (Match | { pair: Pair })[] = [];

  /** `pairs` are those of the offers that may be for one home. */
  constructor(offers: readonly Offer[], pairs: readonly Pair<Offer>[], isOwnPhoto: IsOwnPhoto) {
    this.judge = new PairJudge(pairs, isOwnPhoto);
    for (const offer of offers) this.groupOf.set(offer, [offer]);
    this.obeyJoins(offers.filter((offer) => hasDecision(offer, 'together')));
    this.replay(
      pairs.map((pair) => this.matchOf(pair)).filter((match) => typeof match !== 'string'),
    );
  }

  /** The oldest offer first, within each group and among them. */
  groups(): Offer[][] {
    const groups = [...new Set(this.groupOf.values())] as Offer[][];
    for (const group of groups) group.sort((a, b) => a.id - b.id);
    return groups.sort((a, b) => a[0]!.id - b[0]!.id);
  }

  /** The matches that made this offer's group, in order. */
  mergesOf(offer: Offer): { pair: Pair<Offer>; evidence: Evidence[] }[] {
    return this.merges
      .filter(({ pair }) => this.groupOf.get(pair[0]) === this.groupOf.get(offer))
      .map((merge) => ({
        pair: merge.pair as Pair<Offer>,
        evidence: 'day' in merge ? this.judge.evidenceFor(merge) : ['joined-by-operator'],
      }));
  }

  /** Why two offers of different groups are not in one. */
  whyApart(pair: Pair): MergeRefusal {
    if (verdictOn(...pair) === 'apart') return 'split-by-operator';
    const match = whyNotAlike(pair[0].fields, pair[1].fields) ?? this.matchOf(pair);
    if (typeof match === 'string') return match;
    return this.obstacleTo(match, match.day)?.rule ?? 'too-many-neighbours';
  }

  private matchOf([a, b]: Pair): Match | MergeRefusal {
    return this.judge.judge(compareByName(a, b) < 0 ? [a, b] : [b, a]);
  }

  private groupsOf([a, b]: Pair): [Group, Group] {
    return [this.groupOf.get(a) as Group, this.groupOf.get(b) as Group];
  }

  private merge(merge: Match | { pair: Pair }): void {
    const [small, large] = this.groupsOf(merge.pair).sort((a, b) => a.length - b.length);
    if (small === large) return;
    for (const offer of small) {
      large.push(offer);
      this.groupOf.set(offer, large);
    }
    this.merges.push(merge);
  }

  private obeyJoins(joined: Group): void {
    joined.forEach((a, index) => {
      for (const b of joined.slice(0, index))
        if (verdictOn(a, b) === 'together') this.merge({ pair: [b, a] });
    });
  }

  private replay(matches: Match[]): void {
    const byDay = new Map<number, Match[]>();
    for (const match of matches) listAt(byDay, match.day).push(match);
    while (byDay.size > 0) {
      const day = Math.min(...byDay.keys());
      const todays = (byDay.get(day) as Match[]).sort(compareMatches);
      byDay.delete(day);
      for (const match of todays) {
        const [one, other] = this.groupsOf(match.pair);
        if (one === other) continue;
        const obstacle = this.obstacleTo(match, day);
        if (!obstacle) this.merge(match);
        else if (obstacle.until) listAt(byDay, obstacle.until).push(match);
      }
    }
  }

  /** Every offer of one group must be able to stand beside every one of the other, so matches do not chain. */
  private obstacleTo(match: Match, day: number): Obstacle | null {
    const [one, other] = this.groupsOf(match.pair);
    if (escapesHide(one, other) || escapesHide(other, one)) return { rule: 'hidden' };
    const current = new Set([...currentOn(one, day), ...currentOn(other, day)]);
    if (current.size > MAX_LIVE_OFFERS) return { rule: 'too-many-offers' };
    const isBystander = (offer: TrackedOffer) => !match.pair.includes(offer);
    for (const a of one) {
      for (const b of other) {
        const pair: Pair = [a, b];
        if (verdictOn(a, b) === 'apart') return { rule: 'split-by-operator' };
        const bystanders = pair.filter(isBystander);
        if (bystanders.length === 0) continue;
        const rule = this.objectionTo(pair, match, day, current.has(a) && current.has(b));
        if (!rule) continue;
        // What a person joined need not be alike, so it cannot bar what matches the rest.
        const excusable = match.repost || rule !== 'one-per-site';
        if (excusable && bystanders.some((offer) => hasDecision(offer, 'together'))) continue;
        const ends = bystanders.map(({ timeline }) => timeline.endDay).filter((end) => end > day);
        return { rule, until: ends.some(Number.isFinite) ? Math.min(...ends) : undefined };
      }
    }
    return null;
  }

  private objectionTo(pair: Pair, match: Match, day: number, bothCurrent: boolean) {
    const [a, b] = pair;
    const sideBySide = this.judge.stoodSideBySide(pair);
    if (!sideBySide && !bothCurrent) return clashOf(a.fields, b.fields);
    if (sideBySide && !mayBeRivalAgents(a, b)) return 'one-per-site';
    // A repost at a new price is a change of price, and that parts nothing.
    if (match.repost) return whyNotAlike(a.fields, b.fields);
    const verdict = this.matchOf(pair);
    if (typeof verdict === 'string') return verdict;
    return verdict.day <= day ? null : 'price-gap';
  }
}
