export async function up (db) {
  await db.schema.alterTable('orgs').addColumn('numberPrefix', 'text').execute()
}
