const tallies = new WeakMap()

/** How many catalog books there are of each level and grade range. It is counted again only after a book is saved, by any process. */
async function tallyOf ({ db, dialect }) {
  const { revision } = await db.selectFrom('book_search').select(eb => eb.fn.max('revision').as('revision')).executeTakeFirst()
  const kept = tallies.get(dialect)
  if (kept?.revision === revision) return kept.groups

  const columns = ['level', 'gradeMin', 'gradeMax']
  const groups = await db.selectFrom('book_search').select(eb => [...columns, eb.fn.countAll().as('count')]).where('orgId', 'is', null).groupBy(columns).execute()
  tallies.set(dialect, { revision, groups })
  return groups
}

/** Counts the catalog's books in a level band, in all and for a grade, at a cost that does not grow with the catalog. */
export async function countCatalog (context, { levelMin, levelMax }, grade) {
  const sum = groups => groups.reduce((total, group) => total + group.count, 0)
  const inBand = (await tallyOf(context)).filter(({ level }) => level >= levelMin && level <= levelMax)
  return { inBand: sum(inBand), forGrade: sum(inBand.filter(group => group.gradeMin <= grade && grade <= group.gradeMax)) }
}
