import { readSetting } from '../repositories/settings.ts';
import type { Context } from './context.ts';

/** Rejects, with the cause, when the database does not answer. */
export async function isReady({ store, index }: Context): Promise<boolean> {
  await readSetting(store.reader, 'demo');
  return index.isReady();
}
