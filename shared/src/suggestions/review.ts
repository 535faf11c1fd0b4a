import { keysOf, termOfTarget, wordingOf, type Deal, type FieldSuggestion } from '../records'
import { termsAsTyped } from '../terms/form'
import { readTerm, wordTerm } from './singleTerm'

const LOW_CONFIDENCE = 0.5

/** A suggestion beside what the deal has now. */
export interface ReviewLine {
  suggestion: FieldSuggestion
  proposed: string
  /** The proposed value as its field shows it, for editing. */
  typed: string
  /** Null where the term is blank. */
  current: string | null
  matchesCurrent: boolean
  /** Rounded down, so that a value with a warning never reads as 50%. */
  percent: number
  isDoubtful: boolean
}

function lineFor(deal: Deal, suggestion: FieldSuggestion): ReviewLine {
  const { target, value, confidence } = suggestion
  const term = termOfTarget[target]
  const wording = wordingOf(deal)
  const read = readTerm(term, value, deal.workspace.country)
  const current = deal.terms[term]
  return {
    suggestion,
    proposed: read.ok ? wordTerm(term, read.value, wording) : value,
    typed: (read.ok && termsAsTyped({ ...deal.terms, [term]: read.value })[term]) || value,
    current: current === null ? null : wordTerm(term, current, wording),
    matchesCurrent: read.ok && read.value === current,
    percent: Math.floor(confidence * 100 + 1e-9),
    isDoubtful: confidence < LOW_CONFIDENCE,
  }
}

/** A document's suggestions in the order of the Terms form. Deciding one does not move it. */
export function reviewLines(deal: Deal, documentId: string): ReviewLine[] {
  const rank = ({ target }: FieldSuggestion): number => keysOf(termOfTarget).indexOf(target)
  return deal.fieldSuggestions
    .filter((suggestion) => suggestion.documentId === documentId)
    .sort((a, b) => rank(a) - rank(b) || b.confidence - a.confidence || a.page - b.page)
    .map((suggestion) => lineFor(deal, suggestion))
}
