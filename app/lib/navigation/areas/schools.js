import { isStaff } from '../../data/session'
import { GroupScreen } from '../../screens/group/GroupScreen'
import { GroupsScreen } from '../../screens/groups/GroupsScreen'
import { JoinScreen } from '../../screens/groups/JoinScreen'
import { onDemand } from '../onDemand'

const forStaff = (name, path) => ({ name, path, when: isStaff, component: onDemand(`${name}Screen`) })

export const schools = [
  { name: 'Groups', path: 'groups', component: GroupsScreen, tab: { order: 3, icon: 'users', title: 'groups.title' } },
  { name: 'Join', path: 'join', component: JoinScreen },
  { name: 'Group', path: 'groups/:orgId', component: GroupScreen },
  forStaff('NewOrg', 'new-group'),
  forStaff('OrgSettings', 'groups/:orgId/settings'),
  forStaff('Invite', 'groups/:orgId/invite'),
  forStaff('Roster', 'groups/:orgId/roster'),
  forStaff('Cards', 'groups/:orgId/cards')
]
