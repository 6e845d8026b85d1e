import type { Command } from 'commander';
import { splitOffer, unhideListing } from '../catalogue/corrections.ts';
import { dataCommand, withStore, type DataOption } from './command.ts';
import { withProgressBar } from './progress.ts';

export function addListingCommands(program: Command): void {
  const listing = program.command('listing').description('correct a listing');

  dataCommand(listing, 'split <offer-id>')
    .description('undo a wrong merge for good: move an offer to a listing of its own')
    .action(async (offerId: string, option: DataOption) => {
      const { from, to } = await withStore(option, (store) =>
        withProgressBar((onProgress) => splitOffer(store, offerId, onProgress)),
      );
      console.log(`Offer ${offerId} left listing ${from} and is now listing ${to}`);
    });

  dataCommand(listing, 'unhide <id>')
    .description('undo a moderator’s hide')
    .action(async (id: string, option: DataOption) => {
      console.log(
        `Listing ${id} is now ${await withStore(option, (store) => unhideListing(store, id))}`,
      );
    });
}
