import { backUp } from '../../infrastructure/backup/backup.js'
import { describeBackup } from '../taskInput.js'
import { typedPath } from '../typedPath.js'

export const task = {
  description: 'Copy the database and files, as they are now, to a new folder',
  arguments: { '<folder>': 'where the backup goes; it must not exist yet' },
  run: async (context, { folder }) => `Backed up ${describeBackup(await backUp(context, typedPath(folder)))}`
}
