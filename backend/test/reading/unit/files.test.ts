import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { OperatorError } from '../../../app/core/operator-error.ts';
import { ADDRESS, inputOf, own, read, readAll, yrl, yrlFeed, yrlOffer } from '../support.ts';

const HEADER = 'id,dealType,propertyType,price,address';
const CSV = `${HEADER}\n1,sale,flat,9000000,"${ADDRESS}"\n`;
const FILES = {
  xml: yrl(),
  csv: CSV,
  json: `[${own({ address: ADDRESS })}]`,
  jsonl: own({ address: ADDRESS }),
};

/** windows-1251 holds А–я in order from 0xC0. */
const inWindows1251 = (text) =>
  Buffer.from(
    [...text].map((it) => it.charCodeAt(0)).map((code) => (code > 0x7f ? code - 0x350 : code)),
  );

describe('bytes', () => {
  test.each(Object.entries(FILES))(
    '%s reads the same gzipped and a byte at a time',
    async (_name, file) => {
      const expected = await readAll(inputOf(file));
      expect(expected).toMatchObject([{ offer: { address: ADDRESS } }]);
      expect(await readAll(inputOf(file, 1))).toEqual(expected);
      expect(await readAll(inputOf(gzipSync(file), 1))).toEqual(expected);
    },
  );

  test('the encoding comes from the BOM, the XML declaration or the option', async () => {
    const inUtf16 = Buffer.from(`\ufeff\n${yrl().replace('UTF-8', 'UTF-16')}`, 'utf16le');
    expect(await read(inUtf16)).toMatchObject([{ address: ADDRESS }]);
    expect(await read(inWindows1251(yrl().replace('UTF-8', 'windows-1251')))).toMatchObject([
      { address: ADDRESS },
    ]);
    expect(await read(inWindows1251(CSV), { encoding: 'cp1251' })).toMatchObject([
      { address: ADDRESS },
    ]);
  });

  test.each(['xml', 'json', 'jsonl'])('%s that is cut off anywhere is refused', async (format) => {
    const bytes = Buffer.from(FILES[format]);
    for (let length = 0; length < bytes.length; length += 1) {
      await expect(read(bytes.subarray(0, length))).rejects.toThrow(OperatorError);
    }
  });

  test.each([
    ['an HTML page', '<html>'],
    ['a header', 'a,b\n'],
    ['a bad tag', '<Ads></Ad>'],
  ])('a file refused for %s is closed', async (_name, head) => {
    const stream = Readable.from(endless(head, ' '));
    await expect(readAll({ name: 'sample', open: () => stream })).rejects.toThrow(OperatorError);
    expect(stream.destroyed).toBe(true);
  });
});

test.each([
  ['is empty', ' \n'],
  ['is an HTML page', '<!DOCTYPE html><html><body>502 Bad Gateway</body></html>'],
  ['root element "rss"', '<rss></rss>'],
  ['malformed or cut off at line 5', yrl().replace('</realty-feed>', '</feed>')],
  ['--encoding', inWindows1251(CSV)],
  ['unknown encoding "klingon"', CSV, { encoding: 'klingon' }],
  ['gzip data is cut off', gzipSync(yrl()).subarray(0, -4)],
  ['cut off in its last row', `${HEADER}\n1,sale,flat,90`],
  ['malformed or cut off', CSV.slice(0, -3)],
  ['quote is left open', `${HEADER}\n1,sale,flat,9000000,"Москва\n2,sale,flat,8000000,"Москва"\n`],
  ['two columns named "price"', `${HEADER},Price\n`],
  ['no "price", so it needs a --mapping', 'id;dealType;propertyType;cost\n'],
  [
    'no "Цена", which the mapping names',
    CSV,
    { mapping: { columns: { id: 'id', price: 'Цена' } } },
  ],
  ['"records"', JSON.stringify({ items: [JSON.parse(own())] })],
  ['line 2 is not one whole JSON object', `${own()}\n{"id":\n${own()}`],
  ['"records"', JSON.stringify({ items: [] }, null, 2)],
  ['is yrl, not cian', yrl(), { format: 'cian' }],
  ['more than 32 levels', `<Ads>${'<a>'.repeat(32)}`],
  ['more than 32 levels', '['.repeat(33)],
  ['more than 32 levels', `{"id":${'['.repeat(10_000)}${']'.repeat(10_000)}}`],
])('a file is refused with "%s"', async (cause, file, options) => {
  const reading = read(file, options);
  await expect(reading).rejects.toThrow(OperatorError);
  await expect(reading).rejects.toThrow(cause);
});

