import { Pairs } from '../editing/Pairs'

export const StoryMapEditor = form => <Pairs {...form} name='parts' limits={{ label: 'word', text: 'line' }} />
