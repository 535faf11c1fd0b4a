import { z } from 'zod'
import type { Action } from '../actions/types'
import { personSchema, type Person } from '../records'
import { typedText } from '../values'

const { shape } = personSchema

export const personForm = z.object({
  name: typedText(shape.name, 'Enter a name.'),
  role: shape.role,
  company: typedText(shape.company),
  email: typedText(shape.email),
  phone: typedText(shape.phone),
})
export type PersonInput = z.output<typeof personForm>

export const addPerson: Action<PersonInput, Person> = {
  scope: () => ({}),
  apply: (draft, person) => draft.create('person', person),
}
