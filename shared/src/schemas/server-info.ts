import { z } from 'zod';

export const serverInfoSchema = z.object({
  demo: z.boolean(),
  tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
});
export type ServerInfo = z.infer<typeof serverInfoSchema>;
