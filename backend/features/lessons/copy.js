import { randomUUID } from 'node:crypto'
import { createLesson, lessonFolder } from './lessons.js'
import { wholeResources } from './resources.js'

/** Copies a lesson's files to a new folder, and resolves to the id that the copy will have. */
export async function copyFiles ({ files }, lesson) {
  const copyId = randomUUID()
  for (const name of await files.list(lessonFolder(lesson.id))) {
    await files.write(`${lessonFolder(copyId)}/${name}`, await files.read(`${lessonFolder(lesson.id)}/${name}`))
  }
  return copyId
}

/**
 * A copy that shares nothing with its master and keeps its lock: `user`'s own, or the catalog's when `user` is null.
 * @param {object} fields the `id` from `copyFiles`, and any columns that differ
 */
export async function copyLesson (context, user, master, fields) {
  const { bookId, title, level, method, draftedWith, modelWritten, memberOnly, pack } = master
  const resources = await wholeResources(context.db).where('lessonId', '=', master.id).execute()
  // The copier signs the copy, but a model-written plan goes on saying so.
  const signed = resource => user && !modelWritten && resource.document?.author ? { ...resource, document: { ...resource.document, author: user.displayName } } : resource
  return createLesson(context, user, { bookId, title, level, method, draftedWith, modelWritten, memberOnly, pack, ...fields }, resources.map(signed))
}
