import { StatsScreen } from '../../screens/stats/StatsScreen'

export const progress = [
  { name: 'Stats', path: 'stats', component: StatsScreen }
]
