import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { createStore, useStore } from '../data/store'
import { colors, radius, shadow, space } from '../theme'
import { Button } from './Button'
import { Row } from './layout'
import { Sheet } from './Sheet'
import { Text } from './Text'

const TOAST_MS = 3000

const openQuestion = createStore(null)
const openToast = createStore(null)

/**
 * Asks before something that cannot be undone. Without `action` it only informs. (`Alert` does nothing in a browser.)
 * @param {{ title: string, text?: string, action?: string, danger?: boolean }} question
 * @returns {Promise<boolean>}
 */
export const ask = question => new Promise(resolve => openQuestion.set({ ...question, resolve }))

/** Confirms in passing that something worked. */
export const toast = text => openToast.set({ text })

function Question ({ title, text, action, danger, resolve }) {
  const { t } = useTranslation()
  function answer (isYes) {
    openQuestion.set(null)
    resolve(isYes)
  }
  const buttons = (
    <Row>
      <Button grow kind='plain' title={t(action ? 'common.cancel' : 'common.ok')} onPress={() => answer(false)} />
      {action && <Button grow kind={danger ? 'danger' : 'main'} title={action} onPress={() => answer(true)} />}
    </Row>
  )
  return <Sheet title={title} onClose={() => answer(false)} footer={buttons}>{text && <Text>{text}</Text>}</Sheet>
}

/** Draws what `ask` and `toast` open. The app has one. */
export function DialogHost () {
  const question = useStore(openQuestion)
  const message = useStore(openToast)
  useEffect(() => {
    if (!message) return
    const timer = setTimeout(() => openToast.set(null), TOAST_MS)
    return () => clearTimeout(timer)
  }, [message])
  return (
    <>
      {question && <Question {...question} />}
      {message && <View role='status' style={styles.toast}><Text center style={styles.toastText}>{message.text}</Text></View>}
    </>
  )
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', bottom: 110, alignSelf: 'center', maxWidth: '90%', pointerEvents: 'none', backgroundColor: colors.ink, borderRadius: radius.m, paddingHorizontal: space.l, paddingVertical: space.m, ...shadow },
  toastText: { color: colors.card }
})
