import {
  favouriteListSchema,
  favouriteSchema,
  listingDetailSchema,
  savingSchema,
  type Favourite,
} from '@kvartal/shared';
import { z } from 'zod';
import {
  addFavourite,
  favouriteDetails,
  favouritesOf,
  removeFavourite,
} from '../../services/saved/favourites.ts';
import { withStation, withStations } from '../../services/travel.ts';
import { admitOnly, callerOf } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { idParams, listOf, NO_CONTENT, whenDone } from './shapes.ts';

const config = RATE_TIERS.writing;

export const favouritesRouter: Router = async (app, { context }) => {
  const { store } = context;
  const withItsStation = (favourite: Favourite) => ({
    ...favourite,
    listing: withStation(context, favourite.listing),
  });
  admitOnly('users', app, store);

  app.get(
    '/me/favourites',
    { schema: { response: { 200: favouriteListSchema } } },
    async (request) => {
      const { items, gone } = await favouritesOf(store, callerOf(request));
      return { items: items.map(withItsStation), gone };
    },
  );
  app.get(
    '/me/favourites/details',
    {
      config: RATE_TIERS.detail,
      schema: {
        querystring: z.object({ ids: z.string().max(1000).describe('Comma-separated') }),
        response: listOf(listingDetailSchema),
      },
    },
    async (request) => ({
      items: (await favouriteDetails(store, callerOf(request), request.query.ids.split(','))).map(
        (detail) => withStations(context, detail),
      ),
    }),
  );
  app.put(
    '/me/favourites/:id',
    {
      config,
      schema: {
        params: idParams,
        body: savingSchema.nullish(),
        response: { 200: favouriteSchema },
      },
    },
    (request) =>
      addFavourite(store, callerOf(request), request.params.id, request.body).then(withItsStation),
  );
  app.delete(
    '/me/favourites/:id',
    { config, schema: { params: idParams, response: NO_CONTENT } },
    (request, reply) =>
      whenDone(reply, removeFavourite(store, callerOf(request), request.params.id)),
  );
};
