import { Pairs } from '../editing/Pairs'

export const MatchEditor = form => <Pairs {...form} name='pairs' limits={{ left: 'line', right: 'line' }} />
