import type { Secret } from './types'

const KEY = 'sign-in'

export const secret: Secret = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  erase: async () => localStorage.removeItem(KEY),
}
