import { PAGE_SIZE } from '@reading/rules/limits'
import { browserTest } from './support/browserTest.js'

browserTest('the head of more classes than fit a page still has the school and the last class', async site => {
  const head = await site.addUser({ role: 'institution' })
  const school = await site.addOrg({ owner: head, name: 'Riverside' })
  for (let number = 1; number <= 101; number++) await site.addOrg({ type: 'class', parentId: school.id, owner: head, name: `Class ${number}`, grade: number === 101 ? 6 : 1 })
  const device = await site.open({ as: head, size: 'desktop', path: 'resources' })
  await device.sees('Riverside')
  await device.goTo('set-homework')
  await device.role('checkbox', /^Class 101/).waitFor()
})

browserTest('a word book, a board and a thread show what is past their first page', async site => {
  const [teacher, pupil] = [await site.addUser({ role: 'teacher' }), await site.addUser()]
  await site.addOrg({ type: 'class', owner: teacher, members: [pupil] })
  for (const name of ['aardvark', ...Array.from({ length: PAGE_SIZE }, (_, index) => `word${index}`)]) {
    await pupil.put(`/word-books/default/words/${name}`, {})
    await (await site.addUser()).post('/posts', { boardId: 'books', title: name, body: 'A topic' })
    await teacher.post('/messages', { recipientId: pupil.user.id, body: name })
  }
  const device = await site.open({ as: pupil })
  for (const [path, more] of [['words/default', 'Show more'], ['forum/books', 'Show more'], [`messages/${teacher.user.id}`, 'Earlier messages']]) {
    await device.goTo(path)
    await device.press(more)
    await device.sees('aardvark')
  }
})
