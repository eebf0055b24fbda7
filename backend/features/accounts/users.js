import { randomUUID } from 'node:crypto'
import { startingAbility } from '@reading/rules/ability'
import { insertAll } from '../../infrastructure/database/insertAll.js'
import { transact } from '../../infrastructure/database/transact.js'
import { abilityHistory, addAbilityEvent, startHistories } from '../ability/history.js'
import { errors } from './errors.js'

const UNNAMED = { 'zh-Hans': '读者', en: 'Reader' }

export const findUser = ({ db }, id) => db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst()

/** @param {string} address As `normalizeAddress` spells it. */
export const findUserByAddress = ({ db }, address) => db.selectFrom('users').selectAll().where('address', '=', address).executeTakeFirst()

export const updateUser = ({ db }, id, changes) => db.updateTable('users').set(changes).where('id', '=', id).execute()

/**
 * Makes accounts, each from the same columns of `users`, and resolves to their ids in order. With a `role` one needs
 * no onboarding, and its ability starts at its grade. `consentBy` is whoever confirmed a guardian's consent.
 */
export const createUsers = (context, accounts) => transact(context, async context => {
  const createdAt = context.clock.now()
  const users = accounts.map(fields => ({
    id: randomUUID(), displayName: '', locale: 'zh-Hans', ability: startingAbility(fields.grade), consentAt: fields.consentBy && createdAt, createdAt, ...fields
  }))
  await insertAll(context, 'users', users)
  await startHistories(context, users.filter(user => user.role))
  return users.map(({ id }) => id)
})

/** Makes one account, and resolves to its row. */
export const createUser = async (context, fields) => findUser(context, ...await createUsers(context, [fields]))

const consentOf = ({ clock }, user) => ({ consentBy: user.id, consentAt: clock.now() })

async function onboard (context, user, { role, guardianConsent }) {
  const isChild = role === 'student' && user.grade !== null
  if (isChild && !guardianConsent) throw errors.consentNeeded()
  await updateUser(context, user.id, {
    role,
    displayName: user.displayName || `${UNNAMED[user.locale]} ${user.id.slice(0, 4)}`,
    ...(guardianConsent && consentOf(context, user))
  })
  const history = await abilityHistory(context, user.id)
  if (!history.length) await addAbilityEvent(context, user.id, { kind: 'start', value: startingAbility(user.grade) })
}

/** Changes a profile. The first change that names a role is onboarding, and the role is then fixed. An adult who takes a grade needs a guardian's consent. */
export const changeProfile = (context, userId, { role, guardianConsent, ...changes }) => transact(context, async context => {
  const before = await findUser(context, userId)
  if (before.role === 'student' && before.grade === null && changes.grade) {
    if (!guardianConsent) throw errors.consentNeeded()
    await updateUser(context, userId, consentOf(context, before))
  }
  if (Object.keys(changes).length) await updateUser(context, userId, changes)
  const user = await findUser(context, userId)
  if (!role || role === user.role) return user
  if (user.role) throw errors.roleFixed()
  await onboard(context, user, { role, guardianConsent })
  return findUser(context, userId)
})
