import { z } from 'zod';
import { readJsonFile } from '../../core/json-file.ts';
import { OFFER_FIELDS } from '../normalise/raw-offer.ts';

const fieldSchema = z.enum(OFFER_FIELDS);
const columnNameSchema = z.string().trim().min(1);
const literalSchema = z.union([z.string(), z.number(), z.boolean()]);

const columnRuleSchema = z.strictObject({
  column: columnNameSchema,
  /** Added to a bare number. */
  unit: z.string().optional(),
  /** Replaces the source's words with ours. `*` stands for any other, and null for unknown. */
  values: z.record(z.string(), literalSchema.nullable()).optional(),
});
export type ColumnRule = z.infer<typeof columnRuleSchema>;

export const mappingSchema = z.strictObject({
  /** The dotted path of the list of offers, in JSON whose top is an object. */
  records: z
    .string()
    .regex(/^[^.*]+(\.[^.*]+)*$/, 'must be keys joined by dots, such as data.items')
    .optional(),
  columns: z
    .partialRecord(
      fieldSchema,
      z.union([columnNameSchema, z.array(columnNameSchema).min(1), columnRuleSchema], {
        error: 'must be a column name, a list of names, or {column, unit, values}',
      }),
    )
    .refine((columns) => columns.id ?? columns.url, 'must name the column for id or url')
    .refine((columns) => columns.price, 'must name the column for price')
    .optional(),
  constants: z.partialRecord(fieldSchema, literalSchema).optional(),
});
export type Mapping = z.infer<typeof mappingSchema>;

export function loadMapping(path: string): Promise<Mapping> {
  return readJsonFile(path, mappingSchema);
}
