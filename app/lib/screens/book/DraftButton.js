import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Tile } from '../../components/Tile'

export function DraftButton ({ book }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  if (!book.pageCount || book.locked) return null
  return <Tile tone='info' icon='chalkboard-teacher' title={t('lesson.draft.title')} onPress={() => navigation.navigate('Draft', { bookId: book.id })} />
}
