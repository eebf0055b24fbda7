import { belongsTo, createIndex, defaultsTo, mentions, primary, required } from '../columns.js'

export async function up (db) {
  // `createdAt` is when the pupil recorded it. `replacedAt` is set once a later take of that page is handed in to the same assignment.
  await db.schema.createTable('recordings')
    .addColumn('id', 'text', primary)
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('bookId', 'text', belongsTo('books'))
    .addColumn('pageIndex', 'integer', required)
    .addColumn('file', 'text', required)
    .addColumn('durationSec', 'integer', required)
    .addColumn('visibility', 'text', required)
    .addColumn('assignmentId', 'text', mentions('assignments'))
    .addColumn('createdAt', 'timestamptz', required)
    .addColumn('receivedAt', 'timestamptz', required)
    .addColumn('replacedAt', 'timestamptz')
    .addColumn('demoVoice', 'boolean', defaultsTo(false))
    .addColumn('markerId', 'text', mentions('users'))
    .addColumn('markedAt', 'timestamptz')
    .addColumn('returnedAt', 'timestamptz')
    .addColumn('comment', 'text')
    .addColumn('rubric', 'json')
    .addColumn('misread', 'json')
    .addColumn('accuracy', 'integer')
    .addColumn('wcpm', 'integer')
    .execute()
  await createIndex(db, 'recordings', ['userId', 'createdAt'])
  await createIndex(db, 'recordings', ['assignmentId', 'userId'])

  await db.schema.createTable('saved_comments')
    .addColumn('userId', 'text', column => belongsTo('users')(column).primaryKey())
    .addColumn('comments', 'json', required)
    .execute()
}
