import { PassThrough, pipeline } from 'node:stream';
import multipart from '@fastify/multipart';
import { listingDetailSchema, MAX_PHOTO_BYTES, refusal } from '@kvartal/shared';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { addPhoto, readPhoto } from '../../services/photos/photos.ts';
import { admitOnly, callerOf, identify } from '../access.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { idParams, whenCreated } from './shapes.ts';

/** With room for the form's own boundaries, headers and a few stray fields. */
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

async function* chunksOfOnlyFile(request: FastifyRequest): AsyncGenerator<Buffer> {
  let hasFile = false;
  try {
    for await (const { file } of request.files()) {
      hasFile = true;
      yield* file as AsyncIterable<Buffer>;
    }
  } catch {
    throw refusal('notOnePhoto');
  }
  if (!hasFile) throw refusal('notOnePhoto');
}

function readUpload(request: FastifyRequest): AsyncIterable<Buffer> {
  const { headers, raw } = request;
  if (Number(headers['content-length']) > MAX_FORM_BYTES) throw refusal('photoTooLarge');
  // A failure on either side surfaces where the upload is read.
  const upload = pipeline(chunksOfOnlyFile(request), new PassThrough(), () => {});
  // The form parser would pass over endless bytes that are no file's.
  let received = 0;
  raw.on('data', (chunk: Buffer) => {
    received += chunk.length;
    if (received > MAX_FORM_BYTES && !upload.destroyed) upload.destroy(refusal('photoTooLarge'));
  });
  // A browser reads a refusal only once it has sent the rest.
  return upload.on('close', () => raw.unpipe().resume());
}

export const photoUploadRouter: Router = async (app, { context }) => {
  admitOnly('users', app, context.store);
  await app.register(multipart, {
    limits: { files: 1, fileSize: MAX_FORM_BYTES, fields: 10, fieldSize: 1000 },
  });

  app.post(
    '/listings/:id/photos',
    {
      config: RATE_TIERS.writing,
      schema: {
        description: 'Takes one JPEG or PNG as the file of a multipart/form-data body',
        params: idParams,
        querystring: z.object({
          staged: z
            .stringbool()
            .default(false)
            .describe('Keeps it out of the listing until an edit names it'),
        }),
        response: { 201: listingDetailSchema.extend({ url: z.string() }) },
      },
    },
    (request, reply) =>
      whenCreated(
        reply,
        addPhoto(context, callerOf(request), { ...request.params, ...request.query }, () =>
          readUpload(request),
        ),
      ),
  );
};

export const photosRouter: Router = async (app, { context }) => {
  app.get(
    '/photos/:id/:name',
    { schema: { params: idParams.extend({ name: z.string() }) } },
    async (request, reply) => {
      const { id, name } = request.params;
      const photo = await readPhoto(context, await identify(context.store, request), id, name);
      const etag = `"${name}"`;
      // Caches ask each time, so that a hide takes effect at once.
      reply.headers({
        'cache-control': 'private, no-cache',
        'cross-origin-resource-policy': 'cross-origin',
        etag,
      });
      if (request.headers['if-none-match'] === etag) return reply.code(304).send();
      return reply.type('image/jpeg').send(photo);
    },
  );
};
