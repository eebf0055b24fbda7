import { unzipSync } from 'fflate'
import { BookError } from './BookError.js'
import { asBuffer } from './disk.js'
import { LIMITS, megabytes } from './limits.js'

const DIRECTORY_ENTRY = Buffer.from('PK\x01\x02', 'latin1')
const FLAGS_OFFSET = 8

// fflate does not tell, and would inflate the cipher text.
const hasPassword = bytes => (bytes[asBuffer(bytes).lastIndexOf(DIRECTORY_ENTRY) + FLAGS_OFFSET] & 1) === 1

/**
 * A zip's wanted files by name, in memory. Its directory is checked first, and no file grows past the size given there.
 * @throws {BookError} `brokenZip`, `encrypted`, `tooManyEntries` or `tooLargeUnzipped`
 */
export function unzipWithinLimits (bytes, { wants = () => true, mostBytes = LIMITS.unzippedBytes } = {}) {
  let entries = 0
  let total = 0
  const measure = ({ originalSize, size }) => {
    if (++entries > LIMITS.entries) throw new BookError('tooManyEntries', { limit: LIMITS.entries })
    total += Math.max(originalSize, size)
    return false
  }
  try {
    unzipSync(bytes, { filter: measure })
    if (entries > 0 && hasPassword(bytes)) throw new BookError('encrypted')
    if (total > mostBytes) throw new BookError('tooLargeUnzipped', { size: megabytes(total), limit: megabytes(mostBytes) })
    return unzipSync(bytes, { filter: ({ name }) => wants(name) })
  } catch (error) {
    throw error instanceof BookError ? error : new BookError('brokenZip')
  }
}
