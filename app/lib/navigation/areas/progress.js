import { StatsScreen } from '../../screens/stats/StatsScreen'
import { onDemand } from '../onDemand'

export const progress = [
  { name: 'Stats', path: 'stats', component: StatsScreen },
  { name: 'Dashboard', path: 'groups/:orgId/dashboard', component: onDemand('DashboardScreen') },
  { name: 'Pupil', path: 'groups/:orgId/pupils/:userId', component: onDemand('PupilScreen') }
]
