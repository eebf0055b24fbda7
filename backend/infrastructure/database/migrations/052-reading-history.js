// Each holds all that the dashboard asks of its table, in order of time, so years of history cost little more than a term.
const INDEXES = {
  shelf_items: ['userId', 'finishedAt', 'wordsCredited', 'status', 'updatedAt'],
  attempts: ['userId', 'finishedAt', 'isFirst', 'correctCount', 'questionCount', 'bookLevel'],
  reading_sessions: ['userId', 'startedAt', 'seconds']
}

export async function up (db) {
  for (const [table, columns] of Object.entries(INDEXES)) await db.schema.createIndex(`${table}_in_time`).on(table).columns(columns).execute()
}
