import type { InDeal } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import type { Action } from '../actions/types'
import { blankTerms, type Side } from '../records'
import { derivedId, foldForSearch } from '../values'
import type { PropertyInput } from './propertyForm'

export interface Representation {
  side: Side
  clientId: string | null
}

/** The client's role in a deal is the side that the agent represents. */
function setClient(draft: Draft, transactionId: string, { side, clientId }: Representation): void {
  const { participants } = draft.deal(transactionId)
  const current = participants.find(({ isClient }) => isClient)
  if (current && current.personId !== clientId) draft.remove('participant', current.id)
  if (clientId === null) return

  const known =
    current?.personId === clientId
      ? current
      : participants.find(({ personId }) => personId === clientId)
  if (known) draft.update('participant', known.id, { role: side, isClient: true })
  else
    draft.create('participant', { transactionId, personId: clientId, role: side, isClient: true })
}

/** Starts a deal on a property at Offer, with blank terms. Returns its id. */
export function openTransaction(
  draft: Draft,
  propertyId: string,
  representation: Representation,
): string {
  const { actor, now } = draft.context
  const { id } = draft.create('transaction', {
    propertyId,
    side: representation.side,
    stage: 'offer',
    earlierStages: [],
    cancelReason: null,
    assignedUserId: draft.workspace.kind === 'shared' ? actor.id : null,
    createdAt: now,
    updatedAt: now,
  })
  draft.create('terms', {
    ...blankTerms,
    id: derivedId(id, 'terms'),
    transactionId: id,
    countUnit: 'calendar',
    countRoll: 'none',
  })
  setClient(draft, id, representation)
  return id
}

/** Returns the id of the property's first transaction. */
export const addProperty: Action<PropertyInput, string> = {
  scope: ({ clientId }) => ({ personIds: [clientId] }),
  apply: (draft, { side, clientId, ...property }) =>
    openTransaction(draft, draft.create('property', property).id, { side, clientId }),
}

export const editProperty: Action<InDeal<PropertyInput & { propertyId: string }>> = {
  scope: ({ propertyId, clientId }) => ({ propertyId, personIds: [clientId] }),
  apply(draft, { propertyId, transactionId, side, clientId, ...property }) {
    draft.update('property', propertyId, property)
    draft.update('transaction', transactionId, { side })
    setClient(draft, transactionId, { side, clientId })
  },
}

const withoutSpacing = (address: string): string => foldForSearch(address).replaceAll(' ', '')

export const deleteProperty: Action<{ propertyId: string; typedAddress: string }> = {
  scope: ({ propertyId }) => ({ propertyId }),
  apply(draft, { propertyId, typedAddress }) {
    const { address } = draft.get('property', propertyId)
    if (withoutSpacing(typedAddress) !== withoutSpacing(address)) {
      refuse(`Type "${address}" to confirm.`, 'typedAddress')
    }
    draft.remove('property', propertyId)
  },
}
