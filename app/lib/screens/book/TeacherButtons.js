import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Row } from '../../components/layout'
import { SchoolQuizzesButton } from '../../components/quizzes/SchoolQuizzesButton'
import { isStaff, useUser } from '../../data/session'
import { DraftButton } from './DraftButton'

/** What a teacher can do with a book. */
export function TeacherButtons ({ book }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  if (!user || !isStaff(user)) return null
  return (
    <Row wrap>
      <DraftButton book={book} />
      <Button small kind='plain' icon='clipboard-list' title={t('assignments.setThisBook')} onPress={() => navigation.navigate('AssignmentEditor', { bookId: book.id })} />
      <SchoolQuizzesButton book={book} />
    </Row>
  )
}
