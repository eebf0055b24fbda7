import { belongsTo, required } from '../columns.js'

export async function up (db) {
  // The row is also the reader's one word credit for the book: `wordsCredited`, dated `finishedAt`.
  await db.schema.createTable('shelf_items')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('bookId', 'text', belongsTo('books'))
    .addColumn('status', 'text', required)
    .addColumn('pageIndex', 'integer', required)
    .addColumn('pageAt', 'timestamptz')
    .addColumn('audioPositionSec', 'integer', required)
    .addColumn('audioAt', 'timestamptz')
    .addColumn('lastPageAt', 'timestamptz')
    .addColumn('lastPageReceivedAt', 'timestamptz')
    .addColumn('finishedAt', 'timestamptz')
    .addColumn('wordsCredited', 'integer', required)
    .addColumn('updatedAt', 'timestamptz', required)
    .addPrimaryKeyConstraint('shelf_items_key', ['userId', 'bookId'])
    .execute()

  await db.schema.createTable('reading_sessions')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('id', 'text', required)
    .addColumn('bookId', 'text', belongsTo('books'))
    .addColumn('seconds', 'integer', required)
    .addColumn('wordsRead', 'integer', required)
    .addColumn('startedAt', 'timestamptz', required)
    .addPrimaryKeyConstraint('reading_sessions_key', ['userId', 'id'])
    .execute()

  await db.schema.createTable('active_days')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('day', 'text', required)
    .addPrimaryKeyConstraint('active_days_key', ['userId', 'day'])
    .execute()
}
