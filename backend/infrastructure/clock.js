import { earlier } from '@reading/rules/calendar'

export const systemClock = { now: () => new Date().toISOString() }

/** When a user acted, by their device's account. A time that is missing or in the future is now. */
export const actedAt = ({ clock }, claimed) => earlier(claimed, clock.now())

/** The context with its clock stopped at a time, for making a past through the product's own functions. */
export const contextAt = (context, time) => ({ ...context, clock: { now: () => time } })
