import { transact } from '../../infrastructure/database/transact.js'
import { errors } from './errors.js'
import { addMember, dropMember, expelMember, findMember, getMember, isEnrolled } from './members.js'
import { updateOrg } from './orgs.js'
import { TEACHING_ROLES } from './pupils.js'

async function setStaff (context, orgId, userId) {
  await addMember(context, orgId, userId, { isStaff: true })
  await context.db.updateTable('org_members').set({ isStaff: true, joinedAt: context.clock.now() })
    .where(eb => eb.and({ orgId, userId, isStaff: false })).execute()
}

/**
 * Makes a teacher of somebody who entered the org's code, or of one of its school's teachers. Whoever
 * teaches in a school's class is on the school's staff, which only the school's owner adds to.
 */
export async function addStaff (context, user, org, userId) {
  const inSchool = org.parentId && await findMember(context, org.parentId, userId)
  const member = inSchool?.isStaff ? inSchool : await getMember(context, org.id, userId)
  if (!TEACHING_ROLES.includes(member.role)) throw errors.notATeacher()
  if (org.parentId && !inSchool?.isStaff) {
    if (org.schoolOwnerId !== user.id) throw errors.notSchoolStaff()
    await setStaff(context, org.parentId, userId)
  }
  await setStaff(context, org.id, userId)
}

/** Gives an org to its longest-serving other teacher, else to its school's owner, else archives it. */
async function handOn (context, { id, ownerId, parentId, archivedAt }) {
  const { db, clock } = context
  const teacher = await db.selectFrom('org_members').select('userId as id').where('orgId', '=', id).where('isStaff', '=', true)
    .where('userId', '!=', ownerId).orderBy('joinedAt').orderBy('userId').executeTakeFirst()
  const school = parentId && await db.selectFrom('orgs').select('ownerId').where('id', '=', parentId).executeTakeFirst()
  const heirId = teacher?.id ?? school?.ownerId
  if (!heirId) return updateOrg(context, id, { ownerId: null, archivedAt: archivedAt ?? clock.now() })
  await setStaff(context, id, heirId)
  await updateOrg(context, id, { ownerId: heirId })
}

/** Hands on or archives every org that a user owns. Call it before deleting their account. Pupils keep their work. */
export const handOnOrgsOf = (context, userId) => transact(context, async context => {
  // Schools come first, so that a class can pass to its school's new owner.
  const owned = await context.db.selectFrom('orgs').selectAll().where('ownerId', '=', userId).orderBy('parentId', order => order.asc().nullsFirst()).execute()
  for (const org of owned) await handOn(context, org)
})

/** A teacher who leaves a school leaves its classes and groups too. */
async function removeFromClasses (context, schoolId, userId, remove) {
  const classes = await context.db.selectFrom('orgs').innerJoin('org_members', 'orgId', 'orgs.id').selectAll('orgs')
    .where(eb => eb.and({ parentId: schoolId, userId })).execute()
  for (const org of classes) {
    if (org.ownerId === userId) await handOn(context, org)
    await remove(context, org.id, userId)
  }
}

/** A school's accounts may join its teachers' own groups, and leave them when the teacher leaves the school. */
async function takeBackIssuedAccounts (context, issuerId, teacherId) {
  const joined = await context.db.selectFrom('org_members').innerJoin('orgs', 'orgs.id', 'orgId')
    .innerJoin('issued_accounts as issued', 'issued.userId', 'org_members.userId').select(['orgId', 'issued.userId'])
    .where(eb => eb.and({ issuerId, ownerId: teacherId })).where(eb => eb(eb.fn.coalesce('parentId', 'orgs.id'), '!=', issuerId)).execute()
  for (const { orgId, userId } of joined) await dropMember(context, orgId, userId)
}

/** A member leaves, a teacher removes a pupil, or the owner removes a teacher. */
export async function removeMember (context, user, org, userId) {
  const isLeaving = userId === user.id
  if (!isLeaving && !org.isStaff) throw errors.notStaff()
  const member = await getMember(context, org.id, userId)
  if (!isLeaving && member.isStaff && !org.isOwner) throw errors.notOwner()
  if (userId === org.ownerId) throw errors.ownerStays()
  if (isLeaving && await isEnrolled(context, org, userId)) throw errors.enrolled()

  const remove = isLeaving ? dropMember : expelMember
  if (member.isStaff) {
    await removeFromClasses(context, org.id, userId, remove)
    await takeBackIssuedAccounts(context, org.id, userId)
  }
  await remove(context, org.id, userId)
}
