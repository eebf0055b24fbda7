import { loadAsync } from 'expo-font'
import { Platform } from 'react-native'
import { watchConnection } from '../data/connection'
import { checkDeployment } from '../data/deployment'
import { checkEntitlement } from '../data/entitlement'
import { releaseDepartedUsers } from '../data/leaving'
import { writeQueue } from '../data/queue'
import { currentUser } from '../data/session'
import { restoreStores } from '../data/store'
import { keepAppOffline } from '../device/shell'
import { startTranslations } from '../i18n'
import { fonts } from '../theme'

const RESEND_EVERY_MS = 15_000

function loadFonts () {
  const loading = loadAsync({
    [fonts.icons]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome5_Solid.ttf'),
    [fonts.reading]: require('@expo-google-fonts/andika/Andika_400Regular.ttf')
  }).catch(console.warn)
  // A browser swaps a font in when it arrives; a phone does not.
  return Platform.OS === 'web' ? undefined : loading
}

const sendQueue = () => writeQueue.flush().then(releaseDepartedUsers)

// Offline these fail, and the kept answers serve.
function catchUp () {
  const user = currentUser.get()
  return Promise.allSettled([sendQueue(), checkDeployment(), user && checkEntitlement(user.id)])
}

function startSyncing () {
  let userId = currentUser.get()?.id
  currentUser.subscribe(() => {
    if (currentUser.get()?.id === userId) return
    userId = currentUser.get()?.id
    catchUp()
  })
  watchConnection(catchUp)
  setInterval(sendQueue, RESEND_EVERY_MS)
  catchUp()
}

const STEPS = [loadFonts, restoreStores, startTranslations, writeQueue.load, startSyncing, keepAppOffline]

/** What happens behind the splash screen, in order. No step waits for the network. */
export async function startApp () {
  for (const step of STEPS) await step()
}
