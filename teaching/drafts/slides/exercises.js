import { bestFirst, evenRuns, takeCompatible, uniqueBy, joinLines } from '../lists.js'
import { findSpeeches, isNameIn } from '../text/names.js'
import { around, cite, lengthFit } from '../text/sentences.js'

// Each exercise is `{ kind, title, …, notes }`, or null when the text cannot give it with one right answer.

const LEANS_ON_CONTEXT = /^(?:he|she|it|they|this|that|these|those|his|her|their|and|but|so|or|for|yet|there|then|what|how)$/
const LEAST = 3

const longestFor = level => 10 + level * 1.3
const holds = (sentence, word) => sentence.words.some(other => other.key === word.key)

/** Match the key words with their meanings. */
export function matchWords ({ keyWords, say }) {
  if (keyWords.length < 2) return null
  const pairs = keyWords.slice(0, 6).map(({ word, meaning }) => ({ left: word, right: meaning }))
  return { kind: 'match', title: 'Match the words', pairs, notes: say.notes.match }
}

/** Whether the text has this very sentence with another word in the gap, as patterned books do. */
function hasTwin ({ sentence, word }, sentences) {
  const place = sentence.words.indexOf(word)
  const window = sentence.words.slice(Math.max(0, place - 3), place + 4)
  const frame = new RegExp(`(?:^| )${window.map(other => other === word ? `(?!${word.key}(?: |$))\\S+` : other.key).join(' ')}(?: |$)`)
  return sentences.some(other => frame.test(other.keys))
}

/** Fill the gaps of the book's own sentences. Gaps that want different kinds of word come first, since no two of them can swap. */
export function fillGaps ({ keyWords, passage, level, say }) {
  const isSound = use => !use.sentence.isSpoiler && use.sentence.words.length > 3 && use.sentence.words.length <= longestFor(level) + 4 &&
    use.sentence.words.filter(word => word.key === use.word.key).length === 1 && !hasTwin(use, passage.sentences)
  // The first example is on the word's card, so a second one is the better test.
  const uses = keyWords.flatMap(({ examples: [onCard, ...others] }) => [...others, onCard].filter(isSound))
  const goTogether = (a, b) => a.base !== b.base && !holds(a.sentence, b.word) && !holds(b.sentence, a.word)
  const slotOf = use => `${use.partOfSpeech} ${use.form?.replace('Participle', '').replace(/^(?:com|sup).*/, '') ?? ''}`
  const distinct = takeCompatible(uses, 4, (a, b) => goTogether(a, b) && slotOf(a) !== slotOf(b))
  const chosen = bestFirst(takeCompatible([...distinct, ...uses], Math.max(distinct.length, LEAST), goTogether), use => -use.sentence.position)
  if (chosen.length < 2) return null
  return {
    kind: 'gap',
    title: 'Which word is in the book?',
    sentences: chosen.map(({ sentence, word }) => ({ ...around(sentence, word), answer: word.text })),
    notes: joinLines(say.notes.gap, chosen.map(use => cite(use.sentence)))
  }
}

/** Put in order one sentence from each stretch of a story. Narration that names who acts makes the clearest event. */
export function orderEvents ({ passage, level, say }) {
  const { usable, names, isStory, sentences } = passage
  if (!isStory) return null
  const standsOnce = sentence => sentences.every(other => other === sentence || !other.keys.includes(sentence.keys))
  const isEvent = sentence => !sentence.isSpeech && sentence.words.length > 3 && sentence.words.length <= longestFor(level) && !sentence.text.endsWith('?')
  const clarity = sentence => lengthFit(sentence, level) +
    (sentence.words.slice(0, 4).some(word => isNameIn(names, word)) ? 1 : 0) -
    (LEANS_ON_CONTEXT.test(sentence.words[0].key) ? 1 : 0) -
    (/\b(?:was|were|had|is|are|would|could|not|never)\b/.test(sentence.keys) ? 1 : 0)
  const events = new Set(usable.filter(sentence => isEvent(sentence) && standsOnce(sentence)))
  const chosen = evenRuns(sentences, level < 3 ? 3 : 4).flatMap(run => bestFirst(run.filter(sentence => events.has(sentence)), clarity).slice(0, 1))
  if (chosen.length < LEAST) return null
  return { kind: 'order', title: 'Put them in the order of the book', items: chosen.map(sentence => sentence.text), notes: joinLines(say.notes.order, chosen.map(cite)) }
}

/** Who says this? Only for words that the text gives once, to one speaker whom they do not name. */
export function whoSays ({ passage, level, say }) {
  const speeches = findSpeeches(passage.sentences)
  const isSamePerson = (a, b) => a.toLowerCase().split(' ').some(part => !/^(?:the|mrs?\.?)$/.test(part) && b.toLowerCase().split(' ').includes(part))
  const isTitle = speaker => /^the \p{Ll}/u.test(speaker)
  const everyone = uniqueBy(speeches, line => line.speaker).map(line => line.speaker)
  // "The captain" may be another name for someone who is named, so the two sorts are never offered together.
  const named = [...everyone.filter(speaker => !isTitle(speaker)), ...passage.characters]
  const speakers = takeCompatible(named.length ? named : everyone, 4, (a, b) => !isSamePerson(a, b))
  const isFair = line => line.isQuotable && !line.isSpoiler && speakers.includes(line.speaker) && !isSamePerson(line.speaker, line.speech.replace(/[,.!?]/g, '')) &&
    line.speech.split(' ').length > 3 && line.words.length <= longestFor(level) + 4 && passage.sentences.filter(other => other.text.includes(line.speech)).length === 1
  const [line] = bestFirst(speeches.filter(isFair), candidate => lengthFit(candidate, level + 3))
  if (!line || speakers.length < 2) return null
  const options = speakers.map(name => name.replace(/^the/, 'The')).sort()
  return {
    kind: 'choice',
    title: 'Who says it?',
    question: `“${line.speech}”`,
    options,
    correctIndex: options.indexOf(line.speaker.replace(/^the/, 'The')),
    notes: joinLines(say.notes.whoSays, cite(line))
  }
}

/** Build one short sentence from its words, for beginners. Its capital and its full stop fix the ends. */
export function buildSentence ({ passage, level, keyWords, say }) {
  if (level >= 4) return null
  const isPlain = ({ text, words }) => /^[A-Z][\p{L}'’ ]+[.?!]$/u.test(text) && words.length >= LEAST && words.length <= 6 &&
    new Set(words.map(word => word.key)).size === words.length && !/ (?:and|or) /.test(text)
  const keyWordsIn = sentence => keyWords.filter(word => word.examples.some(use => use.sentence === sentence)).length
  const [sentence] = bestFirst(passage.usable.filter(isPlain), candidate => keyWordsIn(candidate) + lengthFit(candidate, 0))
  if (!sentence) return null
  return { kind: 'order', title: 'Make the sentence in the book', items: sentence.text.split(' '), notes: joinLines(say.notes.build, cite(sentence)) }
}
