import { listingDetailSchema } from '@kvartal/shared';
import { openListing } from '../../services/listing-access.ts';
import { withStations } from '../../services/travel.ts';
import { identify } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { idParams } from './shapes.ts';

export const listingDetailRouter: Router = async (app, { context }) => {
  const { store } = context;
  app.get(
    '/listings/:id',
    {
      config: RATE_TIERS.detail,
      schema: { params: idParams, response: { 200: listingDetailSchema } },
    },
    async (request) => {
      const viewer = await identify(store, request);
      return withStations(context, await openListing(store.reader, viewer, request.params.id));
    },
  );
};
