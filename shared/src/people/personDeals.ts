import { wordingOf, type Deal, type RecordType, type Section, type Stage } from '../records'
import { wordParticipation } from './participants'

/** A deal that names a person, with each part that they have in it. */
export interface PersonDeal {
  transactionId: string
  address: string
  stage: Stage
  parts: string[]
  /** Where the first of those parts shows. */
  section: Section
}

/** The record types that `personDealOf` reads. */
export const personDealSources: readonly RecordType[] = [
  'workspace',
  'property',
  'transaction',
  'terms',
  'participant',
  'document',
  'signatureStep',
  'bidRequest',
  'bidInvitation',
  'bid',
]

export function personDealOf(deal: Deal, personId: string): PersonDeal {
  const { nameOf } = wordingOf(deal)
  const roles = deal.participants
    .filter((participant) => participant.personId === personId)
    .map(wordParticipation)
  const signings = deal.signatureSteps
    .filter((step) => step.personId === personId)
    .map(({ documentId }) => `Signer on ${nameOf('document', documentId)}`)
  const biddings = [...deal.bidInvitations, ...deal.bids]
    .filter(({ contractorId }) => contractorId === personId)
    .map(({ bidRequestId }) => `Bidder on ${nameOf('bidRequest', bidRequestId)}`)

  return {
    transactionId: deal.transaction.id,
    address: deal.property.address,
    stage: deal.transaction.stage,
    parts: [...new Set([...roles, ...signings, ...biddings])],
    section: roles.length > 0 ? 'overview' : signings.length > 0 ? 'documents' : 'bids',
  }
}
