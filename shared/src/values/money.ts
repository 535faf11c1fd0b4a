import { currencySymbol, type Country } from './countries'

export const MAX_AMOUNT_CENTS = 100_000_000_00

const wholeUnits = new Intl.NumberFormat('en-US')

/** "412,000", or "412,000.50" where there are cents. */
export function formatAmount(cents: number): string {
  const size = Math.abs(cents)
  const fraction = size % 100 === 0 ? '' : `.${String(size % 100).padStart(2, '0')}`
  return `${cents < 0 ? '-' : ''}${wholeUnits.format(Math.floor(size / 100))}${fraction}`
}

export function formatMoney(cents: number, country: Country): string {
  return `${cents < 0 ? '-' : ''}${currencySymbol(country)}${formatAmount(Math.abs(cents))}`
}
