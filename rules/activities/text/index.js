import { isUnwritten } from '../../lessons/prompts.js'
import { problemsAmong } from '../problems.js'

/** Free text, a picture, or both. A picture alone, such as a page of a PDF, fills the screen. */
export const text = {
  blank: () => ({ text: '', picture: null }),
  problems: slide => problemsAmong({ empty: !slide.picture && isUnwritten(slide.title) && isUnwritten(slide.text) })
}
