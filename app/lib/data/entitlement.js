import { readJson, writeJson } from '../device/files'
import { callAs } from './api'
import { now } from './clock'

const KEY = 'entitlement'
const KEPT_FOR_MS = 72 * 60 * 60 * 1000
const CLOCK_SLACK_MS = 5 * 60 * 1000

/** Asks the server what the user may open, and keeps the answer for when it cannot be asked. */
export async function checkEntitlement (userId) {
  const entitlement = await callAs(userId, 'GET', '/entitlement')
  const time = now().getTime()
  await writeJson(userId, KEY, { entitlement, checkedAt: time, latestSeen: time })
  return entitlement
}

/** The last answer, or null after 72 hours or once the clock has gone back. Only a new check renews it. */
export async function keptEntitlement (userId) {
  const kept = await readJson(userId, KEY)
  if (!kept) return null
  const time = now().getTime()
  const latestSeen = Math.max(time, kept.latestSeen)
  await writeJson(userId, KEY, { ...kept, latestSeen })
  if (latestSeen - time > CLOCK_SLACK_MS || latestSeen - kept.checkedAt > KEPT_FOR_MS) return null
  const { entitlement } = kept
  return { ...entitlement, memberActive: entitlement.memberActive && Date.parse(entitlement.memberUntil) > latestSeen }
}

/** Whether a copy on the device may be opened while the server cannot be asked. */
export async function mayOpenOffline (userId, { memberOnly, pack }) {
  if (!memberOnly) return true
  const entitlement = await keptEntitlement(userId)
  return Boolean(entitlement && (entitlement.memberActive || entitlement.packs.includes(pack)))
}
