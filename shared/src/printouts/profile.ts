import { z } from 'zod'
import { personSchema } from '../records'
import { typedText } from '../values'

const { shape } = personSchema

/** The user's own name and contact, as printouts give them. */
export const profileForm = z.object({
  name: typedText(shape.name.nullable()),
  phone: typedText(shape.phone),
  email: typedText(shape.email),
})
export type Sender = z.output<typeof profileForm>

export function isReachable({ name, phone, email }: Sender): boolean {
  return Boolean(name && (phone ?? email))
}
