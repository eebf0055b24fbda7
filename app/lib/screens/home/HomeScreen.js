import { useEffect } from 'react'
import { updateUser } from '../../data/session'
import { useServerData } from '../../data/useServerData'
import { PupilHome } from './PupilHome'

export function HomeScreen (props) {
  const me = useServerData('/me')
  useEffect(() => { if (me.isFresh) updateUser(me.data) }, [me.isFresh, me.data])
  return <PupilHome {...props} />
}
