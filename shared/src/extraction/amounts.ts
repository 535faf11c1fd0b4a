import { parseAmount } from '../values'
import { isSupposed, isUnticked, mentionsOf, wording, type Mention } from './mention'
import { NUMBER_IN_WORDS, numberFromWords } from './numberWords'
import { statementJudge, type TermWording } from './statement'
import { confidence, type Reading, type SuggestionTarget } from './targets'

// Without a currency sign, only commas or cents tell an amount from a row number or a postcode.
const FIGURE = String.raw`(?:(?:\b(?:US|CA?|AU?))?[$£]|\b(?:USD|CAD|AUD|GBP))\s?\d[\d,]{0,14}(?<!,)(?:\.\d{1,3})?(?:\s?(?:k|m|million)\b)?|(?<![\d,.#/])(?:\d{1,3}(?:,\d{3}){1,3}(?:\.\d\d)?|\d{3,9}\.\d\d|(?<=:\s)[1-9]\d{1,5}00)`
const SPELLED = String.raw`(${NUMBER_IN_WORDS})(?: (?:and|&) (?:\d\d|no|xx)/100(?:ths)?)?(?: (?:U\.?S\.? )?(?:dollars|pounds))?(?: and (?:no|zero|\d\d/100)(?: cents)?)?[\s,]{0,2}\(? ?`
const AMOUNT = wording(String.raw`(?:${SPELLED})?(${FIGURE})(?![\d%/]|[.,]\d)`)

const SPELLED_AFTER = wording(String.raw`^ ?\((${NUMBER_IN_WORDS})`)

const BUYER = String.raw`(?:the )?(?:buyer|purchaser)s?`
const SELLER = String.raw`(?:the )?(?:seller|vendor)s?`
const PROMISES = '(?:shall|will|to|(?:hereby )?(?:agrees?|offers?) to)'
const CLOSE_ASIDE = String.raw`(?: ?(?:dollars|USD))?\)?,? ?`
const definedAs = (name: string): string =>
  String.raw`${CLOSE_ASIDE}\((?:(?:hereinafter|herein),? )?(?:the )?"?(?:${name})[.,]?"?\)`

const PRICE = String.raw`(?:(?:total|full|agreed(?:[\s-]upon)?|final|gross|contract) ){0,2}(?:purchase|sales?|selling) price|sales? price/consideration`
const EARNEST = String.raw`(?:(?:initial|total) )?(?:deposit or )?(?:earnest(?: money)?(?: deposit)?|EMD|(?:good[\s-]faith|escrow|binder) deposit|hand money)(?: amount)?`
const HELD = String.raw`(?: (?:to be )?(?:held|paid|received|delivered|deposited)(?: (?:in escrow|in trust|herewith|by [a-z]{3,12}))?)?`
const LOAN_KIND = String.raw`(?:(?:new|first|conventional|FHA|VA|USDA|insured|guaranteed|fixed[\s-]rate|purchase[\s-]money|\d\d-year),? ){0,4}`
const COSTS = String.raw`(?:${BUYER}'s? )?(?:[a-z-]{3,14} ){0,2}(?:closing costs?|settlement (?:costs|charges)|prepaids?)|(?:other )?${BUYER}'s? expenses`

const terms: TermWording[] = [
  {
    target: 'terms.price',
    name: PRICE + '(?: of property)?',
    leadIn: String.raw`${PROMISES} (?:buy|purchase|sell(?: and convey)?)(?: and ${BUYER} ${PROMISES} (?:buy|purchase))? (?:the|said) (?:property|premises|home)(?: (?:located )?at [^$£;]{5,70}?)?(?: (?:to|from) (?:${BUYER}|${SELLER}))? for(?: (?:a|the) (?:total )?price of)?`,
    followedBy: `${definedAs(PRICE)}|${CLOSE_ASIDE}as the (?:${PRICE})`,
    captionAfter: '(?:full |total )?purchase price',
  },
  {
    target: 'terms.price',
    name: '(?:offer(?:ed)? |contract |agreed )?price|offer amount',
    atMost: confidence.implied,
  },
  {
    target: 'terms.earnestMoney',
    name: `(?:amount of )?${EARNEST}${HELD}`,
    followedBy: String.raw`${definedAs(EARNEST)}|${CLOSE_ASIDE}(?:(?:with|to|by|into) [^$£;()\d]{3,50} as|as|in) (?:an? |the )?${EARNEST}\b`,
    captionAfter: 'earnest money(?: deposit)?|EMD',
  },
  {
    target: 'terms.earnestMoney',
    name: `(?:initial )?deposit(?: amount)?${HELD}`,
    followedBy: String.raw`${definedAs('(?:initial )?deposit')}|${CLOSE_ASIDE}(?:(?:has|have) been paid )?as (?:a|an initial|the) deposit\b`,
    needsPrice: true,
  },
  {
    target: 'terms.loanAmount',
    name: String.raw`(?:(?:total|first|new) )?(?:loan|mortgage) amount|principal amount of (?:the )?(?:new )?loans?|amount of (?:the )?(?:new )?(?:loan|mortgage)|loan amount\(s\): first|new loan(?=\t)`,
    leadIn: String.raw`(?:obtain(?:ing)?|secur(?:e|ing)|for|by|with) an? ${LOAN_KIND}(?:mortgage loan|mortgage|loan)(?= (?:of|in|for) )(?: of| for)?|a first mortgage loan(?= in )|(?:obtain|secur)(?:e|ing)? ${LOAN_KIND}financing(?= in )|sum of (?:all )?financing described in[^$£\d]{0,200}`,
  },
  {
    target: 'terms.concessions',
    name: String.raw`(?:total )?seller(?:'s|s')?[\s-](?:concessions?|credits?|contributions?|assist(?:ance)?|subsidy|paid closing costs)(?: amount)?(?: (?:to|towards?|for) (?:${COSTS}|${BUYER}))?|closing cost credit(?: from seller)?`,
  },
  {
    target: 'terms.concessions',
    name: 'concessions',
    followedBy: ` to be applied to(?:wards?)? (?:${COSTS})`,
    needsPrice: true,
  },
]

