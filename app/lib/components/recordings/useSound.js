import { useIsFocused } from '@react-navigation/native'
import { useEffect, useMemo, useState } from 'react'
import { openSound } from '../../device/audio'

let pauseTheLast

function createPlayback (findUri, report) {
  let opening
  let rate = 1
  let isWanted = false
  const withSound = act => opening?.then(act, () => {})
  const listeners = {
    onPosition: seconds => report({ seconds }),
    onEnd: () => report({ isPlaying: false, seconds: 0 })
  }

  function pause () {
    isWanted = false
    report({ isPlaying: false })
    withSound(sound => sound.pause())
  }

  async function play (seconds) {
    if (pauseTheLast !== pause) pauseTheLast?.()
    pauseTheLast = pause
    isWanted = true
    report({ isPlaying: true, hasFailed: false, seconds })
    try {
      const sound = await (opening ??= findUri().then(uri => openSound(uri, listeners)))
      if (!isWanted) return
      sound.setRate(rate)
      await sound.playFrom(seconds)
      if (!isWanted) sound.pause()
    } catch {
      opening = undefined
      report({ isPlaying: false, hasFailed: true })
    }
  }

  return {
    play,
    pause,
    setRate (next) {
      rate = next
      withSound(sound => sound.setRate(next))
    },
    close () {
      pause()
      withSound(sound => sound.close())
      opening = undefined
    }
  }
}

/**
 * Plays one sound, which is fetched at the first play. It stops when another starts or its screen is left.
 * @param {function(): Promise<string>} findUri must keep its identity while the sound is the same
 */
export function useSound (findUri, { durationSec, rate = 1, autoPlay = false }) {
  const [state, setState] = useState({ isPlaying: false, hasFailed: false, seconds: 0 })
  const playback = useMemo(() => createPlayback(findUri, change => setState(state => ({ ...state, ...change }))), [findUri])
  const isFocused = useIsFocused()
  useEffect(() => playback.close, [playback])
  useEffect(() => { playback.setRate(rate) }, [playback, rate])
  useEffect(() => { if (autoPlay) playback.play(0) }, [playback, autoPlay])
  useEffect(() => { if (!isFocused) playback.pause() }, [playback, isFocused])

  function seek (wanted) {
    const seconds = Math.max(0, Math.min(wanted, durationSec))
    if (state.isPlaying) playback.play(seconds)
    else setState({ ...state, seconds })
  }

  return { ...state, durationSec, seek, toggle: () => state.isPlaying ? playback.pause() : playback.play(state.seconds) }
}
