import { backendFor } from '../../testing/startBackend.js'

/** A school with its head, two teachers, a pupil and a class, a teacher from elsewhere, and a book. */
export async function schoolFor (t, options) {
  const backend = await backendFor(t, options)
  const { addUser, addOrg, addBook } = backend
  const head = await addUser({ role: 'institution', displayName: 'Head Li' })
  const teacher = await addUser({ role: 'teacher', displayName: 'Ms Wang' })
  const colleague = await addUser({ role: 'teacher', displayName: 'Mr Zhao' })
  const [outsider, pupil] = [await addUser({ role: 'teacher' }), await addUser({ displayName: 'Xiaoyu' })]
  const school = await addOrg({ owner: head, staff: [teacher, colleague] })
  const group = await addOrg({ type: 'class', name: 'Class 5A', grade: 5, parentId: school.id, owner: teacher, members: [pupil] })
  return { ...backend, head, teacher, colleague, outsider, pupil, school, group, book: await addBook() }
}

export const draft = async (client, book, options) => (await client.post('/lessons/draft', { bookId: book.id, ...options })).body

export const step = (client, lesson, name, more) => client.post(`/lessons/${lesson.id}/steps`, { step: name, revision: lesson.revision, ...more })

/** Saves a resource's document with some fields changed, as an editor that last saw `resource` would. */
export const save = (client, resource, changes, more) =>
  client.put(`/resources/${resource.id}/document`, { document: { ...resource.document, ...changes }, baseVersion: resource.version, ...more })

export function upload (client, url, name, bytes, fields = {}) {
  const form = new FormData()
  for (const [key, value] of Object.entries(fields)) form.append(key, value)
  form.append('file', new Blob([bytes]), name)
  return client.post(url, form)
}

/** A landscape PDF with one red page for each text. */
export function pdfOf (texts) {
  const pages = texts.map((text, index) => {
    const drawing = `1 0 0 rg 0 0 640 360 re f 1 g BT /F 40 Tf 60 160 Td (${text}) Tj ET`
    return `${10 + 2 * index} 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 640 360]/Resources<</Font<</F 3 0 R>>>>/Contents ${11 + 2 * index} 0 R>>endobj
${11 + 2 * index} 0 obj<</Length ${drawing.length}>>stream\n${drawing}\nendstream endobj`
  })
  return Buffer.from(`%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[${texts.map((_, index) => `${10 + 2 * index} 0 R`).join(' ')}]/Count ${texts.length}>>endobj
3 0 obj<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>endobj
${pages.join('\n')}
trailer<</Root 1 0 R>>
%%EOF`)
}
