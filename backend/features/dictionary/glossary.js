import { setImmediate } from 'node:timers/promises'
import { glossaryFor } from '@reading/library/dictionary/index'
import { pageText } from '@reading/rules/pages'
import { wordsOf } from '@reading/rules/words'
import { pagesOf } from '../books/books.js'
import { findOfferedQuiz } from '../quizzes/findQuiz.js'

const PAGES_AT_A_TIME = 100
const KEPT_BOOKS = 20

// A class opens the same book together, and a long novel takes a while to look up.
const byVersion = new Map()

async function lookUpPages (context, book) {
  const words = new Set(wordsOf(book.title))
  for (let from = 0; from < book.pageCount; from += PAGES_AT_A_TIME) {
    for (const page of await pagesOf(context, book, { from, count: PAGES_AT_A_TIME })) {
      for (const word of wordsOf(pageText(page))) words.add(word)
    }
    await setImmediate()
  }
  return glossaryFor([...words])
}

function glossaryOfPages (context, book) {
  const key = `${book.version}:${book.title}`
  const glossary = byVersion.get(key) ?? lookUpPages(context, book).catch(error => {
    byVersion.delete(key)
    throw error
  })
  byVersion.delete(key)
  byVersion.set(key, glossary)
  if (byVersion.size > KEPT_BOOKS) byVersion.delete(byVersion.keys().next().value)
  return glossary
}

/** The dictionary's entry for every word of a book and of the quiz that it offers this user. */
export async function glossaryOfBook (context, userId, book) {
  const quiz = await findOfferedQuiz(context, userId, book)
  const quizWords = quiz?.questions.flatMap(({ text, options }) => [text, ...options].flatMap(wordsOf)) ?? []
  return { ...glossaryFor(quizWords), ...await glossaryOfPages(context, book) }
}
