// Everything here is for staff, and loads together on demand.
export { AddTeacherSheet } from './AddTeacherSheet'
export { CardsScreen } from './cards/CardsScreen'
export { InviteScreen } from './InviteScreen'
export { MemberSheet } from './MemberSheet'
export { NewOrgScreen } from './NewOrgScreen'
export { OrgSettingsScreen } from './OrgSettingsScreen'
export { RosterScreen } from './roster/RosterScreen'
