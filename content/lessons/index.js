import { readdirSync, readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'
import { parse } from 'yaml'
import { readBook } from '@reading/library/readBook'
import { expandLesson } from './expandLesson.js'

const HERE = new URL('.', import.meta.url)

async function readLesson (name) {
  const slug = basename(name, '.yml')
  const book = await readBook(fileURLToPath(new URL(`../built/books/${slug}/${slug}.md`, HERE)))
  return { slug, book, ...expandLesson(parse(readFileSync(new URL(name, HERE), 'utf8')), book) }
}

/**
 * The model-written lessons, each with the record of its starter book. The books must be built first.
 * @returns {Promise<{ slug: string, book: object, plan: object, courseware: object }[]>}
 */
export const readyLessons = () => Promise.all(readdirSync(HERE).filter(name => name.endsWith('.yml')).map(readLesson))
