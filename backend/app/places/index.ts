import type { Logger } from 'pino';
import type { Store } from '../db/store.ts';

export interface LiveGazetteer {
  close(): Promise<void>;
}

export async function openLiveGazetteer(_store: Store, _log: Logger): Promise<LiveGazetteer> {
  return { close: async () => {} };
}
