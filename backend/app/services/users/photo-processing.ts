import { ensurePhoto, MAX_PHOTO_BYTES, Refusal, refusal, refuseInvalid } from '@kvartal/shared';
import pLimit from 'p-limit';
import sharp from 'sharp';

/** Above a 50-megapixel phone camera. A few kilobytes of PNG can claim far more. */
const MAX_MEGAPIXELS = 52;
const LONGEST_SIDE = 1600;
const MAX_CONVERSION_SECONDS = 30;
const MAX_WAITING_BYTES = 20 * MAX_PHOTO_BYTES;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

/** One at a time: a large picture takes hundreds of megabytes to decode. */
const inTurn = pLimit(1);
let waitingBytes = 0;

async function convert(upload: Buffer): Promise<Buffer> {
  const picture = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await picture.metadata();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    const message = `A photo can have at most ${MAX_MEGAPIXELS} megapixels`;
    throw refuseInvalid([{ path: ['photo'], message }]);
  }
  return picture
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: MAX_CONVERSION_SECONDS })
    .toBuffer();
}

/** Gives an upright JPEG of screen size. sharp copies no metadata, so the camera's position is gone. */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  ensurePhoto(upload);
  if (waitingBytes + upload.length > MAX_WAITING_BYTES) {
    throw new Refusal('rateLimited', 'The server is busy with other photos. Try again shortly.');
  }
  waitingBytes += upload.length;
  try {
    return await inTurn(convert, upload);
  } catch (error) {
    throw error instanceof Refusal ? error : refusal('notAPhoto');
  } finally {
    waitingBytes -= upload.length;
  }
}
