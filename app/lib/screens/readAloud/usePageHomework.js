import { withQuery } from '../../data/http'
import { useUnsentWrites } from '../../data/queue'
import { useUser } from '../../data/session'
import { useServerData, useServerList } from '../../data/useServerData'
import { isMetBy, nextTaskOf, recordTasksOf } from './pagesToRecord'

/**
 * How a page stands with the pupil's homework, from kept copies when offline.
 * @param {{ id, bookId, pageIndex, assignmentId, visibility }[]} sent the takes sent since the screen opened, newest first
 */
export function usePageHomework (place, assignmentId, sent) {
  const userId = useUser()?.id
  const queued = useUnsentWrites().filter(write => write.path === '/recordings')
  const isHere = take => take.bookId === place.bookId && take.pageIndex === place.pageIndex
  const takes = [...sent, ...queued.map(({ id, body }) => ({ id, ...body })).reverse()]
    .map(take => ({ ...take, write: queued.find(write => write.id === take.id) }))
  const lastSent = takes.find(take => isHere(take) && (!assignmentId || take.assignmentId === assignmentId))
  const homeworkId = assignmentId ?? lastSent?.assignmentId

  const all = useServerList('/me/homework/current').data ?? []
  const homework = useServerData(homeworkId && `/me/homework/${homeworkId}`).data ?? all.find(({ id }) => id === homeworkId)
  const handedIn = useServerList(assignmentId && withQuery('/recordings', { userId, assignmentId })).data
  const tasks = recordTasksOf(homework)
  return {
    homework,
    lastSent,
    lastHandedIn: handedIn?.find(isHere),
    asking: all.filter(each => recordTasksOf(each).some(task => isMetBy(task, place))),
    isPageFixed: Boolean(assignmentId) && !tasks.some(task => task.bookId === place.bookId && task.pageIndex === null),
    next: nextTaskOf(homework, takes.filter(take => take.assignmentId === homeworkId && !take.write?.refusal))
  }
}
