import { refusal, Refusal, type ListingDetail } from '@kvartal/shared';
import { api } from '@/services/api';
import { changeDraft, discardDrafts, latestOf, type ListingDraft } from '@/stores/drafts';
import { recordOwnListing } from '../own-listings';
import { sendWaitingPhotos } from './draft-photos';
import type { CheckedListing } from './draft-values';

/**
 * An address with no pin must mean one house. That house's point is not sent: the geocoder may have
 * found it in a town that the text does not name, while the server goes by the exact spelling.
 */
export async function ensureOneHouse(address: string): Promise<void> {
  const houses = (await api.geocode(address)).filter(({ precision }) => precision === 'house');
  if (houses.length !== 1) throw refusal('noPoint');
}

/** The same picture chosen twice has one path. */
const sentPhotosOf = (draft: ListingDraft) => [
  ...new Set(latestOf(draft).photos.flatMap(({ url }) => url ?? [])),
];

async function sendFields(draft: ListingDraft, fields: CheckedListing): Promise<ListingDetail> {
  const { listingId, photos } = latestOf(draft);
  if (listingId) {
    try {
      return await api.changeListing(listingId, { ...fields, photos: sentPhotosOf(draft) });
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'notFound')) throw error;
      // It was deleted from another device. What this one holds becomes a new draft.
      changeDraft(draft, {
        listingId: null,
        published: false,
        photos: photos.filter(({ url }) => !url),
      });
      throw error;
    }
  }
  const created = await api.createListing({ ...fields, clientId: draft.id });
  changeDraft(draft, { listingId: created.id });
  return created;
}

/**
 * Sends the fields, then each photo, then publishes. Each step is safe to repeat and is recorded
 * in the draft, which leaves the device only after the last of them.
 */
export async function sendDraft(draft: ListingDraft, fields: CheckedListing, publish: boolean) {
  let listing = await sendFields(draft, fields);
  try {
    await sendWaitingPhotos(draft, listing.id);
    // A photo that needed a retry arrived out of its turn.
    const photos = sentPhotosOf(draft);
    if (photos.join() !== listing.photos.join())
      listing = await api.changeListing(listing.id, { photos });
    if (publish) listing = await api.moveListing(listing.id, 'publish');
  } finally {
    recordOwnListing(listing);
  }
  discardDrafts(({ id }) => id === draft.id);
}
