import { existsSync } from 'node:fs';
import staticFiles from '@fastify/static';
import { Refusal } from '@kvartal/shared';
import type { FastifyInstance } from 'fastify';

/** Expo names these by their content, so they never change. */
const FINGERPRINTED = /[.-][0-9a-f]{32}\./;
/** A missing file is no page. A link with a sentence's full stop after it is one. */
const FILE_NAME = /^[^?]*\.\w+(\?|$)/;

const firstSegment = (url: string) => url.split(/[/?]/)[1];

/** Serves the web build, whose own router takes every page address outside the API's prefixes. */
export function serveWebApp(app: FastifyInstance, webDir: string): void {
  const isBuilt = existsSync(webDir);
  const apiPrefixes = new Set<string | undefined>();
  app.addHook('onRoute', ({ url }) => void apiPrefixes.add(firstSegment(url)));

  if (isBuilt) {
    app.register(staticFiles, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        response.setHeader(
          'cache-control',
          FINGERPRINTED.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler(({ method, url }, reply) => {
    const isPage = method === 'GET' && !apiPrefixes.has(firstSegment(url)) && !FILE_NAME.test(url);
    if (!isBuilt || !isPage) throw new Refusal('notFound', 'No such path');
    return reply.sendFile('index.html');
  });
}
