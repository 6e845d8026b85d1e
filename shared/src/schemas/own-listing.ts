import { z } from 'zod';
import { dealKindSchema, propertyKindSchema } from '../domain/enums.ts';
import { MAX_DESCRIPTION_LENGTH, MAX_PHOTOS } from '../domain/limits.ts';
import { because, toMessage } from '../problems/schema-messages.ts';
import { phoneSchema } from './account.ts';
import { areaProblems } from './area-checks.ts';
import { boundedFactsSchema, listingFactsSchema } from './facts.ts';
import { latitudeSchema, longitudeSchema } from './geo.ts';
import { listingSummarySchema } from './listing.ts';
import { typedText } from './typed-text.ts';

type RangeReason = `${'price' | 'area' | 'land' | 'rooms' | 'floor' | 'floors'}Range`;

function ranged(kind: 'int' | 'number', reason: RangeReason, min: number, max: number) {
  const message = because(reason, { min, max });
  return z[kind](message).min(min, message).max(max, message);
}

const ownListingFields = z.object({
  dealType: dealKindSchema,
  propertyType: propertyKindSchema,
  price: ranged('int', 'priceRange', 1, 10_000_000_000),
  areaM2: ranged('number', 'areaRange', 1, 100_000),
  landM2: ranged('number', 'landRange', 1, 10_000_000).nullish(),
  rooms: ranged('int', 'roomsRange', 0, 20).nullish(),
  floor: ranged('int', 'floorRange', -3, 200).nullish(),
  floorsTotal: ranged('int', 'floorsRange', 1, 200).nullish(),
  facts: boundedFactsSchema.optional(),
  address: typedText(300).min(1, because('noAddress')),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  description: typedText(
    MAX_DESCRIPTION_LENGTH,
    because('longDescription', { max: MAX_DESCRIPTION_LENGTH }),
  ).optional(),
  contactPhone: phoneSchema,
  sellerType: z.enum(['owner', 'agency']),
});

const bothFloors = ownListingFields.pick({ floor: true, floorsTotal: true });
const allAreas = ownListingFields.pick({
  dealType: true,
  propertyType: true,
  areaM2: true,
  facts: true,
});

/** A user's listing, as the editor and the server both check it. Unfinished drafts stay on the device. */
export const ownListingSchema = ownListingFields
  .extend({ clientId: typedText(100).min(1).optional().describe('Makes creation idempotent') })
  .refine(
    ({ floor, floorsTotal }) => floor == null || floorsTotal == null || floor <= floorsTotal,
    {
      path: ['floor'],
      message: because('floorAboveTotal'),
      // Otherwise zod would wait until every other field is valid.
      when: ({ value }) => bothFloors.safeParse(value).success,
    },
  )
  .superRefine(
    (listing, context) => {
      for (const [name, why] of areaProblems(listing))
        context.addIssue({ code: 'custom', path: ['facts', name], message: toMessage(why) });
    },
    { when: ({ value }) => allAreas.safeParse(value).success },
  );
export type OwnListingInput = z.input<typeof ownListingSchema>;

export const ownListingChangeSchema = ownListingFields
  .extend({
    photos: z.array(z.string()).max(MAX_PHOTOS).describe('The uploaded photos to keep, in order'),
    base: z
      .looseObject({
        facts: listingFactsSchema.optional(),
        photos: z.array(z.string()).max(MAX_PHOTOS).optional(),
      })
      .describe('The values that the changed fields had when the edit began'),
    publish: z.boolean().describe('True also publishes the draft. False refuses unless it is one'),
  })
  .partial();
export type OwnListingChange = z.input<typeof ownListingChangeSchema>;

export const ownSummarySchema = listingSummarySchema.extend({ clientId: z.string().nullable() });
export type OwnSummary = z.infer<typeof ownSummarySchema>;
