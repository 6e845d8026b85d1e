import { insertRows } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';

interface Settings {
  /** Of the code that last derived every listing's row. */
  derivedVersion: number;
  /** Present only in a demo catalogue. */
  demo: 'building' | 'ready';
  /** When the data was last replaced by a backup, which voids every copy held in memory. */
  restoredAt: number;
  /** Kept so that every process can judge the collector's health, whichever one collects. */
  schedule: {
    pattern: string;
    sources: string[];
    /** Each source's own, in the same order. */
    patterns?: string[];
    since: number;
  };
  /** Sites that refused their last fetch, or asked for a wait, by the source's key. */
  refusals: Record<string, { blocked?: boolean; retryAt?: number } | undefined>;
}

export async function readSetting<Name extends keyof Settings>(
  db: Db,
  name: Name,
): Promise<Settings[Name] | null> {
  const row = await db
    .selectFrom('settings')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return row ? (JSON.parse(row.value) as Settings[Name]) : null;
}

export function writeSetting<Name extends keyof Settings>(
  db: Db,
  name: Name,
  setting: Settings[Name],
): Promise<void> {
  return insertRows(db, 'settings', [{ name, value: JSON.stringify(setting) }], 'name');
}
