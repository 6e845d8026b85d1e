import type { Command } from 'commander';
import pLimit from 'p-limit';
import { refreshEstimatesAfterRuns } from '../catalogue/estimates/refresh.ts';
import { loadSourcesFile, type SourcesFile } from '../collector/sources/sources-file.ts';
import { OperatorError } from '../core/operator-error.ts';
import { sourceKey } from '../core/source-name.ts';
import { withThreads, type Threads } from '../core/threads.ts';
import type { Store } from '../db/store.ts';
import { collectIfDue, collectSource } from '../tasks/collect.ts';
import { dataCommand, withRealStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';
import { printRunReport } from './run-report.ts';

/** They are fetched side by side, and applied one at a time. */
const SOURCES_AT_ONCE = 8;

interface CollectFlags extends DataOption {
  sources: string;
  source?: string;
  due?: boolean;
  acceptRemovals?: boolean;
  acceptChanges?: boolean;
  json?: boolean;
}

function narrowedTo(file: SourcesFile, name?: string): SourcesFile {
  if (name === undefined) return file;
  const sources = file.sources.filter((source) => sourceKey(source.name) === sourceKey(name));
  if (sources.length > 0) return { ...file, sources };
  throw new OperatorError(
    `There is no source "${name}". The file has: ${file.sources.map((source) => source.name).join(', ')}`,
  );
}

async function collect(flags: CollectFlags): Promise<void> {
  const file = narrowedTo(await loadSourcesFile(flags.sources), flags.source);
  const { acceptRemovals, acceptChanges } = flags;
  const limit = pLimit(SOURCES_AT_ONCE);
  async function collectAll(store: Store, threads: Threads) {
    const outcomes = await Promise.allSettled(
      file.sources.map((source) =>
        limit(async () => {
          const report = await withProgressBar((onProgress) =>
            (flags.due ? collectIfDue : collectSource)(store, source, {
              acceptRemovals,
              acceptChanges,
              estimatesLater: true,
              threads,
              onProgress,
            }),
          );
          if (report) printRunReport(report, flags.json);
          return report !== null && report.status !== 'failed';
        }),
      ),
    );
    for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
    if (outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value))
      await withProgressBar((onProgress) =>
        refreshEstimatesAfterRuns(store, { threads, onProgress }),
      );
  }
  await withRealStore(flags, (store) => withThreads((threads) => collectAll(store, threads)));
}

export function addCollectCommand(program: Command): void {
  dataCommand(program, 'collect')
    .description('run the configured sources now')
    .option('--sources <file>', 'the sources file', './sources.json')
    .option('--source <name>', 'run only this source')
    .option('--due', 'run only the sources whose scheduled run has not happened')
    .option('--accept-removals', 'end the missing offers, however many they are')
    .option('--accept-changes', 'apply a run that changes many offers, or an older feed')
    .option('--json', 'print each outcome as JSON')
    .action(collect);
}
