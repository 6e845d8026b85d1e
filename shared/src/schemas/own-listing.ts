import { z } from 'zod';
import { because } from '../problems/schema-messages.ts';
import { MAX_DESCRIPTION_LENGTH, MAX_PHOTOS } from '../rules/accounts/limits.ts';
import { phoneSchema } from './account.ts';
import { dealKindSchema, propertyKindSchema } from './enums.ts';
import { boundedFactsSchema } from './facts.ts';
import { latitudeSchema, longitudeSchema } from './geo.ts';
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
  );
export type OwnListingInput = z.input<typeof ownListingSchema>;

export const ownListingChangeSchema = ownListingFields
  .extend({
    photos: z.array(z.string()).max(MAX_PHOTOS).describe('The uploaded photos to keep, in order'),
  })
  .partial();
export type OwnListingChange = z.input<typeof ownListingChangeSchema>;
