import { prepareAll } from './lib/prepare.js'

await prepareAll()
