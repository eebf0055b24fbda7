import { buildDictionary, installDependencies } from './lib/prepare.js'

await installDependencies()
await buildDictionary()
const [command, ...args] = process.argv.slice(2)
const { main } = await import(`../backend/cli/${command}.js`)
await main(args)
