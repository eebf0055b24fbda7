import { useTranslation } from 'react-i18next'
import { Screen } from '../../components/Screen'
import { useKeptValue } from '../../data/useKeptValue'
import { useServerData } from '../../data/useServerData'
import { QuizQuestions } from './QuizQuestions'
import { QuizResult } from './QuizResult'

/** A sitting is kept with its own copy of the quiz, so it survives a closed app and an edit of the quiz. */
export function QuizScreen ({ route }) {
  const { t } = useTranslation()
  const { bookId } = route.params
  const book = useServerData(`/books/${bookId}`)
  const quiz = useServerData(`/books/${bookId}/quiz`)
  const [kept, keep] = useKeptValue(`sitting/${bookId}`)

  const waitingFor = [book, quiz, { isLoading: kept === undefined, data: kept }].find(source => source.data === undefined)
  if (waitingFor) return <Screen title={t('quiz.title')} source={waitingFor} />
  if (kept?.attemptId) return <QuizResult book={book.data} sitting={kept} onSeen={() => keep(null)} />
  const sitting = kept?.quiz.id === quiz.data.id ? kept : { quiz: quiz.data, answers: [], index: 0 }
  return <QuizQuestions book={book.data} sitting={sitting} onChange={keep} />
}
