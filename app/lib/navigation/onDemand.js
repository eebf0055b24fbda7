import { lazy } from 'react'

/** A component whose code the browser fetches when it is first shown. `load` is an `import()`, and `name` one of its exports. */
export const onDemand = (load, name) => lazy(async () => ({ default: (await load())[name] }))
