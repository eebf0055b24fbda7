import { getRandomValues } from 'expo-crypto'
import { v7 } from 'uuid'

/** A UUID that starts with the time, so that the server adds it at the end of its indexes. */
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) })
