import { Share } from 'react-native'
import type { TextSharing } from './types'

export const textSharing: TextSharing = {
  verb: 'Share',
  pass: (message) => Share.share({ message }),
}
