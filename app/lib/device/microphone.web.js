export function recordingObstacle () {
  if (!window.isSecureContext) return 'insecure'
  if (!navigator.mediaDevices || !window.MediaRecorder) return 'unsupported'
}

export const openMicrophoneSettings = undefined

export function warnBeforeClosing () {
  const warn = event => event.preventDefault()
  window.addEventListener('beforeunload', warn)
  return () => window.removeEventListener('beforeunload', warn)
}
