import { MAX_LINE_LENGTH } from '@deal-workspace/shared'
import { z } from 'zod'

const HINT = "Enter your server's address, such as deals.example.com."
const NEARBY_HOST =
  /^(localhost|\[::1\]|.+\.local|((127|10)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/

const isNearby = (address: string): boolean => NEARBY_HOST.test(new URL(address).hostname)

/** Takes an address as people type or paste it, and gives its origin. */
export const serverAddressField = z
  .string()
  .trim()
  .max(MAX_LINE_LENGTH, { error: HINT, abort: true })
  .transform((typed, context) => {
    const hasScheme = typed.includes('://')
    const address = hasScheme ? typed : `https://${typed}`
    if (!z.url({ protocol: /^https?$/ }).safeParse(address).success || /[@\s]/.test(typed)) {
      context.addIssue(HINT)
      return z.NEVER
    }
    return new URL(!hasScheme && isNearby(address) ? `http://${typed}` : address).origin
  })
  .refine(
    (origin) => origin.startsWith('https:') || isNearby(origin),
    'Use an https:// address. Over http://, others could read your password.',
  )

/** A server as screens name it. */
export function serverName(origin: string): string {
  return new URL(origin).host
}
