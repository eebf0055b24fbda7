import { existsSync } from 'node:fs'
import { copyFile, mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import pLimit from 'p-limit'
import { openContext } from '../context.js'
import { SQLITE_FILE } from '../database/open.js'
import { OperatorError } from '../errors.js'
import { createFileStore, flushFolder } from '../files.js'
import { digest } from '../secrets.js'
import { readCheckedManifest, writeManifest } from './manifest.js'
import { copyTables, describeTables, hasRows, inSnapshot } from './tables.js'

const FILES_AT_ONCE = 4

/** The server may delete a file or a folder at any moment. */
function unlessDeleted (error) {
  if (error.code !== 'ENOENT') throw error
}

/** Every stored file's key. A name that starts with a dot is a write in progress. */
async function * keysIn (root, folder = '') {
  for (const entry of await readdir(join(root, folder), { withFileTypes: true }).catch(unlessDeleted) ?? []) {
    if (entry.name.startsWith('.')) continue
    if (entry.isFile()) yield folder + entry.name
    else yield * keysIn(root, `${folder}${entry.name}/`)
  }
}

/** Copies the files that `checksums` lacks, and adds them to it. A key's content never changes. */
async function copyNewFiles (source, target, checksums) {
  const keys = []
  for await (const key of keysIn(source.root)) if (!checksums.has(key)) keys.push(key)
  await eachFile(keys, async key => {
    const data = await source.read(key).catch(unlessDeleted)
    if (!data) return
    await target.write(key, data)
    checksums.set(key, digest(data))
  })
}

/** It fails only once every copy has ended, so that none is still writing when the folder is cleared away. */
async function eachFile (keys, copy) {
  const limit = pLimit(FILES_AT_ONCE)
  const failures = []
  await Promise.all(keys.map(key => limit(() => failures.length || copy(key).catch(error => failures.push(error)))))
  if (failures.length) throw failures[0]
}

/** Runs `work` on a SQLite data folder, brought up to this release. */
async function inDataFolder (dataDir, work) {
  const context = await openContext({ dataDir })
  try {
    return await work(context, await describeTables(context))
  } finally {
    await context.close()
  }
}

async function inScratchFolder (parent, work) {
  await mkdir(parent, { recursive: true })
  const scratch = await mkdtemp(join(parent, '.unfinished-'))
  return work(scratch).finally(() => rm(scratch, { recursive: true, force: true }))
}

/**
 * Writes the database and files, as they are at one moment, to a new folder that appears whole or not at all.
 * Whichever database it comes from, a backup is a SQLite data folder with a manifest.
 * @returns {Promise<{ madeAt: string, rows: object, fileCount: number }>} `rows` counts each table
 */
export async function backUp (context, folder) {
  if (existsSync(folder)) throw new OperatorError(`${folder} already exists. Name a new folder.`)
  return inScratchFolder(dirname(folder), async scratch => {
    const checksums = new Map()
    const { madeAt, rows } = await inDataFolder(scratch, async (backup, tables) => {
      if (!await hasRows(context, tables)) throw new OperatorError('This database is empty. Check DATA_DIR and DATABASE_URL.')
      // Files are copied on both sides of the moment: before for those about to be deleted, after for those just added.
      await copyNewFiles(context.files, backup.files, checksums)
      return inSnapshot(context, async context => {
        const madeAt = context.clock.now()
        await copyNewFiles(context.files, backup.files, checksums)
        return { madeAt, rows: await copyTables(context, backup, tables) }
      })
    })
    await writeManifest(scratch, { madeAt, files: Object.fromEntries(checksums) })
    await rename(scratch, folder)
    await flushFolder(dirname(folder))
    return { madeAt, rows, fileCount: checksums.size }
  })
}

/** Fills an empty database of either kind, and its files folder, from a backup of this release or an earlier one. Resolves as `backUp` does. */
export async function restore (context, folder) {
  const { madeAt, files } = await readCheckedManifest(folder)
  return inScratchFolder(context.settings.dataDir, async scratch => {
    // It is the copy that gets migrated, so the backup stays as it was.
    await copyFile(join(folder, SQLITE_FILE), join(scratch, SQLITE_FILE))
    return inDataFolder(scratch, async (backup, tables) => {
      if (await hasRows(context, tables)) throw new OperatorError('This database is not empty. Nothing was changed. Set DATA_DIR to a new folder, or DATABASE_URL to a new database.')
      const saved = createFileStore(join(folder, 'files'))
      const keys = Object.keys(files)
      await eachFile(keys, async key => context.files.write(key, await saved.read(key)))
      return { madeAt, rows: await copyTables(backup, context, tables), fileCount: keys.length }
    })
  })
}
