import { StatsScreen } from '../../screens/stats/StatsScreen'
import { onDemand } from '../onDemand'

const forStaff = name => onDemand(() => import('../../screens/dashboard'), name)

export const progress = [
  { name: 'Stats', path: 'stats', component: StatsScreen },
  { name: 'Dashboard', path: 'groups/:orgId/dashboard', component: forStaff('DashboardScreen') },
  { name: 'Pupil', path: 'groups/:orgId/pupils/:userId', component: forStaff('PupilScreen') }
]
