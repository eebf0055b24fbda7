// What surrounds the app. A phone's build needs little of this; see shell.web.js.

export function keepAppOffline () {}

export function announceLanguage () {}

export { reloadAppAsync as restartApp } from 'expo'
