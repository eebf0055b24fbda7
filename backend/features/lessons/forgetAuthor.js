import { findUser } from '../accounts/users.js'
import { deleteLesson } from './lessons.js'

async function unsignPlans ({ db }, user) {
  const plans = await db.selectFrom('resources').innerJoin('lessons', 'lessons.id', 'lessonId').select(['resources.id', 'document', 'version'])
    .where('authorId', '=', user.id).where('kind', '=', 'lessonPlan').where('file', 'is', null).execute()
  const isSigned = ({ document }) => document.author.includes(user.displayName)
  const unsigned = ({ document }) => ({ ...document, author: document.author.replaceAll(user.displayName, '').trim() })
  for (const plan of plans) {
    if (isSigned(plan)) await db.updateTable('resources').set({ document: unsigned(plan), version: plan.version + 1 }).where('id', '=', plan.id).execute()
    const versions = await db.selectFrom('resource_versions').select(['version', 'document']).where('resourceId', '=', plan.id).execute()
    for (const earlier of versions.filter(isSigned)) {
      await db.updateTable('resource_versions').set({ document: unsigned(earlier) }).where('resourceId', '=', plan.id).where('version', '=', earlier.version).execute()
    }
  }
}

/** Before an account is deleted: its private lessons and their files go, and what it shared stays with the school, unsigned. */
export async function forgetAuthor (context, userId) {
  for (const { id } of await context.db.selectFrom('lessons').select('id').where('ownerId', '=', userId).execute()) await deleteLesson(context, id)
  await unsignPlans(context, await findUser(context, userId))
}
