import { draftLesson, draftRange } from '@reading/teaching/drafts/index'
import { detailsOf, pagesOf } from '../books/books.js'
import { errors as bookErrors } from '../books/errors.js'
import { findOfferedQuiz } from '../quizzes/findQuiz.js'
import { errors } from './errors.js'
import { createLesson } from './lessons.js'
import { listingOf } from './resources.js'

/**
 * Drafts the two documents. Only the period's own pages are loaded, so a long book costs no more than a short one.
 * @param {object} options `chapterIndex`, `period`, `minutes`, `method` and `locale`
 */
export async function draftFromBook (context, user, row, options) {
  if (!row.pageCount) throw bookErrors.noText()
  const book = { ...row, ...await detailsOf(context, row.id) }
  if (options.chapterIndex >= book.chapters.length) throw errors.noSuchChapter()
  const request = { ...options, book, author: user.displayName, quiz: await findOfferedQuiz(context, user.id, row) }
  return draftLesson({ ...request, pages: await pagesOf(context, book, draftRange(request)) })
}

/** Stores a plan and its courseware as a lesson; see `createLesson`. */
export const saveLesson = (context, user, book, { plan, courseware }, fields) => createLesson(
  context, user,
  { bookId: book.id, title: book.title, level: book.level, ...listingOf(plan), ...fields },
  [{ kind: 'lessonPlan', document: plan }, { kind: 'courseware', document: courseware }]
)
