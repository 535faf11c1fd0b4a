import { foldForSearch, type Person } from '@deal-workspace/shared'

/** Columns that are worked out from a person so that they can be looked up. */
export interface PersonLookups {
  searchText: string
}

export function personLookups({ name, company, email, phone }: Person): PersonLookups {
  return { searchText: foldForSearch([name, company, email, phone].join(' ')) }
}
