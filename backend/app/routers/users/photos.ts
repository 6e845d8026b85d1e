import multipart from '@fastify/multipart';
import { listingDetailSchema, MAX_PHOTO_BYTES, Refusal, refusal } from '@kvartal/shared';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { addPhoto, readPhoto, sweepPhotos } from '../../services/users/photos.ts';
import { RATE_TIERS, type Router } from '../router.ts';
import { admitOnly, callerOf } from './access.ts';
import { idParams, whenCreated } from './shapes.ts';

/** With room for the form's own boundaries, headers and a few stray fields. */
const MAX_FORM_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

/** The form parser reports an oversized file only at its end, which a sender can put off for ever. */
function refuseOverflow({ headers, raw }: FastifyRequest): Promise<never> {
  return new Promise((_, reject) => {
    const check = (bytes: number) => bytes > MAX_FORM_BYTES && reject(refusal('photoTooLarge'));
    let received = 0;
    check(Number(headers['content-length']));
    raw.on('data', (chunk: Buffer) => check((received += chunk.length)));
  });
}

async function readOnlyFile(request: FastifyRequest): Promise<Buffer> {
  const files: Buffer[] = [];
  try {
    for await (const part of request.files()) files.push(await part.toBuffer());
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    if (error instanceof RequestFileTooLargeError) throw refusal('photoTooLarge');
    files.length = 0;
  }
  if (!files[0]) throw new Refusal('invalid', 'Send one photo per request, as multipart/form-data');
  return files[0];
}

const readUpload = (request: FastifyRequest) =>
  Promise.race([readOnlyFile(request), refuseOverflow(request)]);

export const photoUploadRouter: Router = async (app, { context }) => {
  admitOnly('users', app, context.store);
  await app.register(multipart, {
    limits: { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: 1000 },
  });
  // Finishes any deletion that the last process did not live to complete.
  app.addHook('onReady', () => sweepPhotos(context));

  app.post(
    '/listings/:id/photos',
    {
      config: RATE_TIERS.writing,
      schema: {
        description: 'Takes one JPEG or PNG as the file of a multipart/form-data body',
        params: idParams,
        response: { 201: listingDetailSchema.extend({ url: z.string() }) },
      },
    },
    (request, reply) =>
      whenCreated(
        reply,
        addPhoto(context, callerOf(request), request.params.id, () => readUpload(request)),
      ),
  );
};

export const photosRouter: Router = async (app, { context }) => {
  app.get(
    '/photos/:id/:name',
    { schema: { params: idParams.extend({ name: z.string() }) } },
    async ({ params }, reply) => {
      const photo = await readPhoto(context, params.id, params.name);
      return reply
        .type('image/jpeg')
        .header('cache-control', 'private, max-age=86400')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(photo);
    },
  );
};
