import { existsSync, readdirSync } from 'node:fs'

const load = entries => Promise.all(entries.map(async ({ name, url }) => ({ name, ...await import(url) })))

/** The exports of each module in a folder, in name order, with its `name`. */
export const modulesIn = folder => load(readdirSync(folder).sort()
  .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
  .map(file => ({ name: file.slice(0, -'.js'.length), url: new URL(file, folder) })))

/** The exports of `file` in each subfolder that has one, with the subfolder's `name`. */
export const modulesNamed = (folder, file) => load(readdirSync(folder).sort()
  .map(name => ({ name, url: new URL(`${name}/${file}`, folder) }))
  .filter(({ url }) => existsSync(url)))
