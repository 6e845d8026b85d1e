import type { DealKind, FactName, GeoPoint, PropertyKind } from '@kvartal/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { dropShelvedPhoto } from '@/services/photo-shelf';

/** The editor's fields as they were typed, right or wrong. */
export interface DraftValues {
  dealType: DealKind;
  propertyType: PropertyKind;
  price: string;
  /** In sotki for a plot. */
  areaM2: string;
  /** In sotki. */
  landM2: string;
  rooms: number | null;
  floor: string;
  floorsTotal: string;
  /** A yes or no is 'true' or 'false'. A draft that is older than a fact lacks it. */
  facts: Partial<Record<FactName, string>>;
  address: string;
  point: GeoPoint | null;
  description: string;
  contactPhone: string;
  sellerType: 'owner' | 'agency';
}

export interface DraftPhoto {
  id: string;
  /** Its path on the server. Until it has one, its file is on the device's photo shelf. */
  url?: string;
  failed?: boolean;
}

/** A new listing, or changes to one, that the server does not yet have in full. */
export interface ListingDraft {
  /** Sent as the client id, so that a repeated send makes one listing. */
  id: string;
  accountId: string;
  listingId: string | null;
  /** The listing has left the draft state, so these are edits. */
  published: boolean;
  values: DraftValues;
  photos: DraftPhoto[];
}

/** Release 1.0.0 kept `isApartments` beside the facts. */
function withApartmentsAsFact(draft: ListingDraft): ListingDraft {
  const { isApartments, ...values } = draft.values as DraftValues & { isApartments?: boolean };
  const facts = { ...values.facts, isApartments: isApartments ? 'true' : '' };
  return { ...draft, values: { ...values, facts } };
}

export const useDraftStore = create<{ drafts: ListingDraft[] }>()(
  persist(() => ({ drafts: [] as ListingDraft[] }), {
    name: 'kvartal.drafts',
    storage: createJSONStorage(() => AsyncStorage),
    version: 1,
    migrate: (stored) => ({
      drafts: (stored as { drafts: ListingDraft[] }).drafts.map(withApartmentsAsFact),
    }),
    skipHydration: true,
  }),
);

const isSame = (a: ListingDraft, b: ListingDraft) => a.id === b.id && a.accountId === b.accountId;

/** The stored state of this draft, or the draft itself while it is untouched. */
export function latestOf(draft: ListingDraft, drafts = useDraftStore.getState().drafts) {
  return drafts.find((stored) => isSame(stored, draft)) ?? draft;
}

export function changeDraft(draft: ListingDraft, change: Partial<ListingDraft>): void {
  useDraftStore.setState(({ drafts }) => ({
    drafts: [
      { ...latestOf(draft, drafts), ...change },
      ...drafts.filter((stored) => !isSame(stored, draft)),
    ],
  }));
}

export function discardDrafts(unwanted: (draft: ListingDraft) => boolean): void {
  const { drafts } = useDraftStore.getState();
  useDraftStore.setState({ drafts: drafts.filter((draft) => !unwanted(draft)) });
  for (const photo of drafts.filter(unwanted).flatMap((draft) => draft.photos)) {
    if (!photo.url) dropShelvedPhoto(photo.id);
  }
}
