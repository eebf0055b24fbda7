import { fileURLToPath } from 'node:url'

/** Written by the dictionary's build, which already reads the word list that it is made from. */
export const WORD_LEVELS_FILE = fileURLToPath(new URL('../dictionary/built/wordLevels.json', import.meta.url))
