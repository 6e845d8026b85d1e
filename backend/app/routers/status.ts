import { Refusal, serverInfoSchema } from '@kvartal/shared';
import { z } from 'zod';
import { collectorHealth, collectorHealthSchema } from '../services/collector-health.ts';
import { isReady } from '../services/health.ts';
import { describeServer } from '../services/server-info.ts';
import type { Router } from './router.ts';

const OK = { status: 'ok' } as const;
const okResponse = { 200: z.object({ status: z.literal('ok') }) };

export const statusRouter: Router = async (app, { context }) => {
  app.get(
    '/health',
    {
      schema: { summary: 'The process is alive', response: okResponse },
      config: { rateLimit: false },
    },
    () => OK,
  );

  app.get(
    '/health/ready',
    { schema: { summary: 'The database answers and search is up to date', response: okResponse } },
    async () => {
      if (await isReady(context)) return OK;
      throw new Refusal('unavailable', 'The search index is behind the database');
    },
  );

  app.get(
    '/health/collector',
    {
      schema: {
        summary: 'Every source is being collected well',
        response: { 200: collectorHealthSchema, 503: collectorHealthSchema },
      },
    },
    async (_request, reply) => {
      const health = await collectorHealth(context.store, Date.now());
      return reply.code(health.status === 'ok' ? 200 : 503).send(health);
    },
  );

  app.get(
    '/info',
    {
      schema: {
        summary: 'What the app needs to know of this server',
        response: { 200: serverInfoSchema },
      },
    },
    () => describeServer(context),
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
};
