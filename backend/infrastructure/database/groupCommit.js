import { CompiledQuery } from 'kysely'

const [SAVE, RELEASE, UNDO] = ['savepoint member', 'release member', 'rollback to member'].map(sql => CompiledQuery.raw(sql))

// Readers wait for a whole group, so it stays short.
const MOST_IN_A_GROUP = 64

/** Runs one member's work so that its failure undoes only itself. Resolves to the function that tells it the outcome. */
async function runMember (transaction, { work, resolve, reject }) {
  await transaction.executeQuery(SAVE)
  const tell = await Promise.resolve(transaction).then(work).then(result => () => resolve(result), async error => {
    // A full disk has already undone the whole group, and every member must hear why.
    await transaction.executeQuery(UNDO).catch(() => { throw error })
    return () => reject(error)
  })
  await transaction.executeQuery(RELEASE)
  return tell
}

async function commitGroup (db, members) {
  if (members.length === 1) return db.transaction().execute(members[0].work).then(members[0].resolve, members[0].reject)
  const outcomes = []
  try {
    await db.transaction().execute(async transaction => {
      for (const member of members) outcomes.push(await runMember(transaction, member))
    })
  } catch (error) {
    for (const { reject } of members) reject(error)
    return
  }
  for (const tell of outcomes) tell()
}

const gathering = new WeakMap()

/**
 * A transaction that shares its commit, and so its wait for the disk, with those asked for in the same turn
 * of the event loop. They run in order, each all or nothing, and none is answered before the commit.
 */
export const inSharedCommit = (db, work) => new Promise((resolve, reject) => {
  let members = gathering.get(db)
  if (!members || members.length === MOST_IN_A_GROUP) {
    gathering.set(db, members = [])
    setImmediate(() => {
      if (gathering.get(db) === members) gathering.delete(db)
      commitGroup(db, members)
    })
  }
  members.push({ work, resolve, reject })
})
