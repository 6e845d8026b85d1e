import {
  dealKindSchema,
  geoPointSchema,
  propertyKindSchema,
  type EditableListing,
  type FactName,
} from '@kvartal/shared';
import { z } from 'zod';

// Each field falls back on its own, so that one which cannot be read costs no other.
const text = z.string().catch('');

const factTextsSchema: z.ZodType<Partial<Record<FactName, string>>> = z
  .record(z.string(), text)
  .catch({});

/** The editor's fields as they were typed, right or wrong. */
const valuesSchema = z.object({
  dealType: dealKindSchema.catch('sale'),
  propertyType: propertyKindSchema.catch('flat'),
  price: text,
  /** In sotki for a plot. */
  areaM2: text,
  /** In sotki. */
  landM2: text,
  rooms: z.int().nullable().catch(null),
  floor: text,
  floorsTotal: text,
  /** A yes or no is 'true' or 'false'. A draft that is older than a fact lacks it. */
  facts: factTextsSchema,
  address: text,
  point: geoPointSchema.nullable().catch(null),
  description: text,
  contactPhone: text,
  sellerType: z.enum(['owner', 'agency']).catch('owner'),
});
export type DraftValues = z.infer<typeof valuesSchema>;

const photoSchema = z.object({
  id: z.string(),
  /** Its path, if it came with the listing. Otherwise its file is on the device's photo shelf. */
  url: z.string().optional(),
  /** The path of its upload, which joins the listing with the next save. */
  stagedUrl: z.string().optional(),
  failed: z.boolean().optional(),
});
export type DraftPhoto = z.infer<typeof photoSchema>;

const versionSchema = z.looseObject({}).catch({}) as z.ZodType<Partial<EditableListing>>;

/** A new listing, or changes to one, that the server does not yet have in full. */
const draftSchema = z.object({
  /** Sent as the client id, so that a repeated send makes one listing. */
  id: z.string(),
  accountId: z.string(),
  listingId: z.string().nullable().catch(null),
  /** The listing has left the draft state, so these are edits. */
  published: z.boolean().catch(false),
  values: valuesSchema,
  photos: z.array(photoSchema).catch([]),
  /** The server's values that the edits started from. */
  base: versionSchema,
  /** What the last save sent, until it is known what came of it. */
  sent: versionSchema,
});
export type ListingDraft = z.infer<typeof draftSchema>;

export const storedDraftsSchema = z.object({
  drafts: z
    .array(z.unknown())
    .transform((drafts) => drafts.flatMap((draft) => draftSchema.safeParse(draft).data ?? [])),
});

const firstReleaseSchema = z.looseObject({
  values: z.looseObject({ isApartments: z.boolean(), facts: z.looseObject({}) }),
  photos: z.array(photoSchema),
});

/**
 * Release 1.0.0 kept `isApartments` beside the facts, and no base. Without one, whatever differs
 * from the server is shown as a clash, and photos that were added elsewhere stay.
 */
function upgradeDraft(stored: unknown): unknown {
  const draft = firstReleaseSchema.safeParse(stored).data;
  if (!draft) return stored;
  const { values, photos } = draft;
  return {
    ...draft,
    values: {
      ...values,
      facts: { ...values.facts, isApartments: values.isApartments ? 'true' : '' },
    },
    base: { photos: photos.flatMap(({ url }) => url ?? []) },
  };
}

export function upgradeDrafts(stored: unknown): unknown {
  return {
    drafts: z
      .object({ drafts: z.array(z.unknown()) })
      .safeParse(stored)
      .data?.drafts.map(upgradeDraft),
  };
}
