import { dueMoment, liveDeadlines } from '../deadlines/live'
import {
  localityOf,
  otherSide,
  sideLabels,
  stageLabels,
  type Deal,
  type RecordType,
  type Side,
  type Stage,
} from '../records'
import { isActiveStage } from '../stages'
import { foldForSearch, type DateString, type Instant } from '../values'

/** A deal as the Deals List shows, searches and sorts it. Nothing in it depends on today. */
export interface DealCard {
  transactionId: string
  address: string
  locality: string
  stage: Stage
  side: Side
  assignedUserId: string | null
  clientName: string | null
  /** The first person on the other side. */
  otherPartyName: string | null
  priceCents: number | null
  nextTitle: string | null
  nextDueDate: DateString | null
  nextCutoffTime: string | null
  /** Ascending, the most urgent deal comes first. Ties go to the latest `updatedAt`. */
  urgency: string
  updatedAt: Instant
  searchText: string
}

/** The record types that a card is made from. */
export const dealCardSources: readonly RecordType[] = [
  'workspace',
  'property',
  'transaction',
  'terms',
  'participant',
  'person',
  'deadline',
]

export function dealCardOf(deal: Deal): DealCard {
  const { property, transaction, terms, participants, people } = deal
  const [next] = liveDeadlines(deal)
  const nameOf = (personId: string | undefined): string | null =>
    people.find(({ id }) => id === personId)?.name ?? null
  const locality = localityOf(property)
  return {
    transactionId: transaction.id,
    address: property.address,
    locality,
    stage: transaction.stage,
    side: transaction.side,
    assignedUserId: transaction.assignedUserId,
    clientName: nameOf(participants.find(({ isClient }) => isClient)?.personId),
    otherPartyName: nameOf(
      participants.find(({ role }) => role === otherSide(transaction.side))?.personId,
    ),
    priceCents: terms.priceCents,
    nextTitle: next?.title ?? null,
    nextDueDate: next?.dueDate ?? null,
    nextCutoffTime: next?.cutoffTime ?? null,
    urgency: next ? `0 ${dueMoment(next)}` : isActiveStage(transaction.stage) ? '1' : '2',
    updatedAt: transaction.updatedAt,
    searchText: foldForSearch(
      [property.address, locality, ...participants.map(({ personId }) => nameOf(personId))].join(
        ' ',
      ),
    ),
  }
}

/** The client and the other party. A listing's deals share their seller, so only both tell them apart. */
export function wordParties({ side, clientName, otherPartyName }: DealCard): [string, ...string[]] {
  const client = clientName ? `${sideLabels[side]}: ${clientName}` : `${sideLabels[side]} side`
  return otherPartyName ? [client, `${sideLabels[otherSide(side)]}: ${otherPartyName}`] : [client]
}

/** One line that tells a deal from the others at its address. */
export function wordStageAndParties(card: DealCard): string {
  return [stageLabels[card.stage], ...wordParties(card)].join(' · ')
}
