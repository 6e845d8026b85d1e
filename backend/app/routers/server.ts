import swagger from '@fastify/swagger';
import rateLimit from '@fastify/rate-limit';
import { Refusal, refuseInvalid } from '@kvartal/shared';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import type { Context } from '../services/context.ts';
import { sendError } from './errors.ts';
import { placesRouter } from './places.ts';
import { RATE_TIERS } from './router.ts';
import { searchRouter } from './search.ts';
import { usersRouter } from './users/index.ts';

const BODY_LIMIT_BYTES = 64 * 1024;

/** Builds the server without listening, so that tests can inject requests into the real thing. */
export function buildServer(context: Context): FastifyInstance {
  const { config } = context;
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Addresses and query strings are personal.
    disableRequestLogging: true,
    bodyLimit: BODY_LIMIT_BYTES,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error: refuseInvalid(error.issues) } : { value: data };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', 'No such path');
  });
  if (config.rateLimits) app.register(rateLimit, RATE_TIERS.browsing.rateLimit);
  app.register(swagger, { transform: jsonSchemaTransform });
  for (const router of [searchRouter, placesRouter, usersRouter]) app.register(router, { context });
  return app;
}
