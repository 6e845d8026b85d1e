import { pino, type Logger } from 'pino';
import { openCatalogue } from '../catalogue/upgrade.ts';
import type { Config } from '../core/config.ts';
import type { ProgressListener } from '../core/progress.ts';
import type { Store } from '../db/store.ts';
import { openLiveGazetteer, type LiveGazetteer } from '../places/index.ts';
import { openLiveIndex, type LiveIndex } from '../search/index.ts';
import { teamOfOne, type Team } from './team.ts';

/** What the services of one API process work with. */
export interface Context {
  config: Config;
  log: Logger;
  store: Store;
  index: LiveIndex;
  gazetteer: LiveGazetteer;
  team: Team;
}

export async function openContext(
  config: Config,
  onProgress?: ProgressListener,
  team = teamOfOne(),
): Promise<Context> {
  const log = pino({ level: config.logLevel });
  const store = await openCatalogue(config, onProgress);
  const gazetteer = await openLiveGazetteer(store, log);
  const index = openLiveIndex(store, log, () => gazetteer.metro());
  store.onListingsChanged(async () => team.catchUpOthers());
  return { config, log, store, index, gazetteer, team };
}

export async function closeContext({ index, gazetteer, store }: Context): Promise<void> {
  await Promise.all([index.close(), gazetteer.close()]);
  await store.close();
}
