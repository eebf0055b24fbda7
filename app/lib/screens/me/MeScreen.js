import { useTranslation } from 'react-i18next'
import { List, ListRow } from '../../components/List'
import { Screen } from '../../components/Screen'
import { SignOutButton } from '../../components/SignOutButton'
import { useUser } from '../../data/session'

export function MeScreen ({ navigation }) {
  const { t } = useTranslation()
  const user = useUser()
  return (
    <Screen title={user.displayName}>
      <List>
        <ListRow icon='cloud-upload-alt' title={t('sync.title')} onPress={() => navigation.navigate('Unsent')} />
      </List>
      <SignOutButton />
    </Screen>
  )
}
