import type { Db } from '../db/store.ts';

/** The time of each source's latest run that finished. */
export type SourceReadTimes = ReadonlyMap<string, number | null>;

export async function findReadTimes(db: Db): Promise<SourceReadTimes> {
  const sources = await db.selectFrom('sources').select(['name', 'readAt']).execute();
  return new Map(sources.map(({ name, readAt }) => [name, readAt]));
}

/** A run sights every offer that it leaves unchanged, without rewriting a million rows to say so. */
export function lastCheckedAt(
  checkedAt: number | null,
  shownBy: readonly string[] | null,
  readAt: SourceReadTimes,
): number | null {
  if (checkedAt === null || shownBy === null) return checkedAt;
  return shownBy.reduce((latest, source) => Math.max(latest, readAt.get(source) ?? 0), checkedAt);
}
