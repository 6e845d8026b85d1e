import { listingDetailSchema, NO_MARKET_CONTEXT, type ListingDetail } from '@kvartal/shared';
import { openListing } from '../../services/listing-access.ts';
import { withStations } from '../../services/travel.ts';
import { identify } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { idParams } from './shapes.ts';

/** Other homes' cards are built field by field, as in a search, and checking them takes a fifth of the time. */
function serialise({ estimate, building, market, ...own }: ListingDetail): string {
  const checked = listingDetailSchema.parse({ ...own, ...NO_MARKET_CONTEXT });
  return JSON.stringify(Object.assign(checked, { estimate, building, market }));
}

export const listingDetailRouter: Router = async (app, { context }) => {
  const { store } = context;
  app.get(
    '/listings/:id',
    {
      config: RATE_TIERS.detail,
      schema: { params: idParams, response: { 200: listingDetailSchema } },
      serializerCompiler: () => serialise,
    },
    async (request) => {
      const viewer = await identify(store, request);
      return withStations(context, await openListing(store.reader, viewer, request.params.id));
    },
  );
};
