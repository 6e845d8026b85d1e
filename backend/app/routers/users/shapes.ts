import type { FastifyReply } from 'fastify';
import { z } from 'zod';

export const idParams = z.object({ id: z.string() });

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export async function whenDone(reply: FastifyReply, work: Promise<void>): Promise<undefined> {
  await work;
  void reply.code(204);
}

export async function whenCreated<Result>(
  reply: FastifyReply,
  work: Promise<Result>,
): Promise<Result> {
  const created = await work;
  void reply.code(201);
  return created;
}

export function listOf<Item extends z.ZodType>(item: Item) {
  return { 200: z.object({ items: z.array(item) }) };
}
