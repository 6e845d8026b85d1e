import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { scratchDir } from '../../support/store.ts';
import { cian, inputOf, own, read, readAll } from '../support.ts';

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

function checkedStderr(content) {
  const file = join(scratchDir(), 'feed');
  writeFileSync(file, content);
  const command = ['--import', 'tsx', MAIN, 'check', file];
  return spawnSync(process.execPath, command, { encoding: 'utf8' }).stderr.trim().split('\n');
}

test('check says what was filled, what was dropped and which columns were not used', () => {
  const table = `id,dealType,propertyType,price,area,Latitude,floor
1,sale,flat,9000000,54,55.7,Мансарда
2,sale,flat,9000000,54,55.7,3
`;
  expect(checkedStderr(table)).toEqual([
    'filled: floor 50%',
    'dropped floor from 1 of 2 offers',
    '  line 2: "Мансарда" is not a whole number from -10 to 200',
    'columns not used: "area", "Latitude"',
    'accepted 2, rejected none',
  ]);
});

test('check on JSON that needs a mapping gives the cause alone', () => {
  const offers = Array.from({ length: 3000 }, (_, key) => ({
    key,
    cost: 9e6,
    note: 'a'.repeat(50),
  }));
  expect(checkedStderr(JSON.stringify(offers))).toEqual([
    expect.stringContaining('needs a --mapping'),
  ]);
});

test('the unused keys of JSON are named once, as they are written', async () => {
  const names = [];
  const file = `${own({ totalArea: 54 })}\n${own({ totalArea: 1, geo: { Lat: 55 } })}`;
  await readAll({ ...inputOf(file), onUnusedColumn: (name) => names.push(name) });
  expect(names).toEqual(['"totalArea"', '"geo.Lat"']);
});

test('a JSON list is read in less memory than it would take whole', () => {
  const file = join(scratchDir(), 'feed.json');
  const offers = Array.from({ length: 200 }, (_, id) => own({ id, extra: Array(5000).fill({}) }));
  writeFileSync(file, `[${offers.join()}]`);
  const command = ['--max-old-space-size=64', '--import', 'tsx', MAIN, 'check', file];
  const { stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  expect(stderr).toBe('accepted 200, rejected none\n');
});
