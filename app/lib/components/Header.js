import { useNavigation, useNavigationState } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { space } from '../theme'
import { IconButton } from './Button'
import { Column, Row } from './layout'
import { ProgressBar } from './ProgressBar'
import { Text } from './Text'

export const useIsTab = () => useNavigationState(state => state.type === 'tab')

/**
 * A screen's title, way back and actions.
 * @param {{ done: number, total: number }} [props.progress] draws a bar under a smaller title
 * @param {function} [props.onBack] replaces going back one screen
 */
export function Header ({ title, progress, actions, onBack }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isTab = useIsTab()
  const hasBack = !isTab && (onBack || navigation.canGoBack())
  const count = progress && `${progress.done} / ${progress.total}`
  return (
    <Row style={[styles.header, hasBack && styles.withBack]}>
      {hasBack && <IconButton icon='chevron-left' label={t('common.back')} onPress={() => onBack ? onBack() : navigation.goBack()} />}
      <Column grow gap='xs'>
        <Row spread>
          {Boolean(title) && <Text variant='title' numberOfLines={1} style={[styles.title, !isTab && styles.stacked, progress && styles.overProgress]}>{title}</Text>}
          {progress && <Text variant='small' style={styles.count}>{count}</Text>}
        </Row>
        {progress && <ProgressBar share={progress.done / progress.total} label={count} />}
      </Column>
      {actions}
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: space.l },
  withBack: { paddingLeft: space.xs },
  title: { flex: 1 },
  stacked: { fontSize: 19, lineHeight: 26 },
  overProgress: { fontSize: 14, lineHeight: 20 },
  count: { fontVariant: ['tabular-nums'] }
})
