import { isStaff } from '../../data/session'
import { onDemand } from '../onDemand'

export const quizTools = [
  { name: 'QuizEditor', path: 'books/:bookId/write-quiz', component: onDemand('QuizEditorScreen'), when: isStaff },
  { name: 'QuizAnalysis', path: 'assignments/:assignmentId/answers', component: onDemand('QuizAnalysisScreen'), when: isStaff },
  { name: 'Paper', path: 'assignments/:assignmentId/paper', component: onDemand('PaperScreen'), when: isStaff }
]
