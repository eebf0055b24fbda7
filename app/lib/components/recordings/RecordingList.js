import { useTranslation } from 'react-i18next'
import { withQuery } from '../../data/http'
import { useServerList } from '../../data/useServerData'
import { Column } from '../layout'
import { Loaded } from '../Loaded'
import { RecordingCard } from './RecordingCard'

/** The recordings that the user may hear, newest first, narrowed by `userId`, `assignmentId` and `visibility`. */
export function RecordingList ({ emptyText, ...filters }) {
  const { t } = useTranslation()
  const recordings = useServerList(withQuery('/recordings', filters))
  return (
    <Loaded source={recordings} empty={{ icon: 'microphone', text: emptyText ?? t('recordings.none') }}>
      {items => <Column>{items.map(recording => <RecordingCard key={recording.id} recording={recording} />)}</Column>}
    </Loaded>
  )
}
