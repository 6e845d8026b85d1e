import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { fetchOnce } from '../collector/sources/inputs.ts';
import { fetchAndRun } from '../tasks/collect.ts';
import { dataCommand, wholeNumberFrom, withRealStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';
import { addReadingOptions, readingOptionsOf, type ReadingFlags } from './reading-options.ts';
import { printRunReport } from './run-report.ts';
import { parseSourceName } from './source-name.ts';

const MOSCOW_ZONE = '+03:00';

interface ImportFlags extends DataOption, ReadingFlags {
  source: string;
  site?: string;
  partial?: boolean;
  staleAfter?: number;
  at?: number;
  acceptRemovals?: boolean;
  acceptChanges?: boolean;
  json?: boolean;
}

function parseTime(text: string): number {
  const time = z.iso.date().safeParse(text).success ? `${text}T00:00` : text.replace(' ', 'T');
  const zoned = /(Z|[+-]\d\d:\d\d)$/.test(time) ? time : time + MOSCOW_ZONE;
  const withSeconds = zoned.replace(/(T\d\d:\d\d)(?!:)/, '$1:00');
  const at = z.iso.datetime({ offset: true }).safeParse(withSeconds).success
    ? Date.parse(withSeconds)
    : 0;
  if (at > 0) return at;
  throw new InvalidArgumentError(
    'Write it as 2026-08-01, 2026-08-01T09:30 (Moscow time) or 2026-08-01T06:30Z.',
  );
}

export function addImportCommand(program: Command): void {
  const command = dataCommand(program, 'import <file-or-url...>')
    .description('run one source; the files together are its whole stock')
    .requiredOption(
      '--source <name>',
      'the feed’s name, the same in each of its runs',
      parseSourceName,
    )
    .option(
      '--site <name>',
      'the site, as users will see it (default: the source’s name)',
      parseSourceName,
    )
    .option('--partial', 'the files hold only some of the stock, so absence ends nothing')
    .option(
      '--stale-after <days>',
      'how long its offers may go unseen before they lapse (default: 14)',
      wholeNumberFrom(1, 3650),
    )
    .option(
      '--at <time>',
      'when the stock was so; Moscow time unless it has a zone (default: now)',
      parseTime,
    )
    .option('--accept-removals', 'end the missing offers, however many they are')
    .option('--accept-changes', 'apply a run that changes many offers, or an older feed')
    .option('--json', 'print the outcome as JSON');
  addReadingOptions(command).action(async (locations: string[], flags: ImportFlags) => {
    const {
      source,
      site,
      partial,
      staleAfter: staleAfterDays,
      at,
      acceptRemovals,
      acceptChanges,
    } = flags;
    const reading = await readingOptionsOf(flags);
    const report = await withRealStore(flags, (store) =>
      withProgressBar((onProgress) =>
        fetchAndRun(store, fetchOnce(locations), {
          source,
          site,
          partial,
          staleAfterDays,
          reading,
          at,
          acceptRemovals,
          acceptChanges,
          onProgress,
        }),
      ),
    );
    printRunReport(report, flags.json);
  });
}
