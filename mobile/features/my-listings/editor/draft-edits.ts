// A draft against the server's listing: what the user changed, and what changed elsewhere meanwhile.
import {
  changedFields,
  confirmedBase,
  editableOf,
  isSameValue,
  mergeLists,
  pickFields,
  type EditableListing,
  type FactName,
  type ListingDetail,
} from '@kvartal/shared';
import type { DraftPhoto, DraftValues, ListingDraft } from '@/stores/draft-schema';
import { pathOf } from './draft-photos';
import { toDraftValues, toListingInput, type CheckedListing } from './draft-values';

export type EditedField = Exclude<keyof EditableListing, 'photos'>;

/** Fields that mean something only together are edited, sent and settled together. */
const GROUPS: EditedField[][] = [
  ['dealType', 'price'],
  ['propertyType', 'areaM2'],
  ['address', 'lat', 'lng'],
  ['landM2'],
  ['rooms'],
  ['floor'],
  ['floorsTotal'],
  ['facts'],
  ['description'],
  ['contactPhone'],
  ['sellerType'],
];

export const formFieldOf = (field: EditedField): keyof DraftValues =>
  field === 'lat' || field === 'lng' ? 'point' : field;

/** A field is also edited when another changes its meaning, as choosing Plot empties the floor. */
function editedGroups({ base, values }: ListingDraft): EditedField[][] {
  const started = toDraftValues(base);
  const typed = changedFields(started, { ...values, facts: { ...started.facts, ...values.facts } });
  const meant = changedFields(toListingInput(started), toListingInput(values));
  return GROUPS.filter((group) =>
    group.some((field) => typed.includes(formFieldOf(field)) || meant.includes(field)),
  );
}

const keyOf = (photo: DraftPhoto) => pathOf(photo) ?? photo.id;

/** The same picture chosen twice has one path. */
const photoKeys = ({ photos }: ListingDraft) => [...new Set(photos.map(keyOf))];

const hasPhotoEdits = (draft: ListingDraft) =>
  !isSameValue(photoKeys(draft), draft.base.photos ?? []);

/** Whether the draft holds anything that the server may lack. */
export function hasEdits(draft: ListingDraft): boolean {
  return (
    editedGroups(draft).length > 0 || hasPhotoEdits(draft) || Object.keys(draft.sent).length > 0
  );
}

/** The changed fields alone, with the values that they started from. */
export function editOf(draft: ListingDraft, checked: CheckedListing) {
  const fields = editedGroups(draft)
    .filter((group) => group.some((field) => !isSameValue(checked[field], draft.base[field])))
    .flat();
  const started = Object.fromEntries(
    fields.map((field) => [field, draft.base[field] ?? (field === 'facts' ? {} : null)]),
  );
  const withPhotos = hasPhotoEdits(draft);
  return {
    change: {
      ...pickFields(checked, fields),
      ...(withPhotos && { photos: photoKeys(draft) }),
    } as Partial<CheckedListing> & { photos?: string[] },
    base: { ...started, ...(withPhotos && { photos: draft.base.photos ?? [] }) },
  };
}

/** Takes the server's values for these fields, in the form and in the base. */
function adopting(
  draft: ListingDraft,
  current: EditableListing,
  fields: EditedField[],
): ListingDraft {
  return {
    ...draft,
    base: { ...draft.base, ...pickFields(current, fields) },
    values: { ...draft.values, ...pickFields(toDraftValues(current), fields.map(formFieldOf)) },
  };
}

function mergedPhotos(draft: ListingDraft, shown: string[]): DraftPhoto[] {
  const arrived = draft.sent.photos?.filter((path) => shown.includes(path)) ?? [];
  const base = [...new Set([...(draft.base.photos ?? []), ...arrived])];
  return mergeLists(base, photoKeys(draft), shown).map(
    (key) => draft.photos.find((photo) => keyOf(photo) === key) ?? { id: key, url: key },
  );
}

/** The draft, knowing what came of its last save and showing what others changed. Its own edits stay. */
export function caughtUp(draft: ListingDraft, listing: ListingDetail): ListingDraft {
  const current = editableOf(listing);
  const confirmed = { ...draft, base: confirmedBase(draft.base, draft.sent, current) };
  const edited = editedGroups(confirmed);
  const untouched = GROUPS.filter((group) => !edited.includes(group)).flat();
  const { base, values } = adopting(confirmed, current, untouched);
  return {
    ...draft,
    listingId: listing.id,
    published: listing.state !== 'draft',
    values,
    photos: mergedPhotos(draft, current.photos),
    base: { ...base, photos: current.photos },
    sent: {},
  };
}

export const factNamed = (field: string) => /^facts\.(.+)/.exec(field)?.[1] as FactName | undefined;

/** The user has seen the other device's values of `clashing`, so these are the base from now on. */
export function settled(
  draft: ListingDraft,
  current: EditableListing,
  clashing: string[],
  side: 'mine' | 'theirs',
): ListingDraft {
  const fields = GROUPS.filter((group) => group.some((field) => clashing.includes(field))).flat();
  const { base, values } = adopting(draft, current, fields);
  const facts = clashing.flatMap((field) => factNamed(field) ?? []);
  const theirFacts = pickFields(toDraftValues(current).facts, facts);
  return {
    ...draft,
    base: { ...base, facts: { ...base.facts, ...pickFields(current.facts, facts) } },
    values:
      side === 'mine' ? draft.values : { ...values, facts: { ...values.facts, ...theirFacts } },
  };
}
