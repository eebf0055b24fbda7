import { fitOf } from './senses/fit.js'
import { isAny, readNeighbours } from './senses/neighbours.js'

const SENSES_SHOWN = 3
const MOVABLE_OBJECT = /^(?:it|them|him|her|me|us|you)$/

function standsHere ({ phrase, at, isVerb }, { earlier, later, previous }) {
  const words = phrase.split(' ')
  const matches = (expected, found) => expected.every((word, index) => word === found[index])
  if (!isVerb) return at <= earlier.length && matches(words.slice(0, at), earlier.slice(earlier.length - at)) && matches(words.slice(at + 1), later)
  if (isAny(previous, '@article')) return false
  // A pronoun may split a verb from its particle: "pick it up".
  const isSplit = /^(?:up|out|off|away|back|down)$/.test(words[1]) && MOVABLE_OBJECT.test(later[0])
  return matches(words.slice(1), later.slice(isSplit ? 1 : 0))
}

function settleForm (form = null, { governor }) {
  if (form !== 'pastOrParticiple') return form
  return isAny(governor, '@have', '@be', '@article') ? 'pastParticiple' : 'past'
}

/**
 * What a dictionary entry means where it stands, best sense first.
 * @param entry from `lookUp` or a book's glossary
 * @param {{ before?: string, after?: string, word?: string }} place the text on either side, and the word as spelled there
 * @returns {{ base: string, phonetic: string, definition: string, form: string|null, senses: { partOfSpeech: string|null, meaning: string, phrase?: string }[] }}
 */
export function explainInContext (entry, place = {}) {
  const neighbours = readNeighbours(place)
  const [phrase] = (entry.phrases ?? []).filter(candidate => standsHere(candidate, neighbours)).sort((a, b) => b.phrase.length - a.phrase.length)
  const ranked = entry.senses
    .map(sense => ({ meaning: entry.definition, ...sense }))
    .map((sense, order) => ({ sense, order, points: fitOf(sense, neighbours) - order + (phrase?.isVerb && sense.partOfSpeech === 'verb' ? 10 : 0) }))
    .sort((a, b) => b.points - a.points || a.order - b.order)
    .map(({ sense }) => sense)
  const [best] = ranked
  const senses = [
    ...phrase ? [{ partOfSpeech: 'phrase', meaning: phrase.meaning, phrase: phrase.phrase }] : [],
    ...ranked.map(({ partOfSpeech, meaning }) => ({ partOfSpeech, meaning }))
  ]
  return {
    base: best.base ?? entry.base,
    phonetic: best.phonetic ?? entry.phonetic,
    // A word book keeps the word alone, so its definition names the phrase that it is about.
    definition: phrase ? `${best.meaning}（${phrase.phrase}：${phrase.meaning}）` : best.meaning,
    form: settleForm(best.form, neighbours),
    senses: senses.slice(0, SENSES_SHOWN)
  }
}
