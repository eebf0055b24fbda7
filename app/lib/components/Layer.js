import { useEffect, useState } from 'react'
import { Modal, Platform } from 'react-native'

/** iOS refuses to present a Modal while another is open or closing, and React Native does not try again. */
export const SHOWS_ONE_LAYER = Platform.OS === 'ios'

// A Modal that is unmounted does not report when it has gone.
const CLOSING_MS = 150

let allClosed = Promise.resolve()

function useTurn () {
  const [hasTurn, setHasTurn] = useState(!SHOWS_ONE_LAYER)
  useEffect(() => {
    if (!SHOWS_ONE_LAYER) return
    let reportClosed
    allClosed.then(() => setHasTurn(true))
    allClosed = Promise.all([allClosed, new Promise(resolve => { reportClosed = resolve })]).then(() => {})
    return () => { setTimeout(reportClosed, CLOSING_MS) }
  }, [])
  return hasTurn
}

/** A window over the whole app. On iOS it waits until the earlier ones have closed. */
export const Layer = ({ label, onClose, children }) => useTurn() && (
  <Modal transparent statusBarTranslucent animationType='none' aria-label={label} onRequestClose={onClose} supportedOrientations={['portrait', 'landscape']}>
    {children}
  </Modal>
)
