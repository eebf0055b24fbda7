import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { forClass } from '../../activities'
import { SlidePreview } from '../../activities/SlidePreview'
import { IconButton } from '../../components/Button'
import { Card, Row } from '../../components/layout'
import { Text } from '../../components/Text'

/** The frozen slides. Until the record is sent, its uploaded pictures are the master's. */
export function AsTaught ({ taught: { id, lessonId, bookId, courseware: { slides } }, isSent }) {
  const { t } = useTranslation()
  const [index, setIndex] = useState(0)
  return slides.length > 0 && (
    <Card>
      <Text variant='heading'>{t('taught.asTaught')}</Text>
      <SlidePreview slide={forClass(slides[index])} lessonId={lessonId} taughtId={isSent ? id : undefined} bookId={bookId} />
      <Row spread>
        <IconButton icon='chevron-left' label={t('courseware.previous')} disabled={index === 0} onPress={() => setIndex(index - 1)} />
        <Text variant='small'>{index + 1} / {slides.length}</Text>
        <IconButton icon='chevron-right' label={t('courseware.next')} disabled={index === slides.length - 1} onPress={() => setIndex(index + 1)} />
      </Row>
      <Text variant='small'>{t('taught.asTaughtText')}</Text>
    </Card>
  )
}
