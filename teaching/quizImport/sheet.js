import { columnsHeaded, headingKeys, tidy } from '../tables/cellText.js'
import { quizFailure } from './messages.js'
import { letterIndex, truthOf } from './question.js'
import { optionsIn } from './typedLine.js'

const QUESTION_HEADING = /^(?:(?:题目|题干|问题|试题|題目|問題)(?:内容|描述)?|questions?(?:text|stem)?|stem|text|prompt)$/
const ANSWER_HEADING = /^(?:(?:正确|参考|标准|正確)?答案|正确选项|(?:correct|right)?answers?(?:key)?|correct(?:option|choice|letter)?|key)$/
const OPTION_HEADING = /^(?:(?:选项|選項|答案|option|choice|answer)([a-h1-8])|([a-h])(?:选项|项)?)$/
const ALL_OPTIONS_HEADING = /^(?:选项|選項|options|choices)$/
const TOTAL = /^(?:合计|总计|总分|total)[:：]?$/i

/** Whether a row names both a question column and an answer column. */
export const isQuizHeader = ({ cells }) => [QUESTION_HEADING, ANSWER_HEADING].every(heading => columnsHeaded(cells, heading).length > 0)

/** Whether rows are a quiz sheet: with a header, or mostly rows that run question, options, answer. */
export const isQuizSheet = rows => rows.some(isQuizHeader) || rows.filter(isBareQuestion).length > rows.length / 2

const isBareQuestion = ({ cells }) => cells.length >= 2 && (/^[a-e]$/i.test(tidy(cells.at(-1))) || truthOf(tidy(cells.at(-1))) !== null)

/** Reads a quiz sheet, one question a row, into drafts for settleQuestion. */
export function sheetDrafts (rows) {
  const drafts = rows.some(isQuizHeader) ? headedDrafts(rows) : bareDrafts(rows)
  const countsFromOne = !drafts.some(({ answers, options }) => answers.includes('0') && !options.includes('0'))
  return drafts.map(draft => ({ ...draft, countsFromOne }))
}

function headedDrafts (rows) {
  const drafts = []
  let layout = null
  for (const row of rows) {
    if (isQuizHeader(row)) layout = layoutOf(row.cells)
    else if (layout && !TOTAL.test(row.cells.find(Boolean))) drafts.push(draftAt(row, layout))
  }
  return drafts.filter(({ text, options, answers }) => text || options.length > 0 || answers.some(Boolean))
}

function layoutOf (cells) {
  const place = column => {
    const [, named, bare] = headingKeys(cells[column]).map(key => OPTION_HEADING.exec(key)).find(Boolean)
    return Number(named) - 1 >= 0 ? Number(named) - 1 : letterIndex(named ?? bare)
  }
  return {
    text: columnsHeaded(cells, QUESTION_HEADING)[0],
    answers: columnsHeaded(cells, ANSWER_HEADING),
    options: columnsHeaded(cells, OPTION_HEADING).sort((a, b) => place(a) - place(b)),
    allOptions: columnsHeaded(cells, ALL_OPTIONS_HEADING)
  }
}

function draftAt ({ line, cells, hidden }, layout) {
  const at = column => tidy(cells[column] ?? '')
  const columns = layout.options.length > 0 ? layout.options : layout.allOptions
  const options = columns.length === 1 ? optionsIn(at(columns[0])).map(option => option.text) : optionCells(columns.map(at))
  return { line, text: at(layout.text), options, answers: layout.answers.map(at), fault: hidden ? 'hiddenRow' : undefined }
}

function bareDrafts (rows) {
  const questions = rows.filter(isBareQuestion)
  const textColumn = questions[0].cells.findIndex((_, column) => questions.some(({ cells }) => !/^[\d.、]*$/.test(tidy(cells[column] ?? ''))))
  // Under a header with no question column, the first option would be taken for the question.
  if (rows.some(({ cells }) => columnsHeaded(cells, ANSWER_HEADING).length > 0 && columnsHeaded(cells, OPTION_HEADING)[0] <= textColumn && !isBareQuestion({ cells }))) throw quizFailure('noQuizHeader')
  const answerColumn = Math.max(...questions.map(({ cells }) => cells.length)) - 1
  const isRagged = questions.some(({ cells }) => cells.length <= answerColumn)
  return rows.map(({ line, cells, hidden }) => {
    const [text = cells.join(' '), ...rest] = cells.slice(textColumn).map(tidy)
    const answers = isRagged || cells.length > answerColumn ? rest.splice(-1) : []
    return { line, text, options: optionCells(rest), answers, fault: hidden ? 'hiddenRow' : undefined }
  })
}

/** Option cells without the unused ones at the end, and without their letters where each repeats its own. */
function optionCells (cells) {
  const used = cells.slice(0, cells.findLastIndex(Boolean) + 1)
  const lettered = used.map(cell => /^([a-h])[.．、)）:：](.+)$/i.exec(cell))
  return lettered.every((match, index) => match && letterIndex(match[1]) === index) ? lettered.map(match => match[2]) : used
}
