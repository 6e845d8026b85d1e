import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const unique = (column: ColumnDefinitionBuilder) => column.unique();
const goesWith = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');

const INDEXES = [
  ['sessions', 'userId'],
  ['sessions', 'expiresAt'],
  ['signInFailures', 'lastAt'],
  ['favourites', 'listingId'],
  ['savedSearches', 'userId'],
  ['reports', 'listingId'],
  ['reports', 'userId'],
  ['reports', 'state'],
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  const tables = [
    db.schema
      .createTable('users')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', unique)
      .addColumn('passwordHash', 'text')
      .addColumn('appleSubject', 'text', unique)
      .addColumn('displayName', 'text', required)
      .addColumn('phone', 'text')
      .addColumn('isModerator', 'integer', required)
      .addColumn('notifySavedSearches', 'integer', required)
      .addColumn('createdAt', 'bigint', required)
      .addColumn('resetCodeHash', 'text')
      .addColumn('resetExpiresAt', 'bigint'),
    db.schema
      .createTable('sessions')
      .addColumn('tokenHash', 'text', primary)
      .addColumn('userId', 'text', goesWith('users.id'))
      .addColumn('expiresAt', 'bigint', required),
    db.schema
      .createTable('devices')
      .addColumn('token', 'text', primary)
      .addColumn('platform', 'text', required)
      .addColumn('sessionHash', 'text', (column) =>
        goesWith('sessions.tokenHash')(column).unique(),
      ),
    db.schema
      .createTable('signInFailures')
      .addColumn('emailHash', 'text', primary)
      .addColumn('count', 'integer', required)
      .addColumn('lastAt', 'bigint', required),
    db.schema
      .createTable('favourites')
      .addColumn('userId', 'text', goesWith('users.id'))
      .addColumn('listingId', 'integer', goesWith('listings.id'))
      .addColumn('priceAtSave', 'bigint', required)
      .addColumn('savedAt', 'bigint', required)
      .addPrimaryKeyConstraint('favourites_key', ['userId', 'listingId']),
    db.schema
      .createTable('savedSearches')
      .addColumn('id', 'text', primary)
      .addColumn('userId', 'text', goesWith('users.id'))
      .addColumn('name', 'text', required)
      .addColumn('query', 'text', required)
      .addColumn('lastRunAt', 'bigint', required)
      .addColumn('createdAt', 'bigint', required),
    db.schema
      .createTable('reports')
      .addColumn('id', 'text', primary)
      .addColumn('listingId', 'integer', goesWith('listings.id'))
      .addColumn('userId', 'text', (column) => column.references('users.id'))
      .addColumn('reason', 'text', required)
      .addColumn('note', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    db.schema
      .createTable('ownListings')
      .addColumn('listingId', 'integer', (column) => goesWith('listings.id')(column).primaryKey())
      .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
      .addColumn('clientId', 'text')
      .addColumn('declaredSellerType', 'text', required)
      .addUniqueConstraint('ownListings_client', ['userId', 'clientId']),
    db.schema.createTable('photoSweeps').addColumn('listingId', 'integer', primary),
  ];
  for (const table of tables) await table.execute();
  for (const [table, column] of INDEXES) {
    await db.schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
}
