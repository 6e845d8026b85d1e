import { z } from 'zod';

export const idParams = z.object({ id: z.string() });

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export function listOf<Item extends z.ZodType>(item: Item) {
  return { 200: z.object({ items: z.array(item) }) };
}
