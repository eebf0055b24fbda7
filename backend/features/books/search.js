import { toIsbn13 } from '@reading/rules/isbn'
import { countOf, onPage } from '../../infrastructure/http/schemas.js'
import { booksWithIds } from './books.js'
import { escapeLike, foldForSearch, like } from './searchText.js'
import { visibleTo } from './visibility.js'

const MAX_TERMS = 12
const MAX_RANKED = 1000

/** The order of every list of books, which an index holds: those with a quiz first, then by title. */
export const inListOrder = query => query.orderBy('hasQuiz', 'desc').orderBy('sortTitle').orderBy('bookId')

/** A query of `book_search` for the books that a user can see and that pass the filters which are set. */
export function filteredBooks (db, userId, { levelMin, levelMax, grade, hasQuiz, hasAudio, isbn13 }) {
  const conditions = [
    ['level', '>=', levelMin], ['level', '<=', levelMax], ['gradeMin', '<=', grade], ['gradeMax', '>=', grade],
    ['hasQuiz', '=', hasQuiz], ['hasAudio', '=', hasAudio], ['isbn13', '=', isbn13]
  ].filter(([, , value]) => value !== undefined)
  return conditions.reduce((query, condition) => query.where(...condition), db.selectFrom('book_search').select('book_search.bookId'))
    .where(visibleTo(db, userId, 'book_search'))
}

const listInOrder = async (books, page) => ({ rows: await onPage(inListOrder(books), page).execute(), total: await countOf(books) })

/**
 * Every word must be in the title or the author. One scan gives both the page and the count, with titles
 * that start with the keyword first. A keyword too common to rank is listed in the usual order.
 */
async function matchKeyword (db, books, keyword, page) {
  const hits = keyword.split(' ').slice(0, MAX_TERMS).reduce((query, term) => query.where(like('text', `%${escapeLike(term)}%`)), books)
  const query = db.with(cte => cte('hits').materialized(), () => hits.select(['hasQuiz', 'sortTitle']).limit(MAX_RANKED + 1)).selectFrom('hits')
    .select(eb => ['bookId', eb.selectFrom('hits').select(eb.fn.countAll().as('count')).as('total')])
    .orderBy(like('sortTitle', `${escapeLike(keyword)}%`), 'desc')
  const rows = await onPage(inListOrder(query), page).execute()
  if (!rows.length && page === 1) return { rows, total: 0 }
  return rows[0]?.total <= MAX_RANKED ? { rows, total: rows[0].total } : listInOrder(hits, page)
}

/** One page of a library search. A keyword that is an ISBN is taken as one. */
export async function searchBooks (context, userId, { q = '', isbn, page, ...filters }) {
  const { db } = context
  const isbnInKeyword = toIsbn13(q) ?? undefined
  const keyword = isbnInKeyword ? '' : foldForSearch(q)
  const books = filteredBooks(db, userId, { ...filters, isbn13: isbn ? toIsbn13(isbn) ?? isbn : isbnInKeyword })
  const { rows, total } = await (keyword ? matchKeyword(db, books, keyword, page) : listInOrder(books, page))
  return { items: await booksWithIds(context, userId, rows.map(row => row.bookId)), page, total }
}
