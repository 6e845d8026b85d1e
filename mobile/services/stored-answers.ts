import {
  favouriteSchema,
  goneFavouriteSchema,
  listingDetailSchema,
  ownSummarySchema,
  resultPageSchema,
  savedSearchSchema,
  serverInfoSchema,
  type ListingDetail,
} from '@kvartal/shared';
import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

/** Every kind of answer that goes to disk, by the first part of its query's key. */
const ANSWERS: Record<string, z.ZodType> = {
  info: serverInfoSchema,
  search: z.object({ pages: z.array(resultPageSchema), pageParams: z.array(z.unknown()) }),
  listing: listingDetailSchema,
  favourites: z.array(z.union([favouriteSchema, goneFavouriteSchema])),
  'saved-searches': z.array(savedSearchSchema),
  'own-listings': z.array(ownSummarySchema),
};

/** What stands for a field that an earlier release did not have: nothing is claimed. */
const BLANKS = [undefined, null, false, []];

type Stored = Record<string, unknown>;

/** New fields that cannot be blank, each from the older fields beside it. */
const FILLERS: Record<string, (stored: Stored) => unknown> = {
  listedAt: ({ firstSeenAt }) => firstSeenAt,
  cheaperCount: () => 0,
  believedPrice: ({ price }) => price,
  change: ({ oldPrice, newPrice }) => Number(newPrice) - Number(oldPrice ?? newPrice),
};

function withNewFields(schema: z.core.$ZodType, value: unknown): unknown {
  if (value === undefined) return BLANKS.find((blank) => z.safeParse(schema, blank).success);
  if (typeof value !== 'object' || value === null) return value;
  if (schema instanceof z.ZodNullable) return withNewFields(schema.unwrap(), value);
  if (schema instanceof z.ZodUnion) {
    const readings = schema.options.map((option) => withNewFields(option, value));
    return readings.find((reading) => schema.safeParse(reading).success);
  }
  if (schema instanceof z.ZodArray && Array.isArray(value))
    return value.map((item) => withNewFields(schema.element, item));
  if (!(schema instanceof z.ZodObject)) return value;
  const stored = value as Stored;
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => [
    name,
    withNewFields(field, name in stored ? stored[name] : FILLERS[name]?.(stored)),
  ]);
  return Object.fromEntries(fields.filter(([, field]) => field !== undefined));
}

/** A detail's cards of other homes are most of its size, and could not be opened offline. */
export function trimmedForDisk([kind]: QueryKey, answer: unknown): unknown {
  if (kind !== 'listing') return answer;
  const detail = answer as ListingDetail;
  return {
    ...detail,
    estimate: detail.estimate && { ...detail.estimate, comparables: [] },
    building: null,
  };
}

/** A stored answer in today's shape, or undefined if it cannot be read as one. */
export function readStoredAnswer([kind]: QueryKey, answer: unknown): unknown {
  const schema = ANSWERS[String(kind)];
  return schema?.safeParse(answer).data ?? schema?.safeParse(withNewFields(schema, answer)).data;
}
