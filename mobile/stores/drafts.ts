import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { dropShelvedPhoto } from '@/services/photo-shelf';
import { storedAs } from '@/services/stored';
import { storedDraftsSchema, upgradeDrafts, type ListingDraft } from './draft-schema';

interface Drafts {
  drafts: ListingDraft[];
}

export const useDraftStore = create<Drafts>()(
  persist<Drafts, [], [], object>(() => ({ drafts: [] }), {
    ...storedAs({
      name: 'kvartal.drafts',
      version: 1,
      schema: storedDraftsSchema,
      upgrade: upgradeDrafts,
    }),
    skipHydration: true,
  }),
);

const isSame = (a: ListingDraft, b: ListingDraft) => a.id === b.id && a.accountId === b.accountId;

/** Undefined while the draft is untouched, and again once it is sent. */
export function storedStateOf(draft: ListingDraft, drafts = useDraftStore.getState().drafts) {
  return drafts.find((stored) => isSame(stored, draft));
}

export function latestOf(draft: ListingDraft, drafts?: ListingDraft[]): ListingDraft {
  return storedStateOf(draft, drafts) ?? draft;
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
