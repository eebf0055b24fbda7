import { Stack } from './parts'
import { StageText } from './StageText'

/** A text with space between its lines, so that a line that wraps is not taken for two. */
export const Paragraphs = ({ text, size, center }) => (
  <Stack gap={size * 0.5}>
    {text.split('\n').filter(line => line.trim()).map((line, index) => <StageText key={index} text={line} size={size} center={center} />)}
  </Stack>
)
