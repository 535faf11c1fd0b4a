import { unclear, understood, type Parsed } from './parsed'
import { tidyPasted } from './pasted'

const LONGEST_AMOUNT = 40
const CURRENCY =
  /^(?:usd|cad|aud|gbp|us|ca|au|c|a)? ?[$£]? ?| ?(?:usd|cad|aud|gbp|dollars|pounds|[$£])$/g
const AMOUNT = /^([\d, ]*?)(?:\.(\d*))? ?(k|thousand|m|mm|mil|million)?$/
const GROUPED_DIGITS = /^(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)$/

/** Text that is no amount, by its likely cause. */
const mistakes: readonly [RegExp, string][] = [
  [/%|percent/, 'Enter an amount of money, not a percentage.'],
  [/\d[km]? ?(?:[-–]|to) ?[$£]?\d/, 'Enter one amount, not a range.'],
  [/\.\d{3}[.,]\d/, 'Use commas for thousands and a point for cents, such as 412,000.50.'],
  [/[€¥₹]|\beur/, "Enter the amount in this workspace's currency."],
]

/** Reads an amount as people type or paste it, in cents. It never guesses. */
export function parseAmount(typed: string): Parsed<number> {
  const text = tidyPasted(typed)
  if (text.length > LONGEST_AMOUNT) return unclear('That is too long to be an amount.')
  if (/^[^\d]*[-−–(] ?[$£]?\d/.test(text)) return unclear('An amount cannot be negative.')

  const match = AMOUNT.exec(
    text
      .toLowerCase()
      .replace(CURRENCY, '')
      .replace(/ ?([,.]) ?/g, '$1'),
  )
  const [, whole = '', fraction = '', scale] = match ?? []
  if (!/\d/.test(whole + fraction)) {
    const cause = mistakes.find(([pattern]) => pattern.test(text.toLowerCase()))?.[1]
    return unclear(cause ?? 'Enter an amount in digits, such as 412,000 or 412k.')
  }
  if (!GROUPED_DIGITS.test(whole)) {
    return unclear(
      `The digits in "${text}" are not in groups of three. Write thousands as 412,000 and cents as 412.50.`,
    )
  }

  const centDigits = scale === undefined ? 2 : /^(k|thousand)$/.test(scale) ? 5 : 8
  if (fraction.length > centDigits) {
    return unclear(
      fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)
        ? `The point in "${text}" could mark thousands or cents. Use a comma for thousands, or two digits for cents.`
        : `"${text}" has more than two digits of cents.`,
    )
  }
  return understood(Number(whole.replace(/\D/g, '') + fraction.padEnd(centDigits, '0')))
}
