import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, vi } from 'vitest';
import { SQLITE_FILE } from '../../../app/db/sqlite.ts';
import { emptyCatalogue, flat, flats, hide } from '../support.ts';

const WHOLE_TABLE =
  /^SCAN (offers|offerContents|members|observations)\b(?! USING (COVERING )?INDEX)/;

it('a run, a page and a hide never read every offer', async ({ onTestFinished }) => {
  const { store, run, listings } = await emptyCatalogue();
  await run('A', 0, [flat('a', { phone: '+79000000001' }), ...flats(2)]);
  const database = new Sqlite(join(store.location.dataDir, SQLITE_FILE), { readonly: true });
  const statements = Object.getPrototypeOf(database.prepare('select 1'));
  const spies = [vi.spyOn(statements, 'all'), vi.spyOn(statements, 'run')];
  onTestFinished(() => void (vi.restoreAllMocks(), database.close()));

  await run('B', 1, [flat('b', { floor: 6 })]);
  await run('B', 2, [flat('b')]);
  await run('A', 20, [flat('a', { price: 8e6 }), ...flats(1)]);
  await hide(store, (await listings())[0]);

  const calls = spies.flatMap(({ mock }) =>
    mock.calls.map((values, at) => [mock.contexts[at].source, values]),
  );
  const scans = calls.filter(([text, values]) =>
    database
      .prepare(`explain query plan ${text}`)
      .all(...values)
      .some(({ detail }) => WHOLE_TABLE.test(detail) && !/order by "id" desc limit/.test(text)),
  );
  expect(calls.length).toBeGreaterThan(100);
  expect([...new Set(scans.map(([text]) => text))]).toEqual([]);
});
