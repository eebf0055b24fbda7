import { passage, picture, slideOf } from '../../lessons/fields.js'

export const textSchema = slideOf('text', { text: passage, picture })
