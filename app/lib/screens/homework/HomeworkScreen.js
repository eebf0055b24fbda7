import { useTranslation } from 'react-i18next'
import { Screen } from '../../components/Screen'
import { homeworkPath } from '../../data/homework'
import { useServerData } from '../../data/useServerData'
import { Checklist } from './Checklist'

export function HomeworkScreen ({ route }) {
  const { t } = useTranslation()
  const source = useServerData(homeworkPath(route.params.assignmentId))
  if (!source.data) return <Screen title={t('homework.title')} source={source} />
  return <Checklist source={source} />
}
