import { restore } from '../../infrastructure/backup/backup.js'
import { describeBackup } from '../taskInput.js'
import { typedPath } from '../typedPath.js'

export const task = {
  description: 'Fill an empty database, SQLite or PostgreSQL, and its files from a backup. Start the server afterwards',
  arguments: { '<folder>': 'a folder that backup made' },
  run: async (context, { folder }) => `Restored ${describeBackup(await restore(context, typedPath(folder)))}`
}
