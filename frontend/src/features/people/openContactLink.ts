import { Linking } from 'react-native'
import { showProblem } from '@/components/ui'

/** Hands a `tel:`, `sms:` or `mailto:` link to the device. A tablet may have no app for one. */
export async function openContactLink(link: string): Promise<void> {
  try {
    await Linking.openURL(link)
  } catch {
    showProblem('No app on this device can do that.')
  }
}
