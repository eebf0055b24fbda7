import { pagePictures } from '@reading/rules/pages'
import { wordKey } from '@reading/rules/words'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { readJson } from '../device/files'
import { callAs } from './api'
import { checkEntitlement, lockedError, mayOpenOffline } from './entitlement'
import { ApiError, withQuery } from './http'
import { bookFilePath, keepMedia } from './media'
import { positionIn } from './progress'
import { queryClient } from './queryClient'
import { currentUser, useUser } from './session'
import { keepJson } from './storage'
import { createKeptStore } from './store'
import { fetchAndKeep } from './useServerData'

const OPENING_PAGES = 3
const PATIENCE_WITH_A_COPY_MS = 1500
const LARGE_READ_TIMEOUT_MS = 120_000
// Lets the first page paint before the rest of the book competes for the network and the processor.
const KEEP_DELAY_MS = 300
const MOST_UNFINISHED = 20

/** A part of a book that only changes with its version, from the device if it is there. */
async function versionedPart (userId, book, part) {
  const key = `/books/${book.id}/${part}`
  const kept = await readJson(userId, key)
  if (kept?.version === book.version) return kept
  const fetched = { version: book.version, ...await callAs(userId, 'GET', key, { timeoutMs: LARGE_READ_TIMEOUT_MS }) }
  await keepJson(userId, key, fetched)
  return fetched
}

const partQuery = (userId, book, part) => ({
  queryKey: ['bookPart', userId, book.id, book.version, part],
  queryFn: () => versionedPart(userId, book, part),
  staleTime: Infinity
})

/** Puts a book's text, quiz, meanings, pictures and audio on the device. A part that fails does not stop the rest, and is thrown last. */
export async function keepBook (userId, book) {
  const { pages } = book.pageCount ? await queryClient.fetchQuery(partQuery(userId, book, 'text')) : {}
  const files = pages ? [...pages.flatMap(pagePictures), ...(book.narration?.tracks ?? []).map(track => track.file)] : []
  const steps = [
    book.quiz && (() => fetchAndKeep(userId, `/books/${book.id}/quiz`)),
    book.memberOnly && (() => checkEntitlement(userId)),
    pages && (() => queryClient.fetchQuery(partQuery(userId, book, 'glossary'))),
    ...files.map(file => () => keepMedia(userId, bookFilePath(book.id, file)))
  ]
  let failure
  for (const step of steps.filter(Boolean)) await step().catch(error => { failure = error })
  if (failure) throw failure
}

// The books whose download has not ended well yet, as `{ userId, bookId }`.
const unfinished = createKeptStore('unfinishedBooks', [])

async function keepOpenedBook (userId, bookId, findBook) {
  const others = () => unfinished.get().filter(entry => entry.userId !== userId || entry.bookId !== bookId)
  unfinished.set([...others(), { userId, bookId }].slice(-MOST_UNFINISHED))
  const isOver = await findBook().then(book => keepBook(userId, book)).then(() => true, error => [403, 404].includes(error.status))
  if (isOver) await unfinished.set(others())
}

/** Goes on with the downloads that a lost network or a closed app cut short. */
export async function finishKeepingBooks (userId) {
  for (const { bookId } of unfinished.get().filter(entry => entry.userId === userId)) {
    await keepOpenedBook(userId, bookId, () => fetchAndKeep(userId, `/books/${bookId}`))
  }
}

const giveUpAfter = ms => new Promise((_resolve, reject) => setTimeout(reject, ms, new ApiError(0)))

/** One round trip brings the saved position and its page. Without a prompt answer, the device's copy opens. */
async function openBook (userId, book) {
  const asking = callAs(userId, 'GET', withQuery(`/books/${book.id}/pages`, { count: OPENING_PAGES }))
  asking.catch(() => {}) // A failure is handled below, once the copy has been read.
  const copy = await readJson(userId, `/books/${book.id}/text`)
  const pages = copy?.version === book.version ? copy.pages : undefined
  const mayUseCopy = pages && await mayOpenOffline(userId, book)
  try {
    const opening = await (mayUseCopy ? Promise.race([asking, giveUpAfter(PATIENCE_WITH_A_COPY_MS)]) : asking)
    // The book was imported anew. Its fresh record opens it again, under the new version.
    if (opening.version !== book.version) queryClient.setQueryData(['server', userId, `/books/${book.id}`], await fetchAndKeep(userId, `/books/${book.id}`))
    return { position: await positionIn(userId, book.id, opening.shelf), pages, opening }
  } catch (error) {
    if (!error.isPassing || !pages) throw error
    if (!mayUseCopy) throw lockedError()
    return { position: await positionIn(userId, book.id, book.shelf), pages }
  }
}

// It is never reused: another device may have moved on since.
const openingQuery = (userId, book) => ({ queryKey: ['openBook', userId, book?.id, book?.version], queryFn: () => openBook(userId, book), staleTime: Infinity, gcTime: 0 })

/** Asks for a book's page, and then calls `show`, so that the answer travels while the screen is drawn. */
export function startOpening (book, show) {
  queryClient.prefetchQuery(openingQuery(currentUser.get().id, book))
  setTimeout(show)
}

/**
 * Opens the book of a `useServerData` source and keeps it for offline use. The result is a source for `Screen`.
 * Its data is `{ book, position, pages, pageAt }`; `pages` is undefined until the whole text is here.
 */
export function useOpenBook (bookSource) {
  const userId = useUser()?.id
  const book = bookSource.data
  const opened = useQuery({ ...openingQuery(userId, book), enabled: Boolean(book) })
  const isOpen = opened.isSuccess
  const text = useQuery({ ...partQuery(userId, book ?? {}, 'text'), enabled: query => isOpen && query.state.errorUpdateCount > 0 })
  useEffect(() => {
    if (isOpen) setTimeout(keepOpenedBook, KEEP_DELAY_MS, userId, book.id, async () => book)
  }, [isOpen, userId, book])

  if (!book) return bookSource
  if (!isOpen) return { error: opened.error, isLoading: !opened.error, reload: opened.refetch }
  const { position, opening, pages = text.data?.pages } = opened.data
  const pageAt = index => pages?.[index] ?? opening?.pages[index - opening.from]
  const pageIndex = Math.min(position.pageIndex, book.pageCount - 1)
  return { data: { book, position: { ...position, pageIndex }, pages, pageAt, textError: text.error, reloadText: text.refetch } }
}

/** A word's dictionary entry, or null: from the book's glossary if that is on the device, else from the server. */
export async function lookUpWord (userId, book, word) {
  const glossary = partQuery(userId, book, 'glossary')
  const { version, entries } = queryClient.getQueryData(glossary.queryKey) ?? await readJson(userId, `/books/${book.id}/glossary`) ?? {}
  if (version === book.version) return Object.hasOwn(entries, wordKey(word)) ? entries[wordKey(word)] : null
  return callAs(userId, 'GET', `/dictionary/${encodeURIComponent(word)}`).catch(error => error.status === 404 ? null : Promise.reject(error))
}
