import { dayAndTimeText } from '@kvartal/shared';
import type { Command } from 'commander';
import { recentRuns } from '../repositories/runs.ts';
import { dataCommand, wholeNumberFrom, withStore, type DataOption } from './command.ts';
import { describeRun, runAsJson } from './run-report.ts';

interface RunsFlags extends DataOption {
  last: number;
  json?: boolean;
}

export function addRunsCommand(program: Command): void {
  dataCommand(program, 'runs')
    .description('show each source’s recent runs, newest first, in Moscow time')
    .option('--last <count>', 'runs per source', wholeNumberFrom(1, 10_000), 7)
    .option('--json', 'print one JSON object per run')
    .action(async (flags: RunsFlags) => {
      const runs = await withStore(flags, (store) => recentRuns(store.reader, flags.last));
      if (flags.json) return runs.forEach((run) => console.log(runAsJson(run)));
      if (runs.length === 0) console.log('No runs yet. Start with "import" or "collect".');
      runs.forEach((run, index) => {
        if (run.source !== runs[index - 1]?.source) console.log(run.source);
        const reason = run.status === 'held' ? `. ${run.error}` : '';
        console.log(`  ${dayAndTimeText(run.at, 'en')}  ${describeRun(run)}${reason}`);
      });
    });
}
