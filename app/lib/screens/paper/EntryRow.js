import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Chip } from '../../components/Choices'
import { Column, Row } from '../../components/layout'
import { ErrorNotice } from '../../components/Notice'
import { Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { space, useIsWide } from '../../theme'
import { AnswersField } from './AnswersField'
import { ticksOf, useEntering } from './useEntering'

function Pupil ({ row, bookTitle }) {
  const { t } = useTranslation()
  return (
    <Column style={styles.pupil}>
      <Row wrap>
        {row.number && <Text variant='small'>{row.number}</Text>}
        <Text variant='strong' style={styles.name}>{row.displayName}</Text>
        {row.excused && <Tag text={t('paper.excused')} />}
        {row.inApp.score !== null && <Tag tone='info' text={t('paper.scoredInApp', { score: row.inApp.score })} />}
      </Row>
      {bookTitle && <Text variant='small' lang='en'>{bookTitle}</Text>}
    </Column>
  )
}

/** One pupil's paper on one book. `printed` is the version of its quiz, if it has one. */
export function EntryRow ({ grid, row, printed, ...field }) {
  const { t } = useTranslation()
  const isWide = useIsWide()
  const ticking = useEntering(grid)
  const { paper } = grid
  const bookTitle = paper.books.length > 1 && paper.books.find(({ id }) => id === row.bookId).title
  const who = [row.number, row.displayName, bookTitle].filter(Boolean).join(' ')
  const shown = { ...row.entry, ...(ticking.isPending && ticking.variables[0]) }
  const ticks = [...ticksOf(paper), ...row.entry && grid.now > row.dueAt ? ['isLate'] : []]
  const Frame = isWide ? Row : Column
  return (
    <Column gap='xs' role='group' aria-label={who} style={styles.row}>
      <Frame gap='s'>
        <Column grow={isWide}><Pupil row={row} bookTitle={bookTitle} /></Column>
        {printed && <Column grow={isWide}><AnswersField grid={grid} row={row} who={who} printed={printed} {...field} /></Column>}
        {(isWide || ticks.length > 0) && (
          <Row wrap grow={isWide}>
            {ticks.map(tick => row.inApp[tick]
              ? <Tag key={tick} tone='good' icon='check' text={t(`paper.inApp.${tick}`)} />
              : <Chip key={tick} icon={shown[tick] ? 'check' : undefined} label={t(`paper.ticks.${tick}`)} isOn={Boolean(shown[tick])} onPress={() => ticking.mutate([{ row, [tick]: !shown[tick] }])} />)}
          </Row>
        )}
      </Frame>
      <ErrorNotice error={ticking.error} onRetry={() => ticking.mutate(ticking.variables)} />
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.s },
  pupil: { gap: 0 },
  name: { flexShrink: 1 }
})
