import { randomBytes } from 'node:crypto'
import { preparedQuery } from './database/preparedQuery.js'
import { digest } from './secrets.js'

const selectOwner = preparedQuery((db, { hash }) => db.selectFrom('tokens').innerJoin('users', 'users.id', 'tokens.userId')
  .selectAll('users').select(['tokens.hash as tokenHash', 'tokens.source as tokenSource', 'tokens.createdAt as signedInAt'])
  .where('tokens.hash', '=', hash).where('users.deleted', '=', false))

/** Makes a bearer token and keeps only its hash. `source` says how the user signed in. */
export async function issueToken ({ db, clock }, userId, source) {
  const token = randomBytes(32).toString('base64url')
  await db.insertInto('tokens').values({ hash: digest(token), userId, source, createdAt: clock.now() }).execute()
  return token
}

/** The token's user, with `tokenHash`, `tokenSource` and `signedInAt`, or undefined. */
export const findTokenOwner = async (context, token) => (await selectOwner(context, { hash: digest(token) }))[0]

/** Ends a user's tokens: all of them, or only the one with `hash`, those from `source` or those but `exceptHash`. */
export const endTokens = ({ db }, userId, { hash, source, exceptHash } = {}) => db.deleteFrom('tokens')
  .where(eb => eb.and({ userId, hash, source }))
  .$if(Boolean(exceptHash), query => query.where('hash', '!=', exceptHash))
  .execute()
