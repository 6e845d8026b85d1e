import { z } from 'zod';

export const serverInfoSchema = z.object({
  demo: z.boolean(),
  tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
  metro: z
    .enum(['stations', 'graph'])
    .nullable()
    .describe('`stations` give minutes on foot, and a `graph` also times to work'),
  /** The operator's pages, which the app stores require. The contact may be a `mailto:`. */
  privacyUrl: z.string().optional(),
  termsUrl: z.string().optional(),
  contactUrl: z.string().optional(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
