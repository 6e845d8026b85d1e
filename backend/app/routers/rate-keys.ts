import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../services/context.ts';
import { identify } from './access.ts';

export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** Says whose allowance a request uses: its account's, since one address can be a whole carrier's. */
export function accountOrAddress({ store, team }: Context) {
  return async (request: FastifyRequest): Promise<string> => {
    const address = addressOf(request);
    // Search outlasts a database outage, so its limit must too.
    const caller = await identify(store, request).catch(() => null);
    return caller && (await team.admitAccount(address, caller.id)) ? caller.id : address;
  };
}
