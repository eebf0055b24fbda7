import { join } from 'node:path'
import { Kysely } from 'kysely'
import { postgres } from './postgres.js'
import { sqlite } from './sqlite.js'

/** PostgreSQL at `databaseUrl`, or else SQLite in the data folder. Both take and give the same values. */
export function openDatabase ({ databaseUrl, dataDir }, { inMemory, onQuery } = {}) {
  const dialect = databaseUrl ? postgres(databaseUrl) : sqlite(inMemory ? ':memory:' : join(dataDir, 'reading.sqlite'))
  return { dialect, db: new Kysely({ dialect: dialect.kysely, log: onQuery }) }
}
