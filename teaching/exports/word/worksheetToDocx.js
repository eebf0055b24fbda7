import { Paragraph, Tab, TextRun } from 'docx'
import { ACTIVITIES } from '@reading/rules/activities/index'
import { withoutPrompts } from '@reading/rules/lessons/prompts'
import { KINDS } from '../kinds/index.js'
import { printable } from '../printable.js'
import { EXPORT_WORDING } from '../wording.js'
import { TEXT_WIDTH, table, wordFile, wordParts } from './parts.js'

const ruledLine = keepNext => new Paragraph({
  keepNext,
  spacing: { before: 260 },
  tabStops: [{ type: 'right', position: TEXT_WIDTH, leader: 'underscore' }],
  children: [new TextRun({ children: [new Tab()] })]
})

/** What a kind writes its task with. A task is kept on one page. */
function sheetOf ({ lines }) {
  const text = (content, style) => lines(content, { keepNext: true, spacing: { before: 70, after: 70 }, ...style })
  return {
    text,
    ruled: () => [ruledLine(true), ruledLine(true)],
    grid: (shares, rows, height = 0) => [table(shares, rows.map(cells => ({ cantSplit: true, height: { value: height, rule: 'atLeast' }, cells: cells.map(cell => text(cell)) })))]
  }
}

/**
 * The courseware's finished activities as an A4 worksheet, with the key on a page of its own.
 * @returns {Promise<Buffer>}
 */
export function worksheetToDocx (source) {
  const { title, locale, slides } = withoutPrompts(printable(source))
  const say = EXPORT_WORDING[locale]
  const parts = wordParts(say)
  const tasks = slides.filter(slide => KINDS[slide.kind].task && !KINDS[slide.kind].isOral?.(slide) && !ACTIVITIES[slide.kind].problems(slide).length)
  const sheet = sheetOf(parts)

  const questions = tasks.flatMap((slide, index) => [
    parts.heading(`${index + 1}. ${slide.title}${say.aside(say.instructions[slide.kind])}`),
    ...KINDS[slide.kind].task(slide, sheet),
    ...parts.lines('', { spacing: { after: 0, line: 40, lineRule: 'exact' } })
  ])
  const key = tasks.flatMap((slide, index) => [parts.heading(`${index + 1}. ${slide.title}`), ...parts.lines(KINDS[slide.kind].key(slide) || say.openAnswer)])
  const body = tasks.length ? [...questions, ...parts.title(title, say.key, { pageBreakBefore: true }), ...key] : parts.lines(say.noActivities)
  return wordFile({ title, latinFont: 'Arial', size: 23, children: [...parts.title(title, say.worksheet), ...parts.lines(say.pupil, { alignment: 'center' }), ...body] })
}
