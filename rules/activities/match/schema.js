import { z } from 'zod'
import { line, list, slideOf } from '../../lessons/fields.js'
import { LESSON_LIMITS } from '../../lessons/limits.js'

export const matchSchema = slideOf('match', { pairs: list(z.object({ left: line, right: line }), LESSON_LIMITS.cards) })
