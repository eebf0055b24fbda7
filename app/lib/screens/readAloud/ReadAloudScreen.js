import { useKeepAwake } from 'expo-keep-awake'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Screen } from '../../components/Screen'
import { useOpenBook } from '../../data/openBook'
import { useServerData } from '../../data/useServerData'
import { useMicrophoneAccess } from '../../device/recorder'
import { ReadAloud } from './ReadAloud'

export function ReadAloudScreen ({ route, navigation }) {
  const { t } = useTranslation()
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const { bookId, assignmentId } = route.params
  const microphone = useMicrophoneAccess()
  const [sent, setSent] = useState([])
  const opened = useOpenBook(useServerData(`/books/${bookId}`, { staleTime: Infinity }))
  if (!opened.data) return <Screen title={t('readAloud.title')} source={opened} />

  // From an address it is text, and may be anything.
  const pageIndex = Math.max(0, Math.min(parseInt(route.params.pageIndex, 10) || 0, opened.data.book.pageCount - 1))
  return (
    <ReadAloud
      key={`${bookId}/${pageIndex}`}
      {...opened.data}
      pageIndex={pageIndex}
      assignmentId={assignmentId}
      microphone={microphone}
      sent={sent}
      onSent={take => setSent([take, ...sent])}
      onTurn={place => navigation.setParams({ bookId: place.bookId, pageIndex: place.pageIndex ?? 0, assignmentId: place.assignmentId ?? assignmentId })}
    />
  )
}
