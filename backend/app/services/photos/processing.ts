import { ensurePhoto, Refusal, refusal } from '@kvartal/shared';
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

function ensureSize({ width, height, isProgressive }: Metadata): void {
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) throw refusal('photoMegapixels', { max: MAX_MEGAPIXELS });
  if (isProgressive && megapixels > MAX_PROGRESSIVE_MEGAPIXELS)
    throw refusal('progressiveMegapixels', { max: MAX_PROGRESSIVE_MEGAPIXELS });
  if (Math.max(width, height) > MAX_SIDE) throw refusal('photoSide', { max: MAX_SIDE });
}

async function convert(upload: Buffer): Promise<Buffer> {
  const picture = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  ensureSize(await picture.metadata());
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
