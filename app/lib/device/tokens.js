import * as SecureStore from 'expo-secure-store'

export const readToken = userId => SecureStore.getItemAsync(`token.${userId}`)
export const writeToken = (userId, token) => SecureStore.setItemAsync(`token.${userId}`, token)
export const removeToken = userId => SecureStore.deleteItemAsync(`token.${userId}`)
