import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native'
import { RECORDING_LIMITS } from '@reading/rules/recordings'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { HearPageButton } from '../../components/books/HearPageButton'
import { PageView } from '../../components/books/PageView'
import { Button, IconButton } from '../../components/Button'
import { Card, Column, Row } from '../../components/layout'
import { Spinner } from '../../components/Loaded'
import { ErrorNotice, Notice } from '../../components/Notice'
import { RecordingCard } from '../../components/recordings/RecordingCard'
import { Screen } from '../../components/Screen'
import { Text } from '../../components/Text'
import { useRecorder } from '../../device/recorder'
import { useFontSize } from '../reader/FontSizeBar'
import { Meter } from './Meter'
import { MicrophoneGuidance } from './MicrophoneGuidance'
import { SendSheet } from './SendSheet'
import { SentNotice } from './SentNotice'
import { TakeBar } from './TakeBar'
import { usePageHomework } from './usePageHomework'
import { useTake } from './useTake'

const BUTTON_SIZE = 52
// Above this level pictures make way while recording, so that nobody scrolls in the middle of a sentence.
const PICTURES_LEAD_BELOW = 2

/** Leaving in the middle of a recording ends it and keeps it first. */
function useStopOnLeaving ({ progress, stop }) {
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  usePreventRemove(Boolean(progress), ({ data }) => Promise.resolve(stop()).then(() => navigation.dispatch(data.action)))
  useEffect(() => { if (!isFocused) stop() })
}

/** One page to hear, record, play back and send. */
export function ReadAloud ({ book, pageAt, textError, reloadText, pageIndex, assignmentId, microphone: [access, askAgain], sent, onSent, onTurn }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const fontSize = useFontSize(book)
  const place = { bookId: book.id, pageIndex }
  const page = pageAt(pageIndex)
  const { homework, asking, lastSent, lastHandedIn, isPageFixed, next } = usePageHomework(place, assignmentId, sent)
  const { take, keep, discard, send } = useTake(book, pageIndex)
  const [trouble, setTrouble] = useState()
  const [isChoosing, setIsChoosing] = useState(false)
  const recorder = useRecorder({
    maxSeconds: RECORDING_LIMITS.maxSeconds,
    onTake: made => made.seconds < RECORDING_LIMITS.minSeconds ? setTrouble('tooShort') : keep(made).catch(() => setTrouble('notKept')),
    onError: () => setTrouble('notRecorded')
  })
  useStopOnLeaving(recorder)

  function record () {
    setTrouble()
    recorder.start()
  }

  function sendTo (destination) {
    setIsChoosing(false)
    send(destination).then(() => onSent({ id: take.id, ...place, ...destination }), () => setTrouble('notKept'))
  }

  const isDone = !take && lastSent && !lastSent.write?.refusal
  const controls = (
    <>
      {trouble && <Notice tone='bad' text={t(`readAloud.${trouble}`)} />}
      {take ? <TakeBar key={take.id} take={take} onDiscard={discard} /> : lastSent && <SentNotice {...lastSent} />}
      <Row>
        <HearPageButton book={book} page={page} pageIndex={pageIndex} size={BUTTON_SIZE} />
        {access === 'granted' && (take || isDone
          ? <IconButton kind='plain' size={BUTTON_SIZE} icon='redo' label={t('readAloud.again')} onPress={record} />
          : <Button grow icon='microphone' title={t('readAloud.record')} disabled={!page || take === undefined} onPress={record} />)}
        {access !== 'granted' && !take && !isDone && <Column grow><Text variant='small'>{t(access === 'asking' ? 'readAloud.asking' : 'readAloud.canStillHear')}</Text></Column>}
        {take && <Button grow icon='paper-plane' title={t(assignmentId ? 'readAloud.forMarking' : 'readAloud.submit')} onPress={() => assignmentId ? sendTo({ assignmentId, visibility: 'assignment' }) : setIsChoosing(true)} />}
        {isDone && (next
          ? <Button grow icon='arrow-right' title={t('readAloud.nextPage')} onPress={() => onTurn({ ...next, assignmentId: homework.id })} />
          : <Button grow icon='check' title={t('common.done')} onPress={navigation.goBack} />)}
      </Row>
    </>
  )
  const whileRecording = recorder.progress && (
    <>
      <Meter {...recorder.progress} />
      <Button kind='danger' icon='stop' title={t('readAloud.stop')} onPress={recorder.stop} />
    </>
  )
  const turnButton = (step, icon, label) => (
    <IconButton icon={icon} label={t(label)} disabled={Boolean(recorder.progress) || !pageAt(pageIndex + step)} onPress={() => onTurn({ ...place, pageIndex: pageIndex + step })} />
  )
  const turnButtons = !isPageFixed && <Row gap='xs'>{turnButton(-1, 'arrow-left', 'reader.previous')}{turnButton(1, 'arrow-right', 'reader.next')}</Row>
  const earlier = lastHandedIn && !recorder.progress && <RecordingCard key={lastHandedIn.id} recording={lastHandedIn} />
  return (
    <Screen title={t('readAloud.titleOfPage', { page: pageIndex + 1 })} actions={turnButtons} footer={whileRecording ?? controls}>
      {access !== 'granted' && access !== 'asking' && <MicrophoneGuidance access={access} onAskAgain={askAgain} />}
      {lastHandedIn?.markedAt && earlier}
      <Card>
        <Text variant='small'>{book.title}</Text>
        {page && <PageView bookId={book.id} page={page} fontSize={fontSize} textOnly={Boolean(recorder.progress) && book.level >= PICTURES_LEAD_BELOW} misread={lastHandedIn?.misread} />}
        {!page && (textError ? <ErrorNotice error={textError} onRetry={reloadText} /> : <Spinner />)}
      </Card>
      {!lastHandedIn?.markedAt && earlier}
      {isChoosing && <SendSheet homework={asking} onPick={sendTo} onClose={() => setIsChoosing(false)} />}
    </Screen>
  )
}
