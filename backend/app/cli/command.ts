import type { Command } from 'commander';
import { readConfig, type Config } from '../core/config.ts';
import { openStore, type Store } from '../db/store.ts';

export interface DataOption {
  data: string;
}

/** Adds a command that works on a catalogue. */
export function dataCommand(parent: Command, usage: string, defaultDir = './data'): Command {
  return parent
    .command(usage)
    .option('--data <dir>', 'folder of the embedded database and photos', defaultDir);
}

export async function withStore<Result>(
  { data }: DataOption,
  work: (store: Store, config: Config) => Promise<Result>,
): Promise<Result> {
  const config = readConfig(data);
  const store = await openStore(config);
  try {
    return await work(store, config);
  } finally {
    await store.close();
  }
}
