import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '../components/Icon'
import { useUser } from '../data/session'
import { colors, useIsWide } from '../theme'
import { ScreenBoundary } from './ScreenBoundary'
import { screensFor } from './screens'

const Tab = createBottomTabNavigator()

export function Tabs () {
  const { t } = useTranslation()
  const isWide = useIsWide()
  const insets = useSafeAreaInsets()
  const tabs = screensFor(useUser()).filter(screen => screen.tab).sort((a, b) => a.tab.order - b.tab.order)
  if (!tabs.length) return null
  const options = {
    headerShown: false,
    tabBarPosition: isWide ? 'left' : 'bottom',
    tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
    tabBarActiveTintColor: colors.accentInk,
    tabBarInactiveTintColor: colors.softInk,
    tabBarActiveBackgroundColor: isWide ? colors.accentSoft : undefined,
    tabBarLabelStyle: isWide ? styles.sideLabel : styles.label,
    tabBarStyle: isWide ? styles.side : { height: 60 + insets.bottom }
  }
  return (
    <Tab.Navigator screenOptions={options} screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}>
      {tabs.map(({ name, component, tab }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(tab.title), tabBarAccessibilityLabel: t(tab.title), tabBarIcon: ({ color }) => <Icon name={tab.icon} size={20} color={color} /> }}
        />
      ))}
    </Tab.Navigator>
  )
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 18, fontWeight: '700' },
  sideLabel: { fontSize: 16, fontWeight: '700' },
  side: { minWidth: 190, width: 190 }
})
