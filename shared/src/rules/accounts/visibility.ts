import { withoutPhones } from '../../domain/phone.ts';
import { refusal } from '../../schemas/errors.ts';
import type { SourceOffer } from '../../schemas/history.ts';
import type { ListingDetail, ListingSummary } from '../../schemas/listing.ts';
import { withoutFlatNumber } from '../listing/flat-number.ts';

/** Null is a guest. */
export type Viewer = { id: string; isModerator: boolean } | null;

type Guarded = Pick<ListingSummary, 'state' | 'ownerUserId'>;

const owns = (viewer: Viewer, { ownerUserId }: Guarded) => viewer?.id === ownerUserId;

export function canOpen(viewer: Viewer, listing: Guarded): boolean {
  if (listing.state === 'draft') return owns(viewer, listing);
  if (listing.state === 'hidden') return owns(viewer, listing) || viewer?.isModerator === true;
  return true;
}

/** A listing that the viewer may not open is refused as if it did not exist. */
export function ensureOpenable<Listing extends Guarded>(
  viewer: Viewer,
  listing: Listing | null | undefined,
): Listing {
  if (!listing || !canOpen(viewer, listing)) throw refusal('noListing');
  return listing;
}

export function ensureOwned<Listing extends Guarded>(
  viewer: Viewer,
  listing: Listing | null | undefined,
): Listing {
  const opened = ensureOpenable(viewer, listing);
  if (!owns(viewer, opened)) throw refusal('notYours');
  return opened;
}

/** A draft is private, and a report would put it before the moderators. */
export function ensureReportable<Listing extends Guarded>(
  viewer: Viewer,
  listing: Listing | null | undefined,
): Listing {
  const opened = ensureOpenable(viewer, listing);
  if (opened.state === 'draft') throw refusal('notPublished');
  return opened;
}

/** Hiding a draft would open it to the moderators. */
export function ensureModeratable<Listing extends Pick<Guarded, 'state'>>(
  listing: Listing | null | undefined,
): Listing {
  if (!listing || listing.state === 'draft') throw refusal('noListing');
  return listing;
}

/** Only its owner sees a price that was typed during a pause: nobody has been asked it yet. */
export function priceShownTo(
  viewer: Viewer,
  listing: Guarded & { price: number; lastAskedPrice: number | null },
): number {
  return owns(viewer, listing) ? listing.price : (listing.lastAskedPrice ?? listing.price);
}

/** Moderators keep the name and the flat's number, by which they tell whether two offers are for one home. */
function sourceShownTo(viewer: Viewer, source: SourceOffer): SourceOffer {
  const hasEnded = !source.active && !source.lapsed;
  const phone = hasEnded ? null : source.phone;
  if (viewer?.isModerator) return { ...source, phone };
  const address = source.address && withoutFlatNumber(source.address);
  return { ...source, phone, address, sellerName: hasEnded ? null : source.sellerName };
}

/** A seller who has stopped advertising gets no calls, not even to a number in the description. */
export function detailShownTo(viewer: Viewer, listing: ListingDetail | null): ListingDetail {
  const detail = ensureOpenable(viewer, listing);
  if (owns(viewer, detail)) return detail;
  const sources = detail.sources.map((source) => sourceShownTo(viewer, source));
  if (detail.state !== 'removed' && detail.state !== 'paused') return { ...detail, sources };
  return {
    ...detail,
    contactPhone: null,
    description: withoutPhones(detail.description),
    sources: sources.map((source) => ({ ...source, phone: null })),
  };
}
