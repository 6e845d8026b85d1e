import { listingFactsSchema, propertyKindSchema } from '@kvartal/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toOwnLine } from '../../../app/collector/formats/own.ts';
import { mappingSchema } from '../../../app/collector/formats/index.ts';
import { OFFER_FIELDS } from '../../../app/collector/normalise/raw-offer.ts';
import { OperatorError } from '../../../app/core/operator-error.ts';
import { inputOf, own, read, readAll } from '../support.ts';

const SEEDED = { seed: 20_250_430, numRuns: 500 };

const fragment = fc.oneof(
  fc.nat(3000).map(String),
  fc.constantFrom(...' ,./-|<>&%\n\0\ud800'),
  fc.constantFrom(
    ...'-к. квартира;комната ;доля ;дом ; м²; сот.; эт.; из ; млн;/мес;e9;<b>;&lt;;https://a.example/'.split(
      ';',
    ),
  ),
);
const messyText = fc.array(fragment, { maxLength: 8 }).map((parts) => parts.join(''));
const field = fc.constantFrom(...OFFER_FIELDS);

test('any values give a rejection, or an offer that can be stored and reads back the same', async () => {
  const kinds = fc.record({
    propertyType: fc.constantFrom(...propertyKindSchema.options),
    dealType: fc.constantFrom('sale', 'rent'),
  });
  const values = fc.dictionary(
    field,
    fc.oneof(messyText, fc.double(), fc.jsonValue({ maxDepth: 1 })),
    { maxKeys: 5 },
  );
  await fc.assert(
    fc.asyncProperty(kinds, values, messyText, async (kind, fields, title) => {
      const [{ offer, rejection }] = await readAll(
        inputOf(`${own({ ...kind, title, ...fields })}\n${own()}`),
      );
      if (rejection) return void expect(rejection.detail).toMatch(/^line 1: \P{Cc}+$/u);
      expect(listingFactsSchema.parse(offer.facts)).toEqual(offer.facts);
      expect(Number.isSafeInteger(offer.price)).toBe(true);
      for (const count of [offer.rooms, offer.floor, offer.floorsTotal])
        expect((count ?? 0) | 0).toBe(count ?? 0);
      expect(JSON.stringify(offer)).not.toMatch(/(?<!\\)\\u(0000|d800)/);
      expect((await readAll(inputOf(toOwnLine(offer))))[0].offer).toEqual(offer);
    }),
    SEEDED,
  );
});

test('a price and a title give back the numbers that they were written from', async () => {
  const flat = fc.record({
    price: fc.integer({ min: 1e6, max: 2e8 }),
    rooms: fc.integer({ min: 1, max: 9 }),
    areaM2: fc.integer({ min: 100, max: 20_000 }).map((tenths) => tenths / 10),
    floor: fc.integer({ min: 1, max: 99 }),
  });
  await fc.assert(
    fc.asyncProperty(flat, fc.constantFrom('ru', 'en', 'de'), async (expected, locale) => {
      const { price, rooms, areaM2, floor } = expected;
      const title = `${rooms}-к. квартира, ${areaM2.toLocaleString('ru')} м², ${floor}/99 эт.`;
      expect(await read(own({ title, price: `${price.toLocaleString(locale)} ₽` }))).toMatchObject([
        expected,
      ]);
    }),
    SEEDED,
  );
});

test('any mapping on any table gives readings or a clear refusal', async () => {
  const column = fc.constantFrom('a', 'b', 'c', '__proto__', 'constructor');
  const rule = fc.record(
    { column, unit: messyText, values: fc.dictionary(messyText, messyText) },
    { requiredKeys: ['column'] },
  );
  const source = fc.oneof(column, fc.array(column, { minLength: 1 }), rule);
  const mappings = fc.record({
    columns: fc
      .dictionary(field, source, { maxKeys: 4 })
      .map((columns) => ({ id: 'a', price: 'b', ...columns })),
    constants: fc
      .dictionary(field, messyText, { maxKeys: 2 })
      .map((it) => ({ dealType: 'rent', propertyType: 'flat', ...it })),
  });
  await fc.assert(
    fc.asyncProperty(
      mappings,
      fc.array(messyText, { minLength: 4, maxLength: 4 }),
      async (mapping, cells) => {
        const file = `a;b;c;__proto__;constructor\n1;${cells.join(';')}\n`;
        const outcome = await read(file, { mapping: mappingSchema.parse(mapping) }).catch(
          (error) => error,
        );
        expect(outcome).toBeInstanceOf(Array.isArray(outcome) ? Array : OperatorError);
      },
    ),
    SEEDED,
  );
});
