import { sql } from 'kysely'
import { orgIdsOf } from '../orgs/belonging.js'
import { deleteLesson } from './lessons.js'

const bylineIn = column => sql`${sql.ref(column)} ->> 'author'`

/** The lessons that may be copies of the user's: their schools', their colleagues' and the catalog's. A namesake's own are not. */
const possibleCopies = (db, user) => db.selectFrom('lessons').select('id')
  .where(eb => eb.or([
    eb('state', '=', 'catalog'),
    eb('orgId', 'in', orgIdsOf(db, user.id)),
    eb('ownerId', 'in', db.selectFrom('org_members').select('userId').where('orgId', 'in', orgIdsOf(db, user.id)))
  ]))
  .where(eb => eb.not(eb.exists(eb.selectFrom('users').select('users.id').whereRef('users.id', '=', 'lessons.authorId').where('displayName', '=', user.displayName))))

// Co-authors stay. A byline without the user's present name may hold an earlier one.
const withoutName = (byline, { displayName }) => byline.includes(displayName) ? byline.replaceAll(displayName, '').trim() : ''

/** A plan holds its writer's name as text, and so do its earlier versions, its copies and the records of teaching it. */
async function unsignPlans ({ db }, user) {
  const own = db.selectFrom('lessons').select('id').where('authorId', '=', user.id)

  async function unsign ({ table, keys, column, belongsTo, also }) {
    const rows = await db.selectFrom(table).select([...keys, column]).where(bylineIn(column), '!=', '')
      .where(eb => eb.or([belongsTo(eb, own), eb.and([eb(bylineIn(column), '=', user.displayName), belongsTo(eb, possibleCopies(db, user))])])).execute()
    for (const { [column]: plan, ...key } of rows) {
      await db.updateTable(table).set(eb => ({ [column]: { ...plan, author: withoutName(plan.author, user) }, ...also?.(eb) })).where(eb => eb.and(key)).execute()
    }
  }

  const byLesson = (eb, lessons) => eb('lessonId', 'in', lessons)
  const byResource = (eb, lessons) => eb('resourceId', 'in', db.selectFrom('resources').select('id').where('lessonId', 'in', lessons))
  const byLessonOrTeacher = (eb, lessons) => eb.or([byLesson(eb, lessons), eb.and({ teacherId: user.id, lessonId: null })])
  // A new version keeps an open editor from saving the name back.
  await unsign({ table: 'resources', keys: ['id'], column: 'document', belongsTo: byLesson, also: eb => ({ version: eb('version', '+', 1) }) })
  await unsign({ table: 'resource_versions', keys: ['resourceId', 'version'], column: 'document', belongsTo: byResource })
  await unsign({ table: 'taught_lessons', keys: ['id'], column: 'plan', belongsTo: byLessonOrTeacher })
}

/** Before an account is deleted: its private lessons and their files go, and what it shared stays with the school, unsigned. */
export async function forgetAuthor (context, user) {
  await unsignPlans(context, user)
  for (const { id } of await context.db.selectFrom('lessons').select('id').where('ownerId', '=', user.id).execute()) await deleteLesson(context, id)
}
