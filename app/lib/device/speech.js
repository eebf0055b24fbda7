import * as Speech from 'expo-speech'

const VOICE_LIST_TIMEOUT_MS = 1500

let englishVoice

/** The device's English voice, or undefined. A browser's remote voices would send the text to an outside host. */
export async function findEnglishVoice () {
  if (englishVoice) return englishVoice
  // Listing voices never answers on a device that has none.
  const voices = await Promise.race([
    Speech.getAvailableVoicesAsync().catch(() => []),
    new Promise(resolve => setTimeout(resolve, VOICE_LIST_TIMEOUT_MS, []))
  ])
  const english = voices.filter(voice => /^en/i.test(voice.language) && voice.localService !== false)
  englishVoice = english.find(voice => /^en.(US|GB)/i.test(voice.language)) ?? english[0]
  return englishVoice
}

export const stopSpeaking = () => Speech.stop().catch(() => {})

/**
 * Says an English text in place of whatever is being said. The system picks its default voice for the language,
 * since the first one listed can be a novelty voice.
 * @returns {Promise<'done'|'stopped'|'noVoice'>}
 */
export async function speak (text, { rate = 1 } = {}) {
  const voice = await findEnglishVoice()
  if (!voice) return 'noVoice'
  await stopSpeaking()
  return new Promise(resolve => Speech.speak(text, {
    language: voice.language,
    rate: rate * 0.9,
    onDone: () => resolve('done'),
    onStopped: () => resolve('stopped'),
    onError: () => resolve('stopped')
  }))
}
