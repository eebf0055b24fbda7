import { resolve } from 'node:path'

/** A path as its typist meant it. npm runs commands from the repository's root, and keeps their folder in INIT_CWD. */
export const typedPath = path => resolve(process.env.INIT_CWD ?? '.', path)
