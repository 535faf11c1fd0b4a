import { parseDate, type Country } from '../values'
import { mentionsOf, wording } from './mention'
import { statementJudge, type TermWording } from './statement'
import { confidence, type Reading } from './targets'

const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b\.?`
const DAY = String.raw`\d{1,2}(?: ?(?:st|nd|rd|th))?`
// Forms print the century and leave a blank for the rest: "March 13 , 20 25".
const YEAR = String.raw`(?: ?, ?| )20 ?\d\d`
const DATE = wording(
  String.raw`(?<![\w/.-])(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day,? )?(?:${MONTH} ${DAY}${YEAR}|${DAY} (?:day )?(?:of )?${MONTH}${YEAR}|\d{1,2}/\d{1,2} ?, ?20 ?\d\d|\d{1,2} ?[/.-] ?\d{1,2} ?[/.-] ?(?:20)?\d\d|20\d\d-\d\d-\d\d)(?![\d/])`,
)

const definedAs = (name: string): string => String.raw`,? ?\((?:the )?"?(?:${name})[.,]?"?\)`
const CLOSING = String.raw`(?:(?:scheduled|estimated|target) )?(?:(?:closing|settlement)(?:/settlement)? date|date (?:of|for) (?:closing|settlement)|close of escrow(?: date)?|COE(?: date)?)`
const ACCEPTANCE = String.raw`(?:(?:contract|offer|mutual|final) )?acceptance date|date of (?:final |mutual )?acceptance|mutual acceptance|binding agreement date|date of ratification|ratification date|date accepted`
const HAPPENS = String.raw`(?:shall|will|must|is to|to) (?:occur|take place|be(?: held| completed| consummated)?)|is (?:scheduled|set)(?: for)?`
const DEAL = '(?:this|the) (?:offer|counter[\\s-]?offer|contract|agreement)'

const terms: TermWording[] = [
  {
    target: 'terms.closingDate',
    name: `${CLOSING}|closing|settlement`,
    leadIn: String.raw`(?<!\b(?:of|to|after|before|loan|pre-)\s?(?:the )?)(?:${CLOSING}|closing|settlement)"?\)?(?: \([^()]{1,30}\))?(?: of (?:the|this) (?:sale|transaction|purchase))? (?:${HAPPENS})|(?:transaction|sale|escrow|purchase|parties|buyer) (?:shall|will|is to|agrees? to) (?:close(?: escrow)?|be closed)`,
    followedBy: definedAs(`${CLOSING}|closing`),
  },
  {
    target: 'terms.closingDate',
    name: 'completion date|date (?:of|for) completion',
    leadIn: 'this agreement shall be completed by no later than [\\d:]{1,5} ?p\\.?m\\.?',
    needsPrice: true,
  },
  {
    target: 'terms.acceptanceDate',
    name: ACCEPTANCE,
    leadIn: `(?:${DEAL}|offer) (?:(?:was|is) (?:hereby )?)?(?:accepted|ratified)(?: by (?:the )?sellers?)?|sellers? accepted ${DEAL}`,
    followedBy: definedAs(ACCEPTANCE),
  },
  {
    target: 'terms.acceptanceDate',
    name: '(?:contract )?effective date|accepted',
    followedBy: definedAs('effective date'),
    needsPrice: true,
    atMost: confidence.implied,
  },
]

const judge = statementJudge(
  terms,
  String.raw`(?:(?:on or before|on or about|on or by|no later than|not later than|as of|on|by)(?: the| this)?|the|this)`,
)

/** An offer's expiry and a policy's start borrow the words of acceptance. */
const NOT_THE_AGREEMENT = wording(
  String.raw`\b(?:expires?|deadline|must be|policy|commitment|insurance|lease|listing|amendment|addendum|form)\b[^\n]{0,60}$|\b(?:by|before|later than) (?:the )?$`,
)
const A_RANGE = wording(String.raw`^ ?(?:to|through|-|or) (?:${MONTH}|\d{1,2}/)`)

const OUTSIDE_US =
  /£|\b(?:AUD|CAD|GBP|GST|HST|solicitors?|conveyancers?|postcode|province|Canada|Ontario|Alberta|British Columbia|Australia|NSW|Queensland|dd\/mm)\b|(?<![\d/])(?:1[3-9]|2\d|3[01])\/\d\d?\/\d\d/i

/** Canada's rule takes only dates that read one way, which suits any paper from outside the US. */
export function dateOrderOf(pages: string[]): Country {
  return pages.some((page) => OUTSIDE_US.test(page)) ? 'CA' : 'US'
}

export function readDates(page: string, order: Country): Reading[] {
  return mentionsOf(DATE, page).flatMap((mention) => {
    const { match, before, after, excerpt } = mention
    const typed = match[0]
      .replace(/([,\s]20)\s(\d\d)$/, '$1$2')
      .replace(/\s?(?:st|nd|rd|th)?\s(?:day\s)?of\b|\s(?:st|nd|rd|th|day)\b/gi, '')
    const date = parseDate(typed, order)
    if (!date.ok || A_RANGE.test(after)) return []
    return judge(mention)
      .filter(({ target }) => target === 'terms.closingDate' || !NOT_THE_AGREEMENT.test(before))
      .map((statement) => ({ ...statement, value: date.value, excerpt }))
  })
}
