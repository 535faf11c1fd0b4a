export const countries = ['US', 'CA', 'GB', 'AU'] as const
export type Country = (typeof countries)[number]

export const countryNames: Record<Country, string> = {
  US: 'United States',
  CA: 'Canada',
  GB: 'England',
  AU: 'Australia',
}

export function currencySymbol(country: Country): string {
  return country === 'GB' ? '£' : '$'
}

export function writesDayFirst(country: Country): boolean {
  return country === 'GB' || country === 'AU'
}
