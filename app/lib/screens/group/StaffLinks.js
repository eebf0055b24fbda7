import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Emblem } from '../../components/EmptyState'
import { Card, Row } from '../../components/layout'
import { Notice } from '../../components/Notice'
import { Text } from '../../components/Text'
import { space } from '../../theme'
import { holdsPupils } from '../groups/OrgRow'

const LINKS = [
  { screen: 'Dashboard', icon: 'chart-line', tone: 'info', when: holdsPupils },
  { screen: 'Roster', icon: 'file-import', tone: 'good', when: org => org.type === 'class' && !org.archivedAt },
  { screen: 'Cards', icon: 'id-card', tone: 'accent', when: org => (org.type === 'class' || (org.type === 'school' && org.isOwner)) && !org.archivedAt },
  { screen: 'Invite', icon: 'qrcode', tone: 'bad', when: org => !org.archivedAt }
]

export function StaffLinks ({ org }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <>
      <Row style={styles.links}>
        {LINKS.filter(link => link.when(org)).map(({ screen, icon, tone }) => (
          <Card key={screen} onPress={() => navigation.navigate(screen, { orgId: org.id })} style={styles.link}>
            <Emblem icon={icon} tone={tone} />
            <Text variant='strong' center style={styles.title}>{t(`groups.links.${screen}`)}</Text>
          </Card>
        ))}
      </Row>
      {org.type === 'class' && !org.pupilCount && !org.archivedAt && <Notice tone='accent' icon='lightbulb' text={t('groups.firstStep')} />}
    </>
  )
}

const styles = StyleSheet.create({
  links: { alignItems: 'stretch' },
  link: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 0, paddingVertical: space.m },
  title: { fontSize: 13, lineHeight: 18 }
})
