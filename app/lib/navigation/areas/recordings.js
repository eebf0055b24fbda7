import { ReadAloudScreen } from '../../screens/readAloud/ReadAloudScreen'
import { RecordingsScreen } from '../../screens/readAloud/RecordingsScreen'
import { onDemand } from '../onDemand'

export const recordings = [
  { name: 'ReadAloud', path: 'books/:bookId/aloud', component: ReadAloudScreen },
  { name: 'Recordings', path: 'recordings', component: RecordingsScreen },
  { name: 'Marking', path: 'assignments/:assignmentId/marking', component: onDemand('MarkingScreen') }
]
