import type { Country } from '@deal-workspace/shared'
import { createContext } from 'react'

/** The workspace's country, which orders typed dates and names the currency. */
export const FormCountry = createContext<Country>('US')
