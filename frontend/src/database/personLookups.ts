import { emailKey, foldForSearch, phoneKey, phoneParts, type Person } from '@deal-workspace/shared'

/** Columns that are worked out from a person so that they can be looked up. */
export interface PersonLookups {
  /** Starts with the name, so it also sorts the directory. */
  searchText: string
  emailKey: string | null
  phoneKey: string | null
}

export function personLookups({ name, company, email, phone }: Person): PersonLookups {
  const digits = phone && phoneParts(phone).digits
  return {
    searchText: foldForSearch([name, company, email, phone, digits].join(' ')),
    emailKey: email && emailKey(email),
    phoneKey: phone && phoneKey(phone),
  }
}
