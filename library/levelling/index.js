import { interpolate } from './interpolate.js'
import { profileOf } from './profile.js'

export { wordLevel } from './wordLevel.js'

const TOP_LEVEL = 12
const GRADES_BELOW = 4
const GRADES_ABOVE = 5

// Set by reasoning, not fitted: docs/levels.md says how. Never tune them against the CLEAR corpus, which is non-commercial.
const WEIGHTS = { base: 2.3, wordLoad: 1.4, logSentenceLength: 1.6, bookishShare: 14 }

// The share of a text's level that shortness takes off, by its number of fresh words.
const RELIEF_BY_LENGTH = [[1, 1], [10, 0.9], [40, 0.68], [100, 0.44], [200, 0.3], [400, 0.18], [800, 0.08], [2000, 0], [4000, 0]]
  .map(([words, relief]) => [Math.log(words), relief])
// Shortness helps a beginner. It does nothing for the part of a text that is beyond zhongkao English.
const RELIEF_UP_TO = 9

const toTenth = value => Math.round(value * 10) / 10

function difficultyOf ({ wordLoad, sentenceLength, bookishShare, freshWords }) {
  const language = WEIGHTS.base +
    WEIGHTS.wordLoad * wordLoad +
    WEIGHTS.logSentenceLength * Math.log(sentenceLength) +
    WEIGHTS.bookishShare * bookishShare
  return language - Math.min(language, RELIEF_UP_TO) * interpolate(RELIEF_BY_LENGTH, Math.log(freshWords || 1))
}

/**
 * The grade of a Chinese school in which a pupil can read a text alone.
 * @param {string} text blocks parted by blank lines, verse lines by single line breaks
 * @returns {{ level: number, difficulty: number, reason: { wordCount: number, wordsPerSentence: number, hardWordPercent: number } }}
 *   `difficulty` is `level` before it is rounded to a tenth and capped at 12
 */
export function measureLevel (text) {
  const profile = profileOf(text)
  const difficulty = difficultyOf(profile)
  return {
    level: Math.min(toTenth(difficulty), TOP_LEVEL),
    difficulty,
    reason: {
      wordCount: profile.wordCount,
      wordsPerSentence: toTenth(profile.wordsPerSentence),
      hardWordPercent: toTenth(100 * profile.hardShare)
    }
  }
}

/** The grades that a book is offered to until an editor says otherwise: wide, since pupils read far above and below their grade. */
export function gradesFor (level) {
  const grade = Math.round(level)
  return { gradeMin: Math.max(1, grade - GRADES_BELOW), gradeMax: Math.min(TOP_LEVEL, grade + GRADES_ABOVE) }
}
