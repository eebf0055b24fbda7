import { line, passage, picture, slideOf, word } from '../../lessons/fields.js'

export const wordSchema = slideOf('word', { word, phonetic: word, meaning: line, sentence: passage, picture })
