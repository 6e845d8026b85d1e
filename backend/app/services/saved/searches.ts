import { randomUUID } from 'node:crypto';
import {
  ensureRoomFor,
  MOST_NEW_IDS,
  refusal,
  toIsoTime,
  toQueryString,
  type CatalogueQuery,
  type OpenedSearch,
  type SearchToSave,
  type StoredSearch,
} from '@kvartal/shared';
import type { Db, Store } from '../../db/store.ts';
import type { SavedSearchRow } from '../../db/tables/accounts.ts';
import {
  deleteSearchRow,
  insertSearch,
  listSearches,
  updateSearch,
} from '../../repositories/users/saved-searches.ts';
import type { Context } from '../context.ts';
import { writeAs, type Caller } from '../accounts/sessions.ts';

function freshlyRun({ id, name, query, lastRunAt }: SavedSearchRow): StoredSearch {
  return {
    id,
    name,
    query: JSON.parse(query) as CatalogueQuery,
    lastRunAt: toIsoTime(lastRunAt),
    newCount: 0,
    cheaperCount: 0,
  };
}

async function ownSearch(db: Db, caller: Caller, id: string): Promise<SavedSearchRow> {
  const search = (await listSearches(db, caller.id)).find((row) => row.id === id);
  if (!search) throw refusal('noSearch');
  return search;
}

export async function searchesOf({ store, index }: Context, caller: Caller) {
  const rows = await listSearches(store.reader, caller.id);
  return Promise.all(
    rows.map(async (row): Promise<StoredSearch> => {
      const search = freshlyRun(row);
      const fresh = await index.count(search.query, { newAfter: row.lastRunAt });
      const cheaper = await index.count(search.query, { cutAfter: row.lastRunAt });
      return { ...search, newCount: fresh.total, cheaperCount: cheaper.total };
    }),
  );
}

export function saveSearch(
  store: Store,
  caller: Caller,
  { name, query, unique }: SearchToSave,
): Promise<StoredSearch> {
  return writeAs(store, caller, async ({ db }) => {
    const saved = await listSearches(db, caller.id);
    const same =
      unique && saved.find((row) => toQueryString(freshlyRun(row).query) === toQueryString(query));
    if (same) {
      await updateSearch(db, same.id, { name });
      return freshlyRun({ ...same, name });
    }
    ensureRoomFor('saved searches', saved.length);
    const now = Date.now();
    const row = {
      id: randomUUID(),
      userId: caller.id,
      name,
      query: JSON.stringify(query),
      lastRunAt: now,
      createdAt: now,
    };
    await insertSearch(db, row);
    return freshlyRun(row);
  });
}

export async function openSearch(
  { store, index }: Context,
  caller: Caller,
  id: string,
): Promise<OpenedSearch> {
  const { search, since } = await writeAs(store, caller, async ({ db }) => {
    const row = await ownSearch(db, caller, id);
    const lastRunAt = Date.now();
    await updateSearch(db, id, { lastRunAt });
    return { search: freshlyRun({ ...row, lastRunAt }), since: row.lastRunAt };
  });
  return { ...search, newIds: await index.newIds(search.query, since, MOST_NEW_IDS) };
}

export function deleteSearch(store: Store, caller: Caller, id: string): Promise<void> {
  return writeAs(store, caller, async ({ db }) => {
    await ownSearch(db, caller, id);
    await deleteSearchRow(db, id);
  });
}
