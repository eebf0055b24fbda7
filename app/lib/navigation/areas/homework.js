import { HomeworkScreen } from '../../screens/homework/HomeworkScreen'
import { staffScreen } from '../onDemand'

export const homework = [
  { name: 'Homework', path: 'homework/:assignmentId', component: HomeworkScreen },
  staffScreen('AssignmentEditor', 'set-homework'),
  staffScreen('Assignment', 'assignments/:assignmentId')
]
