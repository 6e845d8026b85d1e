import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { VERSION } from '../../app/core/version.ts';
import { openStore } from '../../app/db/store.ts';
import { restore } from '../../app/tasks/restore.ts';
import { importOffers } from '../support/runs.ts';
import { emptyConfig } from '../support/store.ts';
import { serve } from '../users/people.ts';
import { HOME, sampleAnswers } from './sample.ts';

const FOLDER = join(import.meta.dirname, 'fixtures');
const stored = readdirSync(FOLDER).flatMap((name) => /^(.*)\.backup$/.exec(name)?.[1] ?? []);

// Restoring opens a copy of the sample as a database, so it takes the same migrations as live data.
test.each([...new Set([...stored, VERSION])])(
  'the data of release %s opens whole, and collecting goes on',
  async (release) => {
    const config = await emptyConfig();
    const store = await openStore(config);
    const file = join(FOLDER, `${release}.backup`);
    await restore(store, { file, overwrite: false, onProgress() {} }).finally(() => store.close());

    const server = await serve(config);
    expect(await sampleAnswers(server)).toMatchObject(
      JSON.parse(readFileSync(join(FOLDER, `${release}.json`), 'utf8')),
    );
    const again = await importOffers(server.store, 'A', [{ ...HOME, price: 8_500_000 }]);
    expect(again).toMatchObject({ created: 0, merged: 0, repriced: 0, removed: 0 });
    expect(await importOffers(server.store, 'C', [HOME])).toMatchObject({ created: 0, merged: 1 });
  },
);
