import type { Command } from 'commander';
import {
  collectedListingNamed,
  joinListings,
  splitOffer,
  unhideListing,
} from '../catalogue/corrections.ts';
import { explainListing } from '../catalogue/explain.ts';
import { dataCommand, withStore, type DataOption } from './command.ts';
import { describeExplanation } from './explanation.ts';

export function addListingCommands(program: Command): void {
  const listing = program.command('listing').description('correct a listing');

  dataCommand(listing, 'split <offer-id>')
    .description('undo a wrong merge for good: move an offer to a listing of its own')
    .action(async (offerId: string, option: DataOption) => {
      const { from, to } = await withStore(option, (store) => splitOffer(store, offerId));
      console.log(`Offer ${offerId} left listing ${from} and is now listing ${to}`);
    });

  dataCommand(listing, 'join <id> <other-id>')
    .description('join two listings for good; the older id stays, and the other goes on opening it')
    .action(async (id: string, otherId: string, option: DataOption) => {
      const kept = await withStore(option, (store) => joinListings(store, id, otherId));
      console.log(`Listings ${id} and ${otherId} are now listing ${kept}`);
    });

  dataCommand(listing, 'explain <id>')
    .description('say why a listing’s offers are together, and why its near neighbours are not')
    .action(async (id: string, option: DataOption) => {
      const explanation = await withStore(option, (store) =>
        store.snapshot(async (db) => explainListing(db, (await collectedListingNamed(db, id)).id)),
      );
      console.log(describeExplanation(explanation));
    });

  dataCommand(listing, 'unhide <id>')
    .description('undo a moderator’s hide')
    .action(async (id: string, option: DataOption) => {
      console.log(
        `Listing ${id} is now ${await withStore(option, (store) => unhideListing(store, id))}`,
      );
    });
}
