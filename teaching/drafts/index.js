export { draftLesson } from './draftLesson.js'
export { draftRange } from './range.js'
export { withWarmUp } from './warmUp.js'
