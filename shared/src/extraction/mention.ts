import { tidySpaces } from '../values'
import { TICKED, UNTICKED } from './tidyPage'

// Rules see only this much around a value, which keeps the work linear in the length of the text.
const REACH_BACK = 260
const REACH_AHEAD = 160
const SENTENCE_END = /(?:[a-z]{2}|\d|[)"])(?<!\b(?:no|st|mr|mrs|ms|dr|inc|co|ave|rd))[.?!]"?\s/gi

/** A value on a page, with the rest of its sentence or row. */
export interface Mention {
  match: RegExpMatchArray
  before: string
  after: string
  excerpt: string
}

/** A case-blind pattern whose spaces match any gap, so that wording may wrap between lines. */
export function wording(source: string): RegExp {
  return new RegExp(source.replace(/ /g, '\\s'), 'i')
}

function sentenceEnds(text: string): number[] {
  return Array.from(text.matchAll(SENTENCE_END), (end) => end.index + end[0].length)
}

/** The value's line, and the one above where the value stands too early to be understood alone. */
function excerptOf(behind: string, value: string, ahead: string): string {
  const [line = '', above = ''] = behind.split('\n').reverse()
  const lead = /[a-z]{4}/i.test(line) && !/^[a-z]/.test(line) ? line : `${above} ${line}`
  const whole = lead.length > 140 ? `…${lead.slice(-140).replace(/^\S*/, '')}` : lead
  const [rest = ''] = ahead.split('\n')
  const tail = rest.length > 80 ? `${rest.slice(0, 80).replace(/\s\S*$/, '')} …` : rest
  return tidySpaces(whole + value + tail)
}

export function mentionsOf(pattern: RegExp, page: string): Mention[] {
  return Array.from(page.matchAll(new RegExp(pattern, 'gi')), (match) => {
    const end = match.index + match[0].length
    const behind = page.slice(Math.max(0, match.index - REACH_BACK), match.index)
    const ahead = page.slice(end, end + REACH_AHEAD)
    const sentenceStart = sentenceEnds(behind).at(-1) ?? 0
    // The digit stands for the value, so that a full stop right after it ends the sentence.
    const sentenceEnd = sentenceEnds(`0${ahead}`)[0] ?? Infinity
    return {
      match,
      before: behind.slice(sentenceStart),
      after: ahead.slice(0, sentenceEnd - 1),
      excerpt: excerptOf(behind, match[0], ahead),
    }
  })
}

export function lastLine(text: string): string {
  return text.slice(text.lastIndexOf('\n') + 1)
}

/** Whether the nearest box on the last line of `lead` was left empty. */
export function isUnticked(lead: string): boolean {
  const line = lastLine(lead)
  return line.lastIndexOf(UNTICKED) > line.lastIndexOf(TICKED)
}

const SUPPOSING = wording(
  String.raw`\b(?:if|unless|should|whether|in (?:the )?event|in case|suppose|assum(?:e|es|ing)|example|for instance|e\.g|such as|typical(?:ly)?|usually|previous(?:ly)?|originally|rejected|waives?|waived)\b`,
)

/** Whether a sentence that begins this way supposes or recalls something, rather than agrees it. */
export function isSupposed(lead: string): boolean {
  return SUPPOSING.test(lead)
}
