import { figure } from '../collector/run/judging/many.ts';
import { percentText } from '../collector/tally.ts';
import type { RunQuality } from '../repositories/runs.ts';

const withBefore = (now: string, before: string) =>
  now === before ? now : `${now} (was ${before})`;

const namesIn = (now: object, before: object) => Object.keys({ ...now, ...before });

/** A run's quality for a person, with the run before it wherever the two differ. */
export function compareQuality(now: RunQuality, before = now): string[] {
  const share = ({ filled, offers }: RunQuality, field: string) =>
    percentText(filled[field] ?? 0, offers);
  const shares = namesIn(now.filled, before.filled).map(
    (field) => `${field} ${withBefore(share(now, field), share(before, field))}`,
  );
  const occurrences = (kind: 'dropped' | 'rejected') =>
    namesIn(now[kind], before[kind]).flatMap((name) => {
      const count = (quality: RunQuality) => figure(quality[kind][name]?.count ?? 0);
      const examples = (now[kind][name]?.examples ?? []).map((example) => `  ${example}`);
      return [`${kind} ${name}: ${withBefore(count(now), count(before))}`, ...examples];
    });
  const columns = now.unusedColumns.map((name) =>
    before.unusedColumns.includes(name) ? name : `${name} (new)`,
  );
  return [
    ...(shares.length > 0 ? [`filled: ${shares.join(', ')}`] : []),
    ...occurrences('dropped'),
    ...occurrences('rejected'),
    ...(columns.length > 0 ? [`columns not used: ${columns.join(', ')}`] : []),
  ];
}
