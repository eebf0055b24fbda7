import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { SchoolQuizzesButton } from '../../components/quizzes/SchoolQuizzesButton'
import { Tile, Tiles } from '../../components/Tile'
import { isStaff, useUser } from '../../data/session'
import { DraftButton } from './DraftButton'

/** What a teacher can do with a book. */
export function TeacherButtons ({ book }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  if (!user || !isStaff(user)) return null
  return (
    <Tiles>
      <DraftButton book={book} />
      <Tile tone='accent' icon='clipboard-list' title={t('assignments.setThisBook')} onPress={() => navigation.navigate('AssignmentEditor', { bookId: book.id })} />
      <SchoolQuizzesButton book={book} />
    </Tiles>
  )
}
