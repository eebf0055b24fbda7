const { fork } = require('node:child_process')
const { once } = require('node:events')

module.exports = async () => {
  globalThis.backend = fork(require.resolve('./backend.mjs'))
  const [url] = await Promise.race([once(globalThis.backend, 'message'), once(globalThis.backend, 'exit')])
  if (typeof url !== 'string') throw new Error('The backend did not start')
  process.env.EXPO_PUBLIC_SERVER_URL = url
}
