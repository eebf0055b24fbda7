import { isStaff } from '../../data/session'
import { onDemand } from '../onDemand'

export const classroom = [
  { name: 'CoursewareEditor', path: 'lessons/:lessonId/courseware', component: onDemand('CoursewareEditorScreen'), when: isStaff },
  // A swipe from the edge would fight with the pen.
  { name: 'Player', path: 'lessons/:lessonId/teach', component: onDemand('PlayerScreen'), when: isStaff, options: { gestureEnabled: false, orientation: 'all', autoHideHomeIndicator: true } },
  { name: 'TaughtLesson', path: 'taught/:taughtId', component: onDemand('TaughtLessonScreen'), when: isStaff }
]
