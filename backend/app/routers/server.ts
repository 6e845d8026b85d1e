import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { refuseInvalid, WITH_REASONS } from '@kvartal/shared';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { VERSION } from '../core/version.ts';
import type { Context } from '../services/context.ts';
import { appLinksRouter } from './app-links.ts';
import { sendError } from './errors.ts';
import { placesRouter } from './places.ts';
import { accountOrAddress } from './rate-keys.ts';
import { rateStoreOf } from './rate-store.ts';
import { RATE_TIERS } from './router.ts';
import { searchRouter } from './search.ts';
import { SECURITY_HEADERS } from './security-headers.ts';
import { statusRouter } from './status.ts';
import { usersRouter } from './users/index.ts';
import { serveWebApp } from './web-app.ts';

const BODY_LIMIT_BYTES = 64 * 1024;
/** Long enough for a photo over a poor mobile link. */
const REQUEST_TIMEOUT_MS = 300_000;

/** Builds the server without listening, so that tests can inject requests into the real thing. */
export function buildServer(context: Context): FastifyInstance {
  const { config } = context;
  const log: FastifyBaseLogger = context.log;
  const app = Fastify({
    loggerInstance: log,
    // Addresses and query strings are personal.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input, WITH_REASONS);
    return error ? { error: refuseInvalid(error.issues) } : { value: data };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);

  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  if (config.corsOrigins.length > 0) {
    app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  // Before the limiter, which would count each of the app's files as a request.
  serveWebApp(app, config.webDir);
  if (config.rateLimits) {
    const keyGenerator = accountOrAddress(context);
    const store = rateStoreOf(context.team);
    app.register(rateLimit, { ...RATE_TIERS.browsing.rateLimit, keyGenerator, store });
  }
  app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Kvartal', version: VERSION },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  for (const router of [searchRouter, placesRouter, usersRouter, statusRouter, appLinksRouter]) {
    app.register(router, { context });
  }
  return app;
}
