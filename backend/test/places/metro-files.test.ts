import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { openPlaceCache } from '../../app/places/gazetteer/place-cache.ts';
import { importPlaceFiles } from '../../app/places/index.ts';
import { emptyStore, scratchDir } from '../support/store.ts';
import { locateOne } from './samples.ts';

async function imported(content, store) {
  store ??= await emptyStore();
  const path = join(scratchDir(), 'file');
  writeFileSync(path, content);
  const [outcome] = await importPlaceFiles(store, [path]);
  return { outcome, store, metro: (await openPlaceCache(store)).metro };
}

const secondsTo = (metro, station) => [...metro.pathsTo([[station, 0]]).seconds];

const station = (id, ru, lineId, lat, rest) => ({
  id,
  name: { ru, en: null },
  lineId,
  location: { lat, lon: 37.6 },
  ...rest,
});
const link = (stationFromId, stationToId, pathLength, rest) => ({
  stationFromId,
  stationToId,
  pathLength,
  bi: true,
  ...rest,
});
const SCHEME = {
  lines: [
    { id: 1, name: { ru: 'Первая' }, color: '#D41317' },
    { id: 2, name: { ru: 'Вторая' }, color: 'url(x)' },
  ],
  stations: [
    station(10, 'Южная', 1, 55.6, {
      enterTime: 200,
      exits: [
        { lat: 55.601, lon: 37.6 },
        { lat: 37.6, lon: 55.6 },
      ],
    }),
    station(11, 'Узел', 1, 55.65),
    station(12, 'Будущая', 1, 55.5, { perspective: true }),
    station(20, 'Узел', 2, 55.651),
    station(21, 'Северная', 2, 55.7),
  ],
  connections: [link(10, 11, 150), link(12, 10, 100), link(20, 21, 170, { bi: false })],
  transitions: [link(11, 20, 240)],
};

test('the operator’s scheme gives its own times, less what is planned or misplaced', async () => {
  const { outcome, metro, store } = await imported(JSON.stringify(SCHEME));
  expect(outcome).toMatchObject({ content: 'stations of a metro graph', read: 5, skipped: 0 });
  expect(metro.stations[0]).toMatchObject({
    line: 'Первая',
    color: '#d41317',
    enterSeconds: 200,
    exits: [{ lat: 55.601, lng: 37.6 }],
  });
  expect(metro.stations[3].color).toBeNull();
  expect(secondsTo(metro, 3)).toEqual([560, 410, 170, 0]);
  expect(secondsTo(metro, 0)).toEqual([0, 150, 390, Infinity]);
  expect((await locateOne(store, null, 55.7, 37.6)).metro).toEqual(['Северная']);
  expect((await imported(JSON.stringify(SCHEME), store)).outcome).toMatchObject({
    added: 0,
    updated: 0,
  });
});

const STOPS = [
  'А,1,55.70,37.6',
  'Б,1,55.72,37.6',
  'В,1,55.74,37.6',
  'Г,1,55.76,37.6',
  'Д,1,55.78,37.6',
  'Б,2,55.72,37.6',
  'Е,2,55.72,37.7',
];
const shuffled = (rows) => [2, 0, 4, 1, 3, 6, 5].map((at) => rows[at]);
const table = (header, rows) => `${header}\n${rows.join('\n')}\n`;

test.each([
  ['in order', table('name,line,lat,lng', STOPS)],
  ['numbered', table('name,line,lat,lng,order', shuffled(STOPS.map((row, at) => `${row},${at}`)))],
])('a table of stations %s is a graph with times from distance', async (_, content) => {
  const { metro } = await imported(content);
  expect(secondsTo(metro, 0)).toEqual([0, 197, 394, 591, 788, 377, 840]);
});

test('a table in any other order is only stations, and leaves a graph in place', async () => {
  const list = table('name,line,lat,lng', shuffled(STOPS));
  const { outcome, metro } = await imported(list);
  expect([outcome.content, metro.hasRides, metro.named('Д').length]).toEqual([
    'stations',
    false,
    1,
  ]);
  const { store } = await imported(JSON.stringify(SCHEME));
  expect((await imported(list, store)).metro.stations).toHaveLength(4);
});

test.each([
  [JSON.stringify({ ...SCHEME, connections: [link(10, 99, 100)] }), /names no station: 99/],
  [JSON.stringify({ ...SCHEME, connections: [link(10, 11, -5)] }), /connections\.0\.pathLength/],
  [JSON.stringify({ ...SCHEME, connections: [] }), /no line has two stations/],
  [JSON.stringify({ ...SCHEME, lines: [] }), /Южная is on an unknown line 1/],
  [JSON.stringify({ ...SCHEME, stations: Array(2001).fill({}) }), /at stations: .*2000/],
  ['name,line,lat,lng,order\nА,1,55.7,37.6,1\nБ,1,55.7,,2\n', /Б lacks its/],
  ['name,line,lat,lng,order\nА,1,37.6,55.7,1\nБ,1,37.7,55.7,2\n', /А is not in Moscow/],
  [gzipSync(Buffer.alloc(50 * 2 ** 20 + 1)), /larger than 50 MB/],
])('faulty file %# is refused with its cause', async (content, cause) => {
  const { outcome, metro } = await imported(content);
  expect([outcome.refusal, metro.stations]).toEqual([expect.stringMatching(cause), []]);
});

test('a gzipped table of buildings gives their years and walls', async () => {
  const rows = [
    'Москва,Лесная улица,д.5 к.2,1957,Монолит-Кирпич,55.78,37.59',
    'Москва,Лесная улица,д.7,0,Смешанный тип,55.781,37.59',
  ];
  const { store } = await imported(
    gzipSync(table('city,street,house_num,year,type,lat,lng', rows)),
  );
  expect((await locateOne(store, 'Лесная, 5к2')).facts).toEqual({
    yearBuilt: 1957,
    material: 'monolith',
  });
  expect(await locateOne(store, 'Лесная, 7')).not.toHaveProperty('facts');
});
