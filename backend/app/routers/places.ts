import { basemapSchema, geocodeMatchSchema, placeNameSchema } from '@kvartal/shared';
import { z } from 'zod';
import type { Router } from './router.ts';

const querystring = z.object({ q: z.string().max(500).default('') });

export const placesRouter: Router = async (app, { context: { gazetteer } }) => {
  app.get(
    '/geocode',
    {
      schema: {
        summary: 'Points for an address or a name, best first',
        querystring,
        response: { 200: z.array(geocodeMatchSchema) },
      },
    },
    ({ query }) => gazetteer.geocode(query.q),
  );

  app.get(
    '/places',
    {
      schema: {
        summary: 'Places for a search’s filters, best first',
        querystring,
        response: { 200: z.array(placeNameSchema) },
      },
    },
    ({ query }) => gazetteer.placeNames(query.q),
  );

  app.get(
    '/basemap',
    {
      schema: {
        summary: 'Outlines and labels for a map without tiles',
        response: { 200: basemapSchema, 304: z.undefined() },
      },
    },
    (request, reply) => {
      const { basemap, digest } = gazetteer.basemap();
      reply.header('etag', `W/"${digest}"`).header('cache-control', 'public, no-cache');
      if (request.headers['if-none-match']?.includes(digest)) reply.code(304).send(undefined);
      else reply.send(basemap);
    },
  );
};
