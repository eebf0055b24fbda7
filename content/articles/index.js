import { readdirSync, readFileSync } from 'node:fs'
import { basename } from 'node:path'
import { parse } from 'yaml'

const HERE = new URL('.', import.meta.url)

const ARTICLES = readdirSync(HERE).filter(name => name.endsWith('.yml')).sort()
  .map(name => ({ id: basename(name, '.yml').replace(/^\d+-/, ''), texts: parse(readFileSync(new URL(name, HERE), 'utf8')) }))

/** The model-written articles on teaching, in reading order and in one language. */
export const articlesIn = locale => ARTICLES.map(({ id, texts: { [locale]: { title, summary, sections } } }) =>
  ({ id, title, summary, sections: Object.entries(sections).map(([heading, text]) => ({ heading, text: text.trim() })) }))
