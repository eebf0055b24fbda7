import { passage, picture, slideOf } from '../../lessons/fields.js'

export const questionSchema = slideOf('question', { question: passage, answer: passage, picture })
