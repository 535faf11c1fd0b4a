import { z } from 'zod'
import { refuse } from '../actions/refusal'
import type { Action } from '../actions/types'
import { personSchema, type Person } from '../records'
import { bareEmail, listInWords, tidySpaces, typedField, typedText, understood } from '../values'
import { personDealOf, type PersonDeal } from './personDeals'

const MOST_DEALS_NAMED = 5

const { shape } = personSchema

export const personForm = z.object({
  name: typedField(shape.name, (text) => understood(tidySpaces(text)), 'Enter a name.'),
  role: shape.role,
  company: typedText(shape.company),
  email: typedField(shape.email, (text) => understood(bareEmail(text)), 'Enter an email address.'),
  phone: typedText(shape.phone),
})
export type PersonInput = z.output<typeof personForm>

export const addPerson: Action<PersonInput, Person> = {
  scope: () => ({}),
  apply: (draft, person) => draft.create('person', person),
}

export const editPerson: Action<PersonInput & { personId: string }, Person> = {
  scope: ({ personId }) => ({ personIds: [personId] }),
  apply: (draft, { personId, ...person }) => draft.update('person', personId, person),
}

function wordLinks(deals: readonly PersonDeal[]): string {
  const named = deals
    .slice(0, MOST_DEALS_NAMED)
    .map(({ address, parts }) => `${address} (${parts.join('; ')})`)
  return listInWords(deals.length > named.length ? [...named, 'other deals'] : named)
}

export const deletePerson: Action<{ personId: string }> = {
  scope: ({ personId }) => ({ linkedPerson: { id: personId, limit: MOST_DEALS_NAMED + 1 } }),
  apply(draft, { personId }) {
    const { name } = draft.get('person', personId)
    const linked = draft
      .all('transaction')
      .map(({ id }) => personDealOf(draft.deal(id), personId))
      .filter(({ parts }) => parts.length > 0)
    if (linked.length > 0) {
      refuse(`${name} cannot be deleted while linked to ${wordLinks(linked)}.`)
    }
    draft.remove('person', personId)
  },
}
