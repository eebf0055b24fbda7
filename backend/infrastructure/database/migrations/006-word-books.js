import { belongsTo, defaultsTo, required } from '../columns.js'

// Deleted books and words stay as marks, so that an older write from another device cannot bring them back.
export async function up (db, { sortedText }) {
  await db.schema.createTable('word_books')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('id', sortedText, required)
    .addColumn('name', 'text')
    .addColumn('deleted', 'boolean', defaultsTo(false))
    .addColumn('createdAt', 'timestamptz', required)
    .addColumn('updatedAt', 'timestamptz', required)
    .addPrimaryKeyConstraint('word_books_key', ['userId', 'id'])
    .execute()

  await db.schema.createTable('word_entries')
    .addColumn('userId', 'text', belongsTo('users'))
    .addColumn('wordBookId', 'text', required)
    .addColumn('word', sortedText, required)
    .addColumn('definition', 'text', required)
    .addColumn('phonetic', 'text')
    .addColumn('known', 'boolean', required)
    .addColumn('deleted', 'boolean', required)
    .addColumn('createdAt', 'timestamptz', required)
    .addColumn('updatedAt', 'timestamptz', required)
    .addPrimaryKeyConstraint('word_entries_key', ['userId', 'wordBookId', 'word'])
    .execute()
}
