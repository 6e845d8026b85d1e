import { dayAndTimeText } from '@kvartal/shared';
import type { Command } from 'commander';
import { groupBy } from '../core/lists.ts';
import { recentRuns, type RunRecord } from '../repositories/runs.ts';
import { dataCommand, wholeNumberFrom, withStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';
import { describeRun, runAsJson } from './run-report.ts';
import { compareQuality } from './run-quality.ts';
import { parseSourceName } from './source-name.ts';

interface RunsFlags extends DataOption {
  last: number;
  json?: boolean;
}

/** The latest run that read anything is shown in full. */
function printRuns(source: string, runs: RunRecord[], count: number): void {
  const [latest, before] = runs.filter(({ quality }) => quality);
  console.log(source);
  for (const run of runs.slice(0, count)) {
    const reason = run.status === 'held' ? `. ${run.error}` : '';
    console.log(`  ${dayAndTimeText(run.at, 'en')}  ${describeRun(run)}${reason}`);
    if (run !== latest || !run.quality) continue;
    for (const line of compareQuality(run.quality, before?.quality)) console.log(`    ${line}`);
  }
}

export function addRunsCommand(program: Command): void {
  const runs = program.command('runs').description('list recent runs, or take one back');

  dataCommand(runs, 'list', { isDefault: true })
    .description('show each source’s recent runs, newest first, in Moscow time')
    .option('--last <count>', 'runs per source', wholeNumberFrom(1, 10_000), 7)
    .option('--json', 'print one JSON object per run')
    .action(async (flags: RunsFlags) => {
      // One more, for the latest to be compared with.
      const recent = await withStore(flags, (store) => recentRuns(store.reader, flags.last + 1));
      if (recent.length === 0 && !flags.json)
        console.log('No runs yet. Start with "import" or "collect".');
      for (const [source, ofSource] of groupBy(recent, (run) => run.source)) {
        if (!flags.json) printRuns(source, ofSource, flags.last);
        else for (const run of ofSource.slice(0, flags.last)) console.log(runAsJson(run));
      }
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
