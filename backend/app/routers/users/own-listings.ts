import {
  listingDetailSchema,
  OWNER_MOVE_NAMES,
  ownListingChangeSchema,
  ownListingSchema,
  ownSummarySchema,
} from '@kvartal/shared';
import {
  changeListing,
  createListing,
  deleteListing,
  listingsOf,
  moveListing,
} from '../../services/publishing/publishing.ts';
import { withStation } from '../../services/travel.ts';
import { admitOnly, callerOf } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { idParams as params, listOf, NO_CONTENT, whenCreated, whenDone } from './shapes.ts';

const config = RATE_TIERS.writing;
const response = { 200: listingDetailSchema };

export const ownListingsRouter: Router = async (app, { context }) => {
  admitOnly('users', app, context.store);

  app.get('/me/listings', { schema: { response: listOf(ownSummarySchema) } }, async (request) => ({
    items: (await listingsOf(context.store, callerOf(request))).map((card) =>
      withStation(context, card),
    ),
  }));
  app.post(
    '/listings',
    { config, schema: { body: ownListingSchema, response: { 201: listingDetailSchema } } },
    (request, reply) => whenCreated(reply, createListing(context, callerOf(request), request.body)),
  );
  app.patch(
    '/listings/:id',
    { config, schema: { params, body: ownListingChangeSchema, response } },
    (request) => changeListing(context, callerOf(request), request.params.id, request.body),
  );
  for (const move of OWNER_MOVE_NAMES) {
    app.post(`/listings/:id/${move}`, { config, schema: { params, response } }, (request) =>
      moveListing(context, callerOf(request), request.params.id, move),
    );
  }
  app.delete(
    '/listings/:id',
    { config, schema: { params, response: NO_CONTENT } },
    (request, reply) =>
      whenDone(reply, deleteListing(context, callerOf(request), request.params.id)),
  );
};
