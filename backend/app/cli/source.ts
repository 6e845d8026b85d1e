import { numberText } from '@kvartal/shared';
import type { Command } from 'commander';
import { renameSource, retireSource } from '../catalogue/source-changes.ts';
import { dataCommand, withStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';
import { parseSourceName } from './source-name.ts';

export function addSourceCommands(program: Command): void {
  const source = program.command('source').description('retire or rename a source');

  dataCommand(source, 'retire')
    .argument('<name>', 'the source', parseSourceName)
    .description('lapse a source’s offers, and stop watching it')
    .action(async (name: string, option: DataOption) => {
      const lapsed = await withStore(option, (store) =>
        withProgressBar((onProgress) => retireSource(store, name, { onProgress })),
      );
      console.log(
        `${name} is retired, and ${numberText(lapsed, 'en')} offers lapsed. Another run would bring it back.`,
      );
    });

  dataCommand(source, 'rename')
    .argument('<old>', 'its name today', parseSourceName)
    .argument('<new>', 'its new name', parseSourceName)
    .description('rename a source, history included')
    .action(async (from: string, to: string, option: DataOption) => {
      await withStore(option, (store) =>
        withProgressBar((onProgress) => renameSource(store, from, to, { onProgress })),
      );
      console.log(`${from} is now ${to}. Use the new name in the sources file and with --source.`);
    });
}
