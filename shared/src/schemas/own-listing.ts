import { z } from 'zod';
import { MAX_DESCRIPTION_LENGTH, MAX_PHOTOS } from '../rules/accounts/limits.ts';
import { phoneSchema } from './account.ts';
import { dealKindSchema, propertyKindSchema } from './enums.ts';
import { boundedFactsSchema } from './facts.ts';
import { latitudeSchema, longitudeSchema } from './geo.ts';
import { typedText } from './typed-text.ts';

const PRICE = 'Price must be from 1 to 10,000,000,000';
const AREA = 'Area must be from 1 to 100,000 m²';
const LAND = 'Land must be from 1 to 10,000,000 m²';
const ROOMS = 'Rooms must be from 0 to 20';
const FLOOR = 'Floor must be from -3 to 200';
const FLOORS = 'Total floors must be from 1 to 200';

const ownListingFields = z.object({
  dealType: dealKindSchema,
  propertyType: propertyKindSchema,
  price: z.int(PRICE).min(1, PRICE).max(10_000_000_000, PRICE),
  areaM2: z.number(AREA).min(1, AREA).max(100_000, AREA),
  landM2: z.number(LAND).min(1, LAND).max(10_000_000, LAND).nullish(),
  rooms: z.int(ROOMS).min(0, ROOMS).max(20, ROOMS).nullish(),
  floor: z.int(FLOOR).min(-3, FLOOR).max(200, FLOOR).nullish(),
  floorsTotal: z.int(FLOORS).min(1, FLOORS).max(200, FLOORS).nullish(),
  facts: boundedFactsSchema.optional(),
  address: typedText(300).min(1, 'Enter the address'),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  description: typedText(
    MAX_DESCRIPTION_LENGTH,
    `Description must be at most ${MAX_DESCRIPTION_LENGTH} characters`,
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
      message: 'Floor exceeds total floors',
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
