// Copies SQLite's log into the database file, beside the server's writes. It waits for nobody and holds up nobody.
import { parentPort, workerData } from 'node:worker_threads'
import Database from 'better-sqlite3'

const EVERY_MS = 200

const database = new Database(workerData.path, { fileMustExist: true })
const timer = setInterval(() => {
  try {
    database.pragma('wal_checkpoint(passive)')
  } catch {
    // On a full disk, say, the log still holds everything, and the next write reports the fault.
  }
}, EVERY_MS)

parentPort.once('message', () => {
  clearInterval(timer)
  database.close()
})
