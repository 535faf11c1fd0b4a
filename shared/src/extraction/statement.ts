import { isSupposed, isUnticked, lastLine, wording, type Mention } from './mention'
import { confidence, type Reading, type SuggestionTarget } from './targets'

/** The ways in which documents name one term and tie a value to it. Each is a pattern's source. */
export interface TermWording {
  target: SuggestionTarget
  /** Stands before the value: "Purchase price: …", "the purchase price shall be …". */
  name?: string
  /** Words that lead straight into the value: "Seller shall credit Buyer …". */
  leadIn?: string
  /** Words that follow the value: "… as earnest money". */
  followedBy?: string
  /** A name that follows a value which opens its row: "$5,000 Earnest money". */
  captionAfter?: string
  needsPrice?: boolean
  /** Caps the confidence of loose wording. */
  atMost?: number
}

const ASIDE = String.raw`(?: ?\([^()$£]{1,60}\))?`
const CHANGED = String.raw`(?:(?:is|are|shall be|will be|has been) )?(?:hereby |now )?(?:changed|amended|revised|reduced|increased|lowered|raised|adjusted|extended|moved|modified)(?: from [^;]{4,70}?)? (?:to|until)(?: be| read)?`
const CHANGING = wording(
  String.raw`\b(?:(?:change|amend|revise|reduce|increase|lower|raise|extend|move) the|new|revised|amended) $`,
)
const CHANGES = wording(CHANGED)
const WHOSE = String.raw`(?: (?:for|of) (?:the|this|said) (?:real )?(?:property|premises|home|sale|transaction|purchase))?(?: (?:in|under|of) (?:paragraph|section) \w{1,4})?(?: (?:in|under|of) (?:the|this) (?:contract|agreement))?(?: offered| (?:to be paid|payable)(?: by (?:the )?(?:buyer|purchaser))?(?: to (?:the )?seller)?)?`
const VERB = String.raw`(?:is(?: to be)?|are|(?:shall|will|to) be|equals|of)`

// A name that follows any other word is part of a longer one: "list price", "pet deposit".
const STARTS_A_NAME = wording(
  String.raw`(?:^|[\n\t]|[^a-z\s%'/&-] ?| - |\b(?:the|an?|this|said|for|with|and|pay|deliver|deposit|tender|submit|provide|paid|new|revised|amended|(?:buyer|purchaser)'s|days|proposed|estimated|agreement|summary|terms) )$`,
)
const PART_OF_SOMETHING = wording(
  String.raw`(?:\b(?:of|to|towards?|from|against|than|above|below|over|under|between|exceeds?|in|on|after|before|by|plus|no|not)(?: (?:the|an?|this|said))?|\b(?:additional|second|further|increased|remaining|balance|excess|original|prior|former|maximum|minimum|max|min|security|list(?:ing)?|asking|previous|last|old|net|average|median|suggested|comparable|existing|adjusted)\)?) $`,
)

const OPENS_A_PHRASE = wording(
  String.raw`(?:(?:^|\n)(?:\W{0,2}\w[.)] )?|\b(?:an?|the|with|and|deposit|deliver|pay) )$`,
)
const ANOTHER_DEAL = wording(
  String.raw`\b(?:buyer|purchaser)'s (?:current |existing |other )?(?:property|home|residence) (?:at|located|has|is)\b[^\n]*$`,
)

export type Statement = Pick<Reading, 'target' | 'confidence' | 'amends' | 'needsPrice'>
type Verdict = Pick<Reading, 'confidence' | 'amends'> | null

function judgeName(named: RegExpExecArray, { before, after }: Mention): Verdict {
  const lead = before.slice(0, named.index)
  const [whole, name = '', link = ''] = named
  const opensCell = /(?:^|[\n\t])(?:\W{0,3}\w{1,3}[.)]? )?$/.test(lead) && /^[A-Z]/.test(name)
  // Where rows have run together, only a capital and a colon show that another begins.
  const isCaption = /^[A-Z]\S*\s/.test(name) && link.includes(':') && lastLine(lead).includes(':')
  if (!STARTS_A_NAME.test(lead) && !isCaption) return null
  // A title above a row is not part of the row's name, but a wrapped sentence is.
  const wraps = /\b(?:of|the|additional) ?\n$/i.test(lead)
  if (PART_OF_SOMETHING.test(opensCell && !wraps ? lastLine(lead) : lead)) return null
  if (isUnticked(lead) || isSupposed(opensCell ? lastLine(lead) : lead)) return null

  const isChanging = CHANGING.test(lead)
  const amends = isChanging || CHANGES.test(link)
  if (/^\s(?:from|to|until)\b(?!\sbe)/i.test(link) && !isChanging) return null
  if (/[a-z]/i.test(link.replace(/\([^()]*\)/g, ''))) {
    return { confidence: confidence.stated, amends }
  }
  if (!whole.includes('\n', name.length)) return { confidence: confidence.labelled, amends }

  // A value below its label must have the line to itself, and not head a column of values.
  const standsAlone = /^\W{0,2}(?:\n(?![$£(-]|[\d,./]+(?:\n|$))|$)/.test(after)
  const isSoleLabel = /(?:^|\n)[^\t\n]*$/.test(lead) && !lastLine(lead).includes('\t')
  const isPlain = link.includes(':') ? standsAlone : standsAlone && isSoleLabel
  return isPlain ? { confidence: confidence.stated, amends } : null
}

/**
 * Builds the judge of which terms a value is stated to be. `approach` matches the words that may
 * stand just before a value of its kind, such as "in the amount of" or "on or before".
 */
export function statementJudge(
  terms: TermWording[],
  approach: string,
): (mention: Mention) => Statement[] {
  const close = String.raw`(?: ?[:=-])?(?: ${approach}${ASIDE})?[\s:("-]{0,4}$`
  const link = String.raw`"?\)?${ASIDE}${WHOSE}${ASIDE}(?: ?:)?(?: (?:${CHANGED}|(?:from [^;]{4,70}? )?(?:to|until)|${VERB}))?${close}`
  const rules = terms.map(({ name, leadIn, followedBy, captionAfter, ...term }) => ({
    ...term,
    name: name && wording(String.raw`\b(${name})(${link})`),
    leadIn: leadIn && wording(String.raw`\b(?:${leadIn})${close}`),
    followedBy: followedBy && wording(`^(?:${followedBy})`),
    captionAfter:
      captionAfter && wording(String.raw`^[^\S\n](?:${captionAfter})\b(?![^\S\n]{0,2}[:$£\d])`),
  }))

  return (mention) => {
    const { before, after } = mention
    if (ANOTHER_DEAL.test(before)) return []
    return rules.flatMap((rule) => {
      const { target, name, leadIn, followedBy, captionAfter, needsPrice, atMost = 1 } = rule
      const named = name ? name.exec(before) : null
      const led = leadIn ? leadIn.exec(before) : null
      const isCaptioned = captionAfter && captionAfter.test(after) && OPENS_A_PHRASE.test(before)
      const isWorded =
        (led || isCaptioned || (followedBy && followedBy.test(after))) &&
        !isUnticked(before.slice(0, led?.index))
      const verdict =
        (named && judgeName(named, mention)) ??
        (isWorded && !isSupposed(before) ? { confidence: confidence.stated } : null)
      if (!verdict) return []
      return [{ ...verdict, target, needsPrice, confidence: Math.min(verdict.confidence, atMost) }]
    })
  }
}
