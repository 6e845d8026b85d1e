import { MAX_PHOTO_BYTES } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { expectRefusal, outcomes, picture, times } from '../users/samples.ts';
import { onBothBackends } from './backends.ts';

const blobOf = async (image, type = '') => new Blob([await image.toBuffer()], { type });

onBothBackends((world) => {
  test('photos are judged by content, and one sent again is not added twice', async () => {
    const anna = await world.user();
    const { id } = await anna.publish();
    const jpeg = await blobOf(picture(1).jpeg(), 'text/plain');
    const sent = await times(3, () => anna.uploadPhoto(id, jpeg));
    const { url, photos } = await anna.uploadPhoto(id, await blobOf(picture(2).png()));
    expect(photos).toEqual([sent[0].url, url]);
    expect(await world.found({ filters: { withPhotos: true } })).toContain(id);
  });

  test.each([
    ['WebP', () => blobOf(picture().webp(), 'image/jpeg'), 'invalid'],
    ['SVG', () => new Blob(['<svg width="9" height="9"/>'], { type: 'image/png' }), 'invalid'],
    ['an empty file', () => new Blob([]), 'invalid'],
    ['a byte over 10 MB', () => new Blob([Buffer.alloc(MAX_PHOTO_BYTES + 1)]), 'tooLarge'],
  ])('%s is refused', async (_, makePhoto, code) => {
    const anna = await world.user();
    const { id } = await anna.draft();
    await expectRefusal(anna.uploadPhoto(id, await makePhoto()), code);
    expect((await anna.listing(id)).photos).toEqual([]);
  });

  test('an edit reorders and drops photos, but adds none', async () => {
    const anna = await world.user();
    const { id } = await anna.draft();
    const upload = async (shade) =>
      (await anna.uploadPhoto(id, await blobOf(picture(shade).png()))).url;
    const [first, second, third] = await times(3, upload);
    expect((await anna.changeListing(id, { photos: [third, first] })).photos).toEqual([
      third,
      first,
    ]);
    for (const photos of [[second], [first, first], ['javascript:alert(1)']]) {
      await expectRefusal(anna.changeListing(id, { photos }), 'invalid');
    }
  });

  test('20 photos is the limit under concurrent requests, and a resend still succeeds', async () => {
    const anna = await world.user();
    const { id } = await anna.draft();
    const blobs = await times(25, (shade) => blobOf(picture(shade).png()));
    const uploadAll = () => outcomes(blobs.map((blob) => anna.uploadPhoto(id, blob)));
    const atTheLimit = { ok: 20, limitReached: 5 };
    expect([await uploadAll(), await uploadAll()]).toEqual([atTheLimit, atTheLimit]);
    expect((await anna.listing(id)).photos).toHaveLength(20);
  });
});
