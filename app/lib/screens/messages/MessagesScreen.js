import { useTranslation } from 'react-i18next'
import { Avatar } from '../../components/Avatar'
import { CountBadge } from '../../components/CountBadge'
import { Column } from '../../components/layout'
import { List, ListRow } from '../../components/List'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { POLLED } from '../../data/messages'
import { useServerList } from '../../data/useServerData'
import { formatDay } from '../../i18n/format'

export function MessagesScreen ({ navigation }) {
  const { t } = useTranslation()
  const threads = useServerList('/threads', POLLED)
  const empty = { icon: 'envelope', text: t('messages.empty'), action: { title: t('messages.toClasses'), onPress: () => navigation.popTo('Tabs', { screen: 'Groups' }) } }

  const rowOf = ({ id, person, lastMessage, unreadCount }) => (
    <ListRow
      key={id}
      start={<Avatar name={person.displayName} />}
      title={person.displayName}
      end={<Column center gap='xs'><Text variant='small'>{formatDay(lastMessage.sentAt)}</Text><CountBadge count={unreadCount} /></Column>}
      onPress={() => navigation.navigate('Thread', { userId: person.id })}
    >
      <Text variant='small' numberOfLines={1}>{lastMessage.body}</Text>
    </ListRow>
  )
  return <Screen title={t('messages.title')} source={threads} empty={empty}>{items => <List>{items.map(rowOf)}</List>}</Screen>
}
