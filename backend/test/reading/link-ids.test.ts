import { expect, test } from 'vitest';
import { up } from '../../app/db/migrations/0014-link-ids.ts';
import { emptyCatalogue, flat } from '../catalogue/support.ts';

const LINK = 'https://a.example/flat/1';
const UNTOUCHED = { created: 0, merged: 0, removed: 0, republished: 0 };

test('a link with a new tail each day is one offer', async () => {
  const { run, groups } = await emptyCatalogue();
  await run('A', 0, [flat(`${LINK}?context=a`)]);
  expect(await run('A', 1, [flat(`${LINK}?utm_source=b`)])).toMatchObject(UNTOUCHED);
  expect(await groups()).toEqual([LINK]);
});

test('an offer that was stored with its tail keeps its history', async () => {
  const { store, run, listings } = await emptyCatalogue();
  await run('A', 0, [flat(LINK, { price: 9_000_000 })]);
  await store.write(async ({ db }) => {
    await db
      .updateTable('offers')
      .set({ externalId: `${LINK}?context=a` })
      .execute();
    await up(db);
  });

  const next = await run('A', 1, [flat(`${LINK}?context=b`, { price: 8_500_000 })]);

  expect(next).toMatchObject({ ...UNTOUCHED, repriced: 1 });
  expect(await listings()).toMatchObject([
    { sources: [{ externalId: LINK }], priceEvents: { length: 2 } },
  ]);
});
