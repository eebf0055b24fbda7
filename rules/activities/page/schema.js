import { z } from 'zod'
import { pageIndex, slideOf } from '../../lessons/fields.js'

export const pageSchema = slideOf('page', { pageIndex: pageIndex.default(0), textHidden: z.boolean().default(false) })
