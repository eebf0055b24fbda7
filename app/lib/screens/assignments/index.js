export { AssignmentEditorScreen } from './editor/AssignmentEditorScreen'
export { AssignmentScreen } from './grid/AssignmentScreen'
