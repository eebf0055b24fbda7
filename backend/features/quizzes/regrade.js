import { isPass } from '@reading/rules/quiz'
import { replayAbility } from '../ability/history.js'
import { finishBook } from '../shelf/shelf.js'

/** A query of attempts, each with the `questions` of the version that it was taken on. */
export const attemptsWithQuestions = db => db.selectFrom('attempts')
  .innerJoin('quiz_versions', join => join.onRef('quiz_versions.quizId', '=', 'attempts.quizId').onRef('quiz_versions.version', '=', 'attempts.version'))
  .selectAll('attempts').select('quiz_versions.questions')

/**
 * Stores new grades for one user's attempts on a book and replays their ability once. A new pass finishes the book at the attempt's own time.
 * @param {{ attempt: object, grade: object }[]} regraded `grade` holds the columns that change
 */
export async function storeGrades (context, userId, book, regraded) {
  for (const { attempt, grade } of regraded) {
    await context.db.updateTable('attempts').set(grade).where('id', '=', attempt.id).execute()
    if (isPass(grade.score)) await finishBook(context, userId, book, grade.finishedAt ?? attempt.finishedAt)
  }
  if (regraded.some(({ attempt, grade }) => attempt.score !== grade.score)) await replayAbility(context, userId)
}
