import { InvalidArgumentError, type Command } from 'commander';
import { z } from 'zod';
import { fetchOnce } from '../collector/sources/inputs.ts';
import { sourceNameSchema } from '../collector/sources/source-name.ts';
import { fetchAndRun } from '../tasks/collect.ts';
import { dataCommand, withRealStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';
import { addReadingOptions, readingOptionsOf, type ReadingFlags } from './reading-options.ts';
import { printRunReport } from './run-report.ts';

const MOSCOW_ZONE = '+03:00';

interface ImportFlags extends DataOption, ReadingFlags {
  source: string;
  at?: number;
  acceptRemovals?: boolean;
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

function parseSourceName(text: string): string {
  const { data, error } = sourceNameSchema.safeParse(text);
  if (error) throw new InvalidArgumentError(`It ${error.issues[0]?.message}.`);
  return data;
}

export function addImportCommand(program: Command): void {
  const command = dataCommand(program, 'import <file-or-url...>')
    .description('run one source; the files together are its whole stock')
    .requiredOption('--source <name>', 'the site, as users will see it', parseSourceName)
    .option(
      '--at <time>',
      'when the stock was so; Moscow time unless it has a zone (default: now)',
      parseTime,
    )
    .option('--accept-removals', 'end the missing offers, however many they are')
    .option('--json', 'print the outcome as JSON');
  addReadingOptions(command).action(async (locations: string[], flags: ImportFlags) => {
    const { source, at, acceptRemovals } = flags;
    const reading = await readingOptionsOf(flags);
    const report = await withRealStore(flags, (store) =>
      withProgressBar((onProgress) =>
        fetchAndRun(store, fetchOnce(locations), {
          source,
          reading,
          at,
          acceptRemovals,
          onProgress,
        }),
      ),
    );
    printRunReport(report, flags.json);
  });
}
