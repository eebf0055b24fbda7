import { line, list, slideOf } from '../../lessons/fields.js'
import { LESSON_LIMITS } from '../../lessons/limits.js'

export const orderSchema = slideOf('order', { items: list(line, LESSON_LIMITS.cards) })
