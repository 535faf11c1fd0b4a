import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store'
import type { Secret } from './types'

const KEY = 'sign-in'
// Readable while the phone is locked, so that a sync can finish, and left out of backups.
const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secret: Secret = {
  read: () => getItemAsync(KEY, options),
  write: (text) => setItemAsync(KEY, text, options),
  erase: () => deleteItemAsync(KEY, options),
}
