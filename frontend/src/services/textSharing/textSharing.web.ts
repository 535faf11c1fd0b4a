import type { TextSharing } from './types'

export const textSharing: TextSharing = {
  verb: 'Copy',
  pass: (text) => navigator.clipboard.writeText(text),
}
