import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { ADDRESS, inputOf, own, read, readAll, yrl } from '../support.ts';

const zip = (files, options = {}) =>
  Buffer.from(
    zipSync(
      Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])),
      options,
    ),
  );

function cell(value, reference) {
  if (value === null) return '';
  if (value.day) return `<c r="${reference}" s="1"><v>${value.day}</v></c>`;
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

const sheetOf = (rows) =>
  rows
    .map((row, y) => {
      const cells = row.map((value, x) => cell(value, `${String.fromCharCode(65 + x)}${y + 1}`));
      return `<row r="${y + 1}">${cells.join('')}</row>`;
    })
    .join('');

/** Each sheet is a list of rows, or its own XML. `{day}` is a cell formatted as a date. */
function workbook(sheets) {
  const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write) => Object.keys(sheets).map((name, at) => write(at + 1, name));
  return zip({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONS}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each((n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${n}.xml"/>`).join('')}<Relationship Id="s" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      each((n, name) => [
        `xl/worksheets/sheet${n}.xml`,
        `<worksheet><sheetData>${Array.isArray(sheets[name]) ? sheetOf(sheets[name]) : sheets[name]}</sheetData></worksheet>`,
      ]),
    ),
  });
}

describe('a zip', () => {
  test('of one feed reads as the feed', async () => {
    const file = zip({
      'out/': '',
      'out/feed.xml': yrl(),
      '__MACOSX/._feed.xml': 'a',
      '1.jpg': 'a',
    });
    expect(await readAll(inputOf(file, 7))).toEqual(await readAll(inputOf(yrl())));
  });

  test.each([
    ['holds 2 "a.xml", "b.xml"', zip({ 'a.xml': yrl(), 'b.xml': yrl() })],
    ['cut off or damaged', zip({ 'a.xml': yrl() }).subarray(0, -30)],
    [
      'checksum',
      Buffer.from(
        zip({ a: own() }, { level: 0 }).toString('latin1').replace('9000', '1000'),
        'latin1',
      ),
    ],
    ['more than 200 times', zip({ 'a.csv': ' '.repeat(17 * 1024 ** 2) })],
  ])('is refused with "%s"', async (cause, file) => {
    await expect(read(file)).rejects.toThrow(cause);
  });
});

describe('a workbook', () => {
  const HEADER = ['id', 'dealType', 'propertyType', 'price', 'areaM2', 'phone', 'publishedAt'];

  test('keeps its numbers and dates, on every sheet that holds offers', async () => {
    const file = workbook({
      Справка: [['Заполните таблицу']],
      Продажа: [
        ['Апрель'],
        [],
        HEADER,
        [312345678901, 'sale', 'flat', 9e6, 54.125, 89161234567, { day: 45777 }],
      ],
      Аренда: [HEADER, [], [2, 'rent', 'flat', null]],
    });
    expect(await read(file)).toMatchObject([
      {
        id: '312345678901',
        areaM2: 54.13,
        phone: '+79161234567',
        publishedAt: Date.parse('2025-04-30T00:00+03:00'),
      },
      { id: '2', detail: 'sheet "Аренда", row 3: the price is missing' },
    ]);
  });

  test("in Avito's columns needs no mapping", async () => {
    const file = workbook({
      Квартиры: [
        [
          'Id',
          'Category',
          'OperationType',
          'Address',
          'Price',
          'Square',
          'BathroomMulti',
          'ImageUrls',
        ],
        [
          1,
          'Квартиры',
          'Продам',
          ADDRESS,
          9e6,
          54,
          'Раздельный',
          'https://a.example/1 | https://a.example/2',
        ],
      ],
    });
    expect(await read(file)).toMatchObject([
      { id: '1', address: ADDRESS, areaM2: 54, bathroom: 'separate', photos: { length: 2 } },
    ]);
  });

  test.each([
    ['needs a --mapping', workbook({ Лист1: [['Номер', 'Цена']] })],
    ['million cells', workbook({ Лист1: '<row r="99999"><c r="XFD99999"><v>1</v></c></row>' })],
    ['cannot be read', zip({ 'xl/workbook.xml': '<a' })],
  ])('is refused with "%s"', async (cause, file) => {
    await expect(read(file)).rejects.toThrow(cause);
  });
});

test("a table's encoding may come from its server", async () => {
  const file = Buffer.from(
    'id,dealType,propertyType,price\n1,sale,\xe4\xee\xec,9000000\n',
    'latin1',
  );
  expect(await readAll({ ...inputOf(file), encoding: 'windows-1251' })).toMatchObject([
    { offer: { propertyType: 'house' } },
  ]);
});
