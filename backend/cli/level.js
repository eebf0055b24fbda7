import { readFile } from 'node:fs/promises'
import { resolve } from 'node:path'
import { BOOK_ENCODINGS, decodeText } from '@reading/library/decodeText'
import { measureLevel } from '@reading/library/levelling/index'

/** Prints a JSON line with the level of each plain-text file. */
export async function main (files) {
  for (const file of files) {
    const text = decodeText(await readFile(resolve(process.env.INIT_CWD ?? '.', file)), BOOK_ENCODINGS)
    console.log(JSON.stringify({ file, ...measureLevel(text) }))
  }
}
