import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openStore } from '../app/db/store.ts';
import { emptyConfig, emptyStore } from './support/store.ts';

test('writers in two stores take turns, so ids and change versions have no gap or repeat', async () => {
  const config = await emptyConfig();
  const stores = await Promise.all([openStore(config), openStore(config)]);
  const ids = await Promise.all(
    Array.from({ length: 20 }, (_, turn) =>
      stores[turn % 2].write(async (transaction) => {
        const id = await transaction.reserveIds('listings');
        transaction.touch([id]);
        return id;
      }),
    ),
  );
  const changes = await stores[0].reader
    .selectFrom('changes')
    .selectAll()
    .orderBy('version')
    .execute();
  await Promise.all(stores.map((store) => store.close()));
  expect(new Set(ids).size).toBe(20);
  expect(changes.map(({ version, listingIds }) => [version, listingIds])).toEqual(
    ids.toSorted().map((id, index) => [index + 1, `[${id}]`]),
  );
});

test('a failed write leaves nothing behind', async () => {
  const store = await emptyStore();
  const write = store.write(async ({ db }) => {
    await db.insertInto('settings').values({ name: 'a', value: 'b' }).execute();
    throw new Error('stop');
  });
  await expect(write).rejects.toThrow('stop');
  expect(await store.reader.selectFrom('settings').selectAll().execute()).toEqual([]);
});

test('a lock has one holder at a time', async () => {
  const store = await emptyStore();
  const release = await store.tryLock('run');
  expect(await store.tryLock('run')).toBeNull();
  await release();
  const again = await store.tryLock('run');
  expect(again).toBeTypeOf('function');
  await again();
});

test('data from a newer version is refused', async () => {
  const config = await emptyConfig();
  const store = await openStore(config);
  await store.write(({ db }) =>
    db.insertInto('migrations').values({ name: '9999-future', appliedAt: 0 }).execute(),
  );
  await store.close();
  await expect(openStore(config)).rejects.toThrow('newer version of Kvartal');
});

test('a query gives the new columns once its table has changed', async () => {
  const store = await emptyStore();
  const rows = await store.write(async ({ db }) => {
    await sql`create table notes as select 1 as old`.execute(db);
    await db.selectFrom('notes').selectAll().execute();
    await db.schema.alterTable('notes').addColumn('added', 'integer').execute();
    return db.selectFrom('notes').selectAll().execute();
  });
  expect(rows).toEqual([{ old: 1, added: null }]);
});
