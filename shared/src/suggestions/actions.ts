import { z } from 'zod'
import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import { createDeadline } from '../deadlines/writes'
import type { SuggestedField } from '../extraction'
import { dateField, deadlineSchema, termOfTarget, type Deal } from '../records'
import { applyTerms } from '../terms/actions'
import { derivedId, typedDate, typedText, type Country, type DateString } from '../values'
import { readTerm, type TermName } from './singleTerm'

/** The page that a value was read on. */
export interface PageSource {
  documentId: string
  page: number
}

interface DatedDeadline {
  title: string
  dueDate: DateString
}

function cite(draft: Draft, recordId: string, { documentId, page }: PageSource): void {
  draft.note(recordId, `From "${draft.get('document', documentId).title}", page ${page}`)
}

function enterTerm(
  draft: Draft,
  deal: Deal,
  { term, typed, ...source }: PageSource & { term: TermName; typed: string },
): void {
  const read = readTerm(term, typed, deal.workspace.country)
  if (!read.ok) refuse(read.message, term)
  applyTerms(draft, deal, { [term]: read.value })
  cite(draft, deal.terms.id, source)
}

export const enterTermFromPage = dealAction(enterTerm)

/** Keeps what an extractor found, for review. Looking again leaves earlier decisions as they are. */
export const proposeFields: DealAction<{ documentId: string; fields: readonly SuggestedField[] }> =
  dealAction((draft, deal, { documentId, fields }) => {
    const found = new Map(
      fields.map((field) => [derivedId(documentId, `${field.target}=${field.value}`), field]),
    )
    for (const { id, state, ...earlier } of deal.fieldSuggestions) {
      const isStale = earlier.documentId === documentId && state === 'proposed' && !found.has(id)
      if (isStale) draft.remove('fieldSuggestion', id)
    }
    const fresh = { transactionId: deal.transaction.id, documentId, state: 'proposed' } as const
    for (const [id, field] of found) {
      if (!draft.find('fieldSuggestion', id))
        draft.create('fieldSuggestion', { ...field, ...fresh, id })
    }
  })

/** `typed` is the user's correction, where they made one. */
export const acceptSuggestion: DealAction<{ suggestionId: string; typed?: string }> = dealAction(
  (draft, deal, { suggestionId, typed }) => {
    const { documentId, page, target, value: read } = draft.get('fieldSuggestion', suggestionId)
    const value = typed ?? read
    enterTerm(draft, deal, { documentId, page, term: termOfTarget[target], typed: value })
    draft.update('fieldSuggestion', suggestionId, { value, state: 'accepted' })
    cite(draft, suggestionId, { documentId, page })
  },
)

export const rejectSuggestion: DealAction<{ suggestionId: string }> = dealAction(
  (draft, _deal, { suggestionId }) => {
    const suggestion = draft.get('fieldSuggestion', suggestionId)
    if (suggestion.state === 'accepted') refuse('This value is accepted. Change it in Terms.')
    draft.update('fieldSuggestion', suggestionId, { state: 'rejected' })
    cite(draft, suggestionId, suggestion)
  },
)

export function datedDeadlineForm(
  country: Country,
): z.ZodType<DatedDeadline, Record<keyof DatedDeadline, string>> {
  return z.object({
    title: typedText(deadlineSchema.shape.title, 'Enter a title.'),
    dueDate: typedDate(dateField, country),
  })
}

export const addDeadlineFromPage: DealAction<PageSource & DatedDeadline> = dealAction(
  (draft, deal, { title, dueDate, ...source }) =>
    cite(draft, createDeadline(draft, deal, { title, dueDate }).id, source),
)
