import { registerRootComponent } from 'expo'
import { App } from './lib/startup/App'

registerRootComponent(App)
