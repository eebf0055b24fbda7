import { createIndex } from '../columns.js'

export async function up (db) {
  // It holds all that the dashboard asks of sessions, so their rows are never read.
  await createIndex(db, 'reading_sessions', ['userId', 'bookId', 'startedAt', 'seconds'])
}
