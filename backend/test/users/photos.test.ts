import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { crc32 } from 'node:zlib';
import { MAX_PHOTO_BYTES } from '@kvartal/shared';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { eraseListings } from '../../app/catalogue/own-listings.ts';
import { withUpload } from '../../app/services/photos/uploads.ts';
import { teamOfOne } from '../../app/services/team.ts';
import { serve } from './people.ts';
import { expectRefusal, outcomes, photoPaths, picture } from './samples.ts';

async function withDraft() {
  const world = await serve();
  const anna = await world.user();
  const { id } = await anna.draft();
  const upload = async (bytes) => anna.uploadPhoto(id, new Blob([await bytes]));
  return { ...world, anna, id, upload };
}

/** A small PNG whose header claims this size. */
async function claiming(width, height, progressive = false) {
  const png = await picture().png({ progressive }).toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

test('a photo is served upright, at screen size, without the camera’s data', async () => {
  const { upload, origin } = await withDraft();
  const shot = await picture(9, 3200, 1600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } })
    .jpeg()
    .toBuffer();
  expect(await sharp(shot).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

  const response = await fetch(origin + (await upload(shot)).url);
  const { format, width, height, exif, xmp } = await sharp(await response.arrayBuffer()).metadata();
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect({ format, width, height, exif, xmp }).toEqual({
    format: 'jpeg',
    width: 800,
    height: 1600,
  });
});

test('exactly 10 MB is taken; too many pixels and cut-off pictures are not', async () => {
  const { upload } = await withDraft();
  const jpeg = await picture(9, 600, 600).jpeg().toBuffer();
  const png = await picture(9, 600, 600).png().toBuffer();
  expect((await upload(Buffer.concat([jpeg], MAX_PHOTO_BYTES))).photos).toHaveLength(1);
  for (const [oversized, message] of [
    [claiming(60_000, 60_000), 'A photo can have at most 52 megapixels'],
    [claiming(16_385, 10), 'A photo can have at most 16,384 pixels a side'],
    [
      claiming(6000, 4400, true),
      'A progressive or interlaced photo can have at most 26 megapixels',
    ],
  ]) {
    await expectRefusal(upload(oversized), 'invalid', message);
  }
  for (const whole of [jpeg, png]) {
    const half = whole.subarray(0, whole.length / 2);
    await expectRefusal(upload(half), 'invalid', 'A photo must be a JPEG or PNG picture');
  }
});

test('a request that is not one file is refused, and stores nothing', async () => {
  const { app, anna, id } = await withDraft();
  const photo = await picture().png().toBuffer();
  const twoFiles = new FormData();
  for (const name of ['one', 'two']) twoFiles.append(name, new Blob([photo]));
  const form = 'multipart/form-data; boundary=x';
  for (const [status, payload, headers] of [
    [422, twoFiles],
    [422, { photo: 'text' }],
    [
      422,
      '--x\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\ncut',
      { 'content-type': form },
    ],
    [422, 'no boundary', { 'content-type': 'multipart/form-data' }],
    [415, photo, { 'content-type': 'image/png' }],
    [413, Buffer.alloc(2 * MAX_PHOTO_BYTES), { 'content-type': form }],
  ]) {
    const authorization = `Bearer ${anna.token}`;
    const url = `/listings/${id}/photos`;
    const response = await app.inject({
      method: 'POST',
      url,
      payload,
      headers: { authorization, ...headers },
    });
    expect(response.statusCode, response.body).toBe(status);
  }
  expect((await anna.listing(id)).photos).toEqual([]);
});

test('an upload that never ends is refused once it passes the limit', async () => {
  const { origin, anna, id } = await withDraft();
  const body = new PassThrough();
  body.write('--x\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\n');
  body.write(Buffer.alloc(2 * MAX_PHOTO_BYTES));
  const hangUp = new AbortController();
  const response = await fetch(`${origin}/listings/${id}/photos`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${anna.token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
    body,
    duplex: 'half',
    signal: hangUp.signal,
  });
  hangUp.abort();
  expect(response.status).toBe(413);
});

test('uploads share 100 MB of memory from their first byte, and give it back', async () => {
  const largest = Buffer.alloc(MAX_PHOTO_BYTES);
  const team = teamOfOne();
  async function crowd() {
    const senders = Array.from({ length: 12 }, () => new PassThrough());
    const held = outcomes(senders.map((sender) => withUpload(team, sender, async () => {})));
    for (const sender of senders) sender.write(largest);
    await setImmediate();
    for (const sender of senders) sender.end();
    return held;
  }
  const atTheLimit = { ok: 10, rateLimited: 2 };
  expect([await crowd(), await crowd()]).toEqual([atTheLimit, atTheLimit]);
});

test('a hidden listing’s photo is for its owner and moderators, whatever a cache holds', async () => {
  const { app, anna, id, upload, user, moderator } = await withDraft();
  const [boris, vera] = [await user(), await moderator()];
  const { url } = await upload(picture().png().toBuffer());
  await anna.moveListing(id, 'publish');
  const { headers } = await app.inject(url);
  expect(headers['cache-control']).toBe('private, no-cache');
  async function askAgain({ token }) {
    const session = token && { authorization: `Bearer ${token}` };
    const asking = { url, headers: { 'if-none-match': headers.etag, ...session } };
    return (await app.inject(asking)).statusCode;
  }
  const statuses = () => Promise.all([{}, boris, anna, vera].map(askAgain));
  expect(await statuses()).toEqual([304, 304, 304, 304]);
  await vera.moderate(id, 'hide');
  expect(await statuses()).toEqual([404, 404, 304, 304]);
});

test('a file goes when its photo is dropped or its listing deleted, and only photos are served', async () => {
  const { app, anna, id, upload, context } = await withDraft();
  const dropped = (await upload(picture(1).png().toBuffer())).url;
  const kept = (await upload(picture(2).png().toBuffer())).url;
  await anna.changeListing(id, { photos: [kept] });
  expect(photoPaths(context.config)).toEqual([id, kept.replace('/photos/', '')]);
  for (const url of [
    dropped,
    `/photos/${id}/..%2F..%2Fkvartal.sqlite`,
    '/photos/..%2F/kvartal.sqlite',
  ]) {
    expect((await app.inject(url)).statusCode).toBe(404);
  }
  await anna.deleteListing(id);
  expect(photoPaths(context.config)).toEqual([]);
});

test('files whose deletion was interrupted go at the next start', async () => {
  const { id, upload, store, context } = await withDraft();
  await upload(picture().png().toBuffer());
  await store.write((transaction) => eraseListings(transaction, [Number(id)]));
  expect(photoPaths(context.config)).toHaveLength(2);
  await serve(context.config);
  expect(photoPaths(context.config)).toEqual([]);
});
