import { signedIn } from '../../infrastructure/http/permissions.js'
import { entitlementOf } from './entitlement.js'
import { Entitlement } from './schemas.js'

export const routes = [{
  method: 'GET',
  url: '/entitlement',
  summary: 'The membership and packs that the user holds',
  permission: signedIn,
  response: Entitlement,
  handler: (context, { user }) => entitlementOf(context, user.id)
}]
