import { isSeatNumber } from '@reading/rules/schoolCodes'
import { pupilNumberKey } from '@reading/teaching/roster/pupil'
import { insertAll } from '../../infrastructure/database/insertAll.js'
import { lock, transact } from '../../infrastructure/database/transact.js'
import { createUsers, updateUser } from '../accounts/users.js'
import { addMembers } from '../orgs/members.js'
import { followClassGrade, issuerIdOf } from '../orgs/pupils.js'
import { errors } from './errors.js'

const isSameName = (a, b) => a.normalize('NFKC').toLowerCase() === b.normalize('NFKC').toLowerCase()

/** Many schools count from 1 in every class. A class's prefix makes such a number the school's: 7 becomes 301-7. */
const withPrefix = ({ numberPrefix }, number) => numberPrefix && isSeatNumber(number) ? `${numberPrefix}-${pupilNumberKey(number)}` : number

function statusOf (pupil, known) {
  if (!known) return 'new'
  if (!isSameName(pupil.displayName, known.displayName)) return 'conflict'
  return known.joinedAt ? 'unchanged' : 'joining'
}

/**
 * What importing would do to each pupil, matched by number: `new`, `unchanged`, `joining` from elsewhere
 * in the school, or a `conflict` with the `knownName` under that number.
 */
export async function compareRoster ({ db }, org, listed) {
  if (!listed.length) return []
  const pupils = listed.map(pupil => ({ ...pupil, number: withPrefix(org, pupil.number) }))
  const accounts = await db.selectFrom('issued_accounts as issued').innerJoin('users', 'users.id', 'issued.userId')
    .leftJoin('org_members', join => join.onRef('org_members.userId', '=', 'users.id').on('org_members.orgId', '=', org.id))
    .select(['users.id', 'users.displayName', 'issued.numberKey', 'org_members.joinedAt'])
    .where('issued.issuerId', '=', issuerIdOf(org)).where('issued.numberKey', 'in', pupils.map(pupil => pupilNumberKey(pupil.number))).execute()
  const byKey = new Map(accounts.map(account => [account.numberKey, account]))
  return pupils.map(pupil => {
    const known = byKey.get(pupilNumberKey(pupil.number))
    return { ...pupil, id: known?.id, knownName: known?.displayName, status: statusOf(pupil, known) }
  })
}

/** Makes each pupil's account, and gives them its `id`. */
async function issueAccounts (context, teacher, org, pupils) {
  const ids = await createUsers(context, pupils.map(({ displayName }) => ({ role: 'student', displayName, grade: org.grade, locale: teacher.locale, consentBy: teacher.id })))
  for (const [index, pupil] of pupils.entries()) pupil.id = ids[index]
  await insertAll(context, 'issued_accounts', pupils.map(({ id, number }) => ({ userId: id, issuerId: issuerIdOf(org), number, numberKey: pupilNumberKey(number) })))
}

/**
 * Puts `{ number, displayName }` pupils into a class, all or none, with `teacher` vouching for their guardians'
 * consent. A known number with another name stops it, unless that pupil's `replacesName` is the known name.
 */
export const importRoster = (context, teacher, org, pupils) => transact(context, async context => {
  await lock(context, `roster:${issuerIdOf(org)}`)
  const compared = await compareRoster(context, org, pupils)
  if (new Set(compared.map(({ number }) => pupilNumberKey(number))).size < compared.length) throw errors.repeatedNumber()
  const undecided = compared.find(pupil => pupil.status === 'conflict' && pupil.replacesName !== pupil.knownName)
  if (undecided) throw errors.numberTaken(undecided)

  const those = (...statuses) => compared.filter(pupil => statuses.includes(pupil.status))
  await issueAccounts(context, teacher, org, those('new'))
  for (const { id, displayName } of those('conflict')) await updateUser(context, id, { displayName })
  await addMembers(context, org.id, those('new', 'joining', 'conflict').map(({ id }) => id))
  await followClassGrade(context, org)
  return { created: those('new').length, unchanged: those('unchanged', 'joining').length, renamed: those('conflict').length, pupils: compared }
})
