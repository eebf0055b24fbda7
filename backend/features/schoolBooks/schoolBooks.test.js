import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readBook } from '@reading/library/readBook'
import { prose } from '@reading/library/testing/fixtures'
import { savePagesAhead } from '../books/saveBook.js'
import { schoolFor, upload } from '../lessons/testing.js'

test('a long upload that stopped partway is not listed, and sending it again makes it whole', async t => {
  const { context, teacher, school } = await schoolFor(t)
  const path = `/orgs/${school.id}/books`
  const bytes = Buffer.from(`# The Ferry\n\n${Array(120).fill(prose(20)).join('\n\n')}`)
  const record = await readBook('ferry.md', { upload: bytes })
  assert.ok(record.pages.length > 50)
  await savePagesAhead(context, { ...record, key: record.fingerprint }, { orgId: school.id })
  await context.db.deleteFrom('book_pages').where('pageIndex', '>=', 30).execute()
  assert.equal((await teacher.get(path)).body.total, 0)
  assert.ok((await teacher.get('/books')).body.items.every(book => book.title !== record.title))

  const { id, status } = (await upload(teacher, path, 'ferry.md', bytes)).body
  assert.equal(status, 'added')
  const stored = await context.db.selectFrom('book_pages').select('blocks').where('bookId', '=', id).orderBy('pageIndex').execute()
  assert.deepEqual(stored.map(page => page.blocks), record.pages.map(page => page.blocks))
  assert.equal((await teacher.get(path)).body.total, 1)
  assert.equal((await upload(teacher, path, 'ferry.md', bytes)).body.status, 'unchanged')
})
