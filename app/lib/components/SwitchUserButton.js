import { useTranslation } from 'react-i18next'
import { useIsOnline } from '../data/connection'
import { switchUser } from '../data/leaving'
import { Button } from './Button'
import { ask } from './dialogs'

/** Hands a shared tablet to the next child. Offline it asks first, since nobody can sign in until the network is back. */
export function SwitchUserButton ({ small }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  async function handOn () {
    if (isOnline || await ask({ title: t('signIn.switchOfflineTitle'), text: t('signIn.switchOfflineText'), action: t('signIn.switchAnyway') })) await switchUser()
  }
  return <Button kind='plain' small={small} icon='exchange-alt' title={t(small ? 'signIn.switchShort' : 'signIn.switchUser')} onPress={handOn} />
}
