import { z } from 'zod'
import { StoredTime } from '../../infrastructure/http/schemas.js'

export const StatsQuery = z.object({ range: z.enum(['4w', '12w', 'all']).default('all') })

const Accuracy = z.int().nullable()

export const Stats = z.object({
  weeklyWords: z.int(),
  weeklyMinutes: z.int(),
  totalWords: z.int(),
  booksFinished: z.int(),
  accuracy: Accuracy,
  streak: z.int(),
  lastActiveAt: StoredTime.nullable(),
  abilityHistory: z.array(z.object({ at: StoredTime, ability: z.number() })),
  weeks: z.array(z.object({ weekStart: z.iso.date(), words: z.int(), books: z.int(), minutes: z.int(), accuracy: Accuracy }))
})
