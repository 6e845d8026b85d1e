import { numberText } from '@kvartal/shared';
import type { Explanation } from '../catalogue/explain.ts';
import {
  EVIDENCE,
  REFUSALS,
  type Evidence,
  type MergeRefusal,
} from '../catalogue/matching/rules.ts';

export const evidenceText = (evidence: Evidence[]) =>
  evidence.map((name) => EVIDENCE[name]).join(', ');

export const ruleText = (rule: MergeRefusal) => `${REFUSALS[rule]} (${rule})`;

function offerText({ id, site, externalId, observed }: Explanation['offers'][number]): string {
  const { offer, live, lapsed } = observed;
  const facts = [
    `${numberText(offer.price, 'en')} ₽`,
    offer.areaM2 !== null && `${offer.areaM2} m²`,
    offer.rooms !== null && `rooms ${offer.rooms}`,
    offer.floor !== null && `floor ${offer.floor}`,
    offer.address,
    !live && (lapsed ? 'lapsed' : 'ended'),
  ];
  // It quotes a feed, and goes to a terminal.
  return `${id} (${site} ${externalId}): ${facts.filter(Boolean).join('; ')}`.replace(
    /\p{Cc}+/gu,
    ' ',
  );
}

function section(title: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [title, ...lines.map((line) => `  ${line}`)];
}

export function describeExplanation({
  offers,
  merges,
  strangers,
  neighbours,
}: Explanation): string {
  return [
    ...section(`Listing ${offers[0]?.row.listingId} has these offers:`, offers.map(offerText)),
    ...section(
      'They are together because:',
      merges.map(({ pair: [a, b], evidence }) => `${a.id} and ${b.id}: ${evidenceText(evidence)}`),
    ),
    ...section(
      'By today’s rules, "rebuild" would take out:',
      strangers.map(({ offer, rule }) => `${offer.id}: ${ruleText(rule)}`),
    ),
    ...(neighbours.length === 0
      ? ['No other listing nearby is of its type and about its size.']
      : []),
    ...section(
      'Near neighbours:',
      neighbours.flatMap(({ offer, rule }) => [
        `Listing ${offer.row.listingId}, offer ${offerText(offer)}`,
        `  ${rule ? `Apart: ${ruleText(rule)}` : 'By today’s rules, "rebuild" would join it'}`,
      ]),
    ),
  ].join('\n');
}
