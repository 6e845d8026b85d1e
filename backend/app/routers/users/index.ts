import { HOUR_MS } from '@kvartal/shared';
import type { FastifyInstance } from 'fastify';
import { finishDeletions } from '../../services/account-deletion.ts';
import type { Context } from '../../services/context.ts';
import type { Router } from '../router.ts';
import { authRouter } from './auth.ts';
import { favouritesRouter } from './favourites.ts';
import { listingDetailRouter } from './listing-detail.ts';
import { meRouter } from './me.ts';
import { moderationRouter, reportsRouter } from './moderation.ts';
import { ownListingsRouter } from './own-listings.ts';
import { photosRouter, photoUploadRouter } from './photos.ts';
import { savedSearchesRouter } from './saved-searches.ts';

/** Takes up what the last process did not live to complete, and what Apple has yet to confirm. */
function keepFinishingDeletions(app: FastifyInstance, context: Context): void {
  const timer = setInterval(() => void finishDeletions(context), HOUR_MS).unref();
  app.addHook('onReady', () => finishDeletions(context));
  app.addHook('onClose', async () => clearInterval(timer));
}

/** Each router is a scope of its own, so its guard reaches no other. */
export const usersRouter: Router = async (app, { context }) => {
  keepFinishingDeletions(app, context);
  // Many clients label every request as JSON, and Fastify would refuse those that have no body.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length']);
    if (!hasBody) delete headers['content-type'];
    done();
  });
  for (const router of [
    authRouter,
    meRouter,
    listingDetailRouter,
    favouritesRouter,
    savedSearchesRouter,
    ownListingsRouter,
    photoUploadRouter,
    photosRouter,
    reportsRouter,
    moderationRouter,
  ]) {
    await app.register(router, { context });
  }
};
