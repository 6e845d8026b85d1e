import type { Command } from 'commander';

export function addRunsCommand(_program: Command): void {}
