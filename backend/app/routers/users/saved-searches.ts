import { openedSearchSchema, savedSearchSchema, searchToSaveSchema } from '@kvartal/shared';
import { deleteSearch, openSearch, saveSearch, searchesOf } from '../../services/saved/searches.ts';
import { admitOnly, callerOf } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { idParams, listOf, NO_CONTENT, whenCreated, whenDone } from './shapes.ts';

const config = RATE_TIERS.writing;

export const savedSearchesRouter: Router = async (app, { context }) => {
  const { store } = context;
  admitOnly('users', app, store);

  app.get('/me/searches', { schema: { response: listOf(savedSearchSchema) } }, async (request) => ({
    items: await searchesOf(context, callerOf(request)),
  }));
  app.post(
    '/me/searches',
    { config, schema: { body: searchToSaveSchema, response: { 201: savedSearchSchema } } },
    (request, reply) => whenCreated(reply, saveSearch(store, callerOf(request), request.body)),
  );
  app.post(
    '/me/searches/:id/open',
    { config, schema: { params: idParams, response: { 200: openedSearchSchema } } },
    (request) => openSearch(context, callerOf(request), request.params.id),
  );
  app.delete(
    '/me/searches/:id',
    { config, schema: { params: idParams, response: NO_CONTENT } },
    (request, reply) => whenDone(reply, deleteSearch(store, callerOf(request), request.params.id)),
  );
};
