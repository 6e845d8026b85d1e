import { writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { importPlaceFiles } from '../../app/places/index.ts';
import { kvartal } from '../support/command.ts';
import { emptyConfig, emptyStore, scratchDir } from '../support/store.ts';
import { osmExtract } from './osm-sample.ts';
import { allRows, locateOne, square } from './samples.ts';

function written(files) {
  const dir = scratchDir();
  return Object.entries(files).map(([name, content]) => {
    writeFileSync(join(dir, name), content);
    return join(dir, name);
  });
}

const feature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const collection = (...features) => JSON.stringify({ type: 'FeatureCollection', features });
const house = (street, number, rest) => ({
  'addr:street': street,
  'addr:housenumber': number,
  ...rest,
});

const EXTRACT = osmExtract({
  nodes: [
    [1, 55.76, 37.6, house('Тверская улица', '12 с7')],
    [2, 55.77, 37.6],
    [3, 55.77, 37.602],
    [4, 55.772, 37.602],
    [5, 55.772, 37.6],
    [6, 55.9, 36.86, { place: 'village', name: 'Лужки' }],
    [7, 55.901, 36.86, house('Полевая улица', '1')],
    [8, 55.902, 36.86, { 'addr:place': 'Лужки', 'addr:housenumber': '8' }],
    [9, 55.761, 37.6, { railway: 'station', station: 'subway', name: 'Пушкинская' }],
    [10, 56.5, 38, house('Тверская улица', '1')],
    [11, 55.43, 37.55, house('улица Кирова', '2', { 'addr:city': 'Подольск' })],
    [9_000_000_001, 55.78, 37.61],
  ],
  ways: [
    [1, [2, 3, 4, 5, 2], house('Лесная улица', '3 к1')],
    [2, [9_000_000_001, 9_000_000_001]],
  ],
  relations: [[1, 2, house('Лесная улица', '9')]],
});

// The names say nothing: files are told apart by what is in them.
const FILES = {
  a: 'address,lat,lng,district,suspect\n"Москва, ул. Арбат, 1",55.752,37.6,Арбат,0\n"Москва, ул. Арбат, 3",55.7,37.5,,1\n"Москва, ул. Арбат, 5",,,,0\n',
  b: '\ufeffName;Line;Latitude;Lon\r\nАрбатская;Филёвская;55,7521;37,6015\r\n',
  c: 'name,type,municipality,region,lat,lng,population\nПавловское,село,Истра,Московская область,55.87,36.95,\n',
  d: 'name,type,address,lat,lng\nЗаря,ДНТ,,55.85,36.7\n',
  e: EXTRACT,
  f: collection(
    feature({ name: 'Городской Округ Истра' }, 'MultiPolygon', [[square(36.6, 55.8, 37.1, 56)]]),
    feature({ kind: 'river', name: null }, 'LineString', [
      [37, 55, 120],
      [38, 56, 110],
    ]),
    feature({ name: 'Флаг' }, 'Point', [37, 55]),
  ),
};

test('every kind of file is imported, and importing again changes nothing', async () => {
  const store = await emptyStore();
  const paths = written(FILES);
  const outcomes = await importPlaceFiles(store, paths);
  expect(
    outcomes.map(({ path, content, read, skipped }) => [basename(path), content, read, skipped]),
  ).toEqual([
    ['f', 'outlines', 3, 1],
    ['a', 'buildings', 3, 2],
    ['b', 'stations', 1, 0],
    ['c', 'settlements', 1, 0],
    ['d', 'settlements', 1, 0],
    ['e', 'OpenStreetMap places', 9, 1],
  ]);
  const expected = {
    'Арбат, 1': { precision: 'house', district: 'Арбат', metro: ['Арбатская', 'Пушкинская'] },
    'Арбат, 3': { precision: 'street' },
    'МО, Истринский р-н, с. Павловское': { precision: 'settlement', lat: 55.87 },
    'Истра, СНТ Заря, 4': { precision: 'complex', lat: 55.85 },
    'Тверская ул., 12с7': { precision: 'house', lat: 55.76 },
    'Тверская ул., 1': { precision: 'street', lat: 55.76 },
    'Лесная ул., 3к1': { precision: 'house', lat: 55.771, lng: 37.601 },
    'Лесная ул., 9': { precision: 'house', lat: 55.78 },
    'Истра, д. Лужки, Полевая ул., 1': { precision: 'house', lat: 55.901 },
    'Истра, д. Лужки, 8': { precision: 'house', lat: 55.902 },
    'Подольск, ул. Кирова, 2': { precision: 'house', lat: 55.43 },
  };
  for (const [address, place] of Object.entries(expected)) {
    expect(await locateOne(store, address), address).toMatchObject(place);
  }

  const rows = await allRows(store);
  const again = await importPlaceFiles(store, paths);
  expect(again.map(({ added, updated }) => added + updated)).toEqual([0, 0, 0, 0, 0, 0]);
  expect(await allRows(store)).toEqual(rows);
});

test('a file that is not places is refused with its cause, and writes nothing', async () => {
  const refused = [
    ['address_a,address_b,same\nа,б,1\n', /needs the columns lat, lng.*has address_a/],
    ['query,lat,lng\nАрбат,55.7,37.6\n', /either address or name, but has query/],
    ['', /not a table of places/],
    ['name,line,lat,lng\nСокол,2,37.5,55.8\n', /lat and lng swapped/],
    ['name,line,lat,lng\nСокол,2,55.8,37.5\nДина', /line 3/],
    [Buffer.from('name,lat,lng\n\xd1\xee\xea,55.8,37.5\n', 'latin1'), /utf-8/],
    ['name,lat,lng\n' + ',,\n'.repeat(400_001), /over 400000 rows/],
    [Buffer.alloc(50 * 2 ** 20 + 1), /larger than 50 MB/],
    [FILES.f.slice(0, -9), /JSON/],
    [
      collection(
        feature({}, 'LineString', [
          [4e6, 7e6],
          [4e6, 7e6],
        ]),
      ),
      /in degrees: at features.0.geometry.coordinates.0.0/,
    ],
    [EXTRACT.subarray(0, -20), /damaged or cut off/],
    [Buffer.concat([EXTRACT.subarray(0, 30), Buffer.alloc(500, 7)]), /damaged or cut off/],
  ];
  const store = await emptyStore();
  for (const [content, cause] of refused) {
    expect(await importPlaceFiles(store, written({ file: content }))).toMatchObject([
      { refusal: expect.stringMatching(cause) },
    ]);
  }
  expect(await allRows(store)).toEqual([[], [], []]);
});

test('the command imports what it can, names what it cannot, and fails', async () => {
  const config = await emptyConfig();
  await expect(
    kvartal(config, 'places', 'import', 'absent.csv', ...written({ b: FILES.b })),
  ).rejects.toMatchObject({
    stdout: expect.stringContaining('1 stations read, 0 skipped; 1 entries added'),
    stderr: expect.stringMatching(/^error: absent\.csv: .*no such file/m),
  });
});
