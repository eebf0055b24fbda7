import { belongsTo, createIndex, defaultsTo, required } from '../columns.js'

/** The app's ids rise with time, so with the key first a crowd's writes go to one page of the index. */
async function orderAppliedWritesByKey (db) {
  const columns = ['userId', 'key', 'action', 'answer', 'createdAt']
  await db.schema.alterTable('applied_writes').renameTo('applied_writes_before').execute()
  await db.schema.createTable('applied_writes')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('key', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('answer', 'json', required)
    .addColumn('createdAt', 'timestamptz', required)
    .addColumn('isBrief', 'boolean', defaultsTo(false))
    .addPrimaryKeyConstraint('applied_writes_by_key', ['key', 'userId'])
    .execute()
  await db.insertInto('applied_writes').columns(columns).expression(db.selectFrom('applied_writes_before').select(columns)).execute()
  await db.schema.dropTable('applied_writes_before').execute()
  await createIndex(db, 'applied_writes', ['isBrief', 'createdAt'])
}

export async function up (db) {
  // Each index costs an attempt a page of the disk. This one finds a user's attempts on a book, a book's, and a quiz's by its book.
  for (const name of ['attempts_by_userId_bookId', 'attempts_by_quizId_userId']) await db.schema.dropIndex(name).execute()
  await createIndex(db, 'attempts', ['bookId', 'userId'])
  await orderAppliedWritesByKey(db)
}
