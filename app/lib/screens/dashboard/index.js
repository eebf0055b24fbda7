export { DashboardScreen } from './DashboardScreen'
export { PupilScreen } from './PupilScreen'
