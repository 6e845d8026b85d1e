import { DAY_MS } from '@kvartal/shared';
import { expect, test } from 'vitest';
import { sweepPhotos } from '../../app/services/photos/sweep.ts';
import { serve } from './people.ts';
import { photoPaths, picture } from './samples.ts';

test('staged photos are not served, outlast other edits, number twenty at most and go after a day', async () => {
  const { user, app, store, context } = await serve();
  const anna = await user();
  const { id } = await anna.publish();
  const files = () => photoPaths(context.config).filter((path) => path.endsWith('.jpg'));
  let url;
  for (let shade = 0; shade < 22; shade++)
    ({ url } = await anna.uploadPhoto(id, new Blob([await picture(shade).png().toBuffer()]), {
      staged: true,
    }));
  await anna.changeListing(id, { photos: [] });
  expect(files()).toHaveLength(20);
  expect((await app.inject(url)).statusCode).toBe(404);

  await anna.changeListing(id, { photos: [url] });
  await store.write(({ db }) =>
    db
      .updateTable('stagedPhotos')
      .set({ stagedAt: Date.now() - DAY_MS - 1 })
      .execute(),
  );
  await sweepPhotos(context);
  expect(files()).toHaveLength(1);
  expect((await app.inject(url)).statusCode).toBe(200);
});
