import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Store } from '../db/store.ts';
import { identify } from './users/access.ts';

/** Accounts cost nothing, so without a ceiling one address could read phones at any rate. */
const ACCOUNTS_PER_ADDRESS = 20;
const WINDOW_MS = 60_000;

export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** Says whose allowance a request uses: its account's, since one address can be a whole carrier's. */
export function accountOrAddress(store: Store) {
  let window = { endsAt: 0, accountsAt: new Map<string, Set<string>>() };
  return async (request: FastifyRequest): Promise<string> => {
    const address = addressOf(request);
    // Search outlasts a database outage, so its limit must too.
    const caller = await identify(store, request).catch(() => null);
    if (!caller) return address;
    if (Date.now() > window.endsAt)
      window = { endsAt: Date.now() + WINDOW_MS, accountsAt: new Map() };
    const accounts = window.accountsAt.get(address) ?? new Set();
    if (accounts.size < ACCOUNTS_PER_ADDRESS)
      window.accountsAt.set(address, accounts.add(caller.id));
    return accounts.has(caller.id) ? caller.id : address;
  };
}
