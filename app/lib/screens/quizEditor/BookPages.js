import { useTranslation } from 'react-i18next'
import { PageView } from '../../components/books/PageView'
import { IconButton } from '../../components/Button'
import { Row } from '../../components/layout'
import { Loaded } from '../../components/Loaded'
import { Text } from '../../components/Text'
import { useServerData } from '../../data/useServerData'

/** The book beside its questions. Turning these pages is not reading, so it saves no progress. */
export function BookPages ({ book, pageIndex, onTurn }) {
  const { t } = useTranslation()
  const source = useServerData(`/books/${book.id}/pages?from=${pageIndex}&count=1`)
  return (
    <>
      <Row spread>
        <IconButton icon='chevron-left' label={t('quizEditor.previousPage')} disabled={pageIndex === 0} onPress={() => onTurn(pageIndex - 1)} />
        <Text variant='small'>{`${pageIndex + 1} / ${book.pageCount}`}</Text>
        <IconButton icon='chevron-right' label={t('quizEditor.nextPage')} disabled={pageIndex === book.pageCount - 1} onPress={() => onTurn(pageIndex + 1)} />
      </Row>
      <Loaded source={source}>{({ pages }) => <PageView bookId={book.id} page={pages[0]} fontSize={17} />}</Loaded>
    </>
  )
}
