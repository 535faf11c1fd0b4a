import { z } from 'zod'
import { personSchema, type Deal } from '../records'
import { typedText } from '../values'
import type { Trail } from './repairRecord'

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

/** What the records call a user who has given no name. */
export const UNNAMED_USER = 'You'

/** On paper, "You" would mean the reader. */
export function namingTheUser(deal: Deal, trail: Trail, sender: Sender): [Deal, Trail] {
  const named = (name: string): string => (name === UNNAMED_USER ? (sender.name ?? 'Agent') : name)
  const checklistItems = deal.checklistItems.map((item) => ({
    ...item,
    doneBy: item.doneBy && named(item.doneBy),
  }))
  return [
    { ...deal, checklistItems },
    trail.map((entry) => ({ ...entry, actorName: named(entry.actorName) })),
  ]
}
