import type { Action } from '../actions/types'
import { openTransaction, type Representation } from './propertyActions'
import { propertyForm } from './propertyForm'

export const anotherDealForm = propertyForm.pick({ side: true, clientId: true })

/** A backup offer, or a new buyer after one falls through. Returns the new transaction's id. */
export const addAnotherDeal: Action<Representation & { propertyId: string }, string> = {
  scope: ({ propertyId, clientId }) => ({ propertyId, personIds: [clientId] }),
  apply: (draft, { propertyId, ...representation }) =>
    openTransaction(draft, propertyId, representation),
}
