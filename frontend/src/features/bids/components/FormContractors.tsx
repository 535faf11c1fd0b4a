import type { BidRequestInput, TypedBidRequest } from '@deal-workspace/shared'
import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useController, type Control } from 'react-hook-form'
import { Button, Field, IconButton, Row, RowCard, useSheets } from '@/components/ui'
import { findPerson } from '@/database'
import { PersonPickerSheet } from '@/features/people'
import { useRead } from '@/features/workspace'

export type BidRequestControl = Control<TypedBidRequest, unknown, BidRequestInput>

function ContractorRow({ id, onRemove }: { id: string; onRemove(): void }): ReactElement {
  const { data: person } = useRead({ key: ['person', id], reads: ['person'] }, ({ db }) =>
    findPerson(db, id),
  )
  const name = person?.name ?? ''
  return (
    <Row
      title={name}
      subtitle={person?.company}
      after={
        <IconButton edits label={`Remove ${name}`} icon={X} tone="secondary" onPress={onRemove} />
      }
    />
  )
}

export function FormContractors({ control }: { control: BidRequestControl }): ReactElement {
  const {
    field: { value: ids, onChange },
  } = useController({ control, name: 'contractorIds' })
  const sheets = useSheets()
  const without = (id: string): string[] => ids.filter((other) => other !== id)
  return (
    <Field label="Contractors">
      <RowCard>
        {ids.map((id) => (
          <ContractorRow key={id} id={id} onRemove={() => onChange(without(id))} />
        ))}
        <Button
          edits
          variant="text"
          icon={UserPlus}
          label="Add contractor"
          onPress={() =>
            sheets.open(
              <PersonPickerSheet
                title="Choose contractor"
                role="contractor"
                onPick={({ id }) => onChange([...without(id), id])}
              />,
            )
          }
        />
      </RowCard>
    </Field>
  )
}
