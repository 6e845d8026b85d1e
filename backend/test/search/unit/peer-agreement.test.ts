import { expect, test } from 'vitest';
import { isSamePageByDistance } from '../../../bench/agreement.ts';

const homes = (from, count) => Array.from({ length: count }, (_, at) => from + at);

test.each([
  ['has a home at the cursor', homes(2, 20), [0.9995, ...homes(2, 19)], true],
  ['lacks homes at the cursor', [1.0005, 1.0005, 2], [2], true],
  ['has a home well before the cursor', homes(2, 20), [0.99, ...homes(2, 19)], false],
  ['skips a home', homes(2, 20), homes(3, 20), false],
  ['ends early', [1.0005, 2, 3], [2], false],
  ['goes on past the end', [2], [2, 3], false],
])('the benchmark judges a peer whose page %s', (_, ours, theirs, isSame) => {
  expect(isSamePageByDistance(ours, theirs, 1, 0.001)).toBe(isSame);
});
