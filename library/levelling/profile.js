import { wordKey, wordsOf } from '@reading/rules/words'
import { sentencesOf } from '../sentences.js'
import { wordLevel } from './wordLevel.js'

const HARD_FROM = 9 // above this a word is beyond the zhongkao list
const UNLISTED_LEVEL = 14
const MEMORY = 100 // a word met within this many words is still fresh in the mind
const REPEAT_COST = 0.5
const LONGEST_SENTENCE = 60
const LINES_PER_THOUGHT = 2
const LONGEST_TRACKED = 5000 // past this many words, more length adds next to nothing

const NOT_VOCABULARY = /\d|([a-z])\1\1|^[b-hj-z]$/ // numbers, noises ("zzz") and lone letters
const ABSTRACT_NOUN = /...(?:[ts]ions?|ments?|it(?:y|ies)|[ae]nc(?:es?|y|ies)|ness|isms?|tudes?)$/
const BOOKISH_LINK = /^(?:of|which|whom|whose|by|upon|such|thus|nor|whether|though|although|however|therefore|within|among|whereas|hence|shall|thee|thou|thy)$/
const PROSE_LINE = /\n[^\p{L}\n]*\p{Ll}/u
const OPENS_SPEECH = /(?<=[,:;—\n]\s{0,9}["“‘'_]?|["“‘(])(?=\p{Lu})/u

function describe (key) {
  return { level: wordLevel(key), isVocabulary: !NOT_VOCABULARY.test(key), isBookish: ABSTRACT_NOUN.test(key) || BOOKISH_LINK.test(key), lastMet: -Infinity }
}

/** Each sentence as its words, with one shared record for all the uses of a word. */
function readSentences (text) {
  const byKey = new Map()
  const bySpelling = new Map()
  const spellingOf = spelled => {
    if (!bySpelling.has(spelled)) {
      const key = wordKey(spelled).replace(/'s$/, '')
      if (!byKey.has(key)) byKey.set(key, { id: byKey.size, ...describe(key) })
      const isLower = spelled[0] !== spelled[0].toUpperCase()
      byKey.get(key).seenLower ||= isLower
      bySpelling.set(spelled, { word: byKey.get(key), isTitled: !isLower && spelled !== spelled.toUpperCase(), isLower })
    }
    return bySpelling.get(spelled)
  }
  return sentencesOf(text).map(sentence => {
    const spellings = sentence.split(OPENS_SPEECH).flatMap(run => wordsOf(run).map((spelled, index) => {
      const spelling = spellingOf(spelled)
      if (index > 0 && spelling.isTitled) spelling.isName = true
      return spelling
    }))
    const lines = PROSE_LINE.test(sentence) ? 1 : sentence.split('\n').length
    return { spellings, thoughts: Math.ceil(lines / LINES_PER_THOUGHT) }
  })
}

/** A capital in mid-sentence marks a name, and so does a capital on a word that no list knows. */
const isName = ({ word, isLower, isName }) => !isLower && !word.seenLower && (isName || word.level === null)

export function profileOf (text) {
  const sum = { words: 0, vocabulary: 0, level: 0, hard: 0, bookish: 0, logLength: 0, thoughts: 0, fresh: 0, varied: 0 }
  const phrases = new Set()
  let [before, last] = [0, 0]
  for (const { spellings, thoughts } of readSentences(text)) {
    let length = 0
    let inName = false
    let vocabulary = 0
    for (const spelling of spellings) {
      const { word } = spelling
      sum.words++
      if (phrases.size < LONGEST_TRACKED) phrases.add(`${before} ${last} ${word.id}`)
      before = last; last = word.id
      const named = isName(spelling)
      if (!(named && inName)) length++
      inName = named
      if (named || !word.isVocabulary) continue
      const level = word.level ?? UNLISTED_LEVEL
      const isRepeat = sum.words - word.lastMet <= MEMORY
      word.lastMet = sum.words
      vocabulary++
      sum.level += (level - 1) * (isRepeat ? REPEAT_COST : 1)
      sum.varied += !isRepeat
      sum.hard += level > HARD_FROM
      sum.bookish += word.isBookish
    }
    if (!vocabulary) continue
    sum.vocabulary += vocabulary
    sum.thoughts += thoughts
    sum.logLength += vocabulary * Math.log(Math.min(length / thoughts, LONGEST_SENTENCE))
  }
  const perWord = total => total / (sum.vocabulary || 1)
  return {
    wordCount: sum.words,
    freshWords: phrases.size,
    wordLoad: perWord(sum.level),
    hardShare: perWord(sum.hard),
    bookishShare: perWord(sum.bookish),
    sentenceLength: Math.exp(perWord(sum.logLength)),
    wordsPerSentence: sum.words / (sum.thoughts || 1)
  }
}
