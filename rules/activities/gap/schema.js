import { z } from 'zod'
import { line, list, slideOf, word } from '../../lessons/fields.js'
import { LESSON_LIMITS } from '../../lessons/limits.js'

export const gapSchema = slideOf('gap', {
  sentences: list(z.object({ before: line, answer: word, after: line }), LESSON_LIMITS.cards),
  spareWords: list(word, LESSON_LIMITS.cards)
})
