/** A function from the values of these columns to the rows that have them. */
export function groupedBy (rows, ...columns) {
  const groups = new Map()
  for (const row of rows) {
    const key = columns.map(column => row[column]).join('\n')
    if (groups.has(key)) groups.get(key).push(row)
    else groups.set(key, [row])
  }
  return (...values) => groups.get(values.join('\n')) ?? []
}
