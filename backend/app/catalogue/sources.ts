import { OperatorError } from '../core/operator-error.ts';
import { sourceKey } from '../core/source-name.ts';
import type { Db } from '../db/store.ts';
import type { SourceRow } from '../db/tables/catalogue.ts';
import { findSources, recentRuns } from '../repositories/runs.ts';

export function newSource(name: string): SourceRow {
  return {
    name,
    site: name,
    writtenAt: 0,
    readAt: null,
    daysRead: '[]',
    liveOffers: null,
    unfinished: 0,
    staleAfterDays: null,
    retiredAt: null,
    firstReading: null,
    track: null,
  };
}

/** Letter case does not count. */
export function findSourceNamed(sources: SourceRow[], name: string): SourceRow | undefined {
  return (
    sources.find((source) => source.name === name) ??
    sources.find((source) => sourceKey(source.name) === sourceKey(name))
  );
}

/** Also one that has only failed so far. */
export async function sourceNamed(db: Db, name: string): Promise<SourceRow> {
  const sources = await findSources(db);
  for (const { source } of await recentRuns(db, 1))
    if (!findSourceNamed(sources, source)) sources.push(newSource(source));
  const source = findSourceNamed(sources, name);
  if (source) return source;
  const known = sources.map((other) => other.name).join(', ') || 'none';
  throw new OperatorError(`There is no source "${name}". The catalogue has: ${known}`);
}
