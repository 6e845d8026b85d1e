import { sellerKindSchema } from '@kvartal/shared';
import { Option, type Command } from 'commander';
import { FEED_FORMATS, loadMapping, type ReadingOptions } from '../collector/formats/index.ts';

export interface ReadingFlags extends Omit<ReadingOptions, 'mapping' | 'keepLocalPhotos'> {
  mapping?: string;
}

export function addReadingOptions(command: Command): Command {
  return command
    .option('--mapping <file>', 'JSON file that names the columns of a table')
    .option('--encoding <name>', 'encoding of a file that is not UTF-8, such as windows-1251')
    .option('--prices-are-totals', 'ignore "per m²" and "per sotka" marks on prices')
    .option('--link-template <url>', 'link for offers that have none, with {id} for the id')
    .addOption(
      new Option('--default-seller-type <type>', 'for offers that state none').choices(
        sellerKindSchema.options,
      ),
    )
    .addOption(new Option('--format <name>', 'refuse any other format').choices(FEED_FORMATS));
}

export async function readingOptionsOf(flags: ReadingFlags): Promise<ReadingOptions> {
  const { format, encoding, pricesAreTotals, defaultSellerType, linkTemplate } = flags;
  const mapping = flags.mapping === undefined ? undefined : await loadMapping(flags.mapping);
  return { format, mapping, encoding, pricesAreTotals, defaultSellerType, linkTemplate };
}
