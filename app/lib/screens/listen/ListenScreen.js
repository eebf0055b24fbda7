import { useKeepAwake } from 'expo-keep-awake'
import { Screen } from '../../components/Screen'
import { useOpenBook } from '../../data/openBook'
import { useServerData } from '../../data/useServerData'
import { Listener } from './Listener'

export function ListenScreen ({ route }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const book = useServerData(`/books/${route.params.bookId}`, { staleTime: 'static' })
  const opened = useOpenBook(book)
  const title = book.data?.title
  if (!opened.data) return <Screen title={title} source={opened} />
  // The device's voice needs the whole text to lay out its timeline.
  const { pages, textError, reloadText } = opened.data
  if (!book.data.narration && !pages) return <Screen title={title} source={{ isLoading: !textError, error: textError, reload: reloadText }} />
  return <Listener {...opened.data} />
}
