import { isStaff } from '../../data/session'
import { onDemand } from '../onDemand'

const screen = (name, path, more) => ({ name, path, when: isStaff, component: onDemand(`${name}Screen`), ...more })

export const lessons = [
  screen('Resources', 'resources', { tab: { order: 4, icon: 'chalkboard-teacher', title: 'resources.title' } }),
  screen('Draft', 'books/:bookId/draft'),
  screen('Lesson', 'lessons/:lessonId'),
  screen('PlanEditor', 'lessons/:lessonId/plan'),
  screen('Article', 'articles/:articleId'),
  screen('SchoolBooks', 'schools/:orgId/books'),
  screen('Teaching', 'schools/:orgId/teaching')
]
