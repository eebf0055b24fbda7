import { line, list, slideOf } from '../../lessons/fields.js'
import { LESSON_LIMITS } from '../../lessons/limits.js'

export const echoSchema = slideOf('echo', { lines: list(line, LESSON_LIMITS.cards) })
