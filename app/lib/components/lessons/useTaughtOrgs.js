import { useServerList } from '../../data/useServerData'

/** The `schools` and `classes` (groups included) where the user is staff. */
export function useTaughtOrgs () {
  const { data = [], isLoading } = useServerList('/orgs')
  const taught = data.filter(org => org.isStaff && !org.archivedAt)
  return { isLoading, schools: taught.filter(org => org.type === 'school'), classes: taught.filter(org => org.type !== 'school') }
}
