import { openStore, type Store, type StoreLocation } from './store.ts';

let opened: Promise<Store> | undefined;

/** A worker thread's own connections, which its first task opens. */
export const threadStore = (location: StoreLocation) => (opened ??= openStore(location));

export async function closeThreadStore(): Promise<void> {
  const store = await opened;
  opened = undefined;
  await store?.close();
}
