import { isName, readWords } from './readWords.js'

const HARD_ABOVE = 9 // beyond the zhongkao list
const MEMORY = 100 // a word met within this many words is still in mind
const REPEAT_COST = 0.5
const LONGEST_SENTENCE = 60 // anything longer is a list, or has lost its full stops
const PASSAGE_WORDS = 200

/** Past this many fresh words, length makes a text no harder. */
export const FULL_LENGTH = 2000

/** Words that do not end a run of three already read, so that a refrain counts once. */
function countFreshWords (sentences) {
  const runs = new Set()
  let [before, last] = [-1, -1]
  for (const { words } of sentences) {
    for (const { id } of words) {
      if (runs.add(`${before} ${last} ${id}`).size === FULL_LENGTH) return FULL_LENGTH
      before = last
      last = id
    }
  }
  return runs.size
}

/** A name of several words is read as one. */
const lengthOf = words => words.filter((word, index) => !(index > 0 && isName(word) && isName(words[index - 1]))).length

function tallyPassages (sentences) {
  const passages = []
  const lastMet = new Map()
  let position = 0
  for (const { words, thoughts } of sentences) {
    const vocabulary = words.filter(word => word.isVocabulary && !isName(word))
    if (!vocabulary.length) continue // a speaker's name, a page number
    if (!passages.length || passages.at(-1).size >= PASSAGE_WORDS) {
      passages.push({ size: 0, load: 0, bookish: 0, logLength: 0, hard: 0, words: 0, thoughts: 0 })
    }
    const passage = passages.at(-1)
    for (const word of vocabulary) {
      const isRepeat = position - lastMet.get(word) <= MEMORY
      lastMet.set(word, position++)
      passage.load += (word.level - 1) * (isRepeat ? REPEAT_COST : 1)
      passage.bookish += word.isBookish
      passage.hard += word.level > HARD_ABOVE
    }
    passage.size += vocabulary.length
    // Weighted by its words, so that headings and cries of one word do not hide the long sentences.
    passage.logLength += vocabulary.length * Math.log(Math.min(Math.max(lengthOf(words) / thoughts, 1), LONGEST_SENTENCE))
    passage.words += words.length
    passage.thoughts += thoughts
  }
  return passages
}

/** What makes a text hard, measured in passages of about 200 words. */
export function profileOf (text) {
  const sentences = readWords(text)
  const passages = tallyPassages(sentences)
  const ratio = (top, bottom) => passages.length ? sumOf(passages, top) / sumOf(passages, bottom) : 0
  return {
    wordCount: sentences.reduce((sum, { words }) => sum + words.length, 0),
    freshWords: countFreshWords(sentences),
    wordsPerSentence: ratio('words', 'thoughts'),
    hardShare: ratio('hard', 'size'),
    passages: passages.map(({ size, load, bookish, logLength }) => ({
      size,
      wordLoad: load / size,
      bookishShare: bookish / size,
      logSentenceLength: logLength / size
    }))
  }
}

const sumOf = (items, field) => items.reduce((sum, item) => sum + item[field], 0)
