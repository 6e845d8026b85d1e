import { InvalidArgumentError, type Command } from 'commander';
import { openCatalogue } from '../catalogue/upgrade.ts';
import { readConfig } from '../core/config.ts';
import type { Store, StoreLocation } from '../db/store.ts';
import { refuseDemoCatalogue } from '../services/server-info.ts';
import { withProgressBar } from './progress.ts';

export interface DataOption {
  data: string;
}

/** Adds a command that works on a catalogue. */
export function dataCommand(
  parent: Command,
  usage: string,
  { defaultDir = './data', isDefault = false } = {},
): Command {
  return parent
    .command(usage, { isDefault })
    .option('--data <dir>', 'folder of the embedded database and photos', defaultDir);
}

/** Shows the progress of an upgrade, if the data needs one. */
const openWithProgress = (location: StoreLocation) =>
  withProgressBar((onProgress) => openCatalogue(location, onProgress));

export async function withStore<Result>(
  { data }: DataOption,
  work: (store: Store) => Promise<Result>,
) {
  const store = await openWithProgress(readConfig(data));
  return work(store).finally(() => store.close());
}

/** For commands that bring in real data. */
export function withRealStore<Result>(option: DataOption, work: (store: Store) => Promise<Result>) {
  return withStore(option, async (store) => {
    await refuseDemoCatalogue(store);
    return work(store);
  });
}

export function wholeNumberFrom(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (/^\d+$/.test(text) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`It must be a whole number from ${min} to ${max}.`);
  };
}
