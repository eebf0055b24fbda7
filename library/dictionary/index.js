import Database from 'better-sqlite3'
import { wordKey } from '@reading/rules/words'
import { INDEX_FILE } from './paths.js'

let select

/** The entry for a word as it stands in a text, or null. */
export function lookUp (word) {
  select ??= new Database(INDEX_FILE, { readonly: true }).prepare('SELECT key AS word, base, phonetic, definition FROM words WHERE key = ?')
  return select.get(wordKey(word)) ?? null
}

/** The entries for these words, under their keys. Unknown words are left out. */
export const glossaryFor = words => Object.fromEntries([...new Set([...words].map(wordKey))].map(key => [key, lookUp(key)]).filter(([, entry]) => entry))
