import { useTranslation } from 'react-i18next'
import { EmptyState } from '../../components/EmptyState'
import { Screen } from '../../components/Screen'
import { useServerData } from '../../data/useServerData'
import { CoursewareEditor } from './CoursewareEditor'

export function CoursewareEditorScreen ({ route: { params: { lessonId } } }) {
  const { t } = useTranslation()
  const source = useServerData(`/lessons/${lessonId}`)
  const lesson = source.data
  if (lesson?.canEdit && lesson.courseware) return <CoursewareEditor key={lesson.id} lesson={lesson} />
  return <Screen title={lesson?.title} source={source}>{() => <EmptyState icon='lock' text={t('courseware.readOnly')} />}</Screen>
}
