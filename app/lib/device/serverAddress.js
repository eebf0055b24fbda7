/** Set when the app is built or started; see docs/phone.md. */
export const serverAddress = () => process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/$/, '')
