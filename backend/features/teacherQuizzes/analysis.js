import { BLANK, isRight } from '@reading/rules/quiz'
import { wordingOf } from '@reading/rules/quizCorrections'
import { currentSubmissions } from '../assignments/submissions.js'
import { errors as membershipErrors } from '../membership/errors.js'
import { errors } from './errors.js'
import { quizzesSetIn, withQuizLocks } from './setQuizzes.js'

const REVIEWED_ASSIGNMENTS = 3

/** A query with a row for each present pupil and quiz, joined to their first attempt if they have made it. */
const sittings = db => currentSubmissions(db).innerJoin('submission_books', 'submission_books.submissionId', 'submissions.id')
  .leftJoin('attempts', join => join.onRef('attempts.userId', '=', 'submissions.userId').onRef('attempts.bookId', '=', 'submission_books.bookId')
    .onRef('attempts.quizId', '=', 'submission_books.quizId').on('attempts.isFirst', '=', true))

/** An assignment's sittings. `answers` is null for a pupil who has not taken the quiz. */
export const sittingsOf = ({ db }, assignmentId) => sittings(db).innerJoin('users', 'users.id', 'submissions.userId')
  .select(['submissions.userId', 'users.displayName', 'submissions.excused', 'submission_books.quizId', 'attempts.version', 'attempts.answers', 'attempts.score'])
  .where('assignments.id', '=', assignmentId).orderBy('users.displayName').orderBy('users.id').execute()

const answeredOn = (rows, quiz) => rows.filter(row => row.answers && row.quizId === quiz.id)

/** Each question of a quiz with who chose what. A question that has been reworded since is counted apart. */
function tallyQuestions (quiz, rows) {
  const tallies = new Map()
  for (const { version, questions } of quiz.versions) {
    const isEarlier = version !== quiz.versions[0].version
    const answered = answeredOn(rows, quiz).filter(row => row.version === version)
    if (isEarlier && !answered.length) continue
    questions.forEach((question, index) => {
      const wording = wordingOf(question)
      if (!tallies.has(wording)) {
        const isCorrected = quiz.corrections.some(correction => correction.wording === wording)
        tallies.set(wording, { ...question, quizId: quiz.id, version, number: index + 1, isSchoolQuiz: Boolean(quiz.orgId), isEarlier, isCorrected, given: [] })
      }
      tallies.get(wording).given.push(...answered.map(row => ({ name: row.displayName, answer: row.answers[index] })))
    })
  }
  return [...tallies.values()].map(({ given, ...question }) => {
    const namesOf = chosen => given.filter(({ answer }) => answer === chosen).map(({ name }) => name)
    return {
      ...question,
      answerCount: given.length,
      wrongCount: given.filter(({ answer }) => !isRight(question.correctIndex, answer)).length,
      chosenBy: question.options.map((_, index) => namesOf(index)),
      leftBlankBy: namesOf(BLANK)
    }
  })
}

/** How a class answered the quiz on one of an assignment's books at the first try. Without `bookId`, the book that most have answered. */
export async function analyse (context, user, assignment, bookId) {
  const rows = await sittingsOf(context, assignment.id)
  const quizzes = await withQuizLocks(context, user.id, await quizzesSetIn(context, assignment.id))
  const rowsOn = bookId => rows.filter(row => quizzes.some(quiz => quiz.id === row.quizId && quiz.bookId === bookId))
  const books = [...new Map(quizzes.map(quiz => [quiz.bookId, quiz])).values()]
    .map(quiz => ({ id: quiz.bookId, title: quiz.bookTitle, locked: quiz.locked, answerCount: rowsOn(quiz.bookId).filter(row => row.answers).length }))
    .sort((a, b) => a.locked - b.locked || b.answerCount - a.answerCount)
  const book = bookId ? books.find(({ id }) => id === bookId) : books[0]
  if (!book) throw errors.noQuizSet()
  const shown = quizzes.filter(quiz => quiz.bookId === book.id)
  if (shown.some(quiz => quiz.locked)) throw membershipErrors.locked()
  const scores = rowsOn(book.id).filter(row => row.answers).map(row => row.score)
  return {
    bookId: book.id,
    books,
    minScore: assignment.minScore,
    pupilCount: rowsOn(book.id).filter(row => row.answers || !row.excused).length,
    answerCount: scores.length,
    metCount: scores.filter(score => score >= assignment.minScore).length,
    averageScore: scores.length ? Math.round(scores.reduce((sum, score) => sum + score) / scores.length) : null,
    questions: shown.flatMap(quiz => tallyQuestions(quiz, rows))
  }
}

async function lastAnsweredIds ({ db }, orgId, assignmentId) {
  const rows = await sittings(db).select(['assignments.id', 'assignments.dueAt']).distinct()
    .where('assignments.orgId', '=', orgId).where('assignments.startsAt', 'is not', null).where('attempts.id', 'is not', null)
    .$if(Boolean(assignmentId), query => query.where('assignments.id', '=', assignmentId))
    .orderBy('assignments.dueAt', 'desc').limit(REVIEWED_ASSIGNMENTS).execute()
  return rows.map(({ id }) => id)
}

/**
 * The questions that a class got wrong, worst first, on one assignment or the last few that it answered. It holds keys, so it is for staff.
 * @returns {Promise<{ bookId, bookTitle, text, options, correctIndex, wrongCount, answerCount }[]>}
 */
export async function missedQuestionsOf (context, { orgId, assignmentId }) {
  const missed = new Map()
  for (const id of await lastAnsweredIds(context, orgId, assignmentId)) {
    const rows = await sittingsOf(context, id)
    for (const quiz of await quizzesSetIn(context, id)) {
      for (const question of tallyQuestions(quiz, rows)) {
        const { text, options, correctIndex, wrongCount, answerCount } = question
        const key = `${quiz.id} ${wordingOf(question)}`
        if (wrongCount && !missed.has(key)) missed.set(key, { bookId: quiz.bookId, bookTitle: quiz.bookTitle, text, options, correctIndex, wrongCount, answerCount })
      }
    }
  }
  return [...missed.values()].sort((a, b) => b.wrongCount - a.wrongCount || a.answerCount - b.answerCount)
}
