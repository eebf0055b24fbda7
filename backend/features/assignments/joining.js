import { lock, transact } from '../../infrastructure/database/transact.js'
import { pupilMemberships } from '../orgs/pupils.js'
import { catalogQuizId } from '../quizzes/saveQuiz.js'
import { handOut } from './handOut.js'
import { proposeBooks } from './proposals.js'

/** Taken before changing who has a class's assignments, so that a pupil who joins during a save misses nothing. */
export const lockAssignmentsOf = (context, orgId) => lock(context, `assignments:${orgId}`)

async function giveByLevel (context, assignment, userId) {
  const org = await context.db.selectFrom('orgs').select(['id', 'parentId']).where('id', '=', assignment.orgId).executeTakeFirst()
  const bookId = (await proposeBooks(context, org, [userId])).get(userId)
  if (!bookId) return
  const pinned = assignment.minScore === null ? {} : { [bookId]: catalogQuizId(bookId) }
  const books = { bookIds: [...new Set([...assignment.bookIds, bookId])], quizIds: { ...pinned, ...assignment.quizIds } }
  await context.db.updateTable('assignments').set(books).where('id', '=', assignment.id).execute()
  await handOut(context, { ...assignment, ...books }, new Map([[userId, [bookId]]]))
}

/** Gives a pupil who has just joined a class its whole-class assignments that are not yet due. */
export const giveOpenAssignments = (context, orgId, userId) => transact(context, async context => {
  const { db, clock } = context
  await lockAssignmentsOf(context, orgId)
  const missing = await db.selectFrom('assignments').selectAll().where('orgId', '=', orgId).where('dueAt', '>', clock.now()).where('wholeClass', '=', true)
    .where('orgId', 'in', pupilMemberships(db).select('org_members.orgId').where('org_members.userId', '=', userId))
    .where('id', 'not in', db.selectFrom('submissions').select('assignmentId').where('userId', '=', userId)).orderBy('dueAt').execute()
  for (const assignment of missing) {
    if (assignment.byLevel) await giveByLevel(context, assignment, userId)
    else await handOut(context, assignment, new Map([[userId, assignment.bookIds]]))
  }
})