/** Wording that names its term on both sides of the amount. */
const sellerPays = {
  before: wording(
    String.raw`\b${SELLER} ${PROMISES} (?:pay|credit|contribute|give|provide)\b[^$£;]{0,50}$`,
  ),
  purposeBefore: wording(
    String.raw`(?:${COSTS}),? (?:in (?:the|an) amount|of|up to|not to exceed)`,
  ),
  purposeAfter: wording(
    String.raw`^${CLOSE_ASIDE}(?:(?:to ${BUYER}|at (?:closing|settlement)|credit|to be applied) ){0,3}(?:towards?|to|for|of|in) (?:the )?(?:${COSTS})`,
  ),
}

const judge = statementJudge(
  terms,
  String.raw`(?:(?:in |for )?(?:the|an?) (?:total |principal |original ){0,2}(?:amount|sum) (?:of|equal to))`,
)

/** A threshold, a rate, a range, or a row whose columns disagree. */
const NOT_ONE_VALUE = wording(
  String.raw`^\)? ?(?:or (?:more|less|greater|higher|lower|above|below)|and (?:above|over|under|up)|per\b|an? (?:day|month|year)|each\b|monthly|(?:more|less|above|below|over) (?:than|the)|(?:to|-|or) [$£]\d)`,
)
const NEXT_COLUMN = /^\)?[ \t][-( ]{0,3}[$£]? ?(\d[\d,]*,\d{3}(?:\.\d\d)?|(?<=[$£] ?)\d[\d.]*)/
const ANOTHER_SUM = wording(
  String.raw`\b(?:additional|further|second|another|balance|remaining|remainder|increase)\b[^$£;\n]{0,40}\n?[^$£;\n]{0,20}$`,
)

const smallestDollars: Partial<Record<SuggestionTarget, number>> = {
  'terms.price': 5000,
  'terms.loanAmount': 5000,
}
const SMALLEST_SUM = 50
/** A contractor's quote has a "price" too. */
const SMALLEST_UNNAMED_PRICE = 50_000
const LARGEST_SUM = 1e9

function dollarsOf(figure: string): number | null {
  const cents = parseAmount(figure)
  return cents.ok ? cents.value / 100 : null
}

function readAmount(mention: Mention): Reading[] {
  const { match, before, after, excerpt } = mention
  const [, wordsBefore, figure = ''] = match
  const words = wordsBefore ?? SPELLED_AFTER.exec(after)?.[1]
  const dollars = dollarsOf(figure)
  if (dollars === null || dollars >= LARGEST_SUM || NOT_ONE_VALUE.test(after)) return []
  if (words && numberFromWords(words) !== Math.floor(dollars)) return []
  const nextColumn = NEXT_COLUMN.exec(after)?.[1]
  if (nextColumn && dollarsOf(nextColumn) !== dollars) return []

  const statements = judge(mention)
  if (
    sellerPays.before.test(before) &&
    (sellerPays.purposeBefore.test(before) || sellerPays.purposeAfter.test(after)) &&
    !isSupposed(before) &&
    !isUnticked(before)
  ) {
    statements.push({ target: 'terms.concessions', confidence: confidence.stated })
  }
  return statements
    .filter(({ target }) => dollars >= (smallestDollars[target] ?? SMALLEST_SUM))
    .filter((said) => said.confidence > confidence.implied || dollars >= SMALLEST_UNNAMED_PRICE)
    .filter((said) => said.confidence === confidence.labelled || !ANOTHER_SUM.test(before))
    .map((said) => ({ ...said, value: dollars.toFixed(dollars % 1 === 0 ? 0 : 2), excerpt }))
}

export function readAmounts(page: string): Reading[] {
  return mentionsOf(AMOUNT, page).flatMap(readAmount)
}
