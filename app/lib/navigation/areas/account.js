import { MeScreen } from '../../screens/me/MeScreen'

export const account = [
  { name: 'Me', path: 'me', component: MeScreen, tab: { order: 9, icon: 'user', title: 'common.me' } }
]
