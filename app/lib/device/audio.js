import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

/**
 * Loads a sound file. Call `close` when done with it.
 * @param {{ onPosition: function(number), onEnd: function }} listeners
 */
export async function openSound (uri, { onPosition, onEnd }) {
  await setAudioModeAsync({ playsInSilentMode: true })
  const player = createAudioPlayer({ uri }, { updateInterval: 200 })
  await new Promise((resolve, reject) => {
    if (player.isLoaded) resolve()
    player.addListener('playbackStatusUpdate', status => {
      if (status.error) reject(new Error(status.error))
      else if (status.isLoaded) resolve()
      if (status.didJustFinish) onEnd()
      else if (status.playing) onPosition(status.currentTime)
    })
  })
  return {
    async playFrom (seconds) {
      if (player.currentTime !== seconds) await player.seekTo(seconds)
      player.play()
    },
    pause: () => player.pause(),
    setRate: rate => player.setPlaybackRate(rate, 'high'),
    close () {
      player.pause()
      player.remove()
    }
  }
}
