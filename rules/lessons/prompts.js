// A prompt whose closing brackets were deleted runs to the end of its line, so it still stays off the class's screen.
const PROMPT = /\[\[(.*?)(?:\]\]|$)/gm

/** Marks a text as something that the teacher has yet to write. */
export const prompt = text => `[[${text}]]`

/**
 * Cuts a text into content and prompts, for highlighting. A prompt comes without its brackets.
 * @returns {{ text: string, isPrompt: boolean }[]}
 */
export const splitPrompts = text => text.split(PROMPT)
  .map((piece, index) => ({ text: piece, isPrompt: index % 2 === 1 }))
  .filter(piece => piece.text || piece.isPrompt)

/** The number of open prompts in a text, or anywhere inside a document. */
export function countPrompts (value) {
  if (typeof value === 'string') return value.match(PROMPT)?.length ?? 0
  return Object.values(value ?? {}).reduce((sum, child) => sum + countPrompts(child), 0)
}

/** A text, slide or document as the class may see it. Texts without a prompt are left exactly as they are. */
export function withoutPrompts (value) {
  if (typeof value === 'string') return countPrompts(value) ? value.replace(PROMPT, '').trim() : value
  if (Array.isArray(value)) return value.map(withoutPrompts)
  if (value === null || typeof value !== 'object') return value
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, withoutPrompts(child)]))
}

/** Whether a text holds nothing but spaces and prompts. */
export const isUnwritten = text => withoutPrompts(text).trim() === ''
