import type { Concern, ConcernFinder } from '../deals/concern'
import { wordingOf, type Deal, type Offer } from '../records'
import { hasReached, isActiveStage } from '../stages/order'
import { daysBetween, formatDate, type DateString } from '../values'
import { hasExpired, setsAcceptanceDate } from './offers'

const WARN_DAYS_BEFORE_EXPIRY = 1

function offerConcern(offer: Offer, deal: Deal, today: DateString): Concern {
  const { expiresOn } = offer
  const name = wordingOf(deal).nameOf('offer', offer.id)
  const concern: Concern = {
    text: `${name} has no answer yet`,
    section: 'terms',
    recordId: offer.id,
    level: 'open',
    dueBy: setsAcceptanceDate(offer) ? 'under_contract' : 'closing',
  }
  if (expiresOn === null || daysBetween(today, expiresOn) > WARN_DAYS_BEFORE_EXPIRY) return concern
  const expiry = hasExpired(offer, today)
    ? `expired on ${formatDate(expiresOn, 'short')} with no answer`
    : `expires ${expiresOn === today ? 'today' : 'tomorrow'}`
  return { ...concern, text: `${name} ${expiry}`, level: 'warning' }
}

export const termsConcerns: ConcernFinder = (deal, now) => {
  const { terms, transaction, offers } = deal
  if (!isActiveStage(transaction.stage)) return []
  const concerns = offers
    .filter(({ status }) => status === 'proposed')
    .map((offer) => offerConcern(offer, deal, now.date))

  if (terms.closingDate === null && hasReached(transaction.stage, 'under_contract')) {
    concerns.push({
      text: 'No closing date yet',
      section: 'terms',
      recordId: 'closingDate',
      level: 'warning',
      dueBy: 'closing',
    })
  }
  return concerns
}
