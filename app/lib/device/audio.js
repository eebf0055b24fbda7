import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'

/** Lets sounds and the device's voice be heard on a silenced iPhone. Doing this later would stop a recording. */
export function prepareSound () {
  setAudioModeAsync({ playsInSilentMode: true }).catch(console.warn)
}

/**
 * Loads a sound file. Call `close` when done with it.
 * @param {{ onPosition: function(number), onEnd: function }} listeners
 */
export async function openSound (uri, { onPosition, onEnd }) {
  // Otherwise iOS ends the audio session just after a pause, and with it a word or a recording that has begun since.
  const player = createAudioPlayer({ uri }, { updateInterval: 200, keepAudioSessionActive: true })
  function close () {
    player.pause()
    player.remove()
    player.release()
  }
  await new Promise((resolve, reject) => {
    if (player.isLoaded) resolve()
    player.addListener('playbackStatusUpdate', status => {
      if (status.error) reject(new Error(status.error))
      else if (status.isLoaded) resolve()
      if (status.didJustFinish) onEnd()
      else if (status.playing) onPosition(status.currentTime)
    })
  }).catch(error => {
    close()
    throw error
  })
  return {
    async playFrom (seconds) {
      if (player.currentTime !== seconds) await player.seekTo(seconds)
      player.play()
    },
    pause: () => player.pause(),
    setRate: rate => player.setPlaybackRate(rate, 'high'),
    close
  }
}
