// What surrounds the app. A phone's build needs little of this; see shell.web.js.
import { reloadAppAsync } from 'expo'

export function keepAppOffline () {}

export function watchOtherTabs () {}

export function announceLanguage () {}

export const restartApp = () => reloadAppAsync()
