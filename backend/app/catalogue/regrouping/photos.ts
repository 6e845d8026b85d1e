// A photo shows that two offers are one home only if no other home has it, as many have a
// developer's picture or an agency's logo. Few merges depend on one, so photos have no index:
// when one first does, every offer is read once to find its holders.
import type { Offer } from '@kvartal/shared';
import { lookUpKey } from '../../core/hash.ts';
import type { Db } from '../../db/store.ts';
import { findContentsAfter, findLastOfferId } from '../../repositories/offers.ts';
import { findPhotoHolders, savePhotoHolders } from '../../repositories/photo-holders.ts';
import { FIRST_ID } from '../../db/store.ts';
import type { Job } from '../batches.ts';
import type { TrackedOffer } from '../matching/candidate.ts';
import { whyNotAlike } from '../matching/compare.ts';
import type { IsOwnPhoto } from '../matching/pair-judge.ts';

/** Runs `work` with the test for a cluster's photos. Gives also those whose holders are unknown. */
export async function withPhotoTest<Result>(
  db: Db,
  cluster: readonly TrackedOffer[],
  work: (isOwnPhoto: IsOwnPhoto) => Result,
): Promise<{ result: Result; unknownPhotos: number[] }> {
  const holders = new Map<number, number[]>();
  const asked = new Set<number>();
  const isOwnPhoto: IsOwnPhoto = (photo, { fields }) => {
    asked.add(lookUpKey(photo));
    const isSameHome = (id: number) =>
      cluster.some((other) => other.id === id && whyNotAlike(fields, other.fields) === null);
    return holders.get(lookUpKey(photo))?.every(isSameHome) ?? false;
  };
  const result = work(isOwnPhoto);
  if (asked.size === 0) return { result, unknownPhotos: [] };
  for (const [key, ids] of await findPhotoHolders(db, [...asked])) holders.set(key, ids);
  const unknownPhotos = [...asked].filter((key) => !holders.has(key));
  return { result: work(isOwnPhoto), unknownPhotos };
}

export async function learnPhotoHolders({ store, onProgress, batchSize }: Job, keys: number[]) {
  const holders = new Map(keys.map((key): [number, number[]] => [key, []]));
  const lastId = await findLastOfferId(store.reader);
  for (let id = 0; id < lastId;) {
    const rows = await findContentsAfter(store.reader, id, batchSize);
    for (const row of rows)
      for (const photo of (JSON.parse(row.offer) as Offer).photos)
        holders.get(lookUpKey(photo))?.push(row.id);
    id = rows.at(-1)?.id ?? lastId;
    onProgress('Comparing photos', id - FIRST_ID, lastId - FIRST_ID + 1);
  }
  await store.write(({ db }) => savePhotoHolders(db, holders));
}
