import { useNavigation } from '@react-navigation/native'
import { isPass } from '@reading/rules/quiz'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { Card, Column, Row, Section } from '../../components/layout'
import { List, ListRow } from '../../components/List'
import { Loaded } from '../../components/Loaded'
import { RecordingFeedback } from '../../components/recordings/RecordingFeedback'
import { RecordingPlayer } from '../../components/recordings/RecordingPlayer'
import { LevelTag, Tag } from '../../components/Tag'
import { Text } from '../../components/Text'
import { withQuery } from '../../data/http'
import { useServerList } from '../../data/useServerData'
import { formatAbility, formatCount, formatDate, formatDay } from '../../i18n/format'

const NothingYet = ({ text }) => <Card><Text tone='plain'>{text}</Text></Card>

function describeTime (t, seconds) {
  if (seconds === null) return t('dashboard.untimed')
  return seconds < 60 ? t('dashboard.tookSeconds', { count: seconds }) : t('dashboard.tookMinutes', { count: Math.round(seconds / 60) })
}

function FinishedBook ({ book: { bookId, title, level, words, seconds, score, isRushed, finishedAt } }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <ListRow title={title} subtitle={t('dashboard.bookLine', { day: formatDay(finishedAt), words: formatCount(words), time: describeTime(t, seconds) })} onPress={() => navigation.navigate('Book', { bookId })}>
      <Row wrap gap='xs'>
        <LevelTag level={level} />
        {score !== null && <Tag tone={isPass(score) ? 'good' : 'bad'} text={t('dashboard.score', { score })} />}
        {isRushed && <Tag tone='info' icon='forward' text={t('dashboard.rushed')} />}
      </Row>
    </ListRow>
  )
}

export function PupilBooks ({ path }) {
  const { t } = useTranslation()
  return (
    <Section title={t('stats.books')}>
      <Loaded source={useServerList(path)}>
        {books => books.length ? <List>{books.map(book => <FinishedBook key={book.bookId} book={book} />)}</List> : <NothingYet text={t('dashboard.noBooks')} />}
      </Loaded>
    </Section>
  )
}

function Recording ({ recording }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { bookTitle, pageIndex, createdAt, assignmentId, markedAt, replacedAt } = recording
  return (
    <Card>
      <Row>
        <Column grow gap='xs'>
          <Text variant='strong'>{bookTitle}</Text>
          <Text variant='small'>{t('dashboard.recordingLine', { page: pageIndex + 1, day: formatDay(createdAt) })}</Text>
        </Column>
        {assignmentId && !markedAt && !replacedAt && <Button small kind='plain' title={t('dashboard.mark')} onPress={() => navigation.navigate('Marking', { assignmentId })} />}
      </Row>
      <RecordingPlayer recording={recording} />
      <RecordingFeedback recording={recording} />
    </Card>
  )
}

export function PupilRecordings ({ userId }) {
  const { t } = useTranslation()
  return (
    <Section title={t('dashboard.recordings')}>
      <Loaded source={useServerList(withQuery('/recordings', { userId }))}>
        {recordings => recordings.length ? recordings.map(recording => <Recording key={recording.id} recording={recording} />) : <NothingYet text={t('dashboard.noRecordings')} />}
      </Loaded>
    </Section>
  )
}

export function Corrections ({ corrections }) {
  const { t } = useTranslation()
  return (
    <Section title={t('dashboard.corrections')}>
      <List>
        {corrections.map(({ id, from, ability, reason, authorName, at }) => (
          <ListRow key={id} title={`${formatAbility(from)} → ${formatAbility(ability)}`}>
            <Text>{reason}</Text>
            <Text variant='small'>{`${authorName} · ${formatDate(at)}`}</Text>
          </ListRow>
        ))}
      </List>
    </Section>
  )
}
