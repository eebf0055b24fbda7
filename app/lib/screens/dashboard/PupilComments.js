import { COMMENT_LENGTH } from '@reading/rules/progress'
import { textLength } from '@reading/rules/text'
import { useTranslation } from 'react-i18next'
import { askToDelete } from '../../components/askToDelete'
import { Button, IconButton } from '../../components/Button'
import { Field } from '../../components/Field'
import { Card, Section } from '../../components/layout'
import { Loaded } from '../../components/Loaded'
import { ErrorNotice } from '../../components/Notice'
import { CommentList } from '../../components/progress/CommentList'
import { api } from '../../data/api'
import { useAction } from '../../data/useAction'
import { useKeptValue } from '../../data/useKeptValue'
import { useServerList } from '../../data/useServerData'
import { colors } from '../../theme'

/** The comments at `path`, and the form for another. What was typed is kept until it is sent. */
export function PupilComments ({ path }) {
  const { t } = useTranslation()
  const comments = useServerList(path)
  const [draft, keepDraft] = useKeptValue(`draft:${path}`)
  const body = draft ?? ''
  const length = textLength(body)
  const sending = useAction(() => api.post(path, { body }), { onDone: () => keepDraft(null) })
  const removing = useAction(({ id }) => api.delete(`${path}/${id}`))
  async function remove (comment) {
    if (await askToDelete(t('dashboard.removeComment'), comment.body)) removing.run(comment)
  }
  const removeButton = comment => <IconButton icon='trash-alt' color={colors.softInk} label={t('dashboard.removeComment')} onPress={() => remove(comment)} />
  return (
    <Section title={t('stats.comments')}>
      <Card>
        <Field multiline readOnly={sending.isBusy} label={t('dashboard.comment')} hint={t('dashboard.commentHint', { length, max: COMMENT_LENGTH })} error={sending.error?.message} value={body} onChangeText={keepDraft} />
        <Button small kind='plain' icon='paper-plane' title={t('dashboard.send')} disabled={!length} busy={sending.isBusy} onPress={sending.run} />
      </Card>
      <ErrorNotice error={removing.error} />
      <Loaded source={comments}>{items => <CommentList comments={items} actionsFor={removeButton} />}</Loaded>
    </Section>
  )
}
