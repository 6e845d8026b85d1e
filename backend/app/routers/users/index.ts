import type { Router } from '../router.ts';
import { authRouter } from './auth.ts';
import { savedSearchesRouter } from './saved-searches.ts';

/** Each router is a scope of its own, so its guard reaches no other. */
export const usersRouter: Router = async (app, { context }) => {
  for (const router of [authRouter, savedSearchesRouter]) await app.register(router, { context });
};
