import { belongsTo, createIndex, mentions, primary, required } from '../columns.js'

export async function up (db, { sortedText }) {
  // `plan` and `courseware` are frozen as they were taught. `warmUp` lists the questions and words that its warm-up went over.
  await db.schema.createTable('taught_lessons')
    .addColumn('id', sortedText, primary)
    .addColumn('orgId', 'text', belongsTo('orgs'))
    .addColumn('lessonId', 'text', mentions('lessons'))
    .addColumn('bookId', 'text', mentions('books'))
    .addColumn('teacherId', 'text', mentions('users'))
    .addColumn('assignmentId', 'text', mentions('assignments'))
    .addColumn('title', 'text', required)
    .addColumn('plan', 'json')
    .addColumn('courseware', 'json', required)
    .addColumn('warmUp', 'json', required)
    .addColumn('reflection', 'text', required)
    .addColumn('taughtAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'taught_lessons', ['orgId', 'taughtAt'])
  await createIndex(db, 'taught_lessons', ['lessonId'])
}
