import { useTranslation } from 'react-i18next'
import { AbilityCard } from '../../components/AbilityCard'
import { MessagesButton } from '../../components/MessagesButton'
import { Notice } from '../../components/Notice'
import { Screen } from '../../components/Screen'
import { SwitchUserButton } from '../../components/SwitchUserButton'
import { useReportCount } from '../../data/moderation'
import { useUser } from '../../data/session'
import { useServerData } from '../../data/useServerData'
import { DASH, formatCount } from '../../i18n/format'
import { ContinueReading } from './ContinueReading'
import { DueHomework } from './DueHomework'
import { Recommended } from './Recommended'

export function PupilHome ({ navigation }) {
  const { t } = useTranslation()
  const user = useUser()
  const stats = useServerData('/me/stats').data
  const reportCount = useReportCount()
  const facts = ['weeklyWords', 'booksFinished', 'streak'].map(name => ({ label: t(`home.${name}`), value: stats ? formatCount(stats[name]) : DASH }))
  const actions = <>{user.address === null && <SwitchUserButton small />}<MessagesButton /></>
  return (
    <Screen width='wide' title={user.address === null ? user.displayName : t('home.greeting', { name: user.displayName })} actions={actions}>
      {reportCount > 0 && <Notice tone='accent' icon='flag' text={t('forum.waiting', { count: reportCount })} action={{ title: t('forum.review'), onPress: () => navigation.navigate('Moderation') }} />}
      <AbilityCard ability={user.ability} facts={facts} />
      <DueHomework />
      {user.placementOpen && <Notice icon='compass' text={t('home.placement')} action={{ title: t('home.takePlacement'), onPress: () => navigation.navigate('Placement') }} />}
      <ContinueReading />
      <Recommended />
    </Screen>
  )
}
