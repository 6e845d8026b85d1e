import { canonicalEmail } from '@kvartal/shared';
import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const goesWith = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');

/** Release 1.0.0 stored a domain as the browser had encoded it, and sign-in now decodes it. */
export async function decodeEmails(
  db: Kysely<{ users: { id: string; email: string } }>,
): Promise<void> {
  const encoded = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('email', 'like', '%xn--%')
    .execute();
  for (const { id, email } of encoded)
    await db
      .updateTable('users')
      .set({ email: canonicalEmail(email) })
      .where('id', '=', id)
      .execute();
}

export async function up(db: Kysely<unknown>): Promise<void> {
  const steps = [
    db.schema
      .createTable('stagedPhotos')
      .addColumn('listingId', 'integer', goesWith('listings.id'))
      .addColumn('name', 'text', required)
      .addColumn('stagedAt', 'bigint', required)
      .addPrimaryKeyConstraint('stagedPhotos_key', ['listingId', 'name']),
    db.schema
      .createTable('goneFavourites')
      .addColumn('userId', 'text', goesWith('users.id'))
      .addColumn('listingId', 'integer', required)
      .addColumn('priceAtSave', 'bigint', required)
      .addColumn('savedAt', 'bigint', required)
      .addColumn('dealType', 'text', required)
      .addColumn('propertyType', 'text', required)
      .addPrimaryKeyConstraint('goneFavourites_key', ['userId', 'listingId']),
    db.schema
      .createTable('hides')
      .addColumn('listingId', 'integer', (column) => goesWith('listings.id')(column).primaryKey())
      .addColumn('hiddenAt', 'bigint', required)
      .addColumn('stateBefore', 'text', required),
    db.schema
      .createIndex('listings_hidden')
      .on('listings')
      .column('id')
      .where(sql.ref('state'), '=', 'hidden'),
    db.schema
      .createTable('deletedSessions')
      .addColumn('tokenHash', 'text', (column) => column.notNull().primaryKey())
      .addColumn('expiresAt', 'bigint', required),
    db.schema
      .createTable('appleGrants')
      .addColumn('refreshToken', 'text', (column) => column.notNull().primaryKey())
      .addColumn('audience', 'text', required)
      .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null')),
    db.schema.createIndex('appleGrants_userId').on('appleGrants').column('userId'),
  ];
  for (const step of steps) await step.execute();
  await decodeEmails(db as Parameters<typeof decodeEmails>[0]);
}
