import { unclear, understood, type Parsed } from '../values'

/** To a tenth of a percent. Null where the price and loan do not give one. */
export function downPaymentPct(priceCents: number | null, loanCents: number | null): number | null {
  if (!priceCents || loanCents === null || loanCents > priceCents) return null
  return Math.round(((priceCents - loanCents) * 1000) / priceCents) / 10
}

export function loanAfterDownPayment(priceCents: number, percent: number): number {
  return Math.round((priceCents * (100 - percent)) / 100)
}

export function parsePercent(typed: string): Parsed<number> {
  const digits = /^(\d{1,3}(?:\.\d{0,6})?|\.\d{1,6}) ?%?$/.exec(typed.trim())?.[1]
  return digits !== undefined && Number(digits) <= 100
    ? understood(Number(digits))
    : unclear('Enter a percentage from 0 to 100, such as 3.5.')
}
