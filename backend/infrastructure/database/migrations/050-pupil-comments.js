import { belongsTo, createIndex, mentions, primary, required } from '../columns.js'

export async function up (db) {
  await db.schema.createTable('pupil_comments')
    .addColumn('id', 'text', primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('authorId', 'text', mentions('users'))
    .addColumn('body', 'text', required)
    .addColumn('createdAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'pupil_comments', ['userId', 'createdAt'])
}
