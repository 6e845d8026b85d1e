import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { kvartal } from '../support/command.ts';
import { flats, jsonLines } from '../support/stock.ts';
import { emptyConfig } from '../support/store.ts';

it('imports, holds and lists runs, and exits 0 only for one that is applied', async () => {
  const config = await emptyConfig();
  const file = (name, text) => {
    writeFileSync(join(config.dataDir, name), text);
    return join(config.dataDir, name);
  };
  const run = (at, ...args) => kvartal(config, 'import', ...args, '--source', 'A', '--at', at);
  const halves = [
    file('1.jsonl', jsonLines(flats(4).slice(0, 2))),
    file('2.jsonl', jsonLines(flats(4).slice(2))),
  ];

  expect(JSON.parse(await run('2026-08-01', ...halves, '--json'))).toMatchObject({
    source: 'A',
    status: 'applied',
    read: 4,
    accepted: 4,
    rejected: {},
    created: 4,
    merged: 0,
    repriced: 0,
    removed: 0,
    republished: 0,
    at: '2026-07-31T21:00:00.000Z',
  });
  await expect(run('2026-08-02T06:30Z', file('empty.json', '[]'))).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^error: A: The run accepted no offers.*--accept-removals\n$/),
  });
  await expect(run('2026-02-30', halves[0])).rejects.toMatchObject({
    stderr: expect.stringContaining('--at'),
  });
  expect(await kvartal(config, 'runs')).toMatch(
    /^A\n.*09:30 +held: 0 of 0 accepted.*\n.*00:00 +applied: 4 of 4 accepted; 4 created.*\n +filled: .*\n$/,
  );
});
