import { readSetting } from '../repositories/settings.ts';
import type { Context } from './context.ts';

/** Rejects, with the cause, when the database does not answer. */
export async function isReady({ store, index, team }: Context): Promise<boolean> {
  await readSetting(store.reader, 'demo');
  return index.isReady() && team.areOthersReady();
}
