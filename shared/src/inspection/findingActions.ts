import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { Deal, FindingOutcome } from '../records'
import { countOf, foldForSearch } from '../values'
import type { FindingInput } from './findingForms'

// Not a rule of the deal: a document's page count can arrive after its findings.
function checkPage(draft: Draft, { documentId, page }: FindingInput): void {
  if (page === null) return
  if (documentId === null) refuse('Choose the document that this page is in.', 'page')
  const { pageCount } = draft.get('document', documentId)
  if (pageCount !== null && page > pageCount) {
    refuse(`That document has only ${countOf(pageCount, 'page')}.`, 'page')
  }
}

/** "attic" joins an earlier "Attic", so that one place is one filter. */
function knownSpelling(deal: Deal, location: string | null, findingId?: string): string | null {
  if (location === null) return null
  const wanted = foldForSearch(location)
  const earlier = deal.findings.find(
    (finding) => finding.id !== findingId && foldForSearch(finding.location ?? '') === wanted,
  )
  return earlier?.location ?? location
}

/** Returns the finding's id. */
export const addFinding: DealAction<FindingInput, string> = dealAction((draft, deal, input) => {
  checkPage(draft, input)
  return draft.create('finding', {
    ...input,
    transactionId: deal.transaction.id,
    location: knownSpelling(deal, input.location),
    outcome: 'open',
    creditCents: null,
    createdAt: draft.context.now,
  }).id
})

export const editFinding: DealAction<FindingInput & { findingId: string }> = dealAction(
  (draft, deal, { findingId, ...input }) => {
    checkPage(draft, input)
    draft.update('finding', findingId, {
      ...input,
      location: knownSpelling(deal, input.location, findingId),
    })
  },
)

export type PlainOutcome = Exclude<FindingOutcome, 'credit'>

export const setOutcome: DealAction<{ findingIds: readonly string[]; outcome: PlainOutcome }> =
  dealAction((draft, _deal, { findingIds, outcome }) => {
    for (const id of findingIds) draft.update('finding', id, { outcome, creditCents: null })
  })

export const creditFinding: DealAction<{ findingId: string; creditCents: number }> = dealAction(
  (draft, _deal, { findingId, creditCents }) => {
    draft.update('finding', findingId, { outcome: 'credit', creditCents })
  },
)

export const deleteFinding: DealAction<{ id: string }> = dealAction((draft, _deal, { id }) =>
  draft.remove('finding', id),
)
