import type { Logger } from 'pino';
import type { Store } from '../db/store.ts';

export interface LiveIndex {
  close(): Promise<void>;
}

export async function openLiveIndex(_store: Store, _log: Logger): Promise<LiveIndex> {
  return { close: async () => {} };
}
