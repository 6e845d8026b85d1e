// One seller may change anything. When many change one field in one run, the feed is at fault.
import { PROPERTY_KIND_RULES, type Offer } from '@kvartal/shared';
import { apart, AREA_TOLERANCE } from '../../../catalogue/matching/compare.ts';
import { localitiesClash } from '../../../places/address/compare.ts';
import { parseAddress, sameAddress } from '../../../places/index.ts';
import type { Occurrences } from '../../../repositories/runs.ts';
import { quoted } from '../../normalise/faults.ts';
import { countOfLive, EXAMPLES, figure } from './many.ts';

const PRICE_JUMP = 1.5;

interface Check {
  /** Follows "The run". */
  finding: string;
  applies(before: Offer, now: Offer): boolean;
  show(offer: Offer): string | number | null;
}

function changes(name: string, field: 'floor' | 'rooms' | 'dealType'): Check {
  return {
    finding: `changes the ${name} of`,
    applies: (before, now) =>
      before[field] !== null && now[field] !== null && before[field] !== now[field],
    show: (offer) => offer[field],
  };
}

/** A new spelling is no change, and neither is a house number that was left out before. */
function addressChange(before: Offer, now: Offer): 'moved' | 'lost' | null {
  if (before.address === null || before.address === now.address) return null;
  if (now.address === null) return 'lost';
  const [was, is] = [parseAddress(before.address), parseAddress(now.address)];
  if (was.key === null) return localitiesClash(was, is) ? 'moved' : null;
  if (is.key === null) return 'lost';
  return sameAddress(was, is) ? null : 'moved';
}

const showAddress = ({ address }: Offer) => address && quoted(address);
const kindOf = ({ propertyType }: Offer) => PROPERTY_KIND_RULES[propertyType].title;

const CHECKS: Check[] = [
  {
    finding: `moves by ${PRICE_JUMP} times or more the price of`,
    applies: ({ price: was }, { price: is }) => Math.max(was, is) >= PRICE_JUMP * Math.min(was, is),
    show: ({ price }) => figure(price),
  },
  changes('floor', 'floor'),
  changes('rooms', 'rooms'),
  changes('deal type', 'dealType'),
  {
    finding: 'changes the property type of',
    applies: (before, now) => kindOf(before) !== kindOf(now),
    show: ({ propertyType }) => propertyType,
  },
  {
    finding: 'changes the area of',
    applies: (before, now) =>
      apart(before.areaM2 ?? undefined, now.areaM2 ?? undefined, AREA_TOLERANCE),
    show: ({ areaM2 }) => areaM2,
  },
  {
    finding: 'changes the address of',
    applies: (before, now) => addressChange(before, now) === 'moved',
    show: showAddress,
  },
  {
    finding: 'takes the area from',
    applies: (before, now) => before.areaM2 !== null && now.areaM2 === null,
    show: ({ areaM2 }) => areaM2,
  },
  {
    finding: 'takes the address or its house number from',
    applies: (before, now) => addressChange(before, now) === 'lost',
    show: showAddress,
  },
  {
    finding: 'takes the point from',
    applies: (before, now) => before.lat !== null && now.lat === null,
    show: ({ lat, lng }) => lat && `${lat} ${lng}`,
  },
];

export function describeFinding(finding: string, { count, examples }: Occurrences, live: number) {
  return `The run ${finding} ${countOfLive(count, live)} (${examples.join('; ')})`;
}

/** Counts, field by field, the changes that would be suspect in many offers at once. */
export class ChangeTally {
  private readonly found = CHECKS.map((check) => ({ check, count: 0, examples: [] as string[] }));

  add(before: Offer, now: Offer): void {
    for (const entry of this.found) {
      if (!entry.check.applies(before, now) || entry.count++ >= EXAMPLES) continue;
      const [was, is] = [before, now].map((offer) => entry.check.show(offer) ?? 'none');
      entry.examples.push(`${quoted(now.id)}: ${was} → ${is}`);
    }
  }

  get largest(): number {
    return Math.max(...this.found.map(({ count }) => count));
  }

  findingsOver(allowed: number, live: number): string[] {
    return this.found
      .filter(({ count }) => count > allowed)
      .map((entry) => describeFinding(entry.check.finding, entry, live));
  }
}
