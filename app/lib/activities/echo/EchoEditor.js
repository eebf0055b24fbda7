import { Lines } from '../editing/Rows'

export const EchoEditor = form => <Lines {...form} name='lines' />
