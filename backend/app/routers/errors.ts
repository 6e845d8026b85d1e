import { Refusal, refusal, type RefusalCode } from '@kvartal/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { describeOutage } from '../db/outage.ts';

const CODE_OF_STATUS: Record<number, RefusalCode> = {
  403: 'forbidden',
  404: 'notFound',
  413: 'tooLarge',
  415: 'unsupportedMedia',
};

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const kilobytes = request.routeOptions.bodyLimit / 1024;
    return refusal('bodyTooLarge', { kilobytes });
  }
  const status = error.statusCode ?? 500;
  if (status === 429) return refusal('tooManyRequests');
  if (status < 500) return new Refusal(CODE_OF_STATUS[status] ?? 'badRequest', error.message);
  // Database errors carry row values in other fields, so only these reach the log.
  request.log.error(
    { route: request.routeOptions.url, code: error.code, stack: error.stack },
    'request failed',
  );
  const outage = describeOutage(error);
  return outage ? refusal('outage', { cause: outage }) : refusal('serverFault');
}

/** The one place where an error becomes a response. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refused = asRefusal(error, request);
  void reply.code(refused.status).send(refused.toEnvelope());
}
