import {
  listingSummarySchema,
  MODERATOR_ACTIONS,
  queuedReportSchema,
  reportInputSchema,
  reportSchema,
  shownReportsSchema,
  splitSchema,
} from '@kvartal/shared';
import { reportListing, reportQueue } from '../../services/moderation/reports.ts';
import { splitOff } from '../../services/moderation/splitting.ts';
import { hiddenListings, moderate } from '../../services/moderation/verdicts.ts';
import { admitOnly, callerOf } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { idParams, listOf, NO_CONTENT, whenCreated, whenDone } from './shapes.ts';

const config = RATE_TIERS.writing;
const offerParams = idParams.extend({ offerId: idParams.shape.id });

export const reportsRouter: Router = async (app, { context: { store } }) => {
  admitOnly('users', app, store);

  app.post(
    '/listings/:id/reports',
    {
      config,
      schema: { params: idParams, body: reportInputSchema, response: { 201: reportSchema } },
    },
    (request, reply) =>
      whenCreated(reply, reportListing(store, callerOf(request), request.params.id, request.body)),
  );
};

export const moderationRouter: Router = async (app, { context }) => {
  const { store } = context;
  admitOnly('moderators', app, store);

  app.get(
    '/moderation/reports',
    { schema: { response: listOf(queuedReportSchema) } },
    async () => ({
      items: await reportQueue(store),
    }),
  );
  app.post(
    '/moderation/listings/:id/offers/:offerId/split',
    { config, schema: { params: offerParams, response: { 200: splitSchema } } },
    (request) => splitOff(store, callerOf(request), request.params.id, request.params.offerId),
  );
  app.get(
    '/moderation/hidden',
    { schema: { response: listOf(listingSummarySchema) } },
    async () => ({ items: await hiddenListings(store) }),
  );
  for (const action of MODERATOR_ACTIONS) {
    app.post(
      `/moderation/listings/:id/${action}`,
      {
        config,
        schema: { params: idParams, body: shownReportsSchema.nullish(), response: NO_CONTENT },
      },
      ({ params, body }, reply) =>
        whenDone(reply, moderate(context, params.id, action, body?.reportIds)),
    );
  }
};
