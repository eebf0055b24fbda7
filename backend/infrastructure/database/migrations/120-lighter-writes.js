import { addMs, DAY_MS } from '@reading/rules/calendar'
import { belongsTo, createIndex, defaultsTo, required } from '../columns.js'

const COLUMNS = ['userId', 'key', 'action', 'answer', 'createdAt']

const isBrief = eb => eb.or([eb('action', 'like', 'PUT /shelf/%'), eb('action', '=', 'POST /sessions')])

/** It leaves out the page turns and reading times that are past being kept, which are most of the rows. */
async function copyAnswersOf (db, userId) {
  const own = db.selectFrom('applied_writes_before').where('userId', '=', userId)
  const { latest } = await own.select(eb => eb.fn.max('createdAt').as('latest')).executeTakeFirst()
  if (!latest) return
  const kept = own.select(COLUMNS).select(eb => isBrief(eb).as('isBrief'))
    .where(eb => eb.or([eb.not(isBrief(eb)), eb('createdAt', '>=', addMs(latest, -3 * DAY_MS))]))
  await db.insertInto('applied_writes').columns([...COLUMNS, 'isBrief']).expression(kept).execute()
}

/** The app's ids rise with time, so with the key first a crowd's writes go to one page of the index. */
async function orderAppliedWritesByKey (db) {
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
  await createIndex(db, 'applied_writes', ['isBrief', 'createdAt'])
  // One statement for a whole school's rows could pass the query timeout.
  for (const { id } of await db.selectFrom('users').select('id').execute()) await copyAnswersOf(db, id)
  await db.schema.dropTable('applied_writes_before').execute()
}

export async function up (db) {
  // Each index costs an attempt a page of the disk. This one finds a user's attempts on a book, a book's, and a quiz's by its book.
  for (const name of ['attempts_by_userId_bookId', 'attempts_by_quizId_userId']) await db.schema.dropIndex(name).execute()
  await createIndex(db, 'attempts', ['bookId', 'userId'])
  await orderAppliedWritesByKey(db)
}
