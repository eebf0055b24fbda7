import { useIsFocused } from '@react-navigation/native'
import { useEffect, useEffectEvent } from 'react'

const isTyping = target => target.matches('input, textarea, select, [role=slider]')
const pressesControl = event => ['Enter', ' '].includes(event.key) && event.target.matches('button:focus-visible, [tabindex="0"]:focus-visible')

/**
 * Runs a handler for a key while this screen is in front, unless the key is meant for a field, a control or a dialog.
 * @param {Object<string, function>} handlers by `KeyboardEvent.key`
 */
export function useKeys (handlers) {
  const isFocused = useIsFocused()
  const onKey = useEffectEvent(event => {
    const handler = handlers[event.key]
    if (!handler || event.ctrlKey || event.metaKey || event.altKey) return
    if (isTyping(event.target) || pressesControl(event) || document.querySelector('[aria-modal=true]')) return
    event.preventDefault()
    event.stopPropagation()
    handler()
  })
  useEffect(() => {
    if (!isFocused) return
    const listener = event => onKey(event)
    window.addEventListener('keydown', listener, true)
    return () => window.removeEventListener('keydown', listener, true)
  }, [isFocused])
}
