import { wordKey } from '@reading/rules/words'
import { now } from './clock'
import { queueWrite } from './queue'

export const DEFAULT_WORD_BOOK = 'default'

/** Adds a word to a word book, or changes the given fields of one that is there. */
export const saveWord = (wordBookId, word, fields) => queueWrite({
  method: 'PUT',
  path: `/word-books/${wordBookId}/words/${encodeURIComponent(wordKey(word))}`,
  body: { ...fields, updatedAt: now().toISOString() },
  label: { key: 'sync.word', name: word }
})
