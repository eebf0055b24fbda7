// Each area lists its screens as `{ name, path, component, tab?, options?, when?, signedOut? }`.
// `when(user)` leaves a screen out for some users; the server still checks every call.

export { account } from './account'
export { community } from './community'
export { homework } from './homework'
export { quizTools } from './quizTools'
export { classroom } from './classroom'
export { lessons } from './lessons'
export { reading } from './reading'
export { recordings } from './recordings'
export { progress } from './progress'
export { schools } from './schools'
