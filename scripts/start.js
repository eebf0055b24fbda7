import { prepareAll } from './lib/prepare.js'

await prepareAll()
const { runServer } = await import('../backend/server/run.js')
await runServer({ kind: 'demo' })
