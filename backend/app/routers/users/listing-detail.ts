import { listingDetailSchema } from '@kvartal/shared';
import { openListing } from '../../services/listing-access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { identify } from './access.ts';
import { idParams } from './shapes.ts';

export const listingDetailRouter: Router = async (app, { context: { store } }) => {
  app.get(
    '/listings/:id',
    {
      config: RATE_TIERS.detail,
      schema: { params: idParams, response: { 200: listingDetailSchema } },
    },
    async (request) => openListing(store.reader, await identify(store, request), request.params.id),
  );
};
