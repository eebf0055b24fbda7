// A browser has no keychain.
import AsyncStorage from '@react-native-async-storage/async-storage'

export const readToken = userId => AsyncStorage.getItem(`token.${userId}`)
export const writeToken = (userId, token) => AsyncStorage.setItem(`token.${userId}`, token)
export const removeToken = userId => AsyncStorage.removeItem(`token.${userId}`)
