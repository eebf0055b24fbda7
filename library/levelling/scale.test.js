import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { parse } from 'csv-parse/sync'
import { readBook } from '../readBook.js'
import { measureLevel } from './index.js'
import { levelFile } from './levelFile.js'

const SHARED = fileURLToPath(new URL('../../../shared', import.meta.url))
const skip = !existsSync(SHARED) && 'the sample books are not in ../shared'

const gutenberg = name => levelFile(join(SHARED, 'books/gutenberg', name)).level
const classic = async name => (await readBook(join(SHARED, 'books/classics', name))).level
const assertRising = levels => assert.ok(levels.every((level, index) => index === 0 || levels[index - 1] < level), `${levels} do not rise`)

test('every first-level book of Storybooks Canada is below level 3', { skip }, () => {
  const books = parse(readFileSync(join(SHARED, 'levelling/storybooks.csv')), { columns: true }).filter(book => book.level === '1')
  assert.ok(books.length > 0)
  assert.deepEqual(books.filter(book => measureLevel(book.text).level >= 3).map(book => book.title), [])
})

test('McGuffey’s primer, first reader and second reader rise in order', { skip }, () => {
  assertRising(['14642.txt', '14640-8.txt', '14668-8.txt'].map(gutenberg))
})

test('Peter Rabbit is easier than Oz, and Oz than Pride and Prejudice', { skip }, async () => {
  const oz = await classic('l-frank-baum_the-wonderful-wizard-of-oz.epub')
  assertRising([gutenberg('14838.txt'), oz, await classic('jane-austen_pride-and-prejudice.epub')])
  assert.ok(oz >= 10, 'an unabridged classic is at the top of the scale')
})
