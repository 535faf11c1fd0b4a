import { MAX_LINE_LENGTH, type DocumentCategory } from '../records'
import { capitalize, foldForSearch, tidySpaces } from '../values'

/** The first match wins, so "Closing Disclosure" is a closing paper and "Inspection Addendum" an addendum. */
const categoryClues: readonly [DocumentCategory, RegExp][] = [
  [
    'closing',
    /\b(closing (disclosure|statement)|loan estimate|settlement|alta|hud|deed|title (commitment|policy|report))\b/,
  ],
  ['addendum', /\b(addend(um|a)|amend(ment)?s?|rider|extension)\b/],
  ['disclosure', /\b(disclosures?|spds|tds|lead (based )?paint)\b/],
  ['bid', /\b(bids?|quotes?|quotation|estimates?|proposal|invoice)\b/],
  ['inspection', /\b(inspections?|inspector|termite|pest|wdi|wdo|radon|sewer scope)\b/],
  ['contract', /\b(contract|agreement|(counter ?)?offer|psa|rpa)\b/],
  ['closing', /\b(closing|escrow|payoff)\b/],
]

const MOST_NAME_CHARACTERS = 60

/** Cuts between characters, never through an emoji. */
function shorten(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '')
}

export function proposeTitle(fileName: string): string {
  const stem = fileName.replace(/(\.pdf)+\s*$/i, '').replace(/_|%20/g, ' ')
  // In a name without spaces a hyphen stands for one, except inside a date or a form's number.
  const spaced = stem.includes(' ')
    ? stem
    : stem.replace(/(\d-(?=\d))|-/g, (_, kept) => kept ?? ' ')
  return shorten(capitalize(tidySpaces(spaced)), MAX_LINE_LENGTH).trim() || 'Untitled'
}

export function proposeCategory(fileName: string): DocumentCategory {
  const words = foldForSearch(fileName.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(/[^a-z]+/g, ' ')
  return categoryClues.find(([, clue]) => clue.test(words))?.[0] ?? 'other'
}

/** A name that every file system accepts, and that cannot lead out of its folder. */
export function portableFileName(name: string): string {
  const [, stem = '', extension = ''] = /^([^]*?)(\.[a-z0-9]{1,8})?$/i.exec(name) ?? []
  const plain = tidySpaces(stem.replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]/gu, ' '))
  const short = shorten(plain.replace(/^[. ]+/, ''), MOST_NAME_CHARACTERS).replace(/[. ]+$/, '')
  // Windows keeps these names for devices, with any extension.
  const allowed = short.replace(/^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i, '$1_')
  return `${allowed || 'File'}${extension}`
}
