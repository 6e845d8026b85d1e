import { favouriteSchema } from '@kvartal/shared';
import { addFavourite, favouritesOf, removeFavourite } from '../../services/saved/favourites.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { admitOnly, callerOf } from './access.ts';
import { idParams, listOf, NO_CONTENT, whenDone } from './shapes.ts';

const config = RATE_TIERS.writing;

export const favouritesRouter: Router = async (app, { context: { store } }) => {
  admitOnly('users', app, store);

  app.get('/me/favourites', { schema: { response: listOf(favouriteSchema) } }, async (request) => ({
    items: await favouritesOf(store, callerOf(request)),
  }));
  app.put(
    '/me/favourites/:id',
    { config, schema: { params: idParams, response: { 200: favouriteSchema } } },
    (request) => addFavourite(store, callerOf(request), request.params.id),
  );
  app.delete(
    '/me/favourites/:id',
    { config, schema: { params: idParams, response: NO_CONTENT } },
    (request, reply) =>
      whenDone(reply, removeFavourite(store, callerOf(request), request.params.id)),
  );
};
