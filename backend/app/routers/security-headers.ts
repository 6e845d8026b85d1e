import { IncomingMessage, ServerResponse } from 'node:http';
import { Socket } from 'node:net';
import helmet from 'helmet';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // Offers' photos and map tiles are elsewhere; the editor's photos are blobs until sent.
      imgSrc: ['*', 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  crossOriginResourcePolicy: { policy: 'same-site' },
});

const sample = new ServerResponse(new IncomingMessage(new Socket()));
setSecurityHeaders(sample.req, sample, () => undefined);

/** They are the same for every answer. Fastify's own plugin would work them out anew each time. */
export const SECURITY_HEADERS = { ...sample.getHeaders() };
