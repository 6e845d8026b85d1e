import { dayAndTimeText } from '@kvartal/shared';
import type { Command } from 'commander';
import { recentRuns } from '../repositories/runs.ts';
import { dataCommand, wholeNumberFrom, withStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';
import { describeRun, runAsJson } from './run-report.ts';
import { parseSourceName } from './source-name.ts';

interface RunsFlags extends DataOption {
  last: number;
  json?: boolean;
}

export function addRunsCommand(program: Command): void {
  const runs = program.command('runs').description('list recent runs, or take one back');

  dataCommand(runs, 'list', { isDefault: true })
    .description('show each source’s recent runs, newest first, in Moscow time')
    .option('--last <count>', 'runs per source', wholeNumberFrom(1, 10_000), 7)
    .option('--json', 'print one JSON object per run')
    .action(async (flags: RunsFlags) => {
      const recent = await withStore(flags, (store) => recentRuns(store.reader, flags.last));
      if (flags.json) return recent.forEach((run) => console.log(runAsJson(run)));
      if (recent.length === 0) console.log('No runs yet. Start with "import" or "collect".');
      recent.forEach((run, index) => {
        if (run.source !== recent[index - 1]?.source) console.log(run.source);
        const reason = run.status === 'held' ? `. ${run.error}` : '';
        console.log(`  ${dayAndTimeText(run.at, 'en')}  ${describeRun(run)}${reason}`);
      });
    });

  dataCommand(runs, 'undo')
    .description('take back a source’s latest run; repeat it to take back the one before')
    .requiredOption('--source <name>', 'the source', parseSourceName)
    .action(async (flags: DataOption & { source: string }) => {
      const { undoRun } = await import('../catalogue/recording/undo.ts');
      const { name, writtenAt } = await withStore(flags, (store) =>
        withProgressBar((onProgress) => undoRun(store, flags.source, { onProgress })),
      );
      console.log(`The run of ${name} dated ${dayAndTimeText(writtenAt, 'en')} is undone`);
    });
}
