export async function up (db) {
  await db.schema.alterTable('tokens').addColumn('usedAt', 'timestamptz').execute()
}
