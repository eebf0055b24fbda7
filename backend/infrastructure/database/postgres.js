import { PostgresDialect, sql } from 'kysely'
import pg from 'pg'
import { toStored } from './values.js'

const { INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins
const parseTime = pg.types.getTypeParser(TIMESTAMPTZ)
const READERS = { [INT8]: Number, [NUMERIC]: Number, [TIMESTAMPTZ]: text => parseTime(text).toISOString() }

class Client extends pg.Client {
  query (text, values, callback) {
    return super.query(text, values?.map(toStored), callback)
  }
}

function createPool (connectionString) {
  const pool = new pg.Pool({
    Client,
    connectionString,
    connectionTimeoutMillis: 15_000,
    types: { getTypeParser: (id, format) => READERS[id] ?? pg.types.getTypeParser(id, format) }
  })
  // A lost connection fails its own query. Unheard, the same event would end the process.
  const ignore = () => {}
  return pool.on('error', ignore).on('connect', client => client.on('error', ignore))
}

export const postgres = url => ({
  name: 'postgres',
  kysely: new PostgresDialect({ pool: createPool(url) }),
  types: { sortedText: sql`text collate "C"`, serial: 'bigserial' },
  lock: (db, name) => sql`select pg_advisory_xact_lock(hashtextextended(current_schema() || ${name}, 0))`.execute(db)
})
