import { addMs, DAY_MS } from '@reading/rules/calendar'
import { preparedInsert, preparedQuery } from './database/preparedQuery.js'
import { lockUser, transact } from './database/transact.js'
import { commonErrors } from './errors.js'

const REMEMBERED_MS = 90 * DAY_MS

const selectApplied = preparedQuery((db, { userId, key }) => db.selectFrom('applied_writes').select(['action', 'answer'])
  .where('userId', '=', userId).where('key', '=', key))
const insertApplied = preparedInsert('applied_writes')

/**
 * Runs a user's write in one transaction, after that user's other writes. With a `key` it is applied
 * once: its answer is stored in the same transaction and given again to any repeat of the `action`.
 */
export const writeOnce = (context, { userId, key, action }, write) => transact(context, async context => {
  await lockUser(context, userId)
  if (!key) return write(context)

  const [applied] = await selectApplied(context, { userId, key })
  if (applied && applied.action !== action) throw commonErrors.conflict()
  if (applied) return applied.answer

  const answer = await write(context)
  await insertApplied(context, { userId, key, action, answer, createdAt: context.clock.now() })
  return answer
})

export const forgetOldWrites = ({ db, clock }) => db.deleteFrom('applied_writes').where('createdAt', '<', addMs(clock.now(), -REMEMBERED_MS)).execute()
