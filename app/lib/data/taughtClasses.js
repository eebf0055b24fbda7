import { useWholeList } from './useServerData'

/** The orgs that the user can set homework for, as a source. A school counts only if it has pupils of its own. */
export function useTaughtClasses () {
  const orgs = useWholeList('/orgs')
  return { ...orgs, data: orgs.data?.filter(org => org.isStaff && (org.type !== 'school' || org.pupilCount > 0)) }
}
