import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'

export function DraftButton ({ book }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!book.pageCount || book.locked) return null
  return <Button small kind='plain' icon='chalkboard-teacher' title={t('lesson.draft.title')} onPress={() => navigation.navigate('Draft', { bookId: book.id })} />
}
