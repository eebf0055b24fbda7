/**
 * Runs `work` with a context whose `db` is a transaction, joining the current one if there is one.
 * Name that parameter `context` too: on SQLite, the outer `db` would wait for the transaction forever.
 */
export const transact = (context, work) => context.db.isTransaction
  ? work(context)
  : context.dialect.transaction(context.db, db => work({ ...context, db, heldLocks: new Set() }))

/** Makes other transactions that take the same named lock wait until this one ends. */
export async function lock (context, name) {
  const { dialect, heldLocks } = context
  if (heldLocks.has(name)) return
  await dialect.lock(context, { name })
  heldLocks.add(name)
}

/** Taken before changing a user's records. A route's write already holds its own user's. */
export const lockUser = (context, userId) => lock(context, `user:${userId}`)
