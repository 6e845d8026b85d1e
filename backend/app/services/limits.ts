import { MAX_PHOTO_BYTES } from '@kvartal/shared';

export const RATE_WINDOW_MS = 60_000;
/** Accounts cost nothing, so without a ceiling one address could read phones at any rate. */
const ACCOUNTS_PER_ADDRESS = 20;
const MAX_HELD_BYTES = 10 * MAX_PHOTO_BYTES;
/** For each call. Past this, those who came first start afresh. */
const MAX_VISITORS = 20_000;

type Windows = Map<string, { requests: number; endsAt: number }>;

/** Each visitor's requests in their current minute. Windows are dropped a generation at a time. */
function requestCounter() {
  let recent: Windows = new Map();
  let older = recent;
  let generationEndsAt = 0;
  return (visitor: string) => {
    const now = Date.now();
    if (now >= generationEndsAt || recent.size >= MAX_VISITORS) {
      older = recent;
      recent = new Map();
      generationEndsAt = now + RATE_WINDOW_MS;
    }
    let window = recent.get(visitor) ?? older.get(visitor);
    if (!window || window.endsAt <= now) window = { requests: 0, endsAt: now + RATE_WINDOW_MS };
    recent.set(visitor, window);
    return { current: ++window.requests, ttl: window.endsAt - now };
  };
}

export type Limits = ReturnType<typeof newLimits>;

/** The limits that are counted in memory. One `serve` has one set, however many processes it runs. */
export function newLimits() {
  const counters = new Map<string, ReturnType<typeof requestCounter>>();
  let window = { endsAt: 0, accountsAt: new Map<string, Set<string>>() };
  let heldBytes = 0;
  return {
    countRequest(call: string, visitor: string) {
      if (!counters.has(call)) counters.set(call, requestCounter());
      return counters.get(call)!(visitor);
    },
    /** Whether the account gets an allowance apart from its address's. */
    admitAccount(address: string, accountId: string): boolean {
      if (Date.now() > window.endsAt)
        window = { endsAt: Date.now() + RATE_WINDOW_MS, accountsAt: new Map() };
      const accounts = window.accountsAt.get(address) ?? new Set();
      if (accounts.size < ACCOUNTS_PER_ADDRESS)
        window.accountsAt.set(address, accounts.add(accountId));
      return accounts.has(accountId);
    },
    holdUploadBytes(bytes: number): boolean {
      if (heldBytes + bytes > MAX_HELD_BYTES) return false;
      heldBytes += bytes;
      return true;
    },
    releaseUploadBytes(bytes: number): void {
      heldBytes -= bytes;
    },
  };
}
