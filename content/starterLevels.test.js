import assert from 'node:assert/strict'
import { test } from 'node:test'
import { measureLevel } from '@reading/library/levelling/index'
import { bookText, readStarterBook, starterSlugs } from './starterBooks.js'

for (const book of starterSlugs().map(readStarterBook)) {
  test(`${book.slug} measures within one level of where it was written to be`, () => {
    const { level } = measureLevel(bookText(book))
    assert.ok(Math.abs(level - book.level) <= 1, `written for ${book.level}, measured ${level}`)
  })
}
