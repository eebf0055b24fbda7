// One bundle for all that staff use. Whatever two bundles share, Metro moves into a third that every pupil loads.
export * from './assignments'
export * from './classroom'
export * from './dashboard'
export * from './marking/MarkingScreen'
export * from './quizTools'
export * from './resources'
export * from './schoolAdmin'
