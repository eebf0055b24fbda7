import { isStaff } from '../../data/session'
import { onDemand } from '../onDemand'

const load = () => import('../../screens/quizTools')

export const quizTools = [
  { name: 'QuizEditor', path: 'books/:bookId/write-quiz', component: onDemand(load, 'QuizEditorScreen'), when: isStaff },
  { name: 'QuizAnalysis', path: 'assignments/:assignmentId/answers', component: onDemand(load, 'QuizAnalysisScreen'), when: isStaff },
  { name: 'Paper', path: 'assignments/:assignmentId/paper', component: onDemand(load, 'PaperScreen'), when: isStaff }
]
