import { posix } from 'node:path';

export const photoUrl = (listingId: number, name: string) => `/photos/${listingId}/${name}`;

export const photoName = (url: string) => posix.basename(url);

/** Reads a listing's `photos` column. */
export const parseUrls = (json: string | null) => JSON.parse(json ?? '[]') as string[];
