import { createIndex } from '../columns.js'

// Deleting an account looks for every row that names it. Most rows name nobody, and those cost these indexes nothing.
const NAMING_A_USER = {
  users: 'consentBy',
  attempts: 'enteredBy',
  ability_events: 'authorId',
  assignments: 'authorId',
  recordings: 'markerId',
  paper_entries: 'enteredBy',
  pupil_comments: 'authorId',
  resources: 'editorId',
  resource_versions: 'editorId',
  taught_lessons: 'teacherId',
  post_likes: 'userId'
}

export async function up (db) {
  // SQLite took these two to be selective, and so walked the whole catalog, or a whole school's attempts for each pupil.
  for (const name of ['books_by_orgId', 'attempts_by_quizId']) await db.schema.dropIndex(name).execute()
  await createIndex(db, 'attempts', ['quizId', 'userId'])

  for (const [table, column] of [...Object.entries(NAMING_A_USER), ['books', 'pack'], ['books', 'orgId']]) {
    await db.schema.createIndex(`${table}_with_${column}`).on(table).column(column).where(column, 'is not', null).execute()
  }
}
