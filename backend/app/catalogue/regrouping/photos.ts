// A photo shows that two offers are one home only if no other home has it, as many have a
// developer's picture or an agency's logo. Few merges depend on one, so photos have no index:
// when one first does, every offer's photo keys are read once to find its holders.
import { lookUpKey } from '../../core/hash.ts';
import { FIRST_ID, type Db } from '../../db/store.ts';
import { findLastOfferId, findPhotoKeys } from '../../repositories/offers.ts';
import { findPhotoHolders, savePhotoHolders } from '../../repositories/photo-holders.ts';
import type { Job } from '../job.ts';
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
  const byText = new Map([...holders].map(([key, ids]) => [key.toString(36), ids]));
  const lastId = await findLastOfferId(store.reader);
  for (let from = FIRST_ID; from <= lastId; from += batchSize) {
    onProgress('Comparing photos', from - FIRST_ID, lastId - FIRST_ID + 1);
    for (const [id, ...photos] of await findPhotoKeys(store.reader, from, from + batchSize))
      for (const photo of photos) byText.get(photo)?.push(Number(id));
  }
  await store.write(({ db }) => savePhotoHolders(db, holders));
}
