import { belongsTo, createIndex, defaultsTo, mayBelongTo, mentions, primary, required } from '../columns.js'

export async function up (db, { serial }) {
  // With no assignment it reaches every attempt on the quiz. With no `correctIndex` it credits everyone.
  await db.schema.createTable('quiz_corrections')
    .addColumn('id', serial, primary)
    .addColumn('quizId', 'text', belongsTo('quizzes'))
    .addColumn('assignmentId', 'text', mayBelongTo('assignments'))
    .addColumn('wording', 'text', required)
    .addColumn('correctIndex', 'integer')
    .addColumn('lastVersion', 'integer')
    .addColumn('authorId', 'text', mentions('users'))
    .addColumn('createdAt', 'timestamptz', required)
    .execute()
  await createIndex(db, 'quiz_corrections', ['quizId'])

  await db.schema.alterTable('attempts').addColumn('correctedKey', 'json').execute()
  await createIndex(db, 'attempts', ['quizId'])
  await createIndex(db, 'submission_books', ['quizId'])

  // What a teacher entered for one pupil and book. `doneAt` is when the work counts as done.
  await db.schema.createTable('paper_entries')
    .addColumn('submissionId', 'text', belongsTo('submissions'))
    .addColumn('bookId', 'text', belongsTo('books'))
    .addColumn('isRead', 'boolean', defaultsTo(false))
    .addColumn('isHeard', 'boolean', defaultsTo(false))
    .addColumn('attemptId', 'text', mentions('attempts'))
    .addColumn('doneAt', 'timestamptz', required)
    .addColumn('receivedAt', 'timestamptz', required)
    .addColumn('enteredBy', 'text', mentions('users'))
    .addPrimaryKeyConstraint('paper_entries_key', ['submissionId', 'bookId'])
    .execute()
  await createIndex(db, 'paper_entries', ['attemptId'])
}
