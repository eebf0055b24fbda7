import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { Modal, Platform } from 'react-native'
import { ask, DialogHost, toast } from '../../lib/components/dialogs'
import { Sheet } from '../../lib/components/Sheet'
import { startTranslations } from '../../lib/i18n'

beforeAll(startTranslations)

test('a question and a toast show over an open sheet, on iOS without a second Modal', async () => {
  render(<><Sheet title='Words' onClose={() => {}} /><DialogHost /></>)
  act(() => toast('Copied'))
  expect(screen.UNSAFE_getByType(Modal).findAllByProps({ children: 'Copied' })).not.toHaveLength(0)

  let answer
  act(() => { answer = ask({ title: 'Delete it?', action: 'Yes' }) })
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2)
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }))
  expect(await answer).toBe(true)
})
