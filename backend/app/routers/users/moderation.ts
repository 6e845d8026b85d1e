import { queuedReportSchema, reportInputSchema, reportSchema, splitSchema } from '@kvartal/shared';
import { moderate, reportListing, reportQueue } from '../../services/moderation/reports.ts';
import { splitOff } from '../../services/moderation/splitting.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { admitOnly, callerOf } from './access.ts';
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

export const moderationRouter: Router = async (app, { context: { store } }) => {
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
  for (const verdict of ['hide', 'dismiss'] as const) {
    app.post(
      `/moderation/listings/:id/${verdict}`,
      { config, schema: { params: idParams, response: NO_CONTENT } },
      ({ params }, reply) => whenDone(reply, moderate(store, params.id, verdict)),
    );
  }
};
