import { readdirSync, readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { parse } from 'yaml'
import { expandLesson } from './expandLesson.js'

const HERE = new URL('.', import.meta.url)

const readYaml = path => parse(readFileSync(new URL(path, HERE), 'utf8'))

/**
 * The model-written lessons, each with its starter book. One whose book is not found is left out.
 * @param {function({ slug: string, title: string }): Promise<?object>} findBook gives a book with its `pages`
 * @returns {Promise<{ slug: string, book: object, plan: object, courseware: object }[]>}
 */
export async function readyLessons (findBook) {
  const lessons = []
  for (const name of readdirSync(HERE).filter(name => name.endsWith('.yml'))) {
    const slug = basename(name, '.yml')
    const book = await findBook({ slug, title: readYaml(`../books/${name}`).title })
    if (book) lessons.push({ slug, book, ...expandLesson(readYaml(name), book) })
  }
  return lessons
}
