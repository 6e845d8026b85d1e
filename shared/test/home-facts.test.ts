import { expect, test } from 'vitest';
import { deriveCollected, describeCollected } from '../src/index.ts';
import { storyOffers } from './support/stories.ts';

const NONE = new Set();

function homeOf(story, facts, { building, ...home } = {}, sellers = {}) {
  const changes = Object.fromEntries(
    Object.entries(facts).map(([name, stated]) => [
      name,
      { ...home, ...sellers[name], facts: stated },
    ]),
  );
  const { offers } = storyOffers(story, { offers: changes });
  offers.at(-1).place.facts = building;
  return { ...deriveCollected(offers, NONE), ...describeCollected('1', offers, NONE) };
}

test('a home has the facts of all its offers, then those of its building, and says whose each is', () => {
  const { facts, factOrigins } = homeOf(
    '0 A=9, 0 B=9.5',
    { A: { kitchenM2: 9, hasLift: false }, B: { kitchenM2: 10, material: 'brick' } },
    { building: { material: 'panel', yearBuilt: 1975, mkadKm: 3 } },
    { B: { description: 'The fuller of the two' } },
  );
  expect(facts).toEqual({ kitchenM2: 10, hasLift: false, material: 'brick', yearBuilt: 1975 });
  expect(factOrigins).toEqual({
    kitchenM2: { from: 'offer', sourceSite: 'B' },
    material: { from: 'offer', sourceSite: 'B' },
    hasLift: { from: 'offer', sourceSite: 'A' },
    yearBuilt: { from: 'building', sourceSite: null },
  });
});

test('a plot that states no distance from MKAD gets the map’s', () => {
  const plot = homeOf('0 A=1', { A: {} }, { propertyType: 'plot', building: { mkadKm: 41 } });
  expect([plot.facts, plot.factOrigins.mkadKm.from]).toEqual([{ mkadKm: 41 }, 'map']);
});

test.each([
  ['a dearer offer’s terms are not the headline’s', '0 A=0.05, 0 B=0.06', { feePct: 50 }],
  ['they are once it is the cheapest', '0 A=0.05, 0 B=0.06, 2 A-', { feePct: 0, deposit: 1 }],
  ['at one price, the owner’s come first', '0 A=0.05, 0 B=0.05', { feePct: 0, deposit: 1 }],
])('%s', (_, story, terms) => {
  const stated = { A: { feePct: 50 }, B: { feePct: 0, deposit: 1 } };
  const { facts } = homeOf(story, stated, { dealType: 'rent' }, { B: { sellerType: 'owner' } });
  expect(facts).toEqual(terms);
});

test('an ended offer still tells what cannot have changed', () => {
  const ended = { isApartments: true, yearBuilt: 2015, repair: 'none', isAuction: true };
  const { facts } = homeOf('0 A=8, 0 B=9, 3 A-', { A: ended, B: {} });
  expect(facts).toEqual({ isApartments: true, yearBuilt: 2015 });
});

test('a new-build’s date is one site’s, and its address lends it no older house', () => {
  const { facts } = homeOf(
    '0 A=9, 0 B=9',
    { A: { completionYear: 2027 }, B: { completionYear: 2026, completionQuarter: 4 } },
    { propertyType: 'newbuild', building: { yearBuilt: 1961 } },
  );
  expect(facts).toEqual({ completionYear: 2027 });
});
