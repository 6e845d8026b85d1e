import type { Command } from 'commander';

export function addListingCommands(_program: Command): void {}
