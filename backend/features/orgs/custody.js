// An org's teachers see a member's work, write to them and replace their card, so who may hold a child is decided here.
import { errors } from './errors.js'
import { taughtOrgIds } from './permissions.js'
import { findIssuedAccount, issuerIdOf } from './pupils.js'

/** Whether the user is in this class by its school's roster, and so cannot leave by a slip of the finger. */
export const isEnrolled = async (context, org, userId) =>
  org.type === 'class' && (await findIssuedAccount(context, userId))?.issuerId === issuerIdOf(org)

/** A query of the issued accounts in orgs that are neither their school's nor owned by one of its teachers. */
const strays = db => db.selectFrom('org_members').innerJoin('orgs', 'orgs.id', 'org_members.orgId')
  .innerJoin('issued_accounts as issued', 'issued.userId', 'org_members.userId').select(['org_members.orgId', 'org_members.userId'])
  .whereRef('issued.issuerId', '!=', eb => eb.fn.coalesce('orgs.parentId', 'orgs.id'))
  .where(({ not, exists }) => not(exists(db.selectFrom('org_members as staff').select('staff.userId')
    .whereRef('staff.orgId', '=', 'issued.issuerId').whereRef('staff.userId', '=', 'orgs.ownerId').where('staff.isStaff', '=', true))))

/** Refuses the write that has just put an issued account beyond its school's teachers. */
export async function assertWithinSchool ({ db }, orgId, userId) {
  if (await strays(db).where('orgs.id', '=', orgId).where('issued.userId', '=', userId).executeTakeFirst()) throw errors.outsideSchool()
}

/** Takes out of a user's own orgs the accounts of schools where that user does not teach. */
export const takeBackIssuedAccounts = ({ db }, ownerId) => db.deleteFrom('org_members')
  .where(eb => eb(eb.refTuple('orgId', 'userId'), 'in', strays(db).where('orgs.ownerId', '=', ownerId))).execute()

/**
 * Those of these pupils who have a class in the org's school, and no class or group that the user teaches.
 * Archived ones do not count, which is how pupils move up a year.
 * @returns {Promise<{ userId, className, joinedAt }[]>} a row for each of their classes
 */
export async function colleaguesPupilsAmong ({ db }, user, org, userIds) {
  if (!userIds.length) return []
  const places = db.selectFrom('org_members').innerJoin('orgs', 'orgs.id', 'orgId').select('userId')
    .where('userId', 'in', userIds).where('parentId', '=', issuerIdOf(org)).where('archivedAt', 'is', null)
  return places.select(['orgs.name as className', 'joinedAt']).where('type', '=', 'class')
    .where('userId', 'not in', places.where('orgId', 'in', taughtOrgIds(db, user.id))).orderBy('joinedAt').execute()
}
