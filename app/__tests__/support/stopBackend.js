module.exports = () => globalThis.backend.disconnect()
