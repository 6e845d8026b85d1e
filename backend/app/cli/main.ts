import { Command } from 'commander';
import { describeOutage } from '../db/outage.ts';
import { addCheckCommand } from './check.ts';
import { addImportCommand } from './import.ts';
import { addListingCommands } from './listing.ts';
import { addPlacesCommands } from './places.ts';
import { addRunsCommand } from './runs.ts';
import { addServeCommand } from './serve.ts';
import { addUserCommands } from './user.ts';

const program = new Command('kvartal').description(
  'One catalogue of property offers, with true price history',
);
for (const addCommand of [
  addServeCommand,
  addImportCommand,
  addCheckCommand,
  addRunsCommand,
  addPlacesCommands,
  addUserCommands,
  addListingCommands,
]) {
  addCommand(program);
}

try {
  await program.parseAsync();
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  const outage = describeOutage(error);
  console.error(
    process.env.KVARTAL_LOG_LEVEL === 'debug'
      ? error
      : `error: ${outage ? `${outage}: ` : ''}${message}`,
  );
  process.exitCode = 1;
}
