import { isUnwritten } from '../../lessons/prompts.js'
import { problemsAmong } from '../problems.js'

/** A question whose answer is revealed later. An open question needs none. */
export const question = {
  blank: () => ({ question: '', answer: '', picture: null }),
  problems: slide => problemsAmong({ noQuestion: isUnwritten(slide.question) })
}
