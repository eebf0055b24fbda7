export { coursewareToPptx } from './slides/coursewareToPptx.js'
export { planToDocx } from './word/planToDocx.js'
export { worksheetToDocx } from './word/worksheetToDocx.js'
