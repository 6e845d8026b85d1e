import { InvalidArgumentError, type Command } from 'commander';
import { readConfig } from '../core/config.ts';
import { withStoreAt, type Store } from '../db/store.ts';
import { refuseDemoCatalogue } from '../services/server-info.ts';

export interface DataOption {
  data: string;
}

/** Adds a command that works on a catalogue. */
export function dataCommand(parent: Command, usage: string, defaultDir = './data'): Command {
  return parent
    .command(usage)
    .option('--data <dir>', 'folder of the embedded database and photos', defaultDir);
}

export function withStore<Result>({ data }: DataOption, work: (store: Store) => Promise<Result>) {
  return withStoreAt(readConfig(data), work);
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
