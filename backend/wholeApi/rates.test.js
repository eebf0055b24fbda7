import assert from 'node:assert/strict'
import test from 'node:test'
import { casesIn } from './cases.js'
import { nameOf, send } from './send.js'
import { worldFor } from './world.js'

// The upload is a form with no file, which is counted like any other and is quick to refuse.
const HOURLY = [
  ['POST /posts', 120],
  ['POST /messages', 600],
  ['POST /lessons/:id/copy', 60],
  ['POST /recordings', 600, { raw: '--x--', headers: { 'content-type': 'multipart/form-data; boundary=x' } }]
]

test('an hourly limit stops its user at the stated number, and nobody else', async t => {
  const world = await worldFor(t)
  const cases = await casesIn(world)
  for (const [name, limit, change] of HOURLY) {
    const { route, input } = cases.find(each => nameOf(each.route) === name)
    const sendAs = person => send(world.people[person], route, { ...input, ...change })
    await t.test(name, () => world.undoing(async () => {
      for (let count = 0; count < limit; count++) assert.notEqual((await sendAs('head')).status, 429)
      const { status, headers } = await sendAs('head')
      assert.deepEqual([status, headers['retry-after']], [429, '3600'])
      assert.notEqual((await sendAs('teacher')).status, 429)
    }))
  }
})
