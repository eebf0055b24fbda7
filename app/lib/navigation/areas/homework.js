import { isStaff } from '../../data/session'
import { HomeworkScreen } from '../../screens/homework/HomeworkScreen'
import { onDemand } from '../onDemand'

export const homework = [
  { name: 'Homework', path: 'homework/:assignmentId', component: HomeworkScreen },
  { name: 'AssignmentEditor', path: 'set-homework', component: onDemand('AssignmentEditorScreen'), when: isStaff },
  { name: 'Assignment', path: 'assignments/:assignmentId', component: onDemand('AssignmentScreen'), when: isStaff }
]
