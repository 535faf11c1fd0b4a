import {
  addParticipant,
  editParticipant,
  nextUsualRole,
  participantForm,
  personRoleLabels,
  removeParticipant,
  type Person,
} from '@deal-workspace/shared'
import { useRef, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { FormChoice, FormSheet } from '@/components/form'
import { Button, choicesFrom, useThisSheet } from '@/components/ui'
import { useDeal, useDealAction } from '@/features/current-deal'
import { useActionForm } from '@/features/workspace'
import { FormPerson } from './FormPerson'

/** Adds someone to the deal or, given a participant, changes or removes them. */
export function ParticipantSheet({ participantId }: { participantId?: string }): ReactElement {
  const deal = useDeal()
  const transactionId = deal.transaction.id
  const participant = deal.participants.find(({ id }) => id === participantId)
  const { close } = useThisSheet()
  const remove = useDealAction(removeParticipant)
  const form = useActionForm({
    schema: participantForm,
    values: {
      role: participant?.role ?? nextUsualRole(deal),
      personId: participant?.personId ?? null,
    },
    save: (values, write) =>
      participantId
        ? write(editParticipant, { ...values, transactionId, participantId })
        : write(addParticipant, { ...values, transactionId }),
    onSaved: close,
  })
  const { control } = form
  const role = useWatch({ control, name: 'role' })

  const isRoleChosen = useRef(participantId !== undefined)
  function followPerson(person: Person): void {
    if (!isRoleChosen.current) form.setValue('role', person.role, { shouldDirty: true })
  }

  return (
    <FormSheet
      form={form}
      title={participantId ? 'Participant' : 'Add participant'}
      saveLabel={participantId ? 'Save participant' : 'Add to deal'}
      secondary={
        participantId && (
          <Button
            edits
            variant="destructive"
            label="Remove"
            spokenLabel="Remove from deal"
            onPress={async () => (await remove({ participantId })).ok && close()}
          />
        )
      }
    >
      {!participant?.isClient && (
        <FormChoice
          control={control}
          name="role"
          label="Role in this deal"
          choices={choicesFrom(personRoleLabels)}
          onChoose={() => (isRoleChosen.current = true)}
        />
      )}
      <FormPerson
        control={control}
        name="personId"
        label={participant?.isClient ? 'Client' : 'Person'}
        role={role}
        onPick={followPerson}
      />
    </FormSheet>
  )
}
