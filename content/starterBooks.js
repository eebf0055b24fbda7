import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parse } from 'yaml'
import { parseQuestions } from './quizSource.js'

const SOURCES = fileURLToPath(new URL('books', import.meta.url))

// In prose each line is a paragraph. In verse a blank line ends a stanza.
const blocksOf = (text, verse) => text.trim().split(verse ? /\n{2,}/ : /\n+/)

/** One book of `books/`, with each page's text cut into `blocks` and its quiz as `questions`. */
export function readStarterBook (slug) {
  const { pages, quiz, ...details } = parse(readFileSync(join(SOURCES, `${slug}.yml`), 'utf8'))
  return {
    slug,
    cast: {},
    ...details,
    pages: pages.map(({ text, ...page }) => ({ ...page, blocks: blocksOf(text, details.verse) })),
    questions: parseQuestions(quiz, slug)
  }
}

/** The names of the books in `books/`. */
export const starterSlugs = () => readdirSync(SOURCES).filter(name => name.endsWith('.yml')).map(name => basename(name, '.yml'))

/** A book's whole text, with a blank line between blocks. */
export const bookText = book => book.pages.flatMap(page => page.blocks).join('\n\n')
