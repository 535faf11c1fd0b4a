import { z } from 'zod'
import { dealRecordFields, idField } from './fields'
import { asLabel, type RecordKind } from './kind'
import { personRoleLabels, personSchema } from './person'

export const participantSchema = z.object({
  ...dealRecordFields,
  personId: idField,
  role: personSchema.shape.role,
  isClient: z.boolean(),
})
export type Participant = z.infer<typeof participantSchema>

export const participantKind: RecordKind<Participant> = {
  schema: participantSchema,
  noun: 'participant',
  plural: 'participants',
  section: 'overview',
  label: (participant, { nameOf }) => nameOf('person', participant.personId),
  links: { personId: { to: 'person', onDelete: 'refuse' } },
  fields: { personId: 'Person', role: ['Role', asLabel(personRoleLabels)], isClient: 'Client' },
}
