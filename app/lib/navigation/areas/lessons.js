import { staffScreen } from '../onDemand'

export const lessons = [
  staffScreen('Resources', 'resources', { tab: { order: 4, icon: 'chalkboard-teacher', title: 'resources.title' } }),
  staffScreen('Draft', 'books/:bookId/draft'),
  staffScreen('Lesson', 'lessons/:lessonId'),
  staffScreen('PlanEditor', 'lessons/:lessonId/plan'),
  staffScreen('Article', 'articles/:articleId'),
  staffScreen('SchoolBooks', 'schools/:orgId/books'),
  staffScreen('Teaching', 'schools/:orgId/teaching')
]
