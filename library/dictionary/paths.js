import { fileURLToPath } from 'node:url'

/** The index that build.js writes. */
export const INDEX_FILE = fileURLToPath(new URL('built/dictionary.sqlite', import.meta.url))
