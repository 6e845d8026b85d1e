import { expect, test } from 'vitest';
import { DAY_MS, toIsoTime } from '../src/index.ts';

test('toIsoTime spells any instant as Date does', () => {
  const edges = [0, -1, -0.5, 1.9, DAY_MS - 1, DAY_MS, -DAY_MS, 8.64e15];
  const spread = Array.from({ length: 2000 }, (_, at) => 1.7e12 + at * 7_654_321);
  const instants = [...edges, ...spread];
  expect(instants.map(toIsoTime)).toEqual(instants.map((at) => new Date(at).toISOString()));
  expect(() => toIsoTime(NaN)).toThrow(RangeError);
});
