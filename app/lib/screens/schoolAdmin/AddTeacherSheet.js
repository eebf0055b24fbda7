import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Button } from '../../components/Button'
import { ListRow } from '../../components/List'
import { Loaded } from '../../components/Loaded'
import { ErrorNotice } from '../../components/Notice'
import { Sheet } from '../../components/Sheet'
import { Text } from '../../components/Text'
import { api } from '../../data/api'
import { useAction } from '../../data/useAction'
import { useServerList } from '../../data/useServerData'

/** There is no search for users: an owner picks from the school's teachers, and from teachers who entered the code. */
export function AddTeacherSheet ({ org, members, onClose }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const school = useServerList(org.parentId && `/orgs/${org.parentId}/members`)
  const add = useAction(userId => api.post(`/orgs/${org.id}/staff`, { userId }))
  const rowOf = ({ id, displayName, addressHint }) => (
    <ListRow
      key={id}
      icon='user-tie'
      tone='info'
      title={displayName}
      subtitle={addressHint}
      actions={<Button small title={t('schoolAdmin.add')} label={t('schoolAdmin.addNamed', { name: displayName })} disabled={add.isBusy} onPress={() => add.run(id)} />}
    />
  )
  function showCode () {
    onClose()
    navigation.navigate('Invite', { orgId: org.id })
  }
  return (
    <Sheet title={t('groups.addTeacher')} onClose={onClose} footer={!org.parentId && <Button kind='plain' icon='qrcode' title={t('schoolAdmin.showCode')} onPress={showCode} />}>
      <Text>{org.parentId ? t('schoolAdmin.addFromSchool') : t('schoolAdmin.addByCode', { code: org.joinCode })}</Text>
      <ErrorNotice error={add.error} />
      {members.filter(member => member.canTeach && !member.isStaff).map(rowOf)}
      <Loaded source={school}>{colleagues => colleagues.filter(({ id, isStaff }) => isStaff && !org.memberIds.includes(id)).map(rowOf)}</Loaded>
    </Sheet>
  )
}
