import { pagePictures } from '@reading/rules/pages'
import { wordKey } from '@reading/rules/words'
import { useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { readJson, writeJson } from '../device/files'
import { callAs } from './api'
import { mayOpenOffline } from './entitlement'
import { ApiError, withQuery } from './http'
import { bookFilePath, keepMedia } from './media'
import { positionIn } from './progress'
import { queryClient } from './queryClient'
import { currentUser, useUser } from './session'
import { fetchAndKeep } from './useServerData'

const OPENING_PAGES = 3
const PATIENCE_WITH_A_COPY_MS = 1500
const LARGE_READ_TIMEOUT_MS = 120_000
// Lets the first page paint before the rest of the book competes for the network and the processor.
const KEEP_DELAY_MS = 300

/** A part of a book that only changes with its version, from the device if it is there. */
async function versionedPart (userId, book, part) {
  const key = `/books/${book.id}/${part}`
  const kept = await readJson(userId, key)
  if (kept?.version === book.version) return kept
  const fetched = { ...await callAs(userId, 'GET', key, { timeoutMs: LARGE_READ_TIMEOUT_MS }), version: book.version }
  await writeJson(userId, key, fetched).catch(console.warn)
  return fetched
}

const partQuery = (userId, book, part) => ({
  queryKey: ['bookPart', userId, book.id, book.version, part],
  queryFn: () => versionedPart(userId, book, part),
  staleTime: Infinity
})

/** Puts a book's text, meanings, quiz, pictures and audio on the device. What fails is tried at the next opening. */
export async function keepBook (userId, book) {
  if (book.quiz) await fetchAndKeep(userId, `/books/${book.id}/quiz`)
  if (!book.pageCount) return
  const { pages } = await queryClient.fetchQuery(partQuery(userId, book, 'text'))
  await queryClient.fetchQuery(partQuery(userId, book, 'glossary'))
  for (const file of [...pages.flatMap(pagePictures), ...(book.narration?.tracks ?? []).map(track => track.file)]) {
    await keepMedia(userId, bookFilePath(book.id, file))
  }
}

const giveUpAfter = ms => new Promise((_resolve, reject) => setTimeout(reject, ms, new ApiError(0)))

/** One round trip brings the saved position and its page. Without a prompt answer, the device's copy opens. */
async function openBook (userId, book) {
  const asking = callAs(userId, 'GET', withQuery(`/books/${book.id}/pages`, { count: OPENING_PAGES }))
  asking.catch(() => {}) // A failure is handled below, once the copy has been read.
  const copy = await readJson(userId, `/books/${book.id}/text`)
  const pages = copy?.version === book.version ? copy.pages : undefined
  try {
    const opening = await (pages ? Promise.race([asking, giveUpAfter(PATIENCE_WITH_A_COPY_MS)]) : asking)
    return { position: await positionIn(userId, book.id, opening.shelf), pages, opening }
  } catch (error) {
    if (!error.isPassing || !pages) throw error
    if (!await mayOpenOffline(userId, book)) throw new ApiError(403, { code: 'locked' })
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
    if (!isOpen) return
    const timer = setTimeout(() => keepBook(userId, book).catch(() => {}), KEEP_DELAY_MS)
    return () => clearTimeout(timer)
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
  const entries = (queryClient.getQueryData(glossary.queryKey) ?? await readJson(userId, `/books/${book.id}/glossary`))?.entries
  if (entries) return Object.hasOwn(entries, wordKey(word)) ? entries[wordKey(word)] : null
  return callAs(userId, 'GET', `/dictionary/${encodeURIComponent(word)}`).catch(error => error.status === 404 ? null : Promise.reject(error))
}
