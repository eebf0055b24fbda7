import { useKeepAwake } from 'expo-keep-awake'
import { Screen } from '../../components/Screen'
import { useOpenBook } from '../../data/openBook'
import { useServerData } from '../../data/useServerData'
import { Reader } from './Reader'

export function ReaderScreen ({ route }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  const book = useServerData(`/books/${route.params.bookId}`, { staleTime: 'static' })
  const opened = useOpenBook(book)
  if (!opened.data) return <Screen title={book.data?.title} source={opened} />
  return <Reader {...opened.data} />
}
