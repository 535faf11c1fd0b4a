import { daysField, type Contingency } from '../records'
import { isSupposed, isUnticked, mentionsOf, wording, type Mention } from './mention'
import { NUMBER_IN_WORDS, numberFromWords } from './numberWords'
import { statementJudge, type Statement } from './statement'
import { confidence, type Reading } from './targets'

// "10 days", "ten (10) business days", and "17 (or 10) days", where 17 is the form's default.
const PERIOD = wording(
  String.raw`(?:(${NUMBER_IN_WORDS})(?: ?\( ?(\d{1,3}) ?\))?|(?<![\w.,$/-])(?:\d{1,2} \(or )?(\d{1,3})(?: ?\))?(?: \((?:if left blank,? then \d{1,2}|\d{1,2},? if (?:left blank|not (?:specified|filled in)))\))?)[\s-](?:(business|working|banking)[\s-]|calendar[\s-])?day(?:s|\(s\))?(?![a-z])`,
)

const OWN_HOME = String.raw`(?:the )?(?:buyer's|purchaser's|their|his|her) (?:current |existing |present )?(?:home|property|residence|house)`
const topics: Record<Contingency, { name: string; subject: string }> = {
  inspection: {
    name: '(?:(?:home|property|general) )?inspections?|due diligence|investigation(?: of property)?',
    subject: String.raw`inspect(?:ions?|ed)?\b|due diligence`,
  },
  financing: {
    name: 'financing|finance|(?:loan|mortgage)(?: approval| commitment)?',
    subject: 'financing|loan|mortgage|buyer approval',
  },
  appraisal: { name: 'appraisal', subject: 'apprais(?:al|e|es|ed|ing)' },
  sale: {
    name: `(?:home|house|property)[\\s-]sale|sale(?: of (?:${OWN_HOME}|home|property))?`,
    subject: `(?:sale(?: and closing)? of|sell(?:ing)?) ${OWN_HOME}`,
  },
}
const contingencies = Object.keys(topics) as Contingency[]

const START = String.raw`(?:the )?(?:date of )?(?:(?:mutual|final|contract|offer) )?(?:acceptance|effective date|ratification|binding agreement date|execution|contract date|(?:this|the) (?:contract|agreement))(?: date)?(?: of (?:this|the) (?:contract|agreement|offer))?`
const FROM = '(?:after|from|of|following)'
const COUNTED = `(?: ${FROM} ${START})?`

const judge = statementJudge(
  [
    ...contingencies.map((type) => {
      const period = `(?:${topics[type].name}) (?:contingency(?: period)?|period)`
      return {
        target: `terms.contingencies.${type}` as const,
        name: `${period}|(?:${topics[type].name}) deadline`,
        leadIn: `(?:^|\n)(?:\\w{1,2}[.)] )?(?:${period}): buyer (?:has|shall have)|(?:${period})"?\\)? (?:(?:shall|will) )?(?:expires?|ends?|lasts?|runs?(?: for)?|be removed|is removed)`,
        followedBy: String.raw` (?:${period})\b(?![^\S\n]?[:\d])(?<![\n\t].{0,40})|${COUNTED},? ?\((?:the )?"?(?:${period})"?\)`,
      }
    }),
    ...(['inspection', 'financing', 'appraisal'] as const).map((type) => ({
      target: `terms.contingencies.${type}` as const,
      name: type === 'financing' ? 'financing|loan\\(s\\)' : topics[type].name,
      needsPrice: true,
    })),
    // Texas has no inspection contingency. Its buyers inspect during the option period.
    { target: 'terms.contingencies.inspection', name: 'option period', atMost: confidence.implied },
  ],
  '(?:within|for|(?:for )?a period of)',
)

const OPTION_PERIOD = wording(String.raw`^${COUNTED} \((?:the )?"?option period"?\)`)
/** The app counts a contingency from acceptance, so a period counted from elsewhere is not one. */
const COUNTED_OTHERWISE = wording(
  String.raw`^\)?,? (?:before|prior|in advance|thereafter|${FROM} (?!${START})|or _|\(or\b|if (?:left blank|not))|^'? (?:written )?notice`,
)
const A_DEFAULT = wording(
  String.raw`(?:_|\bblank,?(?: then)?|\b(?:additional|extended by|another)) ?\(?$`,
)

const CONDITIONAL = wording(
  String.raw`(?<!\bnot )\b(?:contingent|conditional|conditioned|subject) (?:up)?(?:on|to)\b([^;]{3,200}) within $`,
)
const BUYER_HAS = wording(
  String.raw`\b(?:buyer|purchaser)s? (?:(?:shall|will) have|has|have)(?: a period of)? $`,
)
const IN_ORDER_TO = wording(
  String.raw`^${COUNTED},? (?:(?:in|within) which )?to ((?:conduct|complete|perform|obtain|secure|have|inspect|sell)\b[^;,]{0,70})`,
)
const BUYER_MAY = wording(
  String.raw`\b(?:buyer|purchaser)s? (?:(?:has|shall have) the right to|shall|will|may|must)(?:, [^,]{1,40},)? ((?:conduct|complete|perform|obtain|secure|have|inspect|deliver an? (?:written )?(?:loan|mortgage) commitment)\b[^;]{0,120}) within $`,
)
/** Steps on the way to a contingency have short periods of their own. */
const ANOTHER_STEP = wording(
  String.raw`\b(?:appl(?:y|ication)|pre-?(?:approv|qualif)|repair|respon|order|re-?inspect|walk|lead|radon|termite|pest|septic|well\b|survey|title|insurance|documents|proof|cop(?:y|ies))`,
)
const ANOTHER_PERIOD = wording(
  String.raw`\b(?:paint|radon|termite|pest|septic|well|sewer|title)\b[^\n:]{0,30}[^\n]{0,25}$`,
)
const subjects = contingencies.map((type) => ({
  type,
  pattern: wording(String.raw`\b(?:${topics[type].subject})`),
}))

/** A period that the sentence grants for one purpose, without naming the contingency. */
function judgePurpose(mention: Mention): Statement[] {
  const { before, after } = mention
  if (OPTION_PERIOD.test(after)) {
    return [{ target: 'terms.contingencies.inspection', confidence: confidence.implied }]
  }
  const purpose = (CONDITIONAL.exec(before) ??
    BUYER_MAY.exec(before) ??
    (BUYER_HAS.test(before) ? IN_ORDER_TO.exec(after) : null))?.[1]
  if (!purpose || ANOTHER_STEP.test(purpose) || isSupposed(before) || isUnticked(before)) return []
  const [only, another] = subjects.filter(({ pattern }) => pattern.test(purpose))
  if (!only || another) return []
  return [{ target: `terms.contingencies.${only.type}`, confidence: confidence.stated }]
}

export function readPeriods(page: string): Reading[] {
  return mentionsOf(PERIOD, page).flatMap((mention) => {
    const { match, before, after, excerpt } = mention
    const [, words, repeated, digits, workingDays] = match
    const days = words ? numberFromWords(words) : Number(digits)
    if (days === 0 || !daysField.safeParse(days).success) return []
    if (repeated && Number(repeated) !== days) return []
    if (COUNTED_OTHERWISE.test(after) || A_DEFAULT.test(before)) return []

    if (ANOTHER_PERIOD.test(before)) return []

    const named = judge(mention)
    return (named.length > 0 ? named : judgePurpose(mention)).map((statement) => ({
      ...statement,
      value: String(days),
      excerpt,
      ...(workingDays && { caveat: 'business days' }),
    }))
  })
}
