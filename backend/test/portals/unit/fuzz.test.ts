import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OperatorError } from '../../../app/core/operator-error.ts';
import { read } from '../../reading/support.ts';
import * as pages from '../pages.ts';

const RUNS = Number(process.env.FUZZ_RUNS ?? 150);
const { html, linkedData } = pages;

/** Each reader's state, and the page that holds it. */
const SAMPLES = {
  'a CIAN offer': [
    [pages.cianOffer(), [['2025-10-10T12:00:00Z', 12e6]]],
    ([offer, history]) => pages.cianCard(offer, [history].flat().filter(Array.isArray)),
  ],
  'a CIAN search': [
    { data: { offerCount: 1, offersSerialized: [pages.cianOffer()] } },
    JSON.stringify,
  ],
  'an Avito offer': [
    {
      title: '1-к. квартира, 40 м²',
      imageUrls: [{ '640x480': 'https://example.com/1.jpg' }],
      geo: { coords: { lat: 55.7, lng: 37.6 } },
      description: 'Cдам',
    },
    pages.avitoCard,
  ],
  'an Avito search': [pages.avitoSearch([pages.avitoItem()], 9, '/next'), JSON.stringify],
  'a Domclick offer': [
    pages.domclickOffer({
      priceInfo: { price: 9e6, priceHistory: [{ date: '2025-10-10', price: 9e6 }] },
    }),
    pages.domclickCard,
  ],
  'a schema.org offer': [
    pages.schemaFlat({ itemOffered: { '@id': '#a' } }, { '@id': '#a', sku: 1, image: ['/1.jpg'] }),
    (flat) => html(linkedData(flat)),
  ],
};

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

function withValue(state, path, value) {
  const copy = structuredClone(state);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
  return copy;
}

/** Gives how many offers were accepted. Anything but a sound offer, a rejection or a refusal fails. */
async function countSound(page) {
  const readings = await read(page).catch((error) => {
    if (error instanceof OperatorError) return [];
    throw error;
  });
  const offers = readings.filter(({ reason }) => !reason);
  for (const { price, reportedPrices = [] } of offers) {
    for (const amount of [price, ...reportedPrices.map((it) => it.price)]) {
      expect(Number.isSafeInteger(amount) && amount > 0).toBe(true);
    }
  }
  return offers.length;
}

test.each(Object.entries(SAMPLES))('%s may be damaged in any way', async (_, [state, pageOf]) => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('__proto__', 'http://[', '%', 1e308, -1),
  );
  const changed = fc
    .tuple(fc.constantFrom(...pathsIn(state)), junk)
    .map(([path, value]) => pageOf(withValue(state, path, value)));
  const whole = pageOf(state);
  const spliced = fc
    .tuple(fc.nat(whole.length), fc.nat(30), fc.string())
    .map(([at, length, text]) => whole.slice(0, at) + text + whole.slice(at + length));
  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(changed, spliced),
      async (page) => void (accepted += await countSound(page)),
    ),
    { seed: 17, numRuns: RUNS },
  );
  // Or a reader that refused everything would pass.
  expect(accepted).toBeGreaterThan(RUNS / 20);
});
