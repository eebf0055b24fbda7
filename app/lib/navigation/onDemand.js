import { lazy } from 'react'

/** A component for staff, whose code the browser fetches when it is first shown. `name` is an export of screens/staff. */
export const onDemand = name => lazy(async () => ({ default: (await import('../screens/staff'))[name] }))
