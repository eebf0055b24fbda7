// Each user's files on the phone. A file is named by its owner and a key, such as an API path.
import { Directory, File, Paths } from 'expo-file-system'

const folderOf = userId => new Directory(Paths.document, 'users', userId)

function fileOf (userId, key) {
  const folder = folderOf(userId)
  folder.create({ intermediates: true, idempotent: true })
  return new File(folder, key.replace(/[^\w.-]/g, character => `~${character.charCodeAt(0).toString(36)}`))
}

let partCount = 0

// A file appears whole or not at all, even if the app is closed halfway.
async function replace (userId, key, fill) {
  const part = new File(Paths.cache, `${Date.now()}-${partCount++}.part`)
  await fill(part)
  await part.move(fileOf(userId, key), { overwrite: true })
}

export async function readJson (userId, key) {
  const file = fileOf(userId, key)
  return file.exists ? file.json() : null
}

export const writeJson = (userId, key, value) => replace(userId, key, part => part.write(JSON.stringify(value)))

/** Downloads `url` into the user's files. */
export const download = (userId, key, { url, headers }) => replace(userId, key, part => File.downloadFileAsync(url, part, { headers }))

/** Copies what a recorder or picker made into the user's files. */
export const keepFile = (userId, key, uri) => replace(userId, key, part => new File(uri).copy(part))

export const hasFile = async (userId, key) => fileOf(userId, key).exists

/** An address for an image or a player, or null if the file is not here. */
export async function fileUri (userId, key) {
  const file = fileOf(userId, key)
  return file.exists ? file.uri : null
}

/** The file as a part of a FormData. */
export const formPart = async (userId, key) => fileOf(userId, key)

export async function removeFile (userId, key) {
  const file = fileOf(userId, key)
  if (file.exists) file.delete()
}

export async function removeAllFiles (userId) {
  const folder = folderOf(userId)
  if (folder.exists) folder.delete()
}
