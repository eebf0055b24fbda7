// Retakes docs/pictures from the demo, in the web build.
import { prepareAll } from './lib/prepare.js'

await prepareAll()
await (await import('./pictures/takePictures.js')).takePictures()
