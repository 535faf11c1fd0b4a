import { z } from 'zod'
import { dealAction, type DealAction } from '../actions/dealAction'
import type { Draft } from '../actions/draft'
import { refuse } from '../actions/refusal'
import {
  idField,
  keysOf,
  participantSchema,
  personRoleLabels,
  type Deal,
  type Participant,
  type Person,
  type PersonRole,
} from '../records'

export const participantForm = z.object({
  role: participantSchema.shape.role,
  personId: z.string().nullable().pipe(z.string('Choose a person.').pipe(idField)),
})
export type ParticipantInput = z.output<typeof participantForm>

const roleOrder = keysOf(personRoleLabels)
const usualRoles: readonly PersonRole[] = ['buyer', 'seller', 'agent', 'lender', 'title']

export function wordParticipation({ role, isClient }: Participant): string {
  return isClient ? `${personRoleLabels[role]}, your client` : personRoleLabels[role]
}

export interface PersonInDeal {
  participant: Participant
  person: Person
}

/** The client first, then the others in the order of their roles. */
export function participantsOf({ participants, people }: Deal): PersonInDeal[] {
  const rank = ({ role, isClient }: Participant): number =>
    isClient ? -1 : roleOrder.indexOf(role)
  return [...participants]
    .sort((left, right) => rank(left) - rank(right))
    .flatMap((participant) => {
      const person = people.find(({ id }) => id === participant.personId)
      return person ? { participant, person } : []
    })
}

/** The first role that most deals have and this one still lacks. */
export function nextUsualRole({ participants, terms }: Deal): PersonRole {
  const isWanted = (role: PersonRole): boolean =>
    !(role === 'lender' && terms.financingType === 'cash') &&
    participants.every((participant) => participant.role !== role)
  return usualRoles.find(isWanted) ?? 'other'
}

function refuseRepeat(
  draft: Draft,
  others: readonly Participant[],
  { personId, role }: ParticipantInput,
): void {
  if (others.some((other) => other.personId === personId && other.role === role)) {
    const { name } = draft.get('person', personId)
    refuse(`${name} is already in this deal as ${personRoleLabels[role]}.`, 'personId')
  }
}

export const addParticipant: DealAction<ParticipantInput> = dealAction(
  (draft, { transaction, participants }, { personId, role }) => {
    refuseRepeat(draft, participants, { personId, role })
    draft.create('participant', { transactionId: transaction.id, personId, role, isClient: false })
  },
  ({ personId }) => [personId],
)

export const editParticipant: DealAction<ParticipantInput & { participantId: string }> = dealAction(
  (draft, { participants, transaction }, { participantId, personId, role }) => {
    if (draft.get('participant', participantId).isClient && role !== transaction.side) {
      refuse(
        "Your client's role is the side that you represent. Edit the property to change it.",
        'role',
      )
    }
    const others = participants.filter(({ id }) => id !== participantId)
    refuseRepeat(draft, others, { personId, role })
    draft.update('participant', participantId, { personId, role })
  },
  ({ personId }) => [personId],
)

export const removeParticipant: DealAction<{ participantId: string }> = dealAction(
  (draft, _deal, { participantId }) => draft.remove('participant', participantId),
)
