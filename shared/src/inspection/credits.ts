import { dealAction, type DealAction } from '../actions/dealAction'
import { refuse } from '../actions/refusal'
import { MAX_NOTES_LENGTH, type Deal, type Offer } from '../records'
import { repairTotalsOf } from '../repairs'
import { proposeOffer } from '../terms'
import { formatMoney } from '../values'
import { worstFirst } from './findingList'

export interface CreditStanding {
  totalCents: number
  /** What accepted amendments have yet to add. Negative where a counted credit has since shrunk. */
  uncountedCents: number
  /** The seller concessions with every credit counted once. */
  concessionsCents: number
  /** The amendment that awaits an answer, or else the last that was accepted. */
  amendment: Offer | undefined
  /** `stale` means that the proposed amendment no longer gives the right figure. */
  state: 'unoffered' | 'proposed' | 'stale' | 'counted'
}

export function creditOffers({ offers }: Deal): Offer[] {
  return offers.filter(({ creditsCents }) => creditsCents !== null)
}

export function creditStanding(deal: Deal): CreditStanding {
  const offers = creditOffers(deal)
  const accepted = offers.filter(({ status }) => status === 'accepted')
  const waiting = offers.find(({ status }) => status === 'proposed')
  const totalCents = repairTotalsOf(deal).creditCents
  const uncountedCents = accepted.reduce(
    (left, offer) => left - (offer.creditsCents ?? 0),
    totalCents,
  )
  const current = deal.terms.concessionsCents ?? 0
  const concessionsCents = Math.max(0, current + uncountedCents)
  const figures = { totalCents, uncountedCents, concessionsCents }
  if (!waiting) {
    return {
      ...figures,
      amendment: accepted.at(-1),
      state: uncountedCents ? 'unoffered' : 'counted',
    }
  }
  // A counter is the other side's own figure for the same credits.
  const hasRightFigure =
    waiting.kind === 'counter' ||
    (waiting.proposed.concessionsCents ?? current) === concessionsCents
  const isCurrent = waiting.creditsCents === uncountedCents && hasRightFigure
  return { ...figures, amendment: waiting, state: isCurrent ? 'proposed' : 'stale' }
}

function itemize({ findings, workspace }: Deal, totalCents: number): string {
  const lines = worstFirst(findings).flatMap(({ title, creditCents }) =>
    creditCents ? `${title}: ${formatMoney(creditCents, workspace.country)}` : [],
  )
  const heading = `Inspection credits total ${formatMoney(totalCents, workspace.country)}.`
  const inFull = [heading, ...lines].join('\n')
  return inFull.length <= MAX_NOTES_LENGTH ? inFull : heading
}

/** Leaves one amendment proposed for whatever is not yet counted, however often it runs. */
export const offerCredits: DealAction<unknown> = dealAction((draft, deal) => {
  const { state, amendment, totalCents, uncountedCents, concessionsCents } = creditStanding(deal)
  if (state === 'proposed') return
  if (state === 'counted') refuse('There is no credit left to add to the seller concessions.')
  if (state === 'stale' && amendment) {
    draft.update('offer', amendment.id, { status: 'withdrawn' })
    draft.note(amendment.id, 'The credits or the concessions changed')
  }
  if (uncountedCents === 0) return
  proposeOffer(draft, deal, {
    kind: 'amendment',
    madeBy: deal.transaction.side,
    proposed: { concessionsCents },
    creditsCents: uncountedCents,
    notes: itemize(deal, totalCents),
  })
})
