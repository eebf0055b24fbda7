import { lock } from '../../infrastructure/database/transact.js'
import { catalogQuizId } from '../quizzes/saveQuiz.js'
import { booksHandedOut, handOut } from './handOut.js'
import { proposeBooks } from './proposals.js'

/** Taken before changing who has a class's assignments, so that a pupil who joins during a save misses nothing. */
export const lockAssignmentsOf = (context, orgId) => lock(context, `assignments:${orgId}`)

async function giveByLevel (context, assignment, userIds) {
  const org = await context.db.selectFrom('orgs').select(['id', 'parentId']).where('id', '=', assignment.orgId).executeTakeFirst()
  const proposed = [...await proposeBooks(context, org, userIds)].filter(([, bookId]) => bookId)
  const added = proposed.map(([, bookId]) => bookId)
  const pinned = assignment.minScore === null ? {} : Object.fromEntries(added.map(bookId => [bookId, catalogQuizId(bookId)]))
  const books = { bookIds: [...new Set([...assignment.bookIds, ...added])], quizIds: { ...pinned, ...assignment.quizIds } }
  await context.db.updateTable('assignments').set(books).where('id', '=', assignment.id).execute()
  await handOut(context, { ...assignment, ...books }, new Map(proposed.map(([userId, bookId]) => [userId, [bookId]])))
}

/** Gives pupils who have just joined a class the whole-class assignments that are not yet due. */
export async function giveOpenAssignments (context, orgId, userIds) {
  await lockAssignmentsOf(context, orgId)
  const assignments = await context.db.selectFrom('assignments').selectAll()
    .where('orgId', '=', orgId).where('dueAt', '>', context.clock.now()).where('wholeClass', '=', true).orderBy('dueAt').execute()
  for (const assignment of assignments) {
    const given = await booksHandedOut(context, assignment.id)
    const newcomers = userIds.filter(userId => !given.has(userId))
    if (assignment.byLevel) await giveByLevel(context, assignment, newcomers)
    else await handOut(context, assignment, new Map(newcomers.map(userId => [userId, assignment.bookIds])))
  }
}
