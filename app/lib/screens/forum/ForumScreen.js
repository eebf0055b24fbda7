import { useTranslation } from 'react-i18next'
import { List, ListRow } from '../../components/List'
import { Screen } from '../../components/Screen'
import { useServerList } from '../../data/useServerData'

export function ForumScreen ({ navigation }) {
  const { t } = useTranslation()
  const rowOf = ({ id, name, description }) => <ListRow key={id} icon='comments' tone='info' title={name} subtitle={description} onPress={() => navigation.navigate('Board', { boardId: id })} />
  return <Screen title={t('forum.title')} source={useServerList('/boards')}>{boards => <List>{boards.map(rowOf)}</List>}</Screen>
}
