#!/usr/bin/env node
import { Command } from 'commander';
import { VERSION } from '../core/version.ts';
import { describeOutage } from '../db/outage.ts';
import { addBackupCommands } from './backup.ts';
import { addCheckCommand } from './check.ts';
import { addCollectCommand } from './collect.ts';
import { addDemoCommand } from './demo.ts';
import { addImportCommand } from './import.ts';
import { addListingCommands } from './listing.ts';
import { addPlacesCommands } from './places.ts';
import { addRunsCommand } from './runs.ts';
import { addServeCommand } from './serve.ts';
import { addUserCommands } from './user.ts';

const program = new Command('kvartal')
  .version(VERSION)
  .description('One catalogue of property offers, with true price history');
for (const addCommand of [
  addServeCommand,
  addDemoCommand,
  addImportCommand,
  addCheckCommand,
  addCollectCommand,
  addRunsCommand,
  addPlacesCommands,
  addUserCommands,
  addListingCommands,
  addBackupCommands,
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
