export interface BookkeepingTables {
  /** Hands out ids and change-log versions, which a sequence would not keep in commit order. */
  counters: { name: string; value: number };
  /** One row per transaction that touched listings. Versions have no gaps. */
  changes: { version: number; at: number; listingIds: string };
  settings: { name: string; value: string };
}
