import { useTranslation } from 'react-i18next'
import { AbilityCard } from '../../components/AbilityCard'
import { Section } from '../../components/layout'
import { Loaded } from '../../components/Loaded'
import { CommentList } from '../../components/progress/CommentList'
import { ProgressCharts, useProgress } from '../../components/progress/ProgressCharts'
import { Screen } from '../../components/Screen'
import { useUser } from '../../data/session'
import { useServerList } from '../../data/useServerData'
import { DASH, formatCount } from '../../i18n/format'

export function StatsScreen () {
  const { t } = useTranslation()
  const user = useUser()
  const progress = useProgress('/me/stats')
  const comments = useServerList('/me/comments')
  const stats = progress.source.data
  const ability = stats?.abilityHistory.at(-1)?.ability ?? user.ability
  const facts = ['weeklyWords', 'booksFinished', 'streak'].map(name => ({ label: t(`home.${name}`), value: stats ? formatCount(stats[name]) : DASH }))
  return (
    <Screen title={t('stats.title')}>
      <AbilityCard ability={ability} facts={facts} />
      <ProgressCharts {...progress} />
      {comments.total > 0 && (
        <Section title={t('stats.comments')}>
          <Loaded source={comments}>{items => <CommentList comments={items} />}</Loaded>
        </Section>
      )}
    </Screen>
  )
}
