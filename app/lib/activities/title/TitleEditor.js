import { LESSON_LIMITS } from '@reading/rules/lessons/limits'
import { Lines } from '../editing/Rows'
import { SlideField } from '../editing/SlideField'

export const TitleEditor = form => (
  <>
    <SlideField {...form} name='subtitle' />
    <Lines {...form} name='objectives' most={LESSON_LIMITS.objectives} />
  </>
)
