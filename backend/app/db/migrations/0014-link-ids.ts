import { sql, type Kysely } from 'kysely';
import { withoutTracking } from '../../core/links.ts';

/** A link that serves as an id is now read without its tracking, so stored ones must match it. */
export async function up(db: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: number; externalId: string }>`
    select id, "externalId" from offers where lower("externalId") like ${'http%?%'}`.execute(db);
  for (const { id, externalId } of rows) {
    const link = withoutTracking(externalId);
    if (link === externalId) continue;
    await sql`update offers set "externalId" = ${link} where id = ${id}`.execute(db);
  }
}
