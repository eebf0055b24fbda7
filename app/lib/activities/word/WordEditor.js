import { SlideField } from '../editing/SlideField'

export const WordEditor = form => (
  <>
    <SlideField {...form} name='word' limit='word' autoCapitalize='none' />
    <SlideField {...form} name='phonetic' limit='word' autoCapitalize='none' />
    <SlideField {...form} name='meaning' />
    <SlideField {...form} name='sentence' limit='passage' />
  </>
)
