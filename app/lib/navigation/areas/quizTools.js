import { staffScreen } from '../onDemand'

export const quizTools = [
  staffScreen('QuizEditor', 'books/:bookId/write-quiz'),
  staffScreen('QuizAnalysis', 'assignments/:assignmentId/answers'),
  staffScreen('Paper', 'assignments/:assignmentId/paper')
]
