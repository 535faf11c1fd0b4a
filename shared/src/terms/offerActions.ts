import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import { offerStatusLabels, type AgreedTerms, type Deal, type Offer } from '../records'
import type { DateString } from '../values'
import { applyTerms, withLoanForFinancing } from './actions'
import {
  offerTerms,
  pickTerms,
  setsAcceptanceDate,
  termsOnTheTable,
  wordTermChange,
} from './offers'
import { checkTerms } from './rules'

export type OfferDetails = Pick<Offer, 'madeBy' | 'expiresOn' | 'documentId' | 'notes'>

export interface OfferInput
  extends
    Pick<Offer, 'kind' | 'madeBy' | 'proposed'>,
    Partial<Pick<Offer, 'expiresOn' | 'documentId' | 'notes' | 'creditsCents'>> {
  /** The offer that this one answers. It is declined, and its terms carry over. */
  countersId?: string
}

function offerAwaitingAnswer(draft: Draft, offerId: string): Offer {
  const offer = draft.get('offer', offerId)
  if (offer.status !== 'proposed') {
    refuse(`That ${offer.kind} is already ${offerStatusLabels[offer.status].toLowerCase()}.`)
  }
  return offer
}

/** Logs an offer, counter or amendment. The Terms stay as they are until it is accepted. */
export function proposeOffer(draft: Draft, deal: Deal, input: OfferInput): Offer {
  const { kind, madeBy, countersId } = input
  const countered = countersId ? offerAwaitingAnswer(draft, countersId) : undefined
  const before = termsOnTheTable(deal, countered)
  const after: AgreedTerms = { ...before, ...withLoanForFinancing(before, input.proposed) }
  checkTerms(after)

  // An offer states every term. A counter or amendment needs only those that it changes.
  const isChanged = (name: keyof AgreedTerms): boolean => after[name] !== before[name]
  const isStated = (name: keyof AgreedTerms): boolean =>
    kind === 'offer'
      ? name !== 'acceptanceDate' && after[name] !== null
      : name in (countered?.proposed ?? {})
  const proposed = pickTerms(after, (name) => isChanged(name) || isStated(name))
  const news = kind === 'offer' ? proposed : pickTerms(after, isChanged)
  if (Object.keys(news).length === 0 && !input.notes) {
    refuse(`Change at least one term, or say in the notes what this ${kind} does.`)
  }

  if (countered) {
    draft.update('offer', countered.id, { status: 'declined' })
    draft.note(countered.id, 'Countered')
  }
  const offer = draft.create('offer', {
    transactionId: deal.transaction.id,
    kind,
    madeBy,
    status: 'proposed',
    proposed,
    replaced: pickTerms(before, (name) => name in proposed),
    creditsCents: input.creditsCents ?? countered?.creditsCents ?? null,
    expiresOn: input.expiresOn ?? null,
    documentId: input.documentId ?? null,
    notes: input.notes ?? null,
    createdAt: draft.context.now,
  })
  draft.note(offer.id, offerTerms(deal, offer).changed.map(wordTermChange).join('\n'))
  return offer
}

export const logOffer: DealAction<OfferInput, Offer> = dealAction(proposeOffer)

export const editOfferDetails: DealAction<OfferDetails & { offerId: string }> = dealAction(
  (draft, _deal, { offerId, madeBy, expiresOn, documentId, notes }) => {
    draft.update('offer', offerId, { madeBy, expiresOn, documentId, notes })
  },
)

/** The only step in the history that writes the Terms. */
export const acceptOffer: DealAction<{ offerId: string; acceptanceDate?: DateString | null }> =
  dealAction((draft, deal, { offerId, acceptanceDate }) => {
    const offer = offerAwaitingAnswer(draft, offerId)
    const proposed = { ...offer.proposed }
    if (setsAcceptanceDate(offer)) {
      proposed.acceptanceDate = acceptanceDate ?? deal.terms.acceptanceDate ?? draft.today
    }
    applyTerms(draft, deal, proposed)
    draft.note(
      deal.terms.id,
      `Accepted the ${draft.wording.nameOf('offer', offerId).toLowerCase()}`,
    )

    // A counter is read against what it countered, and the others against what they overwrote.
    const overwritten = pickTerms(deal.terms, (name) => name in proposed)
    const replaced = offer.kind === 'counter' ? { ...overwritten, ...offer.replaced } : overwritten
    draft.update('offer', offerId, { status: 'accepted', proposed, replaced })
  })

function refuseIfAccepted({ status, kind }: Offer): void {
  if (status === 'accepted') {
    refuse(`An accepted ${kind} stays in the history. Log an amendment, or correct the Terms.`)
  }
}

/** Declines or withdraws an offer, or puts one that was back to proposed. */
export const setOfferStatus: DealAction<{
  offerId: string
  status: Exclude<Offer['status'], 'accepted'>
}> = dealAction((draft, _deal, { offerId, status }) => {
  refuseIfAccepted(draft.get('offer', offerId))
  draft.update('offer', offerId, { status })
})

export const deleteOffer: DealAction<{ offerId: string }> = dealAction(
  (draft, _deal, { offerId }) => {
    refuseIfAccepted(draft.get('offer', offerId))
    draft.remove('offer', offerId)
  },
)
