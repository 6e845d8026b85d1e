import {
  editableOf,
  isRefusal,
  listingClashes,
  parseOrRefuse,
  refusal,
  refuseClashes,
  statementOf,
  type ListingDetail,
} from '@kvartal/shared';
import { api } from '@/services/api';
import { dropShelvedPhoto } from '@/services/photo-shelf';
import type { ListingDraft } from '@/stores/draft-schema';
import { changeDraft, discardDrafts, latestOf } from '@/stores/drafts';
import { recordOwnListing } from '../own-listings';
import { caughtUp, editOf } from './draft-edits';
import { forgetUploads, stageWaitingPhotos } from './draft-photos';
import { draftValuesSchema } from './draft-values';

export type SaveIntent = 'publish' | 'saveChanges' | 'saveDraft';

const checkedFieldsOf = (draft: ListingDraft) =>
  parseOrRefuse(draftValuesSchema, latestOf(draft).values);

/**
 * An address with no pin must mean one house. That house's point is not sent: the geocoder may have
 * found it in a town that the text does not name, while the server goes by the exact spelling.
 */
async function ensureOneHouse(address: string, signal: AbortSignal): Promise<void> {
  const houses = (await api.geocode(address, signal)).filter(
    ({ precision }) => precision === 'house',
  );
  if (houses.length !== 1) throw refusal('noPoint');
}

/** The draft's listing as the server has it now, if it has one. */
export async function findListing(
  draft: ListingDraft,
  signal: AbortSignal,
): Promise<ListingDetail | null> {
  const { listingId, sent } = latestOf(draft);
  if (listingId) return api.listing(listingId, signal);
  // The listing exists if only the answer to creating it was lost.
  const owned = Object.keys(sent).length > 0 ? (await api.ownListings(signal)).items : [];
  const created = owned.find(({ clientId }) => clientId === draft.id);
  return created ? api.listing(created.id, signal) : null;
}

export function catchUp(draft: ListingDraft, listing: ListingDetail): void {
  const before = latestOf(draft);
  const after = caughtUp(before, listing);
  changeDraft(draft, after);
  for (const photo of before.photos) {
    if (!photo.url && !after.photos.includes(photo)) dropShelvedPhoto(photo.id);
  }
}

function createListing(draft: ListingDraft, signal: AbortSignal): Promise<ListingDetail> {
  const fields = checkedFieldsOf(draft);
  changeDraft(draft, { sent: statementOf(fields) });
  return api.createListing({ ...fields, clientId: draft.id }, signal);
}

/** Only the last call changes the listing, so a failure anywhere leaves it as it was. */
async function sendEdit(
  draft: ListingDraft,
  listing: ListingDetail,
  intent: SaveIntent,
  signal: AbortSignal,
): Promise<ListingDetail> {
  const edit = () => editOf(latestOf(draft), checkedFieldsOf(draft));
  const isDraft = listing.state === 'draft';
  const publish = isDraft ? intent === 'publish' : undefined;
  if (!publish && Object.keys(edit().change).length === 0) return listing;
  if (!isDraft && intent === 'saveDraft') throw refusal('noLongerDraft');
  // The server checks again. This spares the uploads.
  refuseClashes(listingClashes(editableOf(listing), edit().change, edit().base));

  await stageWaitingPhotos(draft, listing.id, signal);
  const { change, base } = edit();
  changeDraft(draft, { sent: change });
  return api.changeListing(listing.id, { ...change, base, publish }, signal);
}

/** It was deleted from another device. What this one holds becomes a new draft. */
function detach(draft: ListingDraft): void {
  const photos = latestOf(draft).photos.flatMap(({ id, url }) => (url ? [] : { id }));
  changeDraft(draft, { listingId: null, published: false, photos, base: {}, sent: {} });
}

/**
 * Finds what the server has, and sends the difference. It can be cut anywhere and run again, since
 * the draft leaves the device only at the end.
 */
export async function sendDraft(
  draft: ListingDraft,
  intent: SaveIntent,
  signal: AbortSignal,
): Promise<ListingDetail> {
  const { lat, address } = checkedFieldsOf(draft);
  if (intent !== 'saveDraft' && lat == null) await ensureOneHouse(address, signal);
  let listing: ListingDetail | undefined;
  try {
    const found = (listing =
      (await findListing(draft, signal)) ?? (await createListing(draft, signal)));
    catchUp(draft, found);
    listing = await sendEdit(draft, found, intent, signal).catch((error: unknown) => {
      if (!isRefusal(error, 'foreignPhoto')) throw error;
      // The server keeps an upload that waits for a day only.
      forgetUploads(draft);
      return sendEdit(draft, found, intent, signal);
    });
  } catch (error) {
    if (isRefusal(error, 'noListing')) detach(draft);
    else if (listing) recordOwnListing(listing);
    throw error;
  }
  recordOwnListing(listing);
  discardDrafts(({ id }) => id === draft.id);
  return listing;
}
