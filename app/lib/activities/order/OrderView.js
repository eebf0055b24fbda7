import { stageColors } from '../../theme'
import { Board, hasShortCards } from '../cards/Board'
import { Slot } from '../cards/pieces'
import { Badge, Stack } from '../stage/parts'

const WordsInOrder = play => (
  <Board {...play} size={72}>
    <Stack row wrap gap={18}>
      {play.slide.items.map((_, slot) => <Slot key={slot} {...play} isInline slot={slot} size={72} pad={24} />)}
    </Stack>
  </Board>
)

const LinesInOrder = play => (
  <Board {...play} isBeside size={50} slotsShare={1.02}>
    {play.slide.items.map((_, slot) => (
      <Stack key={slot} row center gap={16}>
        <Badge text={slot + 1} color={stageColors.accentSoft} size={60} />
        <Slot {...play} slot={slot} size={50} />
      </Stack>
    ))}
  </Board>
)

export const OrderView = play => hasShortCards(play.slide) ? <WordsInOrder {...play} /> : <LinesInOrder {...play} />
