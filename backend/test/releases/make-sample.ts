// Run once for each release, and commit what it writes: npx tsx backend/test/releases/make-sample.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_QUERY } from '@kvartal/shared';
import { VERSION } from '../../app/core/version.ts';
import { savePlaces } from '../../app/places/index.ts';
import { setModerator } from '../../app/services/accounts/operator.ts';
import { backUp } from '../../app/tasks/backup.ts';
import { importOffers } from '../support/runs.ts';
import { emptyConfig } from '../support/store.ts';
import { serve } from '../users/people.ts';
import { picture } from '../users/samples.ts';
import { HOME, OWNER_EMAIL, sampleAnswers } from './sample.ts';

const cleanUps = [];
const later = (cleanUp) => cleanUps.unshift(cleanUp);
const config = await emptyConfig({}, later);
const server = await serve(config, later);
const { store } = server;

const plot = { id: 'plot', dealType: 'sale', propertyType: 'plot', price: 1_300_000, areaM2: 650 };
const run = (source, day, offers) =>
  importOffers(store, source, offers, { at: Date.UTC(2026, 11, day) });
await savePlaces(store, [{ kind: 'station', name: 'Белорусская', lat: 55.777, lng: 37.582 }]);
await run('A', 1, [HOME, plot]);
await run('B', 2, [{ ...HOME, url: 'https://b.example/1', price: 9_200_000, areaM2: 54 }]);

const owner = await server.user(OWNER_EMAIL);
for (const id of await server.found()) await owner.addFavourite(id);
await run('A', 9, [{ ...HOME, price: 8_500_000 }]);
await owner.report((await server.found())[0], { reason: 'wrongPrice', note: 'Dearer by phone' });
await owner.saveSearch({ name: 'Everything', query: DEFAULT_QUERY });
await owner.uploadPhoto((await owner.publish()).id, new Blob([await picture().png().toBuffer()]));
await setModerator(store, OWNER_EMAIL, true);

const path = join(import.meta.dirname, 'fixtures', VERSION);
await backUp(store, { file: `${path}.backup`, overwrite: false, onProgress() {} });
// A second server, so that the answers come from the stored data alone.
writeFileSync(
  `${path}.json`,
  `${JSON.stringify(await sampleAnswers(await serve(config, later)), null, 2)}\n`,
);
for (const cleanUp of cleanUps) await cleanUp();
