import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { undoRun } from '../../app/catalogue/recording/undo.ts';
import { emptyCatalogue, flats } from '../catalogue/support.ts';
import { kvartal } from '../support/command.ts';
import { emptyConfig } from '../support/store.ts';

const [one, two, three, four, five] = flats(5);
const MONDAY = [
  { ...one, floor: 'Мансарда', hasLift: true, colour: 'red' },
  { ...two, phone: '+79161234567' },
  { ...three, areaM2: 1 },
  { ...four, price: null },
];
const TUESDAY = [MONDAY[0], { ...two, price: 8e6 }, { ...five, hasSewer: false }, MONDAY[3]];

test('a run’s quality is the same whether its records are read or skipped as unchanged', async () => {
  const [daily, fresh] = [await emptyCatalogue(), await emptyCatalogue()];
  const { quality: monday } = await daily.run('A', 0, MONDAY);
  expect(monday).toMatchObject({
    offers: 3,
    unusedColumns: [expect.stringContaining('colour')],
    filled: { areaM2: 2, floor: 2, address: 3, phone: 1, hasLift: 1 },
    dropped: {
      floor: { count: 1, examples: [expect.stringContaining('Мансарда')] },
      areaM2: { count: 1 },
    },
    rejected: { 'no-price': { count: 1, examples: [expect.stringMatching(/^3: line 4/)] } },
  });
  expect((await daily.run('A', 1, TUESDAY)).quality).toEqual(
    (await fresh.run('A', 1, TUESDAY)).quality,
  );
  await undoRun(daily.store, 'A');
  expect((await daily.run('A', 1, MONDAY)).quality).toEqual(monday);
});

test('the commands name what was lost, and `runs` shows it against the run before', async () => {
  const config = await emptyConfig();
  const file = join(config.dataDir, 'feed.csv');
  function importTable(areaColumn, floor) {
    const rows = [1, 2].map((id) => `${id},sale,flat,9000000,54,${id > 1 ? floor : 5}\n`);
    writeFileSync(file, `id,dealType,propertyType,price,${areaColumn},floor\n${rows.join('')}`);
    return kvartal(config, 'import', file, '--source', 'A');
  }
  await importTable('areaM2', 5);
  expect(await importTable('area', 'Мансарда')).toContain('columns not used: "area"');
  expect((await kvartal(config, 'runs', '--last', '1')).split('\n').slice(2, -1)).toEqual([
    '    filled: floor 50% (was 100%), areaM2 0% (was 100%)',
    '    dropped floor: 1 (was 0)',
    expect.stringMatching(/^ {6}line 3: "Мансарда"/),
    '    columns not used: "area" (new)',
  ]);
});
