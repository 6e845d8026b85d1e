import {
  CLUSTER_PARAMETERS,
  clusterPageSchema,
  errorEnvelopeSchema,
  filterFacetsSchema,
  PAGE_PARAMETERS,
  parseClusterParams,
  parsePageParams,
  parseScopeParams,
  parseTravelParams,
  resultPageSchema,
  SCOPE_PARAMETERS,
  searchCountsSchema,
  TRAVEL_PARAMETERS,
  travelFrom,
  travelSchema,
  type CatalogueQuery,
  type Parameter,
  type QueryParams,
} from '@kvartal/shared';
import { z } from 'zod';
import { refuseUnknownTimes } from '../services/travel.ts';
import type { Router } from './router.ts';

/** A parameter as OpenAPI shows it: lists and coordinates travel as comma-separated text. */
function documented({ schema, about }: Parameter): z.ZodType {
  const { type, items } = z.toJSONSchema(schema);
  if (type !== 'array' && type !== 'object') return schema.describe(about);
  const members = typeof items === 'object' && 'enum' in items ? items.enum : undefined;
  return z.string().describe(members ? `${about}. Any of ${members.join(',')}` : about);
}

/**
 * The schemas here only document. The shared parser checks the request, and the answer is built
 * field by field from checked rows: checking it again would cost more than the search.
 */
function route(summary: string, parameters: Record<string, Parameter>, answer: z.ZodType) {
  const shape = Object.entries(parameters).map(([name, parameter]) => {
    const schema = documented(parameter);
    return [name, name === 'zoom' || name === 'from' ? schema : schema.optional()] as const;
  });
  return {
    schema: {
      tags: ['search'],
      summary,
      querystring: z.object(Object.fromEntries(shape)),
      response: { 200: answer, 422: errorEnvelopeSchema },
    },
    validatorCompiler: () => () => true,
    serializerCompiler: () => (body: unknown) => JSON.stringify(body),
  };
}

export const searchRouter: Router = async (app, { context }) => {
  const { index, gazetteer } = context;
  const answerable = (query: CatalogueQuery) => refuseUnknownTimes(context, query);

  app.get(
    '/listings',
    route('One page of a search, with exact totals', PAGE_PARAMETERS, resultPageSchema),
    async (request, reply) => {
      const { query, page } = parsePageParams(request.query as QueryParams);
      const json = await index.search(answerable(query), page);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  app.get(
    '/listings/count',
    route('The totals of a search', PAGE_PARAMETERS, searchCountsSchema),
    (request) =>
      index.countWithUnstated(answerable(parsePageParams(request.query as QueryParams).query)),
  );

  app.get(
    '/listings/facets',
    route('The filters that the catalogue can meet', SCOPE_PARAMETERS, filterFacetsSchema),
    (request) => index.facets(parseScopeParams(request.query as QueryParams)),
  );

  app.get(
    '/clusters',
    route('A search as pins for the map', CLUSTER_PARAMETERS, clusterPageSchema),
    (request) => {
      const { query, zoom } = parseClusterParams(request.query as QueryParams);
      return index.clusters(answerable(query), zoom);
    },
  );

  app.get(
    '/travel',
    route(
      'The stations near a point, and its routes to some places',
      TRAVEL_PARAMETERS,
      travelSchema,
    ),
    (request) => {
      const { from, to } = parseTravelParams(request.query as QueryParams);
      return travelFrom(gazetteer.metro(), from, to);
    },
  );
};
