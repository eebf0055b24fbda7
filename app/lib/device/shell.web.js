export function keepAppOffline () {
  if (__DEV__) return
  // Both are missing on plain HTTP. The app then works offline only until the page is reloaded.
  navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn)
  navigator.storage?.persist()
}

/** Screen readers and the browser's choice of Chinese glyphs follow the page's language. */
export function announceLanguage (locale) {
  document.documentElement.lang = locale
}

export const restartApp = () => window.location.reload()
