import type { FinancingType } from '../records'
import { isSupposed, isUnticked, lastLine, mentionsOf, wording, type Mention } from './mention'
import { confidence, type Reading } from './targets'

const KINDS = String.raw`\b(?:conventional|conv\. ?(?:un)?ins|FHA|VA|USDA|RHS|(?:all[\s-])?cash|(?:seller|owner)[\s-]financ(?:ing|ed))\b`
const KIND = wording(KINDS)

const TICK_BEFORE = /(?:☒|(?:^|[\s:])[xX](?=\s))[ \t]?(?:\(?\w[.)][ \t])?$/
const BOXES_TRAIL = wording(String.raw`^[^☐☒]*${KINDS} ?[☐☒](?:[^☐☒]{1,25}[☐☒])*$`)
const LABEL = wording(
  String.raw`\b(?:(?:loan|financing|mortgage) (?:type|program)|type of (?:loan|financing|mortgage)|financing(?= ?:|\t)|method of payment(?= ?:))(?: ?[:-]| is| shall be| will be)? (?:\d\d[\s-]year )?(?:fixed(?:[\s-]rate)? )?$`,
)
const BUYER_BORROWS = wording(
  String.raw`\b(?:obtain(?:s|ing)?|secur(?:e|ing)|financed? (?:(?:the|this) purchase )?(?:with|by|through|using)|(?:approv(?:al|ed)|commitment) (?:for|of)|us(?:e|ing)) (?:an? )?(?:(?:new|\d\d-year|fixed[\s-]rate),? ){0,3}$`,
)
const A_LOAN = wording(
  String.raw`^(?:[\s-](?:insured|guaranteed|first|fixed[\s-]rate)){0,2} (?:loan|mortgage|financing)\b`,
)
const CASH_DEAL = wording(
  String.raw`\bthis (?:(?:offer|purchase|sale|transaction) )?(?:is|will be|shall be) (?:an? )?$`,
)
const CASH_NOUN = wording(String.raw`^(?: (?:offer|purchase|sale|transaction|deal)\b|\.)`)
const A_CHOICE = wording(
  String.raw`^(?: loan| financing)?[^a-z☐☒\n]{0,4}(?:(?:or|and) )?${KINDS}|^ or\b`,
)
/** Cash is also a way to pay a deposit, and a row of a settlement statement. */
const OTHER_CASH = wording(
  String.raw`\b(?:check|cheque|wire|deposit|earnest)\b|cash[\s-](?:to|from|at|out|portion|down)\b`,
)

function typeOf(kind: string): FinancingType {
  const word = kind.toLowerCase()
  if (word === 'fha' || word === 'va') return word
  if (word.startsWith('conv')) return 'conventional'
  return word.endsWith('cash') ? 'cash' : 'other'
}

function confidenceIn(mention: Mention, isCash: boolean): number | null {
  const { match, before, after } = mention
  const [restOfLine = ''] = after.split('\n')
  const line = lastLine(before) + match[0] + restOfLine
  if (isCash && OTHER_CASH.test(line)) return null
  if (BOXES_TRAIL.test(line)) return /^\s?☒/.test(after) ? confidence.labelled : null
  if (TICK_BEFORE.test(lastLine(before))) return confidence.labelled

  if (isUnticked(before) || isSupposed(before) || A_CHOICE.test(after)) return null
  if (LABEL.test(before))
    return /[☐☒]/.test(restOfLine) || /^\s[xX]\s/.test(after) ? null : confidence.stated
  if (/\b(?:not|no|may|whether)\b/i.test(before)) return null
  const isStated = isCash
    ? CASH_DEAL.test(before) && CASH_NOUN.test(after)
    : BUYER_BORROWS.test(before) && A_LOAN.test(after)
  return isStated ? confidence.stated : null
}

export function readFinancing(page: string): Reading[] {
  return mentionsOf(KIND, page).flatMap((mention): Reading[] => {
    const value = typeOf(mention.match[0])
    const sureness = confidenceIn(mention, value === 'cash')
    if (sureness === null) return []
    return [
      { target: 'terms.financingType', value, confidence: sureness, excerpt: mention.excerpt },
    ]
  })
}
