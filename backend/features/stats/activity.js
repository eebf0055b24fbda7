import { dayOf } from '@reading/rules/calendar'
import { LIMITS } from '@reading/rules/limits'
import { preparedQuery } from '../../infrastructure/database/preparedQuery.js'

const insertDay = preparedQuery((db, { userId, day }) => db.insertInto('active_days').values({ userId, day }).onConflict(conflict => conflict.doNothing()))

/** Counts the day of `at` toward the user's streak. */
export const markActive = (context, userId, at) => insertDay(context, { userId, day: dayOf(at, context.settings.timeZone) })

/** Stores time spent in a book, which gives minutes and adds no words. A reader left open all night counts up to the limit. */
export async function recordSession (context, { id, userId, bookId, seconds, startedAt }) {
  await context.db.insertInto('reading_sessions')
    .values({ id, userId, bookId, seconds: Math.round(Math.min(seconds, LIMITS.sessionSeconds)), startedAt })
    .onConflict(conflict => conflict.doNothing()).execute()
  await markActive(context, userId, startedAt)
}
