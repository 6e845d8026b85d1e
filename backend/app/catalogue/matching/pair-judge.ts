import { sameSeller } from '@kvartal/shared';
import type { Pair, TrackedOffer } from './candidate.ts';
import {
  agree,
  isSameAdvert,
  mayBeRivalAgents,
  roomsApart,
  shareAddress,
  sharePoint,
  whyNotAlike,
  within,
} from './compare.ts';
import { soleSuccessions, wereShownTogether } from './reposts.ts';
import type { Evidence, MergeRefusal } from './rules.ts';
import { firstAgreement, type Agreement } from './timeline.ts';

const MAX_PRICE_RATIO = 1.5;
/** Nearly all offers of one home are this close. A greater gap needs more evidence. */
const USUAL_PRICE_GAP = 0.1;
const CLOSE_PRICE_GAP = 0.05;
const CLOSE_AREA_M2 = 0.5;

/** Whether no other home has this photo of the two offers. */
export type IsOwnPhoto = (photo: string, offer: TrackedOffer) => boolean;

/** Two offers that may merge, from the day on which their prices first allowed it. */
export interface Match extends Agreement {
  pair: Pair;
  areaGap: number;
  repost: boolean;
}

type PriceTest = [MergeRefusal, (one: number, other: number) => boolean];

const areaGapOf = ([a, b]: Pair) => Math.abs((a.fields.areaM2 ?? 0) - (b.fields.areaM2 ?? 0));
const hasCloseArea = (pair: Pair) => areaGapOf(pair) <= CLOSE_AREA_M2 + 1e-9;
const closeInPrice = (one: number, other: number) => within(one, other, CLOSE_PRICE_GAP);
const usualInPrice = (one: number, other: number) => within(one, other, USUAL_PRICE_GAP);

function shareOwnersPhone([a, b]: Pair): boolean {
  const types = [a.sellerType, b.sellerType];
  return !!a.phone && a.phone === b.phone && types.includes('owner') && !types.includes('agency');
}

/** Applies the rules that compare two offers, over their whole pasts. */
export class PairJudge {
  private readonly isSuccession;

  constructor(
    pairs: readonly Pair[],
    private readonly isOwnPhoto: IsOwnPhoto,
  ) {
    this.isSuccession = soleSuccessions(pairs);
  }

  /** One site showed both at once, other than as a repost that overlaps its original. */
  stoodSideBySide([a, b]: Pair): boolean {
    return (
      a.site === b.site &&
      wereShownTogether(a, b) &&
      !this.isSuccession(a, b) &&
      !isSameAdvert(a, b)
    );
  }

  judge(pair: Pair): Match | MergeRefusal {
    const [a, b] = pair;
    const sideBySide = this.stoodSideBySide(pair);
    if (sideBySide && !mayBeRivalAgents(a, b)) return 'one-per-site';
    const unlike = whyNotAlike(a.fields, b.fields);
    if (unlike) return unlike;

    const repost = this.isRepost(pair);
    const tests = this.priceTests(pair, repost, sideBySide);
    const agreement = firstAgreement(a.timeline, b.timeline, (one, other) =>
      tests.every(([, passes]) => passes(one, other)),
    );
    if (agreement) return { ...agreement, pair, areaGap: areaGapOf(pair), repost };
    const failed = tests.find(([, passes]) => !firstAgreement(a.timeline, b.timeline, passes));
    return failed?.[0] ?? 'price-gap';
  }

  evidenceFor({ pair, ratio, repost }: Match): Evidence[] {
    const [a, b] = pair;
    const holds: Partial<Record<Evidence, boolean>> = {
      address: shareAddress(a.fields, b.fields),
      point: sharePoint(a.fields, b.fields),
      area: !hasCloseArea(pair),
      floor: agree(a.fields.floor, b.fields.floor),
      'close-price': usualInPrice(1, ratio),
      ...this.plainProofs(pair),
      photo: !usualInPrice(1, ratio) && !repost && this.restsOnPhoto(pair),
      repost,
      'rival-agents': this.stoodSideBySide(pair),
      'same-link': isSameAdvert(a, b),
    };
    return (Object.keys(holds) as Evidence[]).filter((name) => holds[name]);
  }

  private isRepost(pair: Pair): boolean {
    const [a, b] = pair;
    if (wereShownTogether(a, b)) return this.isSuccession(a, b);
    // An agency may sell the flat next door too, so only an owner may also restate the area.
    return sameSeller(a, b) && (hasCloseArea(pair) || shareOwnersPhone(pair));
  }

  private priceTests(pair: Pair, repost: boolean, sideBySide: boolean): PriceTest[] {
    const [a, b] = pair;
    const tests: PriceTest[] = [];
    if (sideBySide) {
      const sameArea = a.fields.areaM2 === b.fields.areaM2;
      const rivals = (one: number, other: number) =>
        sameArea ? closeInPrice(one, other) : one === other;
      tests.push(['one-per-site', rivals]);
    }
    if (roomsApart(a.fields, b.fields) > 0) tests.push(['rooms-and-price', closeInPrice]);
    if ((a.crowded || b.crowded) && !shareAddress(a.fields, b.fields))
      tests.push(['crowded-point', (one, other) => one === other]);
    if (repost) return tests;
    const inRatio = (one: number, other: number) =>
      Math.max(one, other) <= MAX_PRICE_RATIO * Math.min(one, other);
    const proven = () =>
      Object.values(this.plainProofs(pair)).includes(true) || this.restsOnPhoto(pair);
    tests.push(['price-ratio', inRatio]);
    tests.push(['price-gap', (one, other) => usualInPrice(one, other) || proven()]);
    return tests;
  }

  private plainProofs(pair: Pair) {
    const [{ fields: a }, { fields: b }] = pair;
    return {
      'close-area': hasCloseArea(pair),
      'unit-number': agree(a.unitNumber, b.unitNumber),
      'cadastral-number': agree(a.cadastralNumber, b.cadastralNumber),
      'owner-phone': shareOwnersPhone(pair),
    };
  }

  /** Asked last, since finding who else has a photo means reading every offer. */
  private restsOnPhoto(pair: Pair): boolean {
    const [a, b] = pair;
    if (Object.values(this.plainProofs(pair)).includes(true)) return false;
    return a.photos.some((photo) => b.photos.includes(photo) && this.isOwnPhoto(photo, a));
  }
}
