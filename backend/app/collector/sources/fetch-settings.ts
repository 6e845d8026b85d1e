import { z } from 'zod';

/** The path at which a page states how many offers there are in all. */
const total = z.string().min(1).optional();

const pagingSchema = z.union(
  [
    z.strictObject({ next: z.string().min(1), parameter: z.string().min(1).optional(), total }),
    z.strictObject({ parameter: z.string().min(1), records: z.string(), total }),
  ],
  'must give "next", or "parameter" with "records"',
);
export type Paging = z.infer<typeof pagingSchema>;

/** How a source is fetched over HTTP. */
export const fetchSettingsSchema = z.strictObject({
  headers: z.record(z.string(), z.string()).default({}),
  paging: pagingSchema.optional(),
  mayRedirectTo: z.array(z.url().transform((url) => new URL(url).origin)).default([]),
  /** Of silence: before the answer starts, or between its parts. */
  timeoutSeconds: z.number().positive().max(3600).default(60),
  attempts: z.int().min(1).max(10).default(4),
  /** The first pause before trying again; each later one doubles. */
  backOffSeconds: z.number().positive().max(600).default(1),
  /** All of a link's pages together, once decompressed. */
  maxDownloadMb: z.number().positive().default(8192),
});
export type FetchSettings = z.infer<typeof fetchSettingsSchema>;
