import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { READING_RULES_VERSION } from '../../../app/collector/formats/fingerprints.ts';
import { avito, cian, domclick, inputOf, own, read, readAll, yrl } from '../support.ts';

/** Add a line for a new version, and never change an old one. */
const OUTPUT_OF_VERSION = {
  2: '59fda731517f0381087ff60237ff27fdffa0dfc2',
};

// prettier-ignore
const TEXTS = [
  '0', '1', '2', '7', '9', '54,3', '1,200', '270', '2005', '5430', '60000', '8 млн 500 тыс', '54/32/9',
  '16 из 16', '1/4', '6 сот.', 'да', 'нет', 'Студия', 'Апартаменты', 'часть дома', 'комната', 'аренда',
  'Монолитно-кирпичный', 'Чистовая', '1 раздельный', 'Скважина', 'Продано', 'без залога', 'за м2',
  'Сдача в 4 кв. 2027', '30.04.2025', 'тел. 8 916 123-45-67', '//a.example/1, https://a.example/2?utm_a=1',
  'Аукцион: 2-к. квартира, 54 м², 5/12 эт.', 'а<br/>б & в',
];

/** Names and paths, each of which is given each text in turn. A new fact changes none of them. */
// prettier-ignore
const FIELDS = new Map([
  [own, `id url dealType propertyType isNewbuild price priceUnit areaM2 wholeAreaM2 landM2 rooms floor
    floorsTotal metro title description photos sellerType phone publishedAt status validUntil kitchenM2
    ceilingM repair bathroom material yearBuilt hasLift isApartments`],
  [yrl, `type category price/value price/unit discount/final-price area/value rooms studio floor
    floors-total built-year building-type renovation bathroom-unit lift image expire-date description`],
  [cian, `Category BargainTerms/Price TotalArea FlatRoomsCount RoomsCount FloorNumber CombinedWcsCount
    Building/BuildYear Building/PassengerLiftsCount IsInHiddenBase`],
  [avito, `Category Title Price Square Rooms Floor Status HouseType BathroomMulti SaleOptions DateBegin
    DateEnd ContactPhone`],
  [(flat) => domclick({ flats: [{ flat_id: 1, ...flat }] }), 'flat_id price area room booking housing_type'],
]);

const nested = (path, text) =>
  path.split('/').reduceRight((inner, name) => ({ [name]: inner }), text);

test('what records are read as changes only with the version of the reading rules', async () => {
  const options = { at: Date.parse('2026-01-01') };
  const output = [];
  for (const [feedOf, fields] of FIELDS) {
    for (const field of fields.split(/\s+/)) {
      for (const text of TEXTS) {
        const [reading] = await read(feedOf(nested(field, text)), options);
        // The wording of a message is no part of an offer.
        output.push(reading.reason ?? { ...reading, dropped: undefined });
      }
    }
  }
  expect(
    hash('sha1', JSON.stringify(output)),
    'raise READING_RULES_VERSION, so that stored offers are read again, and add its line here',
  ).toBe(OUTPUT_OF_VERSION[READING_RULES_VERSION]);
});

test.each([
  [yrl(), 4119631998400917],
  [own(), 2875728247264789],
  ['id,dealType,propertyType,price\n1,sale,flat,9000000\n', 78632691337801],
])(
  'a record keeps the fingerprint that release 1.0.0 stored for it (%#)',
  async (file, fingerprint) => {
    expect(await readAll(inputOf(file), { at: 1 })).toMatchObject([{ fingerprint }]);
  },
);
