import { Presets, SingleBar } from 'cli-progress';
import type { ProgressListener } from '../core/progress.ts';

const LOG_INTERVAL_MS = 5000;

/** Shows a bar on stderr while `work` runs; in a log, a line every few seconds. */
export async function withProgressBar<Result>(
  work: (report: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const bar = new SingleBar(
    {
      format: '{bar} {percentage}% {stage}',
      clearOnComplete: true,
      noTTYOutput: true,
      notTTYSchedule: LOG_INTERVAL_MS,
    },
    Presets.shades_classic,
  );
  // Quick work, and its errors, stay free of the bar.
  const showFrom = Date.now() + (process.stderr.isTTY ? 0 : LOG_INTERVAL_MS);
  try {
    return await work((stage, done, total) => {
      if (Date.now() < showFrom) return;
      if (!bar.isActive) bar.start(total, done, { stage });
      bar.setTotal(total);
      bar.update(done, { stage });
    });
  } finally {
    bar.stop();
  }
}
