import { factNamesOf, FACTS, type FactName } from '../../domain/facts/table.ts';
import type { FactOrigins, FactValue, ListingFacts } from '../../schemas/facts.ts';
import type { ListedOffer } from '../listing/offers.ts';
import { currentOffers, fullestFirst } from '../listing/presentation.ts';
import type { PricedOffer } from './priced-offers.ts';

/** The offers at the headline price. An owner's comes first, since the badge names the owner. */
function headlineOffers(ranked: readonly PricedOffer[]): ListedOffer[] {
  const { price, listed: first } = ranked[0]!;
  const isOwners = ({ sellerType }: PricedOffer) => Number(sellerType === 'owner');
  return ranked
    .filter(({ listed }) => listed.live === first.live && listed.lapsed === first.lapsed)
    .filter((priced) => priced.price === price)
    .sort((a, b) => isOwners(b) - isOwners(a))
    .map(({ listed }) => listed);
}

/** Calls back with each fact that something tells, and the offer that states it, if one does. */
function findFacts(
  offers: readonly ListedOffer[],
  ranked: readonly PricedOffer[],
  found: (name: FactName, value: FactValue, statedBy?: ListedOffer) => void,
): void {
  const { propertyType, dealType } = currentOffers(offers)[0]!.offer;
  const isAlone = offers.length === 1;
  const current = isAlone ? offers : fullestFirst(offers);
  const headline = isAlone ? offers : headlineOffers(ranked);
  const all = isAlone ? offers : [...new Set([...current, ...[...offers].reverse()])];
  // A new-build's address may still have the record of the house that stood there.
  const places = propertyType === 'newbuild' ? [] : all.filter(({ place }) => place.facts);
  const told = new Set<string>();
  for (const { offer, place } of all) {
    for (const name in offer.facts) told.add(name);
    for (const name in place.facts) told.add(name);
  }

  for (const name of factNamesOf(propertyType, dealType)) {
    if (!told.has(name)) continue;
    const { term, mayChange } = FACTS[name];
    const speakers = term ? headline : mayChange ? current : all;
    // One site's quarter with another's year would make a date that neither gave.
    const asked = name === 'completionQuarter' ? 'completionYear' : name;
    const statedBy = speakers.find(({ offer }) => offer.facts[asked] !== undefined);
    let value = statedBy?.offer.facts[name];
    if (!statedBy) for (const { place } of places) value ??= (place.facts as ListingFacts)[name];
    if (value !== undefined) found(name, value, statedBy);
  }
}

/**
 * A home's facts: from its fullest offer, then from its other offers, then from its building.
 * The terms come only from the offers at the headline price.
 */
export function factsOfHome(
  offers: readonly ListedOffer[],
  ranked: readonly PricedOffer[],
): ListingFacts {
  const facts: Partial<Record<FactName, FactValue>> = {};
  findFacts(offers, ranked, (name, value) => (facts[name] = value));
  return facts as ListingFacts;
}

export function factOriginsOf(
  offers: readonly ListedOffer[],
  ranked: readonly PricedOffer[],
): FactOrigins {
  const origins: FactOrigins = {};
  findFacts(offers, ranked, (name, _value, statedBy) => {
    const from = statedBy ? 'offer' : name === 'mkadKm' ? 'map' : 'building';
    origins[name] = { from, sourceSite: statedBy?.site ?? null };
  });
  return origins;
}