function* endless(head, filler) {
  yield Buffer.from(head);
  for (const chunk = Buffer.from(filler.repeat(10_000)); ;) yield chunk;
}

describe('limits', () => {
  test.each([
    ['<Ads><Ad><Description>', 'я'],
    ['<Ads><Ad>', '<a/>'],
    ['<Ads><!--', '</Ad>'],
    [`${HEADER}\n"`, 'a'],
    [`${HEADER}\n`, '\n'],
    ['[{"id":"', 'a'],
    ['{"id":"', 'a'],
  ])('an endless %j of %j is refused', async (head, filler) => {
    const input = { name: 'sample', open: () => Readable.from(endless(head, filler)) };
    await expect(readAll(input)).rejects.toThrow('over 1 MB');
  });

  test('a gzip bomb of valid offers is refused', async () => {
    const bomb = gzipSync(`${own({ note: 'a'.repeat(500_000) })}\n`.repeat(40));
    await expect(read(bomb)).rejects.toThrow('more than 200 times');
  });

  test('a long offer is read, and its description is cut', async () => {
    const [offer] = await read(yrl({ description: 'я '.repeat(300_000) }));
    expect(offer.description).toHaveLength(9999);
  });
});

describe('fingerprints', () => {
  const twoOffers = (price) => ({
    xml: yrlFeed(yrlOffer(), yrlOffer({ price: { value: price } }, '2')),
    csv: `${CSV}2,sale,flat,${price},\n`,
    json: `[${own()},${own({ id: '2', price })}]`,
    jsonl: `${own()}\n${own({ id: '2', price })}`,
  });

  async function readAfter(yesterday, today, options = {}) {
    const known = new Set((await readAll(inputOf(yesterday))).map((it) => it.fingerprint));
    return readAll(inputOf(today), options, (fingerprint) => known.has(fingerprint));
  }
  const UNCHANGED = { unchanged: expect.any(Number) };

  test.each(Object.keys(FILES))(
    '%s: only a changed record or option is read again',
    async (format) => {
      const [before, after] = [twoOffers(9_000_000)[format], twoOffers(8_500_000)[format]];
      expect(await readAfter(before, after)).toMatchObject([
        UNCHANGED,
        { offer: { price: 8_500_000 } },
      ]);
      expect(await readAfter(before, before, { pricesAreTotals: true })).toMatchObject([
        { offer: {} },
        { offer: {} },
      ]);
    },
  );

  test('swapped column names change every row', async () => {
    const file = `${HEADER},floor,rooms\n1,sale,flat,9000000,,1,2\n`;
    expect(await readAfter(file, file.replace('floor,rooms', 'rooms,floor'))).toMatchObject([
      { offer: { floor: 2 } },
    ]);
  });

  test('a known offer inside a comment or a description is not live', async () => {
    const quoting = yrlOffer({ description: `<![CDATA[</offer>\n${yrlOffer()}]]>` }, '2');
    const today = yrlFeed(`<!-- </offer>\n${yrlOffer()} -->`, quoting);
    expect(await readAfter(yrl(), today)).toMatchObject([
      { offer: { id: '2' }, fingerprint: null },
    ]);
  });

  test('skipped offers hide neither a cut nor a line number', async () => {
    await expect(readAfter(yrl(), yrl().replace('</realty-feed>', ''))).rejects.toThrow('cut off');
    const today = yrlFeed(yrlOffer(), yrlOffer({ price: undefined }, '2'));
    expect(await readAfter(yrl(), today)).toMatchObject([
      UNCHANGED,
      { rejection: { detail: expect.stringMatching(/^line 5:/) } },
    ]);
  });

  test('offers whose end tags are spelled with a space are all read', async () => {
    const offers = Array.from({ length: 6000 }, (_, id) =>
      yrlOffer({}, `${id}`).replace('</offer>', '</offer >'),
    );
    expect(await read(yrlFeed(...offers))).toHaveLength(6000);
  });
});
