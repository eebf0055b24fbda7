import * as Speech from 'expo-speech'
import { Platform } from 'react-native'
import { speak, stopSpeaking } from '../../lib/device/speech'

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [
    { identifier: 'online', name: 'Online', language: 'en-US', localService: false },
    { identifier: 'albert', name: 'Albert', language: 'en-US' },
    { identifier: 'samantha', name: 'Samantha', language: 'en-US' }
  ],
  stop: async () => {},
  speak: jest.fn((text, { onDone }) => onDone())
}))

test('a text that is stopped before the voice is ready stays unsaid', async () => {
  const speaking = speak('Too late')
  stopSpeaking()
  expect(await speaking).toBe('stopped')
  expect(Speech.speak).not.toHaveBeenCalled()
})

test('English is spoken by a plain voice on the device itself', async () => {
  expect(await speak('Hello')).toBe('done')
  expect(Speech.speak.mock.lastCall[1]).toMatchObject({ voice: 'samantha', language: Platform.OS === 'android' ? 'en' : 'en-US' })
})
