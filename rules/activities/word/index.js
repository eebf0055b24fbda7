import { isUnwritten } from '../../lessons/prompts.js'
import { problemsAmong } from '../problems.js'

/** A word in a sentence. Its meaning is revealed after the class has guessed. */
export const word = {
  blank: () => ({ word: '', phonetic: '', meaning: '', sentence: '', picture: null }),
  problems: slide => problemsAmong({ noWord: isUnwritten(slide.word), noMeaning: isUnwritten(slide.meaning) })
}
