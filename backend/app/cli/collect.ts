import type { Command } from 'commander';
import { loadSourcesFile, type SourcesFile } from '../collector/sources/sources-file.ts';
import { OperatorError } from '../core/operator-error.ts';
import { collectSource, dueSources } from '../tasks/collect.ts';
import { dataCommand, withRealStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';
import { printRunReport } from './run-report.ts';

interface CollectFlags extends DataOption {
  sources: string;
  source?: string;
  due?: boolean;
  acceptRemovals?: boolean;
  json?: boolean;
}

function narrowedTo(file: SourcesFile, name?: string): SourcesFile {
  if (name === undefined) return file;
  const sources = file.sources.filter((source) => source.name === name);
  if (sources.length > 0) return { ...file, sources };
  throw new OperatorError(
    `There is no source "${name}". The file has: ${file.sources.map((source) => source.name).join(', ')}`,
  );
}

async function collect(flags: CollectFlags): Promise<void> {
  const file = narrowedTo(await loadSourcesFile(flags.sources), flags.source);
  await withRealStore(flags, async (store) => {
    for (const source of flags.due ? await dueSources(store, file) : file.sources) {
      const report = await withProgressBar((onProgress) =>
        collectSource(store, store.location.dataDir, source, {
          acceptRemovals: flags.acceptRemovals,
          onProgress,
        }),
      );
      printRunReport(report, flags.json);
    }
  });
}

export function addCollectCommand(program: Command): void {
  dataCommand(program, 'collect')
    .description('run the configured sources now')
    .option('--sources <file>', 'the sources file', './sources.json')
    .option('--source <name>', 'run only this source')
    .option('--due', 'run only the sources whose scheduled run has not happened')
    .option('--accept-removals', 'end the missing offers, however many they are')
    .option('--json', 'print each outcome as JSON')
    .action(collect);
}
