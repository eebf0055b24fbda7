import { later, timeAt, weekOf } from '@reading/rules/calendar'
import { percentOf } from '@reading/rules/quiz'

export const toMinutes = seconds => Math.round(seconds / 60)

const byUser = rows => new Map(rows.map(row => [row.userId, row]))

/**
 * Each reader's headline figures, in three queries however many they are. "Weekly" is this week, from Monday.
 * @returns {Promise<Map<string, { weeklyWords, totalWords, booksFinished, weeklyMinutes, accuracy, lastActiveAt }>>}
 */
export async function summariesOf ({ db, clock, settings: { timeZone } }, userIds) {
  if (!userIds.length) return new Map()
  const monday = timeAt({ day: weekOf(clock.now(), timeZone) }, timeZone)
  const totalsFrom = async (table, columns) =>
    byUser(await db.selectFrom(table).select(({ fn }) => ['userId', ...columns(fn)]).where('userId', 'in', userIds).groupBy('userId').execute())

  const shelves = await totalsFrom('shelf_items', fn => [
    fn.sum('wordsCredited').filterWhere('finishedAt', '>=', monday).as('weeklyWords'),
    fn.sum('wordsCredited').as('totalWords'),
    fn.count('finishedAt').as('booksFinished'),
    fn.max('updatedAt').filterWhere('status', '!=', 'want').as('lastAt')
  ])
  const attempts = await totalsFrom('attempts', fn => [
    fn.sum('correctCount').filterWhere('isFirst', '=', true).as('correct'),
    fn.sum('questionCount').filterWhere('isFirst', '=', true).as('asked'),
    fn.max('finishedAt').as('lastAt')
  ])
  // Sessions are the most numerous rows, and no figure needs the old ones.
  const own = eb => eb.selectFrom('reading_sessions').whereRef('userId', '=', 'users.id')
  const sessions = byUser(await db.selectFrom('users').where('id', 'in', userIds).select(eb => [
    'id as userId',
    own(eb).select(eb.fn.sum('seconds').as('total')).where('startedAt', '>=', monday).as('weeklySeconds'),
    own(eb).select(eb.fn.max('startedAt').as('last')).as('lastAt')
  ]).execute())

  return new Map(userIds.map(id => {
    const [shelf, quizzes, time] = [shelves, attempts, sessions].map(totals => totals.get(id) ?? {})
    return [id, {
      weeklyWords: shelf.weeklyWords ?? 0,
      totalWords: shelf.totalWords ?? 0,
      booksFinished: shelf.booksFinished ?? 0,
      weeklyMinutes: toMinutes(time.weeklySeconds ?? 0),
      accuracy: percentOf(quizzes.correct, quizzes.asked),
      lastActiveAt: [shelf.lastAt, quizzes.lastAt, time.lastAt].filter(Boolean).reduce(later, null)
    }]
  }))
}
