import { formatAbility } from '@reading/rules/ability'
import { wallClock } from '@reading/rules/calendar'
import { describeConcern } from '@reading/rules/progress'
import { runOffThread } from '../../infrastructure/offThread.js'
import { pupilsOf } from '../orgs/pupils.js'
import { describePupils } from './dashboard.js'
import { homeworkOf, homeworkTally } from './homework.js'
import { statsOfMany } from './stats.js'
import { WORKBOOK_TEXTS } from './workbookTexts.js'

/** The mean over an assignment's books, or null before any quiz. */
function meanScore ({ tasks }, name) {
  const scores = tasks.map(task => task[name]).filter(Number.isFinite)
  return scores.length ? Math.round(scores.reduce((sum, score) => sum + score) / scores.length) : null
}

function weeksSinceAnyoneRead (stats) {
  const mondays = stats[0]?.weeks.map(week => week.weekStart) ?? []
  // With no reading at all this is -1, which leaves the present week.
  return mondays.slice(mondays.findIndex((_, index) => stats.some(({ weeks }) => weeks[index].words)))
}

/** A class as an .xlsx file in the teacher's language: its pupils' figures, their homework and their weeks. */
export async function workbookOf (context, { org, user }) {
  const texts = WORKBOOK_TEXTS[user.locale]
  const pupils = await describePupils(context, { org, user }, await pupilsOf(context, org.id))
  const { assignments, submissionsOf } = await homeworkOf(context, org.id)
  const stats = await statsOfMany(context, pupils.map(({ id }) => id), '20w')
  const weeks = weeksSinceAnyoneRead([...stats.values()])

  const when = time => time && Object.values(wallClock(time, context.settings.timeZone)).join(' ')
  const titles = new Map(assignments.map(({ id, title }) => [id, title]))
  const sheet = (name, head, rowsOf) => ({
    name: texts.sheets[name],
    rows: [[...texts.who, ...head], ...pupils.flatMap(pupil => rowsOf(pupil).map(cells => [pupil.number, pupil.displayName, ...cells]))]
  })

  return runOffThread('@reading/teaching/tables/writeWorkbook', 'writeWorkbook', [
    sheet('pupils', texts.figures, pupil => [[
      Number(formatAbility(pupil.ability)), pupil.weeklyWords, pupil.weeklyMinutes, pupil.totalWords, pupil.booksFinished, pupil.accuracy,
      when(pupil.lastActiveAt), pupil.concerns.map(concern => describeConcern(concern, user.locale)).join('; ')
    ]]),
    sheet('homework', [...texts.tally, ...titles.values()], ({ id }) => {
      const { done, due } = homeworkTally(submissionsOf(id), context.clock.now())
      const statuses = new Map(submissionsOf(id).map(({ assignmentId, status }) => [assignmentId, texts.statuses[status]]))
      return [[done, due, ...assignments.map(assignment => statuses.get(assignment.id))]]
    }),
    sheet('details', texts.details, ({ id }) => submissionsOf(id).map(submission => [
      titles.get(submission.assignmentId), when(submission.dueAt), texts.statuses[submission.status], when(submission.metAt),
      meanScore(submission, 'score'), meanScore(submission, 'retakeScore'), submission.teacherComment
    ])),
    sheet('weeks', weeks, ({ id }) => [stats.get(id).weeks.filter(({ weekStart }) => weeks.includes(weekStart)).map(week => week.words)])
  ])
}
