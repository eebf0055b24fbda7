import { readFile } from 'node:fs/promises'

export const CARD_FIELD = 'Or type the numbers on the card'
export const CONSENT = 'Each pupil’s parent or guardian has agreed'

export const rowOf = (device, text) => device.page.getByRole('row').filter({ hasText: text, visible: true })

/** Types a card's numbers on the sign-in screen, and waits for Home. */
export async function signInByCard (device, code) {
  await device.press(/^I have a card/)
  await device.field(CARD_FIELD).fill(code)
  await device.button('Switch').waitFor()
}

/** Presses a button that asks for a file, and gives it `{ name, mimeType, buffer }`. */
export async function chooseFile (device, button, file) {
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.press(button)])
  await chooser.setFiles(file)
}

/** Presses a button that saves a file, and resolves to its `name` and `bytes`. */
export async function downloaded (device, button) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.press(button)])
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) }
}

/** Presses a button that prints, and resolves to a page that shows what was printed. */
export async function printed (device, button) {
  await device.page.evaluate(() => document.getElementById('printed')?.remove())
  await device.press(button)
  const page = await device.context.newPage()
  await page.setContent(await device.page.locator('#printed').getAttribute('srcdoc'))
  await device.page.bringToFront()
  return page
}
