import { Badge, brightColor, Stack, Tile } from './parts'
import { StageText } from './StageText'

/** Lines on tiles, each after its number. */
export const NumberedList = ({ lines, size }) => (
  <Stack gap={18}>
    {lines.map((line, index) => (
      <Tile key={index} pad={size * 0.36}>
        <Badge text={index + 1} color={brightColor(index)} size={size * 1.3} />
        <StageText grow text={line} size={size} />
      </Tile>
    ))}
  </Stack>
)
