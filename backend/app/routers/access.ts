import { refusal } from '@kvartal/shared';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Store } from '../db/store.ts';
import { findCaller, refuseToken, type Caller } from '../services/accounts/sessions.ts';

const callers = new WeakMap<FastifyRequest, Caller>();
const lookUps = new WeakMap<FastifyRequest, Promise<Caller | null>>();

const tokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Null for a guest, and for a token that has expired or been revoked. A request is looked up once. */
export async function identify(store: Store, request: FastifyRequest): Promise<Caller | null> {
  const token = tokenOf(request);
  if (!token) return null;
  const lookUp = lookUps.get(request) ?? findCaller(store, token);
  lookUps.set(request, lookUp);
  return lookUp;
}

/** The user behind a request to a route that `admitOnly` guards. */
export function callerOf(request: FastifyRequest): Caller {
  const caller = callers.get(request);
  if (!caller) throw refusal('signInNeeded');
  return caller;
}

/** Guards every route of a router. It runs after the rate limit and before the body is read. */
export function admitOnly(role: 'users' | 'moderators', app: FastifyInstance, store: Store): void {
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  app.addHook('preParsing', async (request) => {
    const caller = await identify(store, request);
    if (!caller) throw await refuseToken(store, tokenOf(request));
    if (role === 'moderators' && !caller.isModerator) throw refusal('moderatorsOnly');
    callers.set(request, caller);
  });
}
