export const PASS_SCORE = 60

/** A whole percentage, rounded half up, or null when there is nothing to count. */
export const percentOf = (part, whole) => whole ? Math.floor((200 * part + whole) / (2 * whole)) : null

export const isPass = score => score >= PASS_SCORE

/** Whether there is exactly one of its options for each question. */
export const answersFit = (questions, answers) => answers.length === questions.length &&
  questions.every(({ options }, index) => Number.isInteger(answers[index]) && answers[index] >= 0 && answers[index] < options.length)

/** @returns {{ correctCount: number, questionCount: number, score: number }} */
export function gradeAnswers (questions, answers) {
  const correctCount = questions.filter((question, index) => answers[index] === question.correctIndex).length
  return { correctCount, questionCount: questions.length, score: percentOf(correctCount, questions.length) }
}
