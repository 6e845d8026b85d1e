import { describe, expect, test } from 'vitest';
import { cellAt, Journeys, Metro, nearestStationOf, plainStation } from '../src/index.ts';

const station = (name, line, lat, lng, rest) => ({
  ...plainStation(name, { lat, lng }),
  line,
  color: line === 'Red' ? '#ff0000' : '#0000ff',
  ...rest,
});
const both = (kind, from, to, seconds) => [
  { kind, from, to, seconds },
  { kind, from: to, to: from, seconds },
];

// Red runs north to Узел, where Blue leaves for the east. Each point is the middle of a cell.
const metro = new Metro({
  stations: [
    station('Южная', 'Red', 55.6005, 37.6),
    station('Средняя', 'Red', 55.6505, 37.6),
    station('Узел', 'Red', 55.7005, 37.6),
    station('Узел', 'Blue', 55.7005, 37.6),
    station('Восточная', 'Blue', 55.7005, 37.76, { exitSeconds: 60 }),
  ],
  links: [
    ...both('ride', 0, 1, 200),
    ...both('ride', 1, 2, 200),
    ...both('change', 2, 3, 200),
    ...both('ride', 3, 4, 600),
  ],
});
const WORK = { lat: 55.7005, lng: 37.76 };

describe('a journey', () => {
  test('adds walking, waiting, riding and changing, and its legs add up', () => {
    const route = new Journeys(metro, WORK).routeFrom(cellAt(55.6055, 37.6));
    expect(
      route.legs.map(({ kind, minutes, to, stops }) => [kind, minutes, to?.name, stops]),
    ).toEqual([
      ['walk', 8, 'Южная', undefined],
      ['wait', 5, undefined, undefined],
      ['ride', 7, 'Узел', 2],
      ['change', 3, 'Узел', undefined],
      ['ride', 10, 'Восточная', 1],
      ['walk', 3, undefined, undefined],
    ]);
    expect(route.minutes).toBe(36);
  });

  test('is on foot when that is quicker, and unknown far from any station', () => {
    const journeys = new Journeys(metro, WORK);
    expect(journeys.routeFrom(cellAt(55.7055, 37.76))).toEqual({
      minutes: 8,
      legs: [{ kind: 'walk', minutes: 8, to: null }],
    });
    expect(journeys.routeFrom(cellAt(55.55, 37.6))).toBeNull();
    expect(journeys.minutesFrom(cellAt(59.9, 30.3))).toBe(Infinity);
  });

  test.each([1, 2, 3])('times equal Floyd–Warshall’s on random graph %i', (seed) => {
    let state = seed;
    const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
    const size = 40;
    const stations = Array.from({ length: size }, (_, at) => station(`${at}`, 'Red', 55.7, 37.6));
    const links = Array.from({ length: 100 }, () => ({
      kind: 'ride',
      from: below(size),
      to: below(size),
      seconds: below(600),
    }));
    const times = stations.map((_, from) => stations.map((_, to) => (from === to ? 0 : Infinity)));
    for (const { from, to, seconds } of links) times[from][to] = Math.min(times[from][to], seconds);
    for (const via of times.keys())
      for (const row of times)
        for (const to of row.keys()) row[to] = Math.min(row[to], row[via] + times[via][to]);

    const random = new Metro({ stations, links });
    for (const to of times.keys())
      expect([...random.pathsTo([[to, 0]]).seconds]).toEqual(times.map((row) => row[to]));
  });
});

describe('the station on a card', () => {
  const home = { lat: 55.6305, lng: 37.6, locationPrecision: 'house', metro: ['Узел (К)'] };
  const red = { line: 'Red', color: '#ff0000' };

  test.each([
    ['the nearest', home, [], { name: 'Средняя', ...red, walkMinutes: 29 }],
    ['the nearest chosen', home, ['южная', 'Узел'], { name: 'Южная', ...red, walkMinutes: 43 }],
    [
      'the source’s, for a rough point',
      { ...home, locationPrecision: 'street' },
      [],
      { name: 'Узел', ...red, walkMinutes: null },
    ],
    [
      'the source’s, for a chosen station that the graph lacks',
      { ...home, metro: ['Узел', 'Новая'] },
      ['Новая'],
      { name: 'Новая', line: null, color: null, walkMinutes: null },
    ],
    ['none, far out of town', { ...home, lat: 55.2 }, [], null],
  ])('is %s', (_, listing, chosen, expected) => {
    expect(nearestStationOf(metro, listing, chosen)).toEqual(expected);
  });
});
