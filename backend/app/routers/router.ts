import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../services/context.ts';
import { RATE_WINDOW_MS } from '../services/limits.ts';
import { addressOf } from './rate-keys.ts';

export type Router = FastifyPluginAsyncZod<{ context: Context }>;

const perMinute = (max: number) => ({ rateLimit: { max, timeWindow: RATE_WINDOW_MS } });

/** Requests a minute from one account, or a guest's address, as a route's `config`. Other routes get `browsing`. */
export const RATE_TIERS = {
  browsing: perMinute(1200),
  /** The one call that gives out phones. */
  detail: perMinute(90),
  writing: perMinute(120),
  /** By address alone, so that holding sessions buys no more guesses. */
  credentials: { rateLimit: { ...perMinute(10).rateLimit, keyGenerator: addressOf } },
};
