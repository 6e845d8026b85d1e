import { expect, it } from 'vitest';
import { detailShownTo } from '../../src/index.ts';
import { told } from '../support/stories.ts';

const [ANNA, BORIS] = ['+79000000001', '+79000000002'];
const owner = { sellerType: 'owner', sellerName: 'Анна', phone: ANNA };
const agency = { sellerType: 'agency', sellerName: 'Этажи', phone: BORIS };
const contactOf = ({ sources, contactOfferId }) => sources.find(({ id }) => id === contactOfferId);

it('puts the owner’s price beside the badge when an agency asks less', () => {
  const listing = told('0 A=10.5, 0 B=10', { offers: { A: owner, B: agency } });
  expect(listing).toMatchObject({
    price: 10e6,
    sellerType: 'owner',
    ownerPrice: 10.5e6,
    contactPhone: ANNA,
    ownerAlsoAdvertises: true,
  });
  expect(contactOf(listing)).toMatchObject({ sourceSite: 'A', price: 10.5e6 });
  expect(told('0 A=10, 0 B=10', { offers: { A: owner, B: agency } }).ownerPrice).toBeNull();
});

it('calls a dearer offer when only that one has a phone, and says which it is', () => {
  const listing = told('0 A=10, 0 B=10.5', { offers: { A: { phone: null }, B: agency } });
  expect(listing).toMatchObject({ sellerType: 'unknown', contactPhone: BORIS });
  expect(contactOf(listing)).toMatchObject({ sourceSite: 'B', sellerType: 'agency' });
});

it('calls the owner’s other offer before an agency’s', () => {
  const offers = { A: { ...owner, phone: null }, B: agency, C: owner };
  expect(told('0 A=10, 0 B=10.1, 0 C=10.2', { offers }).contactPhone).toBe(ANNA);
});

it('shares one seller’s type among their offers', () => {
  const listing = told('0 A=10, 0 B=10.5', { offers: { A: { phone: BORIS }, B: agency } });
  expect(listing).toMatchObject({ sellerType: 'agency', sources: [{ sellerType: 'agency' }, {}] });
});

it('lets the five-listing rule overrule an owner', () => {
  const listing = told('0 A=10', { offers: { A: owner }, agencyPhones: new Set([ANNA]) });
  expect(listing.sellerType).toBe('agency');
});

it.each([{ vatExcluded: true }, { isAuction: true }])(
  'finds no saving in a price with %o',
  (facts) => {
    expect(told('0 A=10, 0 B=12', { offers: { A: { facts } } }).saving).toBeNull();
  },
);

it.each(['0 A=10, 0 B=11, 5 A-', '0 A=10, 5 A-'])(
  'names no seller who has withdrawn: %s',
  (story) => {
    const listing = told(story, { offers: { A: owner, B: agency } });
    expect(JSON.stringify(detailShownTo(null, listing))).not.toMatch(/Анна|0000001/);
    const moderated = detailShownTo({ id: '1', isModerator: true }, listing);
    expect(moderated.sources.at(-1)).toMatchObject({ sellerName: 'Анна', phone: null });
  },
);
