import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable('listings')
    .addColumn('probableAgency', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable('members').addColumn('liveFirm', 'text').execute();
  await db.schema
    .createIndex('membersByFirm')
    .on('members')
    .columns(['liveFirm', 'listingId'])
    .where(sql<boolean>`"liveFirm" is not null`)
    .execute();
  await db.schema.alterTable('agencyPhones').renameTo('agencyMarks').execute();
  await db.schema.alterTable('agencyMarks').renameColumn('phone', 'mark').execute();
}
