import { sellerOf } from '../history/price-lines.ts';
import { isOrganisation } from '../listing/organisations.ts';
import { sameSeller, sellerKey } from '../listing/same-seller.ts';
import type { PricedOffer } from './priced-offers.ts';

/** The offers whose sellers can be called: the live ones, or a lapsed listing's lapsed ones. */
export function offersToCall(ranked: readonly PricedOffer[], lapsed: boolean): PricedOffer[] {
  return ranked.filter(({ listed }) => (lapsed ? listed.lapsed : listed.live));
}

/** Whom the badge names: the owner if one advertises, else the cheapest offer's seller. */
function frontOf(callable: readonly PricedOffer[]): PricedOffer | undefined {
  return callable.find(({ sellerType }) => sellerType === 'owner') ?? callable[0];
}

/** Whom Call dials: the seller on the badge, or else the cheapest seller who gave a phone. */
export function contactOf(callable: readonly PricedOffer[]): PricedOffer | undefined {
  const front = frontOf(callable);
  if (!front || front.listed.offer.phone !== null) return front;
  const withPhone = callable.filter(({ listed }) => listed.offer.phone !== null);
  const seller = sellerOf(front.listed);
  return withPhone.find(({ listed }) => sameSeller(seller, sellerOf(listed))) ?? withPhone[0];
}

function isSomeoneElse(other: PricedOffer, owner: PricedOffer): boolean {
  const [phone, ownersPhone] = [other.listed.offer.phone, owner.listed.offer.phone];
  return phone && ownersPhone
    ? phone !== ownersPhone && other.sellerType !== 'owner'
    : other.sellerType === 'agency';
}

/** Why the seller on the badge, whose type no source states, is probably an agency. */
export function agencySignOf(callable: readonly PricedOffer[], agencyMarks: ReadonlySet<string>) {
  const front = frontOf(callable);
  if (front?.sellerType !== 'unknown') return null;
  const { live, offer } = front.listed;
  if (offer.facts.feePct) return 'fee' as const;
  const name = live && agencyMarks.size > 0 && offer.sellerName;
  return name && agencyMarks.has(sellerKey(name) ?? '') && isOrganisation(name)
    ? ('name' as const)
    : null;
}

/** A listing that has ended names nobody. */
export function describeSeller(ranked: readonly PricedOffer[], lapsed: boolean) {
  const callable = offersToCall(ranked, lapsed);
  const front = frontOf(callable);
  const owner = front?.sellerType === 'owner' && front.listed.live ? front : null;
  return {
    sellerType: (front ?? ranked[0])?.sellerType ?? 'unknown',
    sellerName: front?.listed.offer.sellerName ?? null,
    contactPhone: contactOf(callable)?.listed.offer.phone ?? null,
    ownerPrice: owner && owner.price > callable[0]!.price ? owner.price : null,
    ownerAlsoAdvertises: owner !== null && callable.some((other) => isSomeoneElse(other, owner)),
  };
}
