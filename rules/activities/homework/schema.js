import { z } from 'zod'
import { line, list, orNull, pageIndex, slideOf } from '../../lessons/fields.js'
import { LESSON_LIMITS } from '../../lessons/limits.js'

export const homeworkSchema = slideOf('homework', {
  tasks: list(line, LESSON_LIMITS.cards),
  needsRead: z.boolean().default(false),
  minScore: orNull(z.int().min(0).max(100)),
  recordPages: list(pageIndex, LESSON_LIMITS.recordPages)
})
