// The browser's twin of files.js, on IndexedDB.
import { del, delMany, get, keys, set } from 'idb-keyval'

const nameOf = (userId, key) => `${userId}:${key}`
const objectUrls = new Map()

export const readJson = async (userId, key) => await get(nameOf(userId, key)) ?? null

export const writeJson = (userId, key, value) => set(nameOf(userId, key), value)

export async function download (userId, key, { url, headers }) {
  // The browser's own cache is shared by every child who uses the device.
  const response = await fetch(url, { headers, cache: 'no-store' })
  if (!response.ok) throw new Error(`The download failed with status ${response.status}`)
  await set(nameOf(userId, key), await response.blob())
}

export const keepFile = (userId, key, uri) => download(userId, key, { url: uri })

export const hasFile = async (userId, key) => await get(nameOf(userId, key)) !== undefined

export async function fileUri (userId, key) {
  const name = nameOf(userId, key)
  if (!objectUrls.has(name)) {
    const blob = await get(name)
    if (!blob) return null
    objectUrls.set(name, URL.createObjectURL(blob))
  }
  return objectUrls.get(name)
}

export const formPart = (userId, key) => get(nameOf(userId, key))

export function removeFile (userId, key) {
  const name = nameOf(userId, key)
  URL.revokeObjectURL(objectUrls.get(name))
  objectUrls.delete(name)
  return del(name)
}

export const removeAllFiles = async userId => delMany((await keys()).filter(name => name.startsWith(nameOf(userId, ''))))
