import type { Deal, Person } from '../records'
import { formatAmount } from '../values'

const WITHHELD = '[withheld]'
// Fewer digits than these could as well be a measurement or a part number.
const LEAST_PRICE_CENTS = 10_000_00
const LOCAL_PHONE_DIGITS = 10

const literally = (text: string): string =>
  text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s+/g, '\\s+')

function detailPatterns({ name, email, phone }: Person): string[] {
  const digits = phone
    ?.replace(/[a-z].*/i, '')
    .match(/\d/g)
    ?.slice(-LOCAL_PHONE_DIGITS)
  return [
    ...(email ? [literally(email)] : []),
    literally(name),
    ...(digits ? [`(?:\\+?\\d{1,2}[ .-]?)?\\(?${digits.join('[ ().-]{0,2}')}`] : []),
  ]
}

function pricePattern(cents: number): string {
  const inFull = literally(formatAmount(cents)).replaceAll(',', ',?')
  return `[$£]?(?:${inFull}|${literally(String(cents / 1000_00))} ?k)`
}

/** Blanks the deal's prices and its clients' details where the user typed them into free text. */
export function withholdPrivate(deal: Deal): (text: string) => string {
  const { participants, people, property, terms, transaction } = deal
  const clientIds = participants
    .filter(({ isClient, role }) => isClient || role === transaction.side)
    .map(({ personId }) => personId)
  const patterns = [
    ...people.filter(({ id }) => clientIds.includes(id)).flatMap(detailPatterns),
    ...[terms.priceCents, terms.loanAmountCents, property.listPriceCents].flatMap((cents) =>
      cents !== null && cents >= LEAST_PRICE_CENTS ? pricePattern(cents) : [],
    ),
  ]
  if (patterns.length === 0) return (text) => text
  const anyOfThem = new RegExp(`(^|\\W)(?:${patterns.join('|')})(?!\\w)`, 'gi')
  return (text) => text.replace(anyOfThem, `$1${WITHHELD}`)
}
