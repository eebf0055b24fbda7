import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Choices } from '../../components/Choices'
import { Card, Column } from '../../components/layout'
import { LevelSteps } from '../../components/LevelSteps'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { deployment } from '../../data/deployment'
import { useStore } from '../../data/store'
import { chooseLanguage, LANGUAGES } from '../../i18n'
import { colors, space } from '../../theme'
import { AddressForm } from './AddressForm'
import { DemoAccounts } from './DemoAccounts'

export function SignInScreen () {
  const { t, i18n } = useTranslation()
  const { demo } = useStore(deployment)
  return (
    <Screen width='narrow' actions={<Choices hideLabel label={t('common.language')} options={LANGUAGES} value={i18n.language} onChange={chooseLanguage} />}>
      <Card style={styles.hero}>
        <Column gap='xs'>
          <Text variant='title' style={styles.onNavy}>{t('common.appName')}</Text>
          <Text style={styles.onNavy}>{t('signIn.tagline')}</Text>
        </Column>
        <LevelSteps height={72} />
      </Card>
      <AddressForm />
      {demo && <DemoAccounts />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.navy, padding: space.xl },
  onNavy: { color: colors.white }
})
