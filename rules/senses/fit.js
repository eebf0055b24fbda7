import { isAny } from './neighbours.js'

const CUE_POINTS = 9
const MISSING_CUE_POINTS = -0.75

const isPart = (...parts) => sense => parts.includes(sense.partOfSpeech)
const isVerbIn = (...forms) => sense => sense.partOfSpeech === 'verb' && forms.includes(sense.form)
const isPlainVerb = isVerbIn(undefined)
const isFiniteVerb = isVerbIn(undefined, 'past', 'pastOrParticiple', 'thirdPerson')
const isPastParticiple = isVerbIn('pastParticiple', 'pastOrParticiple')
const isIngForm = isVerbIn('presentParticiple')

/** [where the word stands, which senses that speaks for or against, points] */
const CLUES = [
  [({ previous }) => isAny(previous, '@article'), isPart('verb', 'preposition', 'conjunction'), -3],
  [({ previous, next }) => isAny(previous, '@article') && !isAny(next, '@content'), isPart('adverb'), -3],
  [({ previous }) => isAny(previous, '@determiner', '@article', '@number'), isPart('noun'), 2],
  [({ previous, next }) => isAny(previous, '@determiner', '@article') && isAny(next, '@content'), isPart('adjective'), 2],
  [({ earlier, previous, next }) => /^(?:an?|the|his|my|their|your)$/.test(earlier[earlier.length - 2]) && isAny(previous, '@content') && isAny(next, '@edge', 'of'), sense => sense.partOfSpeech === 'noun' && !sense.form, 1.5],
  [({ previous }) => isAny(previous, '@article'), isPart('name'), -6],
  [({ governor }) => isAny(governor, '@subject'), isFiniteVerb, 4],
  [({ governor }) => isAny(governor, 'you', 'it'), isFiniteVerb, 1.5],
  [({ governor }) => isAny(governor, '@modal'), isPlainVerb, 4],
  [({ governor }) => isAny(governor, 'to'), isPlainVerb, 2.5],
  [({ governor }) => isAny(governor, '@have'), isPastParticiple, 3],
  [({ governor }) => isAny(governor, '@be'), sense => isPastParticiple(sense) || isIngForm(sense), 2],
  [({ governor }) => isAny(governor, '@be', '@linking'), isPart('adjective'), 3.5],
  [({ governor, next }) => isAny(governor, '@be', '@linking') && !isAny(next, '@edge', 'and'), isPart('adverb', 'preposition'), 3],
  [({ governor }) => isAny(governor, '@be'), isPlainVerb, -3],
  [({ previous }) => isAny(previous, '@degree'), isPart('adjective', 'adverb'), 2.5],
  [({ previous }) => isAny(previous, '@preposition'), isFiniteVerb, -3],
  [({ previous }) => isAny(previous, '@name'), isVerbIn('past', 'pastOrParticiple', 'thirdPerson'), 1.5],
  [({ next }) => isAny(next, '@determiner', '@object'), isPart('verb', 'preposition'), 1.5],
  [({ previous, next }) => !isAny(previous, '@subject', '@name', 'it', 'that', 'which') && isAny(next, '@edge', '@preposition', 'and'), sense => sense.form === 'plural', 1.2],
  [({ next }) => isAny(next, '@subject'), isPart('conjunction'), 3],
  [({ next }) => isAny(next, 'of', 'is', 'was', 'are', 'were'), isPart('noun'), 1.2],
  [({ next }) => isAny(next, '@edge', '@preposition', 'and', 'or', 'but', 'to'), isPart('preposition', 'determiner'), -2.5],
  [({ next }) => isAny(next, '@edge'), isPart('conjunction'), -1.5],
  [({ isNameLike }) => isNameLike, isPart('name'), 6],
  [({ isLowerCase }) => isLowerCase, isPart('name'), -20]
]

/** Points for how well a sense suits the words around it. One point is worth one place in the entry's order. */
export function fitOf (sense, neighbours) {
  const following = sense.partOfSpeech === 'verb' ? [...neighbours.next, ...neighbours.governed] : neighbours.next
  const isCued = isAny(neighbours.previous, ...sense.before ?? []) || isAny(following, ...sense.after ?? [])
  const clues = CLUES.filter(([applies, concerns]) => applies(neighbours) && concerns(sense))
  return clues.reduce((sum, [, , points]) => sum + points, isCued ? CUE_POINTS : sense.before || sense.after ? MISSING_CUE_POINTS : 0)
}
