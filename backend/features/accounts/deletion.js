import { sql } from 'kysely'
import { transact } from '../../infrastructure/database/transact.js'
import { forgetAuthor } from '../lessons/forgetAuthor.js'
import { handOnOrgsOf } from '../orgs/staff.js'

/** The stored answers to other users' writes may name the user. */
const forgetAnswersAbout = ({ db }, userId) => db.deleteFrom('applied_writes')
  .where(sql`${sql.ref('action')} || cast(${sql.ref('answer')} as text)`, 'like', `%${userId}%`).execute()

/**
 * Removes a user for good. Foreign keys take their own records and tokens with them, and leave
 * their posts and what they made for a school without an author.
 */
export const deleteAccount = (context, userId) => transact(context, async context => {
  await handOnOrgsOf(context, userId)
  await forgetAuthor(context, userId)
  await context.db.deleteFrom('users').where('id', '=', userId).execute()
  await forgetAnswersAbout(context, userId)
  await context.files.remove(`recordings/${userId}`)
})
