import { DAY_MS } from '@kvartal/shared';
import {
  clearPhotoSweeps,
  listPhotoSweeps,
  queuePhotoSweep,
} from '../../repositories/users/photo-sweeps.ts';
import {
  listStagedBefore,
  listStagedPhotos,
  unstagePhotos,
} from '../../repositories/users/staged-photos.ts';
import type { Context } from '../context.ts';
import { parseUrls, photoName } from './addresses.ts';
import { photoFilesIn } from './files.ts';

const STAGED_MS = DAY_MS;

/** Deletes the files that no listing shows or waits for. If it fails, the next sweep takes over. */
export async function sweepPhotos({ store, config, log }: Context): Promise<void> {
  try {
    const stagedBefore = Date.now() - STAGED_MS;
    const due = [
      ...(await listPhotoSweeps(store.reader)),
      ...(await listStagedBefore(store.reader, stagedBefore)),
    ];
    if (due.length === 0) return;
    await store.write(async ({ db }) => {
      for (const { listingId, name } of await listStagedBefore(db, stagedBefore)) {
        await unstagePhotos(db, listingId, [name]);
        await queuePhotoSweep(db, listingId);
      }
      for (const { listingId, photos } of await listPhotoSweeps(db)) {
        const names = [
          ...parseUrls(photos).map(photoName),
          ...(await listStagedPhotos(db, listingId)),
        ];
        await photoFilesIn(config.dataDir).keepOnly(listingId, names);
      }
      await clearPhotoSweeps(db);
    });
  } catch (error) {
    log.error({ cause: String(error) }, 'could not delete photo files');
  }
}
