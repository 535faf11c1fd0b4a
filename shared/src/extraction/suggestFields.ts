import { readAmounts } from './amounts'
import { dateOrderOf, readDates } from './dates'
import { readFinancing } from './financing'
import { readPeriods } from './periods'
import {
  confidence,
  targetLabels,
  type Reading,
  type SuggestedField,
  type SuggestionTarget,
} from './targets'
import { tidyPage } from './tidyPage'

type PageReading = Reading & { page: number }

const targets = Object.keys(targetLabels) as SuggestionTarget[]
const EMPTY_AMOUNT = /[$£]\s?(?:_|\n|$)|(?:price|date):?\s_/i

/** The clearest reading of one term, or none where the document disagrees with itself. */
function settle(readings: PageReading[]): PageReading | undefined {
  const amendments = readings.filter((reading) => reading.amends)
  const [best, ...others] = (amendments.length > 0 ? amendments : readings).sort(
    (a, b) => b.confidence - a.confidence,
  )
  const rival = others.find((other) => other.value !== best?.value)
  if (!best || !rival) return best
  const outranks = best.confidence > confidence.implied && rival.confidence <= confidence.implied
  return outranks ? { ...best, confidence: confidence.implied } : undefined
}

function suggestion({
  target,
  value,
  page,
  excerpt,
  caveat,
  ...read
}: PageReading): SuggestedField {
  const label = caveat ? `${targetLabels[target]} (${caveat})` : targetLabels[target]
  const sureness = caveat ? confidence.doubtful : read.confidence
  return { target, label, value, page, confidence: sureness, excerpt }
}

/** Proposes at most one value for each term that the pages' text plainly states. */
export function suggestFields(pages: string[]): SuggestedField[] {
  const tidied = pages.map(tidyPage)
  const readEach = (read: (page: string) => Reading[]): PageReading[] =>
    tidied.flatMap((text, index) => read(text).map((reading) => ({ ...reading, page: index + 1 })))

  const order = dateOrderOf(tidied)
  const figures = [...readEach(readAmounts), ...readEach((page) => readDates(page, order))]
  // A form's own wording can name a period or a kind of loan before anyone has filled it in.
  const isBlankForm = figures.length === 0 && tidied.some((page) => EMPTY_AMOUNT.test(page))
  if (isBlankForm) return []

  const prices = figures.filter(({ target }) => target === 'terms.price')
  const readings = [...figures, ...readEach(readPeriods), ...readEach(readFinancing)].filter(
    ({ needsPrice }) => !needsPrice || prices.length > 0,
  )
  const price = Number(settle(prices)?.value ?? Infinity)
  const exceedsPrice = ({ target, value }: PageReading): boolean =>
    (target === 'terms.earnestMoney' || target === 'terms.concessions') && Number(value) >= price

  return targets
    .flatMap((target) => settle(readings.filter((reading) => reading.target === target)) ?? [])
    .filter((reading) => !exceedsPrice(reading))
    .map(suggestion)
}
