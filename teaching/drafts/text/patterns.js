import { bestFirst, groupBy, uniqueBy } from '../lists.js'
import { isNameIn } from './names.js'
import { lengthFit } from './sentences.js'

// Each structure with the level at which it is taught, and how it looks in a sentence.
const STRUCTURES = [
  [1, 'This is …', /^This is /],
  [1, 'I like …', /^I like /],
  [1, 'I have …', /^I have (?:an?|two|three|many|no) /],
  [1, 'I see …', /^I see /],
  [1, 'Look at …', /\bLook at /],
  [2, 'Can you …?', /\bCan you .*\?/],
  [2, 'Do you …?', /\bDo you .*\?/],
  [2, '… can …', /\b(?:I|[Hh]e|[Ss]he|[Ww]e|[Tt]hey) can [a-z]+/],
  [2, 'Where is …?', /\bWhere (?:is|are) .*\?/],
  [3, 'Let’s …', /\bLet['’]s [a-z]+/],
  [3, '… want to …', /\bwant(?:s|ed)? to [a-z]+/],
  [3, '… like / love to …', /\b(?:like|love)s? to [a-z]+/],
  [3, '… is doing …', /\b(?:am|is|are) (?!going|some|no|any|every|interest|amaz|excit)[a-z]{3,}ing\b/],
  [4, 'What a …!', /\bWhat an? .*!/],
  [4, 'I will …', /\bI will [a-z]+/],
  [4, 'There is / are …', /\bThere (?:is|are) /],
  [4, '…, but …', /^[^"“]{12,}, but (?:I|he|she|it|we|they) /],
  [5, 'There was / were …', /\bThere (?:was|were) /],
  [5, '… be going to …', /\b(?:am|is|are|['’]m|['’]re) going to (?:be|do|make|play|walk|eat|have|get|take|see|find|buy|help|visit|tell)\b/],
  [5, '… because …', /\w because (?!of)/],
  [5, '… began to …', /\b(?:began|started) to [a-z]+/],
  [6, '… decided to …', /\bdecided to [a-z]+/],
  [6, 'When …, …', /^When [^,?]+, [^?]+$/],
  [6, '… -er than …', /\b(?!rather|other|sooner)[a-z]{3,}er than /],
  [7, '… ask / tell someone to …', /\b(?:asked|told) (?:him|her|them|me|us) to [a-z]+/],
  [7, 'If …, … will …', /\bIf [^,]+, \w+(?: will|['’]ll) /],
  [7, 'too … to …', /\btoo (?!much|many)[a-z]+ to (?!the|a\b|him|her|me)[a-z]+/],
  [7, 'as … as …', /\bas (?!soon|well|long|far|much|if)[a-z]+ as /],
  [8, 'so … that …', /\bso [a-z]+ that /],
  [8, '… used to …', /\b(?:I|[Hh]e|[Ss]he|[Ww]e|[Tt]hey) used to /],
  [8, '… enough to …', /\b(?:was|were|is|are|not) [a-z]+ enough to /],
  [8, '… as soon as …', /\b[Aa]s soon as /],
  [9, 'Although …, …', /^(?:Although|Though) [^,]+, /],
  [9, 'not only … but (also) …', /\bnot only .* but /],
  [9, '…, who / which …', /, (?:who|which) [a-z]+/],
  [9, '… had done …', /\b(?:[Ww]hen|[Aa]fter|that) (?:he|she|they|I|we) had (?:[a-z]+ed|been|gone|seen|done|made|left|taken) /],
  [10, '… as if …', /\w,? as (?:if|though) /],
  [10, 'If …, … would …', /\b[Ii]f (?:I|you|he|she|we|they) (?:had|were) .* would /],
  [11, '…, doing …', /, (?:look|hold|carry|smil|leav|mak|tak|feel|turn|watch|try|wonder|think|hop)ing [a-z]+/]
]
const REFRAIN_TIMES = 3
const NO_PATTERN = /^(?:The|A|An|My|His|Her|And|But|Then|So) (?:\S+ ){1,2}…$|^One day|,/
const LEVEL_REACH = 2.5

/** The longest opening that several different sentences share, such as "It is a …". */
function findRefrain ({ sentences, names }, level) {
  const distinct = uniqueBy(sentences.filter(sentence => sentence.isQuotable), sentence => sentence.keys)
  const groups = (level < 4 ? [5, 4, 3, 2] : [5, 4, 3]).flatMap(length => {
    const opening = sentence => sentence.text.slice(sentence.words[0].offset, sentence.words[length].offset)
    const open = distinct.filter(sentence => sentence.words.length > length && /^[\p{L}'’ ,]+$/u.test(opening(sentence)) && !sentence.words.slice(0, length).some(word => isNameIn(names, word)))
    return [...groupBy(open, opening)].map(([start, users]) => ({ frame: `${start}…`, users, length }))
  })
  const common = groups.filter(({ users, frame }) => users.length >= Math.max(REFRAIN_TIMES, distinct.length / 12) && !NO_PATTERN.test(frame))
  return bestFirst(common, ({ users, length }) => users.length * length).slice(0, 1).map(refrain => ({ ...refrain, isRefrain: true }))
}

/**
 * A pattern or two to teach: the text's refrain, then the structure nearest the level.
 * @returns {{ frame: string, example: object, isRefrain?: boolean }[]}
 */
export function findPatterns (passage, level) {
  const short = passage.sentences.filter(sentence => sentence.isQuotable && !sentence.isVerse && sentence.words.length <= 12 + level * 1.5)
  const found = STRUCTURES
    .map(([taughtAt, frame, looks]) => ({ frame, gap: Math.abs(taughtAt - Math.min(level, 10.5)), users: short.filter(sentence => looks.test(sentence.text)) }))
    .filter(({ gap, users }) => users.length && gap <= LEVEL_REACH)
  const patterns = [...findRefrain(passage, level), ...bestFirst(found, ({ gap, users }) => Math.min(users.length, 3) - gap)].map(({ frame, users, isRefrain }) => ({
    frame, isRefrain, example: bestFirst(users, sentence => lengthFit(sentence, level) - (sentence.isSpoiler ? 2 : 0))[0]
  }))
  return uniqueBy(uniqueBy(patterns, pattern => pattern.example), pattern => pattern.frame.split(' ').slice(0, 2).join()).slice(0, 2)
}
