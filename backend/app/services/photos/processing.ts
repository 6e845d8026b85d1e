import { ensurePhoto, Refusal, refusal, refuseInvalid } from '@kvartal/shared';
import pLimit from 'p-limit';
import sharp, { type Metadata } from 'sharp';

/** Above a 50-megapixel phone camera. A few kilobytes of PNG can claim far more. */
const MAX_MEGAPIXELS = 52;
/** These are decoded whole, at up to 8 bytes a pixel. Cameras do not write them. */
const MAX_PROGRESSIVE_MEGAPIXELS = 26;
/** Others are decoded in strips, whose size follows the width. This fits a phone's panorama. */
const MAX_SIDE = 16_384;
const STORED_SIDE = 1600;
const MAX_CONVERSION_SECONDS = 30;

// Each picture is read once, so a cache would only hold memory.
sharp.cache(false);

/** One at a time: a large picture takes hundreds of megabytes to decode. */
const inTurn = pLimit(1);

function sizeComplaint({ width, height, isProgressive }: Metadata): string | null {
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) return `A photo can have at most ${MAX_MEGAPIXELS} megapixels`;
  if (isProgressive && megapixels > MAX_PROGRESSIVE_MEGAPIXELS)
    return `A progressive or interlaced photo can have at most ${MAX_PROGRESSIVE_MEGAPIXELS} megapixels`;
  if (Math.max(width, height) > MAX_SIDE)
    return `A photo can have at most ${MAX_SIDE} pixels a side`;
  return null;
}

async function convert(upload: Buffer): Promise<Buffer> {
  const picture = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const message = sizeComplaint(await picture.metadata());
  if (message) throw refuseInvalid([{ path: ['photo'], message }]);
  return picture
    .autoOrient()
    .resize(STORED_SIDE, STORED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: MAX_CONVERSION_SECONDS })
    .toBuffer();
}

/** Gives an upright JPEG of screen size. sharp copies no metadata, so the camera's position is gone. */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  // Checked first, so that none of sharp's other decoders ever sees an upload.
  ensurePhoto(upload);
  return inTurn(convert, upload).catch((error: unknown) => {
    throw error instanceof Refusal ? error : refusal('notAPhoto');
  });
}
