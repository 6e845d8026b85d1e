import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchDir } from '../../support/store.ts';
import { cian, own, read } from '../support.ts';

const MAIN = join(import.meta.dirname, '../../../app/cli/main.ts');

test('check prints offers that can be imported, reports the rest, and writes nothing', async () => {
  const folder = scratchDir();
  const file = join(folder, 'feed.xml');
  const feed = cian({ TotalArea: 40 }, { ExternalId: 1 }, { BargainTerms: undefined });
  writeFileSync(file, feed);

  const command = ['--import', 'tsx', MAIN, 'check', file, '--data', join(folder, 'data')];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });

  expect(stderr.trim().split('\n')).toEqual([
    'rejected 1: repeated-id: an earlier offer has this id',
    'rejected 3: no-price: line 1: the price is missing',
    'filled: areaM2 100%, address 100%',
    'accepted 1, rejected 1 repeated-id, 1 no-price',
  ]);
  expect(status).toBe(0);
  expect(await read(stdout)).toEqual((await read(feed)).slice(0, 1));
  expect(readdirSync(folder)).toEqual(['feed.xml']);
});

test('a JSON list is read in less memory than it would take whole', () => {
  const file = join(scratchDir(), 'feed.json');
  const offers = Array.from({ length: 200 }, (_, id) => own({ id, extra: Array(5000).fill({}) }));
  writeFileSync(file, `[${offers.join()}]`);
  const command = ['--max-old-space-size=64', '--import', 'tsx', MAIN, 'check', file];
  const { stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  expect(stderr).toBe('accepted 200, rejected none\n');
});
