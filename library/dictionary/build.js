import { createReadStream, mkdirSync, renameSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname } from 'node:path'
import { createInterface } from 'node:readline'
import Database from 'better-sqlite3'
import { parse } from 'csv-parse/sync'
import { wordKey } from '@reading/rules/words'
import { saveWordLevels } from '../levelling/saveWordLevels.js'
import { INDEX_FILE } from './paths.js'

const lines = []
for await (const line of createInterface({ input: createReadStream(createRequire(import.meta.url).resolve('ecdict/assets/ecdict.csv')) })) {
  if (/^[a-z][a-z'-]*,[^,]/i.test(line)) lines.push(line)
}
mkdirSync(dirname(INDEX_FILE), { recursive: true })
const rows = parse(lines.join('\n'))
saveWordLevels(rows.map(([word,,,,,,, tag, bnc, frq, exchange]) => ({ word, tag, bnc, frq, exchange })))
const draft = `${INDEX_FILE}.${process.pid}`
const db = new Database(draft)
db.exec('CREATE TABLE words (key TEXT PRIMARY KEY, base TEXT, phonetic TEXT, definition TEXT) WITHOUT ROWID')
const insert = db.prepare('INSERT OR IGNORE INTO words VALUES (?, ?, ?, ?)')
db.transaction(() => {
  for (const [word, phonetic, , translation,,,,,,, exchange] of rows) {
    const definition = translation.split('\\n')[0].replace(/^[a-z]+\. /, '').split(/[,;，；] ?/).slice(0, 3).join('；')
    insert.run(wordKey(word), /0:([^/]+)/.exec(exchange)?.[1] ?? word, phonetic, definition)
  }
})()
db.close()
renameSync(draft, INDEX_FILE)
