import { addDays, dayOf, mondayOf, streakOf, timeAt, weekOf } from '@reading/rules/calendar'
import { percentOf } from '@reading/rules/quiz'
import { abilityHistory } from '../ability/history.js'
import { summariesOf, toMinutes } from './summaries.js'

// "All" has a bound, so that one device with a wild clock cannot stretch the chart over decades.
const WEEKS_IN_RANGE = { '4w': 4, '12w': 12, all: 15 * 52 }

function mondaysIn (range, today, firstActiveDay = today) {
  const current = mondayOf(today)
  const first = range === 'all' ? mondayOf(firstActiveDay) : ''
  const mondays = [current]
  while (mondays.length < WEEKS_IN_RANGE[range] && mondays[0] > first) mondays.unshift(addDays(mondays[0], -7))
  return mondays
}

async function weeksOf ({ db, settings: { timeZone } }, userId, mondays, since) {
  const weeks = new Map(mondays.map(weekStart => [weekStart, { weekStart, words: 0, books: 0, seconds: 0, correct: 0, asked: 0 }]))
  async function addUp (query, timeColumn) {
    const rows = await query.select(`${timeColumn} as at`).where('userId', '=', userId).where(timeColumn, '>=', since).execute()
    for (const { at, ...amounts } of rows) {
      const week = weeks.get(weekOf(at, timeZone))
      if (week) for (const name in amounts) week[name] += amounts[name]
    }
  }
  await addUp(db.selectFrom('shelf_items').select(eb => ['wordsCredited as words', eb.lit(1).as('books')]), 'finishedAt')
  await addUp(db.selectFrom('attempts').select(['correctCount as correct', 'questionCount as asked']).where('isFirst', '=', true), 'finishedAt')
  await addUp(db.selectFrom('reading_sessions').select('seconds'), 'startedAt')
  return [...weeks.values()].map(week => ({ ...week, minutes: toMinutes(week.seconds), accuracy: percentOf(week.correct, week.asked) }))
}

/** The line opens with the ability that the range began at. */
function abilitySince (events, since) {
  const before = events.findLast(event => event.at < since)
  return [...(before ? [{ at: since, ability: before.ability }] : []), ...events.filter(event => event.at >= since)]
}

/** A reader's Stats. The range limits the charts, `weeks` and `abilityHistory`, and not the headline figures. */
export async function statsOf (context, userId, range) {
  const { db, clock, settings: { timeZone } } = context
  const today = dayOf(clock.now(), timeZone)
  const activeDays = (await db.selectFrom('active_days').select('day').where('userId', '=', userId).orderBy('day').execute()).map(row => row.day)
  const mondays = mondaysIn(range, today, activeDays[0])
  const since = timeAt({ day: mondays[0] }, timeZone)
  const events = await abilityHistory(context, userId)
  return {
    ...(await summariesOf(context, [userId])).get(userId),
    streak: streakOf(activeDays, today),
    abilityHistory: range === 'all' ? events : abilitySince(events, since),
    weeks: await weeksOf(context, userId, mondays, since)
  }
}
