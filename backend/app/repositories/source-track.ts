import type { SourceRow } from '../db/tables/catalogue.ts';

/** What a source's earlier runs leave for judging the next. `runs undo` restores it with the source. */
export interface SourceTrack {
  /** The dates that its files last gave themselves, newest first. */
  feedDates: number[];
  /** The first of its latest runs that all had the same dates and content. Null with no dates. */
  sameSince: number | null;
  /** The last complete run of each of its three latest days with one, oldest first. */
  completeRuns: number[];
  /** Its latest run that was complete and applied. */
  appliedAt: number | null;
}

export function trackOf({ track, readAt }: SourceRow): SourceTrack {
  if (track) return JSON.parse(track) as SourceTrack;
  return { feedDates: [], sameSince: null, completeRuns: [], appliedAt: readAt };
}
