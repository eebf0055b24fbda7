import { BookError } from '@reading/library/BookError'
import { findBooks } from '@reading/library/findBooks'
import { openBook } from '@reading/library/readBook'
import { rulesStamp } from '@reading/library/rulesStamp'
import { bookFolder, saveBook } from './saveBook.js'

const SHOWN = ['id', 'title', 'author', 'level', 'wordCount', 'pageCount']

// A stored fingerprint lets a file be recognised without being read, wherever it has moved to.
const writeFingerprint = ({ contentHash, rules, form, count, key }) => [contentHash, rules, form, count, key].join(':')

function readFingerprint (fingerprint) {
  const [contentHash, rules, form, count, key] = fingerprint.split(':')
  return { contentHash, rules, form, count: Number(count), key }
}

/** The catalog's books, by the content that each came from. */
async function loadKnown ({ db }) {
  const byId = new Map()
  const byContent = new Map()
  const remember = book => {
    const entry = { ...book, ...readFingerprint(book.fingerprint) }
    byContent.get(byId.get(book.id)?.contentHash)?.delete(book.id)
    byId.set(book.id, entry)
    byContent.set(entry.contentHash, (byContent.get(entry.contentHash) ?? new Map()).set(book.id, entry))
  }
  const books = await db.selectFrom('books').select([...SHOWN, 'fingerprint', 'cover']).where('orgId', 'is', null).execute()
  books.forEach(remember)
  return { remember, from: contentHash => [...byContent.get(contentHash)?.values() ?? []] }
}

/** The books that this very file gave under today's rules, if all of them are still there. */
async function upToDate ({ files }, books, { rules, split }) {
  const current = books.filter(book => book.rules === rules)
  const wanted = current.filter(({ form }) => form === 'single' || form === (split ? 'tale' : 'collection'))
  const [first] = wanted
  if (!first || wanted.length < first.count) return null
  return first.cover && !(await files.list(bookFolder(first.id))).includes(first.cover) ? null : wanted
}

const shown = book => Object.fromEntries(SHOWN.map(name => [name, book[name] ?? null]))

const failureOf = error => ({ status: error.isSkip ? 'skipped' : 'failed', ...shown({}), error: error.message, code: error.code, messages: error.messages })

/** A fault of our own in reading one file should not stop the others. */
async function reading (work) {
  try {
    return await work()
  } catch (error) {
    throw error instanceof BookError ? error : new BookError('unexpected', { cause: error.message })
  }
}

async function importFile (context, path, { known, rules, split }) {
  const { contentHash, read } = await reading(() => openBook(path, { split }))
  const earlier = known.from(contentHash)
  const unchanged = await upToDate(context, earlier, { rules, split })
  if (unchanged) return unchanged.map(book => ({ status: 'unchanged', ...shown(book), error: null }))

  const records = await reading(read)
  const results = []
  for (const record of records) {
    const key = (record.form !== 'tale' && earlier.find(book => book.form !== 'tale')?.key) || record.key
    const fingerprint = writeFingerprint({ contentHash, rules, form: record.form, count: records.length, key })
    const { status, id } = await saveBook(context, { ...record, key, fingerprint })
    const book = shown({ ...record, id, pageCount: record.pages.length })
    known.remember({ ...book, fingerprint })
    results.push({ status, ...book, error: null, warnings: record.warnings })
  }
  return results
}

/**
 * Imports the books in files and folders into the catalog. A file that fails does not stop the rest.
 * @param {object} [options]
 * @param {boolean} [options.split] A collection comes in as its tales.
 * @param {(result: object) => void} [options.onResult] Called for each book and each other file.
 * @param {(done: number, total: number) => void} [options.onProgress] Counts book files.
 * @returns {Promise<object[]>} each `{ file, status, id, title, author, level, wordCount, pageCount, error }`;
 *   `error` is in English, and comes with its `code` and its `messages` in both languages
 */
export async function importBooks (context, paths, { split = false, onResult, onProgress } = {}) {
  const found = findBooks(paths)
  const total = found.filter(({ error }) => !error).length
  const options = { known: await loadKnown(context), rules: rulesStamp(), split }
  const all = []
  let done = 0
  onProgress?.(done, total)
  for (const { path, error } of found) {
    const results = error
      ? [failureOf(error)]
      : await importFile(context, path, options).catch(error => {
        if (!(error instanceof BookError)) throw error
        return [failureOf(error)]
      })
    for (const result of results) {
      all.push({ file: path, ...result })
      onResult?.(all.at(-1))
    }
    if (!error) onProgress?.(++done, total)
  }
  return all
}
