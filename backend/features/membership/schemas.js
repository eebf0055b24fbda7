import { z } from 'zod'
import { StoredTime } from '../../infrastructure/http/schemas.js'

export const Entitlement = z.object({ memberActive: z.boolean(), memberUntil: StoredTime.nullable(), packs: z.array(z.string()) })
