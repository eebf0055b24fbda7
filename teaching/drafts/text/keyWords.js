import { lookUp } from '@reading/library/dictionary/index'
import { wordLevel } from '@reading/library/levelling/index'
import { wordKey, wordsOf } from '@reading/rules/words'
import { bestFirst, groupBy, takeCompatible } from '../lists.js'
import { isNameIn } from './names.js'
import { lengthFit, senseOf } from './sentences.js'

const WORTH = { noun: 0.4, verb: 0.4, adjective: 0.4, adverb: -0.8 }
const GRAMMAR_WORDS = new Set(wordsOf(`be have do get let can could will would shall should may might must ought not very too also just only even
  here there then now else ever never still yet such own other same more most much many well quite rather one way thing lot upon`))
const BEYOND_SCHOOL = 13
const KNOWN_MARGIN = 4

const glossesOf = meaning => meaning.split(/[；;，,](?![^（]*）)/).map(gloss => gloss.trim())

/** A word as it is used in one sentence, or nothing when it makes a poor word to teach from there. */
function readUse (sentence, word) {
  const sense = senseOf(sentence, word)
  if (!sense || ['possessive', 'contraction'].includes(sense.form) || GRAMMAR_WORDS.has(sense.base)) return []
  const [{ partOfSpeech, meaning }] = sense.senses
  if (!(partOfSpeech in WORTH)) return []
  const rivals = sense.senses.length - 1
  return [{ sentence, word, base: sense.base, form: sense.form, partOfSpeech, rivals, meaning: glossesOf(meaning).slice(0, 2).join('；'), senses: sense.senses }]
}

function describe (uses, level) {
  const quotable = uses.filter(use => use.sentence.isQuotable && use.sentence.words.length > 2)
  if (!quotable.length) return []
  // Context can mislead once, so the card takes the meaning that most of the uses have.
  const [usual] = bestFirst([...groupBy(quotable, use => use.meaning).values()], group => group.length)
  const examples = bestFirst(usual, use => lengthFit(use.sentence, level) - (use.sentence.isSpoiler ? 2 : 0))
  const [{ base, meaning, partOfSpeech, rivals, senses, word }] = examples
  const glosses = senses.flatMap(sense => glossesOf(sense.meaning))
  return [{ word: base, phonetic: lookUp(base)?.phonetic ?? '', meaning, partOfSpeech, rivals, glosses, examples, count: uses.length, level: wordLevel(base) ?? wordLevel(word.key) }]
}

/** Every word of the passage that could be taught: a content word in lower case that is no name and not long known. */
export function findVocabulary ({ sentences, names }, level) {
  const isCandidate = word => /^[a-z]{3,}$/.test(word.text) && !isNameIn(names, word) && (wordLevel(word.key) ?? -Infinity) > level - KNOWN_MARGIN
  const uses = sentences.flatMap(sentence => sentence.words.filter(isCandidate).flatMap(word => readUse(sentence, word)))
  const isNamed = base => [base, `${base}s`].some(key => names.has(key))
  return [...groupBy(uses, use => use.base)].filter(([base]) => !isNamed(base)).flatMap(([, group]) => describe(group, level))
}

const differ = (a, b) => !a.glosses.some(gloss => b.glosses.includes(gloss)) && !a.word.startsWith(b.word.slice(0, 5)) && !b.word.startsWith(a.word.slice(0, 5))

/**
 * The words most worth a class's time, in the order that the text brings them: just above the level, useful again,
 * repeated or in the title, and plain in meaning. No two share a meaning, so that matching them has one answer.
 */
export function chooseKeyWords (vocabulary, { level, title, count }) {
  const inTitle = new Set(wordsOf(title).map(word => lookUp(word)?.base ?? wordKey(word)))
  const newness = word => word.level < level ? (word.level - level) * 1.1 : -Math.max(0, word.level - Math.min(level + 4, BEYOND_SCHOOL)) * 0.45
  const worth = word => newness(word) + Math.log2(Math.min(word.count, 6)) + (inTitle.has(word.word) ? 1.5 : 0) +
    WORTH[word.partOfSpeech] - word.rivals * 0.35 + Math.max(lengthFit(word.examples[0].sentence, level), -1.5)
  const firstSeen = word => Math.min(...word.examples.map(use => use.sentence.position))
  return bestFirst(takeCompatible(bestFirst(vocabulary, worth), count, differ), word => -firstSeen(word))
}

/** Hard words that pupils need only understand, so that the teacher has their meanings at hand. */
export const wordsToGloss = (vocabulary, keyWords, level) =>
  bestFirst(vocabulary.filter(word => word.level > level + 2 && !word.rivals && !keyWords.includes(word)), word => word.count).slice(0, 5)
