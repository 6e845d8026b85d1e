import { boundedFactsSchema, propertyKindSchema } from '@kvartal/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toOwnLine } from '../../../app/collector/formats/own.ts';
import { mappingSchema } from '../../../app/collector/formats/index.ts';
import { OFFER_FIELDS } from '../../../app/collector/normalise/raw-offer.ts';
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
      expect(boundedFactsSchema.parse(offer.facts)).toEqual(offer.facts);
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
    areaM2: fc.integer({ min: 100, max: 2000 }).map((tenths) => tenths / 10),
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

test('any mapping reads a table as our own format reads the values that it names', async () => {
  const NAMES = ['a', 'b', 'c', '__proto__', 'constructor'];
  const column = fc.constantFrom(...NAMES.slice(2));
  const cell = fc.oneof(
    fc.integer({ min: 1, max: 99 }).map(String),
    fc.constantFrom('', 'да', 'Дом', 'панельный', '2005', 'https://a.example/1'),
  );
  const rule = fc.record(
    {
      column,
      unit: fc.constantFrom('сот.', 'м'),
      values: fc.dictionary(fc.oneof(cell, fc.constant('*')), cell),
    },
    { requiredKeys: ['column'] },
  );
  const optional = field.filter(
    (name) => !['id', 'price', 'dealType', 'propertyType'].includes(name),
  );
  const columns = fc.dictionary(
    optional,
    fc.oneof(column, fc.array(column, { minLength: 1 }), rule),
    { maxKeys: 4 },
  );
  const constants = fc.dictionary(optional, cell, { maxKeys: 2 });

  /** What the docs say that a source of a field reads. */
  function valueOf(name, source, row) {
    if (typeof source === 'string') return row.get(source);
    if (Array.isArray(source)) {
      const separator = ['photos', 'metro', 'phone'].includes(name) ? '|' : ', ';
      return source
        .map((it) => row.get(it))
        .filter(Boolean)
        .join(separator);
    }
    const written = row.get(source.column);
    const text = written && (source.values?.[written] ?? source.values?.['*'] ?? written);
    return source.unit && /^\d+$/.test(text) ? `${text} ${source.unit}` : text;
  }

  let accepted = 0;
  await fc.assert(
    fc.asyncProperty(
      columns,
      constants,
      fc.tuple(cell, cell, cell),
      async (columns, constants, cells) => {
        const row = new Map(['1', '9000000', ...cells].map((text, at) => [NAMES[at], text]));
        const mapping = mappingSchema.parse({
          columns: { id: 'a', price: 'b', ...columns },
          constants: { dealType: 'sale', propertyType: 'flat', ...constants },
        });
        const named = Object.entries(columns).map(([name, it]) => [name, valueOf(name, it, row)]);
        const fields = { ...constants, ...Object.fromEntries(named.filter(([, text]) => text)) };
        const file = `${NAMES.join(';')}\n${[...row.values()].join(';')}\n`;

        const [mapped] = await readAll(inputOf(file), { mapping });
        const [expected] = await readAll(inputOf(own(fields)));
        expect(mapped.offer).toEqual(expected.offer);
        expect(mapped.rejection?.reason).toBe(expected.rejection?.reason);
        if (mapped.offer) accepted += 1;
      },
    ),
    SEEDED,
  );
  expect(accepted).toBeGreaterThan(SEEDED.numRuns / 2);
});
