import { defaultsTo } from '../columns.js'

export async function up (db) {
  await db.schema.alterTable('users').addColumn('uploadedBytes', 'bigint', defaultsTo(0)).execute()
}
