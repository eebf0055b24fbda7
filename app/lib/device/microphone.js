import { Linking } from 'react-native'

/** Why this device cannot record whatever the user allows: 'insecure', 'unsupported' or undefined. */
export const recordingObstacle = () => undefined

/** Opens the place where the user allows the microphone. A browser has none that a page can open. */
export const openMicrophoneSettings = () => Linking.openSettings()

/** Makes a browser ask before its tab is closed. Returns the function that ends this. */
export const warnBeforeClosing = () => () => {}
