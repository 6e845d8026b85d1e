import type { Command } from 'commander';
import { rebuild } from '../catalogue/rebuild.ts';
import type { GroupChange } from '../catalogue/regrouping/changes.ts';
import { dataCommand, withStore, type DataOption } from './command.ts';
import { evidenceText, ruleText } from './explanation.ts';
import { withProgressBar } from './progress.ts';

interface RebuildFlags extends DataOption {
  dryRun?: boolean;
  json?: boolean;
}

function describeChange(change: GroupChange): string {
  const [listings, offers] = [change.listingIds.join(' and '), change.offerIds.join(' and ')];
  return change.kind === 'joined'
    ? `Join ${listings} (offers ${offers}): ${evidenceText(change.evidence)}`
    : `Split ${listings} (offers ${offers}): ${ruleText(change.rule)}`;
}

/** Ids are text, as in the API. */
const asJson = ({ listingIds, offerIds, ...change }: GroupChange) => ({
  ...change,
  listingIds: listingIds.map(String),
  offerIds: offerIds.map(String),
});

export function addRebuildCommand(program: Command): void {
  dataCommand(program, 'rebuild')
    .description('work the listings out again from the observations, by today’s rules')
    .option('--dry-run', 'change nothing, and print each case with its rule')
    .option('--json', 'print the outcome as JSON')
    .action(async (flags: RebuildFlags) => {
      const { dryRun } = flags;
      const { joined, split, changes } = await withStore(flags, (store) =>
        withProgressBar((onProgress) => rebuild(store, { dryRun, onProgress })),
      );
      const cases = dryRun ? changes : undefined;
      if (flags.json)
        return console.log(JSON.stringify({ joined, split, cases: cases?.map(asJson) }));
      for (const change of cases ?? []) console.log(describeChange(change));
      console.log(`${joined} joined, ${split} split${dryRun ? '; nothing was changed' : ''}`);
    });
}
